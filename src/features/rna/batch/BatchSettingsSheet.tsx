import { useState } from 'react';
import { type BatchChanges, updateBatch } from '../../../data/commands/batches';
import { useRepository } from '../../../data/hooks';
import type { RnaBatch } from '../../../data/records/rnaRecords';
import type { StorageError } from '../../../data/storage/storageError';
import { ListSection } from '../../../ui/content/ListSection';
import { DateRow } from '../../../ui/controls/DateRow';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { FormSheet } from '../../common/FormSheet';

export function BatchSettingsSheet({ batch, onClose }: { batch: RnaBatch; onClose: () => void }) {
  const repository = useRepository();
  const [changes, setChanges] = useState<BatchChanges>({});
  const [saveError, setSaveError] = useState<StorageError | null>(null);
  const draft = { ...batch, ...changes };

  async function saveChanges(): Promise<void> {
    const result = await updateBatch(repository, batch.id, changes);
    if (result.ok) onClose();
    else setSaveError(result.error);
  }

  return (
    <FormSheet
      title="Date and portions"
      submitLabel="Save"
      isDirty={Object.keys(changes).length > 0}
      saveError={saveError}
      onSubmit={saveChanges}
      onClose={onClose}
    >
      <ListSection>
        <DateRow
          title="Extraction date"
          date={draft.extractionDate}
          onChange={(extractionDate) => setChanges({ ...changes, extractionDate })}
        />
        <SwitchRow
          title="Fractional portions"
          subtitle="RT reactions from 0.5 portions. When off, whole portions only."
          value={draft.allowsFractionalPortions === true}
          onChange={(allowsFractionalPortions) =>
            setChanges({ ...changes, allowsFractionalPortions })
          }
        />
      </ListSection>
    </FormSheet>
  );
}
