import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';
import { checkPartSize, FileReadException } from '../fileError';

const DEFLATE_METHOD = 8;
const SCAN_CHUNK_SIZE_BYTES = 64 * 1024;
/** Deflate expands at most 1,032 times, so one chunk exceeds a size limit by about 4 MB at most. */
const INFLATE_CHUNK_SIZE_BYTES = 4096;

type ZipEntry = { isDeflated: boolean; chunks: Uint8Array[] };

/** Paths are the results of `normalizeZipPath`. */
export type ZipArchive = {
  paths: string[];
  readEntry(path: string, maxSizeBytes: number): Uint8Array;
};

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
function inflateEntry(entry: ZipEntry, maxSizeBytes: number): Uint8Array {
  const storedBytes = concatenateChunks(entry.chunks);
  checkPartSize(storedBytes.length, maxSizeBytes);
  if (!entry.isDeflated) return storedBytes;

  const inflatedChunks: Uint8Array[] = [];
  let inflatedSizeBytes = 0;
  const inflate = new Inflate((chunk) => {
    inflatedSizeBytes += chunk.length;
    checkPartSize(inflatedSizeBytes, maxSizeBytes);
    inflatedChunks.push(chunk);
  });
  for (let offset = 0; offset < storedBytes.length; offset += INFLATE_CHUNK_SIZE_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_SIZE_BYTES;
    inflate.push(storedBytes.subarray(offset, endOffset), endOffset >= storedBytes.length);
  }
  return concatenateChunks(inflatedChunks);
}

/** Returns a stream that adds the still compressed data of each complete entry to `entries`. */
function createEntryCollector(entries: Map<string, ZipEntry>): Unzip {
  const unzip = new Unzip((file) => {
    const entry: ZipEntry = { isDeflated: file.compression === DEFLATE_METHOD, chunks: [] };
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      entry.chunks.push(chunk);
      if (isFinal) entries.set(normalizeZipPath(file.name), entry);
    };
    file.start();
  });
  unzip.register(
    class extends UnzipPassThrough {
      static compression = DEFLATE_METHOD;
    },
  );
  return unzip;
}

/** Scans `bytes` only as far as the requested entry, and inflates only that entry. */
export function openZipArchive(bytes: Uint8Array): ZipArchive {
  const declaredSizes = readDeclaredSizes(bytes);
  const entries = new Map<string, ZipEntry>();
  const collector = createEntryCollector(entries);
  let scanOffset = 0;
  return {
    paths: [...declaredSizes.keys()],
    readEntry(path, maxSizeBytes) {
      while (!entries.has(path) && scanOffset < bytes.length) {
        const endOffset = scanOffset + SCAN_CHUNK_SIZE_BYTES;
        collector.push(bytes.subarray(scanOffset, endOffset), endOffset >= bytes.length);
        scanOffset = endOffset;
      }
      const entry = entries.get(path);
      const content = entry && inflateEntry(entry, maxSizeBytes);
      if (content && content.length === declaredSizes.get(path)) return content;
      throw new FileReadException({ code: 'damagedFile' });
    },
  };
}
