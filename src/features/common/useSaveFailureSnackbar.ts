import { useCallback } from 'react';
import type { StorageError } from '../../data/storage/storageError';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import { formatError } from './formatError';

/** Returns `showSaveFailure`, for a one-tap action that has no form to show its error in. */
export function useSaveFailureSnackbar(): (error: StorageError) => void {
  const showSnackbar = useSnackbar();
  return useCallback(
    (error) => showSnackbar({ isError: true, message: `Couldn’t save. ${formatError(error)}` }),
    [showSnackbar],
  );
}
