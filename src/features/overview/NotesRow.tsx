import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { updateExperimentNotes } from '../../data/commands/experiments';
import { useRepository } from '../../data/hooks';
import type { Experiment } from '../../data/records/experimentRecords';
import { ListRow } from '../../ui/content/ListRow';
import { TextField } from '../../ui/fields/TextField';
import { FormSheet } from '../common/FormSheet';
import { useCloseAfterSave } from '../common/useCloseAfterSave';

const NOTES_RULES = { maxLength: { value: 20_000, message: 'Use at most 20,000 characters.' } };

function NotesSheet({ experiment, onClose }: { experiment: Experiment; onClose: () => void }) {
  const repository = useRepository();
  const form = useForm({ defaultValues: { notes: experiment.notes } });
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const submitForm = form.handleSubmit(({ notes }) =>
    closeAfterSave(updateExperimentNotes(repository, experiment.id, notes)),
  );

  return (
    <FormSheet
      title="Notes"
      subtitle={experiment.name}
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      saveError={saveError}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="notes"
        rules={NOTES_RULES}
        label="Aim, treatment, observations"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function NotesRow({ experiment }: { experiment: Experiment }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={NotebookPen}
        title="Notes"
        subtitle={experiment.notes}
        value={experiment.notes ? undefined : 'Add'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NotesSheet experiment={experiment} onClose={() => setIsEditing(false)} />}
    </>
  );
}
