import { unzipSync, zipSync } from 'fflate';
import type { Archive, ArchiveReader, ArchiveWriter } from '../../src/services/Archive';
import type { Files } from '../../src/services/Files';

function createWriter(): ArchiveWriter {
  const entries = new Map<string, Uint8Array>();
  return {
    addEntry: async (name, bytes) => void entries.set(name, bytes),
    finish: async () => zipSync(Object.fromEntries(entries)),
    dispose: () => entries.clear(),
  };
}

function createReader(zipBytes: Uint8Array): ArchiveReader {
  const extractedEntries = new Map<string, Uint8Array>();
  return {
    async listEntries() {
      const entries: { name: string; sizeBytes: number }[] = [];
      unzipSync(zipBytes, {
        filter({ name, originalSize }) {
          entries.push({ name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(names) {
      const entries = unzipSync(zipBytes, { filter: ({ name }) => names.includes(name) });
      for (const [name, bytes] of Object.entries(entries)) extractedEntries.set(name, bytes);
    },
    async readEntry(name, maxSizeBytes) {
      const bytes = extractedEntries.get(name);
      if (!bytes) throw new Error(`${name} is not extracted`);
      if (bytes.length > maxSizeBytes)
        throw new RangeError(`${name} exceeds ${maxSizeBytes} bytes`);
      return bytes;
    },
    dispose: () => extractedEntries.clear(),
  };
}

/** Reads and writes real zip files in memory. */
export function createMemoryArchive(files: Pick<Files, 'readFile'>): Archive {
  return {
    createWriter: async () => createWriter(),
    async openReader(file) {
      const result = await files.readFile(file);
      if (!result.ok) throw new Error(`Cannot read ${file.name}`);
      return createReader(result.value);
    },
  };
}
