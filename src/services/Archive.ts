import type { FileReference } from './Files';

export interface ArchiveWriter {
  addEntry(name: string, bytes: Uint8Array): Promise<void>;
  /** Compresses the entries and returns the zip file. */
  finish(): Promise<Uint8Array>;
  /** Deletes the temporary files. */
  dispose(): void;
}

/** `sizeBytes` is the inflated size that the zip file declares. */
export type ArchiveEntry = { name: string; sizeBytes: number };

export interface ArchiveReader {
  /** Rejects if the file is not a zip file. */
  listEntries(): Promise<ArchiveEntry[]>;
  /** Makes `names` available to `readEntry`. */
  extractEntries(names: string[]): Promise<void>;
  /** Rejects if the entry is larger than `maxSizeBytes`. */
  readEntry(name: string, maxSizeBytes: number): Promise<Uint8Array>;
  /** Deletes the temporary files. */
  dispose(): void;
}

/** Zip files whose inflated entries stay out of memory. Calls reject on failure. */
export interface Archive {
  createWriter(): Promise<ArchiveWriter>;
  /** Rejects if `file` cannot be read. */
  openReader(file: FileReference): Promise<ArchiveReader>;
}
