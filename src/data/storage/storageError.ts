export type StorageError = { code: 'storageFailed'; isStorageFull: boolean; cause: unknown };

export function createStorageError(cause: unknown): StorageError {
  // expo-sqlite reports SQLITE_FULL only through SQLite's fixed message for that result code.
  const isStorageFull = String(cause).includes('database or disk is full');
  return { code: 'storageFailed', isStorageFull, cause };
}
