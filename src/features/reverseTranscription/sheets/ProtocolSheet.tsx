import { useForm } from 'react-hook-form';
import { updateRunParameters } from '../../../data/commands/rtRuns';
import { useRepository } from '../../../data/hooks';
import { FormSheet } from '../../common/FormSheet';
import { ProtocolFields } from '../../common/protocolForm/ProtocolFields';
import {
  getProtocolFormValues,
  readProtocolFormValues,
} from '../../common/protocolForm/protocolFormValues';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import type { RunSheetProps } from '../runSheet';

export function ProtocolSheet({ calculation: { run }, onClose }: RunSheetProps) {
  const repository = useRepository();
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const form = useForm({ defaultValues: getProtocolFormValues(run.protocol) });
  const submitForm = form.handleSubmit((values) =>
    closeAfterSave(
      updateRunParameters(repository, run.id, { protocol: readProtocolFormValues(values) }),
    ),
  );
  return (
    <FormSheet
      title="Protocol"
      subtitle="Changes apply to this run only"
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      saveError={saveError}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <ProtocolFields control={form.control} />
    </FormSheet>
  );
}
