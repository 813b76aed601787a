import { useState } from 'react';
import { type BatchChanges, updateBatch } from '../../../data/commands/batches';
import { useRepository } from '../../../data/hooks';
import type { RnaBatch } from '../../../data/records/rnaRecords';
import { ListSection } from '../../../ui/content/ListSection';
import { DateRow } from '../../../ui/controls/DateRow';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { FormSheet } from '../../common/FormSheet';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';

export function BatchSettingsSheet({ batch, onClose }: { batch: RnaBatch; onClose: () => void }) {
  const repository = useRepository();
  const [changes, setChanges] = useState<BatchChanges>({});
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const draft = { ...batch, ...changes };

  return (
    <FormSheet
      title="Date and portions"
      submitLabel="Save"
      isDirty={Object.keys(changes).length > 0}
      saveError={saveError}
      onSubmit={() => closeAfterSave(updateBatch(repository, batch.id, changes))}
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
