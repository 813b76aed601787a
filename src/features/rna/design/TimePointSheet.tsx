import { useForm } from 'react-hook-form';
import { parseDecimal } from '../../../domain/parseDecimal';
import { NumberField } from '../../../ui/fields/NumberField';
import { formatError } from '../../common/formatError';
import { FormSheet } from '../../common/FormSheet';

type TimePointSheetProps = { onSubmit: (timeHours: number) => void; onClose: () => void };

export function TimePointSheet({ onSubmit, onClose }: TimePointSheetProps) {
  const form = useForm({ defaultValues: { timeText: '' } });
  const submitForm = form.handleSubmit(({ timeText }) => {
    const result = parseDecimal(timeText);
    if (result.ok && result.value !== null) {
      onClose();
      onSubmit(result.value);
    } else {
      const message = formatError(result.ok ? { code: 'notANumber' } : result.error);
      form.setError('timeText', { message });
    }
  });
  return (
    <FormSheet
      title="New time point"
      submitLabel="Set time"
      isDirty={form.formState.isDirty}
      saveError={null}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="timeText"
        label="Time"
        unit="h"
        isSigned
        autoFocus
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
