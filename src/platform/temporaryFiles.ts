import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';
/** expo-document-picker and expo-print never delete the files that they write to these. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'Print'];

/** Creates an empty directory that exists until the app next starts. */
export function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** Deletes the copies of imported and exported files that earlier runs left in the cache. */
export function deleteTemporaryFiles(): void {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    try {
      new Directory(Paths.cache, name).delete();
    } catch {
      // The directory does not exist, or the next start retries.
    }
  }
}
