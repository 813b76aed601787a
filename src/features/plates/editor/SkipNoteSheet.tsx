import { useForm } from 'react-hook-form';
import { formatCount } from '../../../domain/formatNumber';
import { countWells } from '../../../domain/plates/wellText';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../common/FormSheet';
import type { WellSelection } from './useWellSelection';

const MAX_NOTE_LENGTH = 200;
const NOTE_RULES = {
  validate: (note: string) => note.trim() !== '' || 'Say why these wells are skipped.',
};

export function SkipNoteSheet({
  selection,
  onClose,
}: {
  selection: WellSelection;
  onClose: () => void;
}) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { note: '' } });
  const submitForm = handleSubmit(({ note }) => selection.saveSkipNote(note.trim()));
  return (
    <FormSheet
      title="Skip wells"
      subtitle="Skipped wells are left out of mixes, cDNA demand, imports and analysis"
      submitLabel={`Skip ${formatCount(countWells(selection.storedWells), 'well')}`}
      isDirty={formState.isDirty}
      saveError={selection.saveError}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="note"
        rules={NOTE_RULES}
        label="Note"
        placeholder="e.g. Not enough cDNA"
        maxLength={MAX_NOTE_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
