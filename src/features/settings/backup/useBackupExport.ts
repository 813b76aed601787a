import { useState } from 'react';
import { createBackup } from '../../../data/backup/createBackup';
import { saveLocalValue } from '../../../data/commands/saveLocalValue';
import { useRepository } from '../../../data/hooks';
import { useServices } from '../../../services/Services';
import { useSnackbar } from '../../../ui/feedback/Snackbar';

export function useBackupExport(onExported: () => void) {
  const repository = useRepository();
  const { archive, clock, files } = useServices();
  const showSnackbar = useSnackbar();
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function exportBackup(method: 'shareFile' | 'saveFile'): Promise<void> {
    const createdAt = clock.getTimeMs();
    setHasFailed(false);
    setProgress(0);
    const file = await createBackup(repository, archive, createdAt, setProgress);
    setProgress(null);
    const result = file.ok ? await files[method](file.value) : file;
    if (!result.ok) return setHasFailed(true);
    if (result.value === 'cancelled') return;
    // The file exists even if its date cannot be saved.
    await saveLocalValue(repository, 'lastBackupAt', createdAt);
    if (result.value === 'saved') showSnackbar({ message: 'Backup saved' });
    onExported();
  }

  return { exportBackup, progress, hasFailed };
}
