import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalValue, useRepository } from '../../../data/hooks';
import type { OverwriteCause } from '../../../data/sync/overwrittenEditRows';
import { type OverwrittenEdit, restoreOverwrittenEdit } from '../../../data/sync/overwrittenEdits';
import { parseRecordFields } from '../../../data/sync/recordReference';
import { formatDateTime } from '../../../domain/dates';
import { useServices } from '../../../services/Services';
import { ListSection } from '../../../ui/content/ListSection';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { Row } from '../../../ui/layout/Row';
import { Sheet } from '../../../ui/sheets/Sheet';
import { SPACING } from '../../../ui/theme/tokens';
import { formatError } from '../../common/formatError';
import { RECORD_LABELS } from '../recordLabels';
import { type FieldChange, listFieldChanges } from './listFieldChanges';

type OverwrittenEditSheetProps = { edit: OverwrittenEdit; onClose: () => void };

const CAUSE_TEXTS: Record<OverwriteCause, string> = {
  sync: 'Replaced during sync',
  backup: 'Replaced by a backup',
  editRestore: 'Replaced by a restored edit',
};

const OWNER_PURGED_MESSAGE =
  'It belongs to an item that was deleted permanently. Restore that item from a backup first.';

function FieldChangeRow({ change }: { change: FieldChange }) {
  return (
    <View style={styles.change}>
      <Text variant="label">{change.label}</Text>
      <Row align="flex-start" gap={SPACING.lg}>
        <View style={styles.column}>
          <Text variant="unit" color="accent">
            This version
          </Text>
          <Text weight="500">{change.overwrittenText}</Text>
        </View>
        <View style={styles.column}>
          <Text variant="unit" color="textSecondary">
            Now
          </Text>
          <Text>{change.currentText}</Text>
        </View>
      </Row>
    </View>
  );
}

export function OverwrittenEditSheet({ edit, onClose }: OverwrittenEditSheetProps) {
  const repository = useRepository();
  const { clock } = useServices();
  const showSnackbar = useSnackbar();
  const units = useLocalValue('units');
  const [errorMessage, setErrorMessage] = useState(edit.canRestore ? null : OWNER_PURGED_MESSAGE);
  const changes = listFieldChanges(
    parseRecordFields(edit.json),
    parseRecordFields(edit.currentJson),
    units,
  );

  async function restoreEdit(): Promise<void> {
    const result = await restoreOverwrittenEdit(repository, edit, clock.getTimeMs());
    if (result.ok) {
      onClose();
      showSnackbar({ message: 'Edit restored' });
    } else {
      const { error } = result;
      setErrorMessage(error.code === 'ownerPurged' ? OWNER_PURGED_MESSAGE : formatError(error));
    }
  }

  return (
    <Sheet
      title={edit.itemName ?? RECORD_LABELS[edit.type]}
      subtitle={`${CAUSE_TEXTS[edit.cause]} · ${formatDateTime(edit.overwrittenAt, clock.getTimeMs())}`}
      onClose={onClose}
      footer={
        <>
          {errorMessage && <Banner tone="error" title="Can’t restore" message={errorMessage} />}
          <Button
            label="Restore this version"
            isDisabled={!edit.canRestore}
            onPress={restoreEdit}
          />
        </>
      }
    >
      <ListSection>
        {changes.map((change, index) => (
          <FieldChangeRow key={index} change={change} />
        ))}
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { gap: SPACING.xs, paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  column: { flex: 1 },
});
