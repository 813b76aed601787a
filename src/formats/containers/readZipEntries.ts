import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';
import { FileReadException } from '../fileError';
import { reportProgress, type ReadOptions } from '../runReader';

const DEFLATE_METHOD = 8;
const SCAN_CHUNK_SIZE_BYTES = 512 * 1024;
/** Deflate expands at most 1,032 times, so one chunk exceeds a size limit by about 4 MB at most. */
const INFLATE_CHUNK_SIZE_BYTES = 4096;

export type ZipEntry = { isDeflated: boolean; chunks: Uint8Array[]; declaredSizeBytes: number };

/** Keys are the results of `normalizeZipPath`. */
export type ZipEntries = ReadonlyMap<string, ZipEntry>;

/** Bio-Rad writes entry names in lower case and with backslashes. */
export function normalizeZipPath(path: string): string {
  return path.replace(/\\/g, '/').replace(/^\//, '').toLowerCase();
}

/** Reads the central directory, which a truncated archive lacks. */
function readDeclaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      sizesByPath.set(normalizeZipPath(name), originalSize);
      return false;
    },
  });
  return sizesByPath;
}

/** Collects the compressed data of each entry without inflating it. */
export async function readZipEntries(bytes: Uint8Array, options: ReadOptions): Promise<ZipEntries> {
  const declaredSizes = readDeclaredSizes(bytes);
  const entries = new Map<string, ZipEntry>();
  const unzip = new Unzip((file) => {
    const path = normalizeZipPath(file.name);
    const chunks: Uint8Array[] = [];
    const isDeflated = file.compression === DEFLATE_METHOD;
    entries.set(path, { isDeflated, chunks, declaredSizeBytes: declaredSizes.get(path) ?? 0 });
    file.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(
    class extends UnzipPassThrough {
      static compression = DEFLATE_METHOD;
    },
  );
  for (let offset = 0; offset < bytes.length; offset += SCAN_CHUNK_SIZE_BYTES) {
    const endOffset = Math.min(offset + SCAN_CHUNK_SIZE_BYTES, bytes.length);
    unzip.push(bytes.subarray(offset, endOffset), endOffset === bytes.length);
    await reportProgress(options, 0.1 + (0.3 * endOffset) / bytes.length);
  }
  return entries;
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Counts the bytes actually inflated against `maxSizeBytes`; the declared size can be false. */
export function inflateZipEntry(entry: ZipEntry, maxSizeBytes: number): Uint8Array {
  const checkSize = (sizeBytes: number) => {
    if (sizeBytes <= maxSizeBytes) return;
    throw new FileReadException({ code: 'inflatedPartTooLarge', maxSizeBytes });
  };
  const storedBytes = concatenateChunks(entry.chunks);
  checkSize(Math.max(entry.declaredSizeBytes, storedBytes.length));
  if (!entry.isDeflated) return storedBytes;

  const inflatedChunks: Uint8Array[] = [];
  let inflatedSizeBytes = 0;
  const inflate = new Inflate((chunk) => {
    inflatedSizeBytes += chunk.length;
    checkSize(inflatedSizeBytes);
    inflatedChunks.push(chunk);
  });
  for (let offset = 0; offset < storedBytes.length; offset += INFLATE_CHUNK_SIZE_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_SIZE_BYTES;
    inflate.push(storedBytes.subarray(offset, endOffset), endOffset >= storedBytes.length);
  }
  if (inflatedSizeBytes !== entry.declaredSizeBytes) {
    throw new FileReadException({ code: 'damagedFile' });
  }
  return concatenateChunks(inflatedChunks);
}
