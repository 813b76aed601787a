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
  /** The share sheet does not report a cancellation, so the user confirms a shared backup. */
  const [sharedBackupAt, setSharedBackupAt] = useState<number | null>(null);

  async function recordBackup(createdAt: number): Promise<void> {
    // The file exists even if its date cannot be saved.
    await saveLocalValue(repository, 'lastBackupAt', createdAt);
    onExported();
  }

  async function exportBackup(method: 'shareFile' | 'saveFile'): Promise<void> {
    const createdAt = clock.getTimeMs();
    setHasFailed(false);
    setProgress(0);
    const file = await createBackup(repository, archive, createdAt, setProgress);
    setProgress(null);
    const result = file.ok ? await files[method](file.value) : file;
    if (!result.ok) return setHasFailed(true);
    if (method === 'shareFile') return setSharedBackupAt(createdAt);
    if (result.value === 'cancelled') return;
    await recordBackup(createdAt);
    showSnackbar({ message: 'Backup saved' });
  }

  return { exportBackup, recordBackup, sharedBackupAt, progress, hasFailed };
}
