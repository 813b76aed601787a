import { useForm } from 'react-hook-form';
import type { StorageResult } from '../../data/repository';
import type { DuplicateNameError, NameError } from '../../domain/names';
import { usePendingAction } from '../../ui/controls/usePendingAction';
import { TextField } from '../../ui/fields/TextField';
import { formatError } from './formatError';
import { FormSheet } from './FormSheet';
import { useCloseAfterSave } from './useCloseAfterSave';

type NameSheetProps<Value> = {
  title: string;
  submitLabel: string;
  initialName?: string;
  placeholder?: string;
  saveName: (name: string) => StorageResult<Value, NameError | DuplicateNameError>;
  /** Called after `onClose` when `saveName` has succeeded. */
  onSaved?: (value: Value) => void;
  onClose: () => void;
};

/** Asks for one name, to create or rename an item. */
export function NameSheet<Value>({
  initialName = '',
  placeholder,
  saveName,
  onSaved,
  ...sheetProps
}: NameSheetProps<Value>) {
  const form = useForm({ defaultValues: { name: initialName } });
  const { saveError, closeAfterSave } = useCloseAfterSave((value: Value) => {
    sheetProps.onClose();
    onSaved?.(value);
  });
  const { runAction: submitForm } = usePendingAction(
    form.handleSubmit(({ name }) =>
      closeAfterSave(saveName(name), (error) =>
        form.setError('name', { message: formatError(error) }),
      ),
    ),
  );

  return (
    <FormSheet
      {...sheetProps}
      isDirty={form.formState.isDirty}
      saveError={saveError}
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder={placeholder}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
