import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { Sheet } from '../../../ui/sheets/Sheet';
import { SheetMessage } from '../../../ui/sheets/SheetMessage';
import { useBackupExport } from './useBackupExport';

export function BackupSheet({ onClose }: { onClose: () => void }) {
  const { exportBackup, recordBackup, sharedBackupAt, progress, hasFailed } =
    useBackupExport(onClose);
  const isExporting = progress !== null;
  if (sharedBackupAt !== null) {
    return (
      <ConfirmSheet
        title="Did you save or send it?"
        message="The app can’t see what happened in the share sheet. Confirm to record today as your last backup."
        confirmLabel="Yes"
        cancelLabel="No"
        onConfirm={() => recordBackup(sharedBackupAt)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Back up to a file"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={FolderDown}
            label="Save to a folder"
            isDisabled={isExporting}
            onPress={() => exportBackup('saveFile')}
          />
          <Button
            icon={Share}
            label="Share backup"
            isDisabled={isExporting}
            onPress={() => exportBackup('shareFile')}
          />
        </>
      }
    >
      <SheetMessage>
        One file holds all your experiments, results and templates, and the trash. It isn’t
        encrypted, so keep it somewhere you trust, away from this device.
      </SheetMessage>
      {isExporting && <ProgressBar accessibilityLabel="Backup progress" fraction={progress} />}
      {hasFailed && (
        <Banner
          tone="error"
          title="Couldn’t make the backup"
          message="Your data is unchanged. Free up space, then try again."
        />
      )}
    </Sheet>
  );
}
