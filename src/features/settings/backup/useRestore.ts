import { useState } from 'react';
import type { Backup } from '../../../data/backup/openBackup';
import { restoreBackup, type RestoreOptions } from '../../../data/backup/restoreBackup';
import { useRepository } from '../../../data/hooks';
import type { StorageError } from '../../../data/storage/storageError';
import { useServices } from '../../../services/Services';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { useStackNavigation } from '../../common/routes';

export type PreferredVersion = RestoreOptions['preferredVersion'];

export function useRestore(backup: Backup, preferredVersion: PreferredVersion) {
  const repository = useRepository();
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const showSnackbar = useSnackbar();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<StorageError | null>(null);

  async function runRestore(): Promise<void> {
    setError(null);
    const options = { preferredVersion, nowMs: clock.getTimeMs(), onProgress: setProgress };
    const result = await restoreBackup(repository, backup, options);
    setProgress(null);
    if (result.ok) {
      showSnackbar({ message: 'Backup restored' });
      if (navigation.isFocused()) navigation.goBack();
    } else if (navigation.isFocused()) {
      setError(result.error);
    } else {
      showSnackbar({ isError: true, message: 'Couldn’t restore the backup. Nothing was changed.' });
    }
  }

  return { runRestore, progress, error };
}
