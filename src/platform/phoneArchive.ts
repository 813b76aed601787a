import { Directory, File } from 'expo-file-system';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import type { Archive, ArchiveReader, ArchiveWriter } from '../services/Archive';
import type { FileReference } from '../services/Files';
import { createTemporaryDirectory } from './temporaryFiles';

/** react-native-zip-archive strips `file://` without percent-decoding. */
function getPath({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, '').replace(/\/$/, ''));
}

function createTemporaryFiles() {
  const directory = createTemporaryDirectory();
  const entryDirectory = new Directory(directory, 'entries');
  entryDirectory.create();

  function dispose(): void {
    if (directory.exists) directory.delete();
  }

  return { entryDirectory, zipFile: new File(directory, 'archive.zip'), dispose };
}

async function createWriter(): Promise<ArchiveWriter> {
  const { entryDirectory, zipFile, dispose } = createTemporaryFiles();
  return {
    async addEntry(name, bytes) {
      const file = new File(entryDirectory, name);
      file.create();
      file.write(bytes);
    },
    async finish() {
      await zip(getPath(entryDirectory), getPath(zipFile));
      return zipFile.bytes();
    },
    dispose,
  };
}

async function openReader({ uri }: FileReference): Promise<ArchiveReader> {
  const { entryDirectory, zipFile, dispose } = createTemporaryFiles();
  try {
    // The zip library needs a path, and `uri` can be a content URI.
    await new File(uri).copy(zipFile);
  } catch (error) {
    dispose();
    throw error;
  }
  return {
    async listEntries() {
      const entries = await listContents(getPath(zipFile));
      return entries.map((entry) => ({ name: entry.path, sizeBytes: entry.size }));
    },
    async extractEntries(names) {
      await unzip(getPath(zipFile), getPath(entryDirectory), { entries: names });
    },
    async readEntry(name, maxSizeBytes) {
      const file = new File(entryDirectory, name);
      if (file.size > maxSizeBytes) throw new RangeError(`${name} exceeds ${maxSizeBytes} bytes`);
      return file.bytes();
    },
    dispose,
  };
}

export const phoneArchive: Archive = { createWriter, openReader };
