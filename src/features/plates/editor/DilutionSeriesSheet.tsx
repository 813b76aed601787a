import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { formatCount, formatFieldText } from '../../../domain/formatNumber';
import { applyDilutionSeries, type DilutionSeries } from '../../../domain/plates/dilutionSeries';
import type { Well } from '../../../domain/plates/well';
import { formatQuantity } from '../../../domain/plates/wellText';
import { ListRow } from '../../../ui/content/ListRow';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { StepperRow } from '../../../ui/controls/StepperRow';
import { NumberField } from '../../../ui/fields/NumberField';
import { Row } from '../../../ui/layout/Row';
import { FormSheet } from '../../common/FormSheet';
import {
  createNumberRules,
  POSITIVE_NUMBER_RULES,
  readFieldNumber,
} from '../../common/numberRules';

type DilutionSeriesSheetProps = {
  wells: readonly Well[];
  initialSeries?: DilutionSeries;
  onChange: (series: DilutionSeries) => void;
  onClose: () => void;
};

const DEFAULT_SERIES: DilutionSeries = {
  startQuantity: 100,
  dilutionFactor: 10,
  wellCountPerStep: 3,
  order: 'rowMajor',
};
const MAX_WELL_COUNT_PER_STEP = 24;
const ORDER_OPTIONS = [
  { value: 'rowMajor', label: 'Along rows' },
  { value: 'columnMajor', label: 'Down columns' },
] as const;
const FACTOR_RULES = createNumberRules(
  (factor) => (factor !== null && factor >= 1) || 'Enter 1 or more: 10 means 1 in 10.',
);

function SeriesPreview({ wells, series }: { wells: readonly Well[]; series: DilutionSeries }) {
  if (series.startQuantity <= 0 || series.dilutionFactor < 1) return null;
  const quantities = new Set(
    applyDilutionSeries(wells, series).flatMap((well) => well.quantity ?? []),
  );
  return (
    <ListRow
      title={formatCount(quantities.size, 'step')}
      subtitle={[...quantities].map(formatQuantity).join(' → ')}
    />
  );
}

export function DilutionSeriesSheet({
  wells,
  initialSeries = DEFAULT_SERIES,
  onChange,
  onClose,
}: DilutionSeriesSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      quantityText: formatFieldText(initialSeries.startQuantity),
      factorText: formatFieldText(initialSeries.dilutionFactor),
    },
  });
  const [quantityText, factorText] = useWatch({ control, name: ['quantityText', 'factorText'] });
  const [wellCountPerStep, setWellCountPerStep] = useState(initialSeries.wellCountPerStep);
  const [order, setOrder] = useState(initialSeries.order);
  const series = {
    startQuantity: readFieldNumber(quantityText) ?? 0,
    dilutionFactor: readFieldNumber(factorText) ?? 0,
    wellCountPerStep,
    order,
  };
  const submitForm = handleSubmit(() => {
    onClose();
    onChange(series);
  });
  return (
    <FormSheet
      title="Dilution series"
      subtitle="In any unit, such as copies"
      submitLabel="Done"
      isDirty={formState.isDirty}
      saveError={null}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Row align="flex-start">
        <NumberField
          flex={1}
          control={control}
          name="quantityText"
          label="First quantity"
          rules={POSITIVE_NUMBER_RULES}
        />
        <NumberField
          flex={1}
          control={control}
          name="factorText"
          label="Dilution per step"
          unit="fold"
          rules={FACTOR_RULES}
        />
      </Row>
      <StepperRow
        title="Wells per step"
        value={wellCountPerStep}
        min={1}
        max={MAX_WELL_COUNT_PER_STEP}
        onChange={setWellCountPerStep}
      />
      <SegmentedControl
        accessibilityLabel="Order of the wells"
        options={ORDER_OPTIONS}
        value={order}
        onChange={setOrder}
      />
      <SeriesPreview wells={wells} series={series} />
    </FormSheet>
  );
}
