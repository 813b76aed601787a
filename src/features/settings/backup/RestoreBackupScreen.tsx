import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import type { ScreenProps } from '../../common/routes';
import { RestorePreviewView } from './RestorePreviewView';
import { useBackupPicker } from './useBackupPicker';
import { type PreviewErrorCode, useBackupPreview } from './useBackupPreview';

const ERROR_TEXTS: Record<PreviewErrorCode, { title: string; message: string }> = {
  fileAccessDenied: {
    title: 'Couldn’t open the file',
    message: 'Allow access to it, or copy it to this device, then choose it again.',
  },
  notABackup: {
    title: 'This isn’t a backup',
    message: 'Choose a file that this app made. Its name ends in .qpcrbackup.',
  },
  corruptBackup: {
    title: 'This backup is damaged',
    message: 'It is incomplete or has been changed. Copy it again, or use an earlier one.',
  },
  newerBackup: {
    title: 'This backup needs a newer app',
    message: 'Update the app on this device, then choose the file again.',
  },
  oversizedBackup: {
    title: 'This backup is too large',
    message: 'The app restores up to 1 GB of unpacked data, and 100 MB for one item.',
  },
  storageFailed: {
    title: 'Couldn’t compare the backup',
    message: 'The device’s storage didn’t respond. Free up space, then choose the file again.',
  },
};

export function RestoreBackupScreen({ route, navigation }: ScreenProps<'RestoreBackup'>) {
  const state = useBackupPreview(route.params.file);
  const pickBackup = useBackupPicker((file) => navigation.replace('RestoreBackup', { file }));
  const header = (
    <ScreenHeader title="Restore" subtitle={route.params.file.name} backStyle="close" />
  );
  if (state.status === 'ready') {
    return <RestorePreviewView header={header} backup={state.backup} preview={state.preview} />;
  }
  return (
    <Screen header={header}>
      {state.status === 'checking' ? (
        <EmptyState
          icon={ArchiveRestore}
          title="Checking the backup"
          message="Nothing changes until you confirm."
        >
          <ProgressBar accessibilityLabel="Checking the backup" fraction={state.progress} />
        </EmptyState>
      ) : (
        <EmptyState icon={FileX} tone="error" {...ERROR_TEXTS[state.errorCode]}>
          <Button label="Choose a file" onPress={pickBackup} />
        </EmptyState>
      )}
    </Screen>
  );
}
