export type TableKind = 'results' | 'concentrations' | 'layout';

export type FileError =
  | { code: 'emptyFile' }
  | { code: 'fileTooLarge'; maxSizeBytes: number }
  | { code: 'inflatedPartTooLarge'; maxSizeBytes: number }
  | { code: 'tooManyRows'; maxRowCount: number }
  | { code: 'passwordProtectedFile' }
  /** Truncated or corrupt. */
  | { code: 'corruptFile' }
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
