import { concatBytes } from '@noble/hashes/utils.js';
import { Unzip, UnzipInflate, unzipSync, type UnzipFile } from 'fflate';
import { FileReadException } from '../fileError';
import { checkPartSize } from '../fileLimits';

/** Deflate expands at most 1,032 times, so one chunk exceeds a size limit by about 8 MB at most. */
const CHUNK_SIZE_BYTES = 8192;

/** Paths are the results of `normaliseZipPath`. */
export type ZipArchive = {
  paths: string[];
  readEntry(path: string, maxSizeBytes: number): Uint8Array;
};

/** Bio-Rad writes entry names in lower case and with backslashes. */
export function normaliseZipPath(path: string): string {
  return path.replace(/\\/g, '/').replace(/^\//, '').toLowerCase();
}

/** Reads the central directory, which a truncated archive lacks. */
function readDeclaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      sizesByPath.set(normaliseZipPath(name), originalSize);
      return false;
    },
  });
  return sizesByPath;
}

/** Counts the bytes actually inflated against `maxSizeBytes`; the declared size can be false. */
function inflateEntry(entry: UnzipFile, maxSizeBytes: number): Uint8Array {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  entry.ondata = (error, chunk) => {
    if (error) throw error;
    sizeBytes += chunk.length;
    checkPartSize(sizeBytes, maxSizeBytes);
    chunks.push(chunk);
  };
  entry.start();
  return concatBytes(...chunks.splice(0));
}

/** Scans `bytes` only as far as the requested entry, and inflates only that entry. */
export function openZipArchive(bytes: Uint8Array): ZipArchive {
  const declaredSizes = readDeclaredSizes(bytes);
  const entriesByPath = new Map<string, UnzipFile>();
  let scannedPath = '';
  let scanOffset = 0;
  const unzip = new Unzip((entry) => {
    scannedPath = normaliseZipPath(entry.name);
    entriesByPath.set(scannedPath, entry);
  });
  unzip.register(UnzipInflate);
  return {
    paths: [...declaredSizes.keys()],
    readEntry(path, maxSizeBytes) {
      while ((!entriesByPath.has(path) || scannedPath === path) && scanOffset < bytes.length) {
        const endOffset = scanOffset + CHUNK_SIZE_BYTES;
        unzip.push(bytes.subarray(scanOffset, endOffset), endOffset >= bytes.length);
        scanOffset = endOffset;
      }
      const entry = entriesByPath.get(path);
      const content = entry && inflateEntry(entry, maxSizeBytes);
      if (content && content.length === declaredSizes.get(path)) return content;
      throw new FileReadException({ code: 'corruptFile' });
    },
  };
}
