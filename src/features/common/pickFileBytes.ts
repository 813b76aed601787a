import type { Result } from '../../domain/result';
import { MAX_FILE_SIZE_BYTES } from '../../formats/fileLimits';
import type { FileReference, Files } from '../../services/Files';
import type { FileReadError } from './formatFileError';

/** Reads `file`, unless its size is over the readers' limit. */
export async function readFileBytes(
  files: Files,
  file: FileReference,
): Promise<Result<Uint8Array, FileReadError>> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    return { ok: false, error: { code: 'fileTooLarge', maxSizeBytes: MAX_FILE_SIZE_BYTES } };
  }
  return files.readFile(file);
}

/** Opens the system picker and reads the chosen file. The value is `null` if the user cancels. */
export async function pickFileBytes(
  files: Files,
): Promise<Result<{ name: string; bytes: Uint8Array } | null, FileReadError>> {
  const file = await files.pickFile();
  if (!file.ok) return file;
  if (file.value === null) return { ok: true, value: null };
  const bytes = await readFileBytes(files, file.value);
  return bytes.ok ? { ok: true, value: { name: file.value.name, bytes: bytes.value } } : bytes;
}
