import type { Result } from '../domain/result';
import { yieldToEventLoop } from '../domain/yieldToEventLoop';
import { FileReadException, type FileError } from './fileError';

/** The bytes of a file, or pasted text. */
export type FileContent = Uint8Array | string;

export type ReadOptions = {
  /** Receives the estimated completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting ends the read with `readCancelled` at its next progress report. */
  signal?: AbortSignal;
};

/** Yields to the event loop, so that the caller can render progress and abort. */
export async function reportProgress(options: ReadOptions, fraction: number): Promise<void> {
  if (!options.onProgress && !options.signal) return;
  options.onProgress?.(fraction);
  await yieldToEventLoop();
  if (options.signal?.aborted) throw new FileReadException({ code: 'readCancelled' });
}

/** Runs `read`. The zip, XML and workbook libraries throw untyped errors on corrupt input. */
export async function runReader<Value>(
  read: () => Promise<Value>,
): Promise<Result<Value, FileError>> {
  try {
    return { ok: true, value: await read() };
  } catch (error) {
    if (error instanceof FileReadException) return { ok: false, error: error.fileError };
    return { ok: false, error: { code: 'corruptFile' } };
  }
}
