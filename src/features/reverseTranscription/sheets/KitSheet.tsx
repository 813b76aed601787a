import { useForm } from 'react-hook-form';
import { updateRunKit } from '../../../data/commands/rtRuns';
import { useRepository } from '../../../data/hooks';
import { MAX_NAME_LENGTH } from '../../../domain/names';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../common/FormSheet';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import type { RunSheetProps } from '../runSheet';

export function KitSheet({ calculation: { run }, onClose }: RunSheetProps) {
  const repository = useRepository();
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const { kitName, lotNumber } = run.protocol;
  const form = useForm({ defaultValues: { kitName, lotNumber } });
  return (
    <FormSheet
      title="Kit and lot"
      subtitle="Kept with this run"
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      saveError={saveError}
      onSubmit={form.handleSubmit((values) =>
        closeAfterSave(updateRunKit(repository, run.id, values)),
      )}
      onClose={onClose}
    >
      <TextField control={form.control} name="kitName" label="Kit" maxLength={MAX_NAME_LENGTH} />
      <TextField
        control={form.control}
        name="lotNumber"
        label="Lot"
        autoCapitalize="characters"
        maxLength={MAX_NAME_LENGTH}
      />
    </FormSheet>
  );
}
