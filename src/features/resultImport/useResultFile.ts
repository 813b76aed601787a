import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { readResultFile } from '../../formats/results/readResultFile';
import type { ResultFile } from '../../formats/results/resultFile';
import type { FileContent } from '../../formats/runReader';
import type { FileReference } from '../../services/Files';
import { useServices } from '../../services/Services';
import type { FileReadError } from '../common/formatFileError';
import { readFileBytes } from '../common/pickFileBytes';

const PASTED_TEXT_NAME = 'Pasted results';

export type NamedContent = { name: string; content: FileContent };

export type ReadFailure = { error: FileReadError; reference?: FileReference; input?: NamedContent };

type ReadState =
  | { status: 'idle' }
  | { status: 'reading'; name: string; fraction: number }
  | ({ status: 'failed' } & ReadFailure)
  | { status: 'ready'; input: NamedContent; file: ResultFile };

/** Reads `initialFile`, or else opens the picker at once. Stores nothing. */
export function useResultFile(initialFile: FileReference | undefined) {
  const { files, device } = useServices();
  const [state, setState] = useState<ReadState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  function startReading(name: string): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setState({ status: 'reading', name, fraction: 0 });
    return controllerRef.current.signal;
  }

  async function parseInput(input: NamedContent, signal: AbortSignal): Promise<void> {
    const reportProgress = (fraction: number) => {
      if (!signal.aborted) setState({ status: 'reading', name: input.name, fraction });
    };
    const result = await readResultFile(input.content, { signal, onProgress: reportProgress });
    if (signal.aborted) return;
    if (result.ok) setState({ status: 'ready', input, file: result.value });
    else setState({ status: 'failed', error: result.error, input });
  }

  async function openFile(reference: FileReference): Promise<void> {
    const signal = startReading(reference.name);
    const bytes = await readFileBytes(files, reference);
    if (signal.aborted) return;
    if (bytes.ok) await parseInput({ name: reference.name, content: bytes.value }, signal);
    else setState({ status: 'failed', error: bytes.error, reference });
  }

  async function chooseFile(): Promise<void> {
    const result = await files.pickFile();
    if (!result.ok) setState({ status: 'failed', error: result.error });
    else if (result.value) await openFile(result.value);
  }

  async function pasteText(): Promise<void> {
    const content = await device.readClipboardText();
    await parseInput({ name: PASTED_TEXT_NAME, content }, startReading(PASTED_TEXT_NAME));
  }

  function cancelReading(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function showFile(input: NamedContent, file: ResultFile): void {
    setState({ status: 'ready', input, file });
  }

  const openInitialFile = useEffectEvent(() =>
    initialFile ? openFile(initialFile) : chooseFile(),
  );
  useEffect(() => {
    // The delay lets the screen mount before the system picker covers it.
    const timer = setTimeout(() => void openInitialFile(), 0);
    return () => {
      clearTimeout(timer);
      controllerRef.current?.abort();
    };
  }, []);

  return { state, openFile, chooseFile, pasteText, cancelReading, showFile };
}

export type ResultFileReader = ReturnType<typeof useResultFile>;
