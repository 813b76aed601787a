import { useForm } from 'react-hook-form';
import { updateRtRow } from '../../../data/commands/rtRows';
import { useLocalValue, useRepository } from '../../../data/hooks';
import { formatFieldText } from '../../../domain/formatNumber';
import type { PortionsError } from '../../../domain/reverseTranscription/portions';
import { type CalculatedRow, formatProductName } from '../../../domain/reverseTranscription/runRow';
import { FieldHint } from '../../../ui/fields/FieldHint';
import { NumberField } from '../../../ui/fields/NumberField';
import { Row } from '../../../ui/layout/Row';
import { FormSheet } from '../../common/FormSheet';
import { readFieldNumber } from '../../common/numberRules';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import {
  AUTOMATIC_PORTIONS_HINT,
  createPortionsRules,
  DILUTION_FACTOR_RULES,
} from '../fields/fieldRules';
import { describeRnaStock, formatPortionsError } from '../rowText';
import type { RunSheetProps } from '../runSheet';
import { RemoveRowButton } from './RemoveRowButton';

export function RowSheet({
  calculation: { run },
  row,
  onClose,
}: RunSheetProps & { row: CalculatedRow }) {
  const repository = useRepository();
  const { concentrationUnit } = useLocalValue('units');
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const form = useForm({
    defaultValues: {
      portionsText: formatFieldText(row.portions),
      preDilutionText: row.preDilutionFactor > 1 ? formatFieldText(row.preDilutionFactor) : '',
    },
  });

  const submitForm = form.handleSubmit(({ portionsText, preDilutionText }) => {
    const changes = {
      portions: readFieldNumber(portionsText),
      preDilutionFactor: readFieldNumber(preDilutionText) ?? 1,
    };
    return closeAfterSave<PortionsError>(
      updateRtRow(repository, run.id, row.id, changes),
      (error) => form.setError('portionsText', { message: formatPortionsError(error) }),
    );
  });

  return (
    <FormSheet
      title={formatProductName(row)}
      subtitle={describeRnaStock(row, concentrationUnit)}
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      saveError={saveError}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Row align="flex-start">
        <NumberField
          control={form.control}
          flex={1}
          name="portionsText"
          label="Portions"
          placeholder="Auto"
          rules={createPortionsRules(row.allowsFractionalPortions)}
        />
        <NumberField
          control={form.control}
          flex={1}
          name="preDilutionText"
          label="Pre-dilution"
          unit="fold"
          placeholder="None"
          rules={DILUTION_FACTOR_RULES}
        />
      </Row>
      <FieldHint>{AUTOMATIC_PORTIONS_HINT}</FieldHint>
      <RemoveRowButton runId={run.id} row={row} onRemoved={onClose} />
    </FormSheet>
  );
}
