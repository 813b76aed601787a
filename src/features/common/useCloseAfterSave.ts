import { useState } from 'react';
import type { StorageResult } from '../../data/repository';
import type { StorageError } from '../../data/storage/storageError';

function isStorageError(error: { code: string }): error is StorageError {
  return error.code === 'storageFailed';
}

/** Closes a sheet or a form after a successful save. After a failure it stays open with its values. */
export function useCloseAfterSave<Value = unknown>(onClose: (savedValue: Value) => void) {
  const [saveError, setSaveError] = useState<StorageError | null>(null);

  async function closeAfterSave<Failure extends { code: string } = never>(
    save: StorageResult<Value, Failure>,
    onRejected?: (error: Failure) => void,
  ): Promise<void> {
    const result = await save;
    if (result.ok) onClose(result.value);
    else if (isStorageError(result.error)) setSaveError(result.error);
    else onRejected?.(result.error);
  }

  return { saveError, closeAfterSave };
}
