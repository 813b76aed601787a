import { useEffect, useState } from 'react';
import type { BackupFileErrorCode } from '../../../data/backup/backupFormat';
import { type Backup, openBackup } from '../../../data/backup/openBackup';
import { previewRestore, type RestorePreview } from '../../../data/backup/previewRestore';
import { useRepository } from '../../../data/hooks';
import type { FileReference } from '../../../services/Files';
import { useServices } from '../../../services/Services';

export type PreviewErrorCode = BackupFileErrorCode | 'storageFailed';

type PreviewState =
  | { status: 'checking'; progress: number }
  | { status: 'error'; errorCode: PreviewErrorCode }
  | { status: 'ready'; backup: Backup; preview: RestorePreview };

/** Validates `file` and compares it with the device. The backup stays open until unmounting. */
export function useBackupPreview(file: FileReference): PreviewState {
  const repository = useRepository();
  const { archive } = useServices();
  const [state, setState] = useState<PreviewState>({ status: 'checking', progress: 0 });

  useEffect(() => {
    const setProgress = (progress: number) => setState({ status: 'checking', progress });
    const pendingBackup = openBackup(archive, file, (fraction) => setProgress(fraction / 2));

    async function loadPreview(): Promise<PreviewState> {
      const backup = await pendingBackup;
      if (!backup.ok) return { status: 'error', errorCode: backup.error.code };
      const preview = await previewRestore(repository, backup.value, (fraction) =>
        setProgress((1 + fraction) / 2),
      );
      if (!preview.ok) return { status: 'error', errorCode: preview.error.code };
      return { status: 'ready', backup: backup.value, preview: preview.value };
    }

    const pendingPreview = loadPreview().then(setState);

    async function disposeBackup(): Promise<void> {
      const [backup] = await Promise.all([pendingBackup, pendingPreview]);
      // The repository's queue lets a restore that is in progress finish first.
      if (backup.ok) await repository.readDatabase(async () => backup.value.dispose());
    }

    return () => void disposeBackup();
  }, [archive, file, repository]);

  return state;
}
