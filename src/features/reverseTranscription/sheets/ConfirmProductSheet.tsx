import { type Control, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { confirmRtRun } from '../../../data/commands/rtConfirmations';
import { useLocalValue, useRepository } from '../../../data/hooks';
import type { RunCalculation } from '../../../data/queries/runCalculation';
import { multiplyDecimals, sumDecimals } from '../../../domain/decimalArithmetic';
import { formatCount, formatTrimmed } from '../../../domain/formatNumber';
import {
  calculateRnaEquivalentNgPerUl,
  getDefaultProductVolumeUl,
  listDroppedRows,
} from '../../../domain/reverseTranscription/confirmation';
import { isValidRow } from '../../../domain/reverseTranscription/runRow';
import { formatConcentration } from '../../../domain/units';
import { ListSection } from '../../../ui/content/ListSection';
import { MetricValue } from '../../../ui/content/MetricValue';
import { Text } from '../../../ui/content/Text';
import { Banner } from '../../../ui/feedback/Banner';
import { FieldError } from '../../../ui/fields/FieldError';
import { NumberField } from '../../../ui/fields/NumberField';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { FormSheet } from '../../common/FormSheet';
import { readFieldNumber } from '../../common/numberRules';
import { formatProductNames } from '../../common/stockProblems';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { DILUTION_FACTOR_RULES } from '../fields/fieldRules';
import { formatRowError } from '../rowText';
import type { RunSheetProps } from '../runSheet';
import { type ProductFormValues, ProductRow } from './ProductRow';

function readProductForm({ dilutionText, volumeTexts }: ProductFormValues) {
  const productVolumesUl = new Map<string, number>();
  for (const [rowId, text] of Object.entries(volumeTexts)) {
    if (text !== undefined) productVolumesUl.set(rowId, readFieldNumber(text) ?? 0);
  }
  return { dilutionFactor: Math.max(readFieldNumber(dilutionText) ?? 1, 1), productVolumesUl };
}

function StockTotal({
  control,
  calculation,
}: {
  control: Control<ProductFormValues>;
  calculation: RunCalculation;
}) {
  const { concentrationUnit } = useLocalValue('units');
  const [dilutionText, volumeTexts] = useWatch({ control, name: ['dilutionText', 'volumeTexts'] });
  const { dilutionFactor, productVolumesUl } = readProductForm({ dilutionText, volumeTexts });
  const volumesUl = calculation.rows
    .filter(isValidRow)
    .filter((row) => row.rowType === 'rt')
    .map(
      (row) =>
        productVolumesUl.get(row.id) ?? getDefaultProductVolumeUl(row, calculation.confirmation),
    );
  const equivalentNgPerUl = calculateRnaEquivalentNgPerUl(calculation.run, dilutionFactor);
  return (
    <View style={{ flex: 3, paddingLeft: SPACING.xs }}>
      <MetricValue
        variant="numberDisplay"
        label="cDNA stock"
        value={formatTrimmed(multiplyDecimals(sumDecimals(volumesUl), dilutionFactor))}
        unit="µL"
      />
      <Text variant="footnote" color="textSecondary">
        {`${formatConcentration(equivalentNgPerUl, concentrationUnit)} ${concentrationUnit} RNA equivalent`}
      </Text>
    </View>
  );
}

function LeftOutBanners({ calculation: { rows, confirmation } }: { calculation: RunCalculation }) {
  const { massUnit } = useLocalValue('units');
  const errors = rows.flatMap(({ result }) => (result.ok ? [] : result.error));
  const [firstError] = errors;
  const errorRows = rows.filter((row) => !row.result.ok);
  const droppedCount = listDroppedRows(rows, confirmation).filter((row) => !row.isLeftOut).length;
  return (
    <>
      {firstError && (
        <Banner
          tone="warning"
          title={`${formatProductNames(errorRows)} ${errorRows.length === 1 ? 'is' : 'are'} left out`}
          message={
            errors.length === 1
              ? formatRowError(firstError, massUnit).title
              : 'The mix table says why.'
          }
        />
      )}
      {droppedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(droppedCount, 'tube')} confirmed earlier will leave the stock`}
          message="That RNA stays used. If it was never pipetted, undo the confirmation first."
        />
      )}
    </>
  );
}

export function ConfirmProductSheet({ calculation, onClose }: RunSheetProps) {
  const repository = useRepository();
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const { run, rows, confirmation } = calculation;
  const validRows = rows.filter(isValidRow);
  const form = useForm<ProductFormValues>({
    defaultValues: { dilutionText: String(confirmation?.dilutionFactor ?? 1), volumeTexts: {} },
  });
  const submitForm = form.handleSubmit((values) =>
    closeAfterSave(confirmRtRun(repository, run.id, readProductForm(values))),
  );
  const sampleCount = new Set(validRows.map((row) => row.sampleId)).size;
  return (
    <FormSheet
      title="Confirm product"
      subtitle={`${run.name} · ${validRows.length} of ${formatCount(rows.length, 'tube')}`}
      submitLabel={
        confirmation ? 'Update stock' : `Add ${formatCount(sampleCount, 'sample')} to stock`
      }
      isDirty={Object.keys(form.formState.dirtyFields).length > 0}
      isSubmitDisabled={validRows.length === 0}
      saveError={saveError}
      footer={
        <FieldError
          message={form.formState.errors.volumeTexts && 'Correct the volumes outlined in red.'}
        />
      }
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Row align="flex-start">
        <StockTotal control={form.control} calculation={calculation} />
        <NumberField
          control={form.control}
          flex={2}
          name="dilutionText"
          label="Dilution"
          unit="fold"
          rules={DILUTION_FACTOR_RULES}
        />
      </Row>
      <LeftOutBanners calculation={calculation} />
      <ListSection>
        {validRows.map((row) => (
          <ProductRow
            key={row.id}
            control={form.control}
            row={row}
            defaultVolumeUl={getDefaultProductVolumeUl(row, confirmation)}
          />
        ))}
      </ListSection>
    </FormSheet>
  );
}
