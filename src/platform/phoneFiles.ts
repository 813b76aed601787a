import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Result } from '../domain/result';
import type { FileReference, Files, OutputFile } from '../services/Files';
import { subscribeToOpenedFiles } from './openedFiles';
import { createTemporaryDirectory } from './temporaryFiles';

/** expo-file-system's error codes for a dismissed picker, on iOS and on Android. */
const PICKER_CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function catchFileError<Code extends string, Value>(
  code: Code,
  task: () => Promise<Value>,
): Promise<Result<Value, { code: Code }>> {
  try {
    return { ok: true, value: await task() };
  } catch {
    return { ok: false, error: { code } };
  }
}

async function pickFile(): Promise<FileReference | null> {
  // Instruments use arbitrary extensions, so the picker accepts every type.
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
}

async function shareFile({ name, mimeType, bytes }: OutputFile): Promise<void> {
  // The file is not deleted here, because the receiving app may read it after the sheet closes.
  const file = new File(createTemporaryDirectory(), name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && PICKER_CANCELLED_CODES.includes(error.code))
      return null;
    throw error;
  }
}

function getUnusedFileName(directory: Directory, name: string): string {
  const existingNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let number = 2; existingNames.has(unusedName); number += 1) {
    unusedName = name.replace(/(\.\w+)?$/, `_${number}$1`);
  }
  return unusedName;
}

async function saveFile({ name, mimeType, bytes }: OutputFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  directory.createFile(getUnusedFileName(directory, name), mimeType).write(bytes);
  return 'saved';
}

export const phoneFiles: Files = {
  pickFile: () => catchFileError('fileAccessDenied', pickFile),
  readFile: ({ uri }) => catchFileError('fileAccessDenied', () => new File(uri).bytes()),
  subscribeToOpenedFiles,
  shareFile: (file) => catchFileError('fileExportFailed', () => shareFile(file)),
  saveFile: (file) => catchFileError('fileExportFailed', () => saveFile(file)),
  sharePdf: ({ name, html, widthPt, heightPt }) =>
    catchFileError('fileExportFailed', async () => {
      const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt });
      await shareFile({ name, mimeType: 'application/pdf', bytes: await new File(uri).bytes() });
    }),
};
