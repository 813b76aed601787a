import { useState } from 'react';
import type { StorageResult } from '../../data/repository';
import type { StorageError } from '../../data/storage/storageError';

function isStorageError(error: { code: string }): error is StorageError {
  return error.code === 'storageFailed';
}

/** Closes a sheet after a successful save. After a failure the sheet stays open with its values. */
export function useSheetSave(onClose: () => void) {
  const [saveError, setSaveError] = useState<StorageError | null>(null);

  async function closeAfterSave<Failure extends { code: string } = never>(
    save: StorageResult<unknown, Failure>,
    onRejected?: (error: Failure) => void,
  ): Promise<void> {
    const result = await save;
    if (result.ok) onClose();
    else if (isStorageError(result.error)) setSaveError(result.error);
    else onRejected?.(result.error);
  }

  return { saveError, closeAfterSave };
}
