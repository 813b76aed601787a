export const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_SIZE_BYTES = 50 * BYTES_PER_MB;
export const MAX_WORKBOOK_PART_SIZE_BYTES = 16 * BYTES_PER_MB;
export const MAX_TABLE_ROW_COUNT = 10_000;

export type TableKind = 'results' | 'concentrations' | 'layout';

export type FileError =
  | { code: 'emptyFile' }
  | { code: 'fileTooLarge'; maxSizeBytes: number }
  | { code: 'inflatedPartTooLarge'; maxSizeBytes: number }
  | { code: 'tooManyRows'; maxRowCount: number }
  | { code: 'passwordProtectedFile' }
  /** Truncated or corrupt. */
  | { code: 'damagedFile' }
  /** Neither a workbook, nor text, nor RDML. */
  | { code: 'unsupportedFile' }
  | { code: 'tableNotFound'; tableKind: TableKind }
  | { code: 'unknownConcentrationUnit'; rowNumber: number; text: string }
  | { code: 'ambiguousFileNumber'; rowNumber: number; text: string }
  | { code: 'readCancelled' };

/** Unwinds a reader. `runReader` converts it to a `Result`, so it never leaves `formats`. */
export class FileReadException extends Error {
  readonly fileError: FileError;

  constructor(fileError: FileError) {
    super(`File read failed with code ${fileError.code}`);
    this.fileError = fileError;
  }
}

export function checkPartSize(
  sizeBytes: number,
  maxSizeBytes = MAX_WORKBOOK_PART_SIZE_BYTES,
): void {
  if (sizeBytes <= maxSizeBytes) return;
  throw new FileReadException({ code: 'inflatedPartTooLarge', maxSizeBytes });
}

export function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_TABLE_ROW_COUNT) return;
  throw new FileReadException({ code: 'tooManyRows', maxRowCount: MAX_TABLE_ROW_COUNT });
}
