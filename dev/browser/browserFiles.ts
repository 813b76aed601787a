import { SUCCESS } from '../../src/domain/result';
import type { FileReference, Files, OutputFile, PdfDocument } from '../../src/services/Files';
import { isFaultActive } from './faults';

function createFileReference(file: File): FileReference {
  return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
}

function openFileChooser(): Promise<FileReference | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    function finishChoosing(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? createFileReference(file) : null);
    }
    input.addEventListener('change', finishChoosing);
    input.addEventListener('cancel', finishChoosing);
    document.body.append(input);
    input.click();
  });
}

/** Dropping a file on the page stands in for opening it from another app. */
function subscribeToDroppedFiles(listener: (file: FileReference) => void): () => void {
  const controller = new AbortController();
  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    if (file) listener(createFileReference(file));
  }
  window.addEventListener('dragover', (event) => event.preventDefault(), {
    signal: controller.signal,
  });
  window.addEventListener('drop', handleDrop, { signal: controller.signal });
  return () => controller.abort();
}

function downloadFile({ name, mimeType, bytes }: OutputFile): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

function openPrintDialog({ name, html }: PdfDocument): void {
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    title: name,
    srcdoc: html,
    hidden: true,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.getElementById(frame.id)?.remove();
  document.body.append(frame);
}

/** Sharing and saving download the file; a PDF opens the browser's print dialog. */
export const browserFiles: Files = {
  pickFile: async () => ({ ok: true, value: await openFileChooser() }),
  async readFile({ uri }) {
    if (isFaultActive('fileAccessDenied'))
      return { ok: false, error: { code: 'fileAccessDenied' } };
    if (isFaultActive('stalledFileRead')) return new Promise(() => undefined);
    const response = await fetch(uri);
    return { ok: true, value: new Uint8Array(await response.arrayBuffer()) };
  },
  subscribeToOpenedFiles: subscribeToDroppedFiles,
  async shareFile(file) {
    downloadFile(file);
    return SUCCESS;
  },
  async saveFile(file) {
    downloadFile(file);
    return { ok: true, value: 'saved' };
  },
  async sharePdf(pdfDocument) {
    openPrintDialog(pdfDocument);
    return SUCCESS;
  },
};
