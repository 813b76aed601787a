import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import type { Backup } from '../../../data/backup/openBackup';
import type { RestorePreview } from '../../../data/backup/previewRestore';
import { formatDateTime } from '../../../domain/dates';
import { useServices } from '../../../services/Services';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { formatError } from '../../common/formatError';
import { useStackNavigation } from '../../common/routes';
import { AddedSection, ReferenceSection, VersionChoice } from './RestoreSections';
import { type PreferredVersion, useRestore } from './useRestore';

type RestorePreviewViewProps = { header: ReactNode; backup: Backup; preview: RestorePreview };

function hasDifferences(preview: RestorePreview): boolean {
  const lists = [preview.untrashedItems, preview.olderOnDevice, preview.newerOnDevice];
  return preview.addedRecordCount > 0 || lists.some((references) => references.length > 0);
}

export function RestorePreviewView({ header, backup, preview }: RestorePreviewViewProps) {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const [preferredVersion, setPreferredVersion] = useState<PreferredVersion>('device');
  const { runRestore, progress, error } = useRestore(backup, preferredVersion);
  if (!hasDifferences(preview)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Check}
          title="Nothing to restore"
          message="This device already has everything in the backup."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  const footer = (
    <BottomActionBar>
      {error && (
        <Banner
          tone="error"
          title="Couldn’t restore"
          message={`${formatError(error)} Nothing was changed.`}
        />
      )}
      {progress !== null && (
        <ProgressBar accessibilityLabel="Restore progress" fraction={progress} />
      )}
      <Button label={error ? 'Try again' : 'Restore backup'} onPress={runRestore} />
    </BottomActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <Banner
          tone="accent"
          title={`Backup · ${formatDateTime(backup.createdAt, clock.getTimeMs())}`}
          message="The file is complete. Restoring deletes nothing on this device."
        />
        <AddedSection preview={preview} />
        <ReferenceSection title="Back from the trash" references={preview.untrashedItems} />
        <ReferenceSection title="Updated from the backup" references={preview.olderOnDevice} />
        <ReferenceSection title="Newer on this device" references={preview.newerOnDevice} />
        {preview.newerOnDevice.length > 0 && (
          <VersionChoice value={preferredVersion} onChange={setPreferredVersion} />
        )}
      </ScrollContent>
    </Screen>
  );
}
