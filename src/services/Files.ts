import type { Result } from '../domain/result';

/** A file that the user picked or opened from another app. Its content has not been read. */
export type FileReference = { uri: string; name: string; sizeBytes: number | null };

export type FileAccessError = { code: 'fileAccessDenied' };
export type FileExportError = { code: 'fileExportFailed' };

/** `name` must be a valid file name; see `createFileName`. */
export type OutputFile = { name: string; mimeType: string; bytes: Uint8Array };

export type PdfDocument = { name: string; html: string; widthPt: number; heightPt: number };

export interface Files {
  /** Opens the system file picker. The value is `null` if the user cancels. */
  pickFile(): Promise<Result<FileReference | null, FileAccessError>>;
  readFile(file: FileReference): Promise<Result<Uint8Array, FileAccessError>>;
  /**
   * Reports each file that another app opens in this one, including the file that launched it.
   * Returns the function that unsubscribes `listener`.
   */
  subscribeToOpenedFiles(listener: (file: FileReference) => void): () => void;
  /** Opens the system share sheet. */
  shareFile(file: OutputFile): Promise<Result<void, FileExportError>>;
  /** Writes `file` to a directory that the user picks, without overwriting another file. */
  saveFile(file: OutputFile): Promise<Result<'saved' | 'cancelled', FileExportError>>;
  /** Renders the HTML to a PDF file and opens the system share sheet. */
  sharePdf(pdfDocument: PdfDocument): Promise<Result<void, FileExportError>>;
}
