import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import type { SampleEntry } from '../../../data/queries/batches';
import { formatTrimmed } from '../../../domain/formatNumber';
import { collectNameKeys, validateUniqueName } from '../../../domain/names';
import { calculateYieldNg, type RnaMeasurements } from '../../../domain/rna/measurements';
import { assessQuality } from '../../../domain/rna/quality';
import { type ConcentrationUnit, formatYield } from '../../../domain/units';
import { ListSection } from '../../../ui/content/ListSection';
import { MetricValue } from '../../../ui/content/MetricValue';
import { Text } from '../../../ui/content/Text';
import { FieldError } from '../../../ui/fields/FieldError';
import { FieldHint } from '../../../ui/fields/FieldHint';
import { TextField } from '../../../ui/fields/TextField';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { MeasurementFields, VOLUME_FIELDS } from '../MeasurementFields';
import {
  type MeasurementTexts,
  formatSampleError,
  parseMeasurementTexts,
} from '../measurementTexts';
import { NamePickerRow } from '../NamePickerRow';
import { QualityBadge } from '../QualityBadge';
import type { SampleEntryController } from './useSampleEntry';

type LiveValueProps = { concentrationUnit: ConcentrationUnit };
type SampleFormFieldsProps = { entry: SampleEntry; controller: SampleEntryController };

function useLiveMeasurements(options: LiveValueProps): RnaMeasurements {
  return parseMeasurementTexts(useWatch<MeasurementTexts>(), options).measurements;
}

function LiveYield(props: LiveValueProps) {
  const { massUnit } = useLocalValue('units');
  const yieldNg = calculateYieldNg(useLiveMeasurements(props));
  return (
    <View style={styles.cell}>
      <View style={styles.cellContent}>
        <MetricValue label="Yield" value={formatYield(yieldNg, massUnit)} unit={massUnit} />
      </View>
    </View>
  );
}

function LiveQuality(props: LiveValueProps) {
  const { rating, reasons } = assessQuality(useLiveMeasurements(props));
  return (
    <View style={styles.cell}>
      <View style={styles.cellContent}>
        <QualityBadge rating={rating} />
        {reasons.map((reason) => (
          <Text key={reason} variant="footnote" color="textSecondary">
            {reason}
          </Text>
        ))}
      </View>
    </View>
  );
}

function validateSampleName(
  text: string,
  { sample, experimentSamples }: SampleEntry,
): string | true {
  if (text === sample?.name) return true;
  const otherSamples = experimentSamples.filter((other) => other !== sample);
  const result = validateUniqueName(text, collectNameKeys(otherSamples));
  return result.ok || formatSampleError(result.error);
}

export function SampleFormFields({ entry, controller }: SampleFormFieldsProps) {
  const { form, concentrationUnit, setActiveField, toolbarActions } = controller;
  const { consumedVolumeUl, experimentSamples } = entry;
  const { errors } = useFormState({ control: form.control, name: 'name' });
  const fieldProps = {
    concentrationUnit,
    consumedVolumeUl,
    onFocusField: setActiveField,
    onSubmitField: toolbarActions.onNext,
  };
  return (
    <>
      <View style={styles.fields}>
        <Row align="stretch">
          <TextField
            flex={3}
            isErrorTextHidden
            control={form.control}
            name="name"
            label="Sample name"
            rules={{
              validate: (text) => validateSampleName(text, entry),
              onChange: controller.updateInheritedGroup,
            }}
            autoFocus={!entry.sample}
            selectTextOnFocus
            enterKeyHint="next"
            submitBehavior="submit"
            onFocus={() => setActiveField('name')}
            onSubmitEditing={toolbarActions.onNext}
          />
          <NamePickerRow field="groupName" samples={experimentSamples} flex={2} />
        </Row>
        <FieldError message={errors.name?.message} />
        <MeasurementFields {...fieldProps} fields={VOLUME_FIELDS} />
        <MeasurementFields {...fieldProps} fields={['concentrationNgPerUl']}>
          <LiveYield concentrationUnit={concentrationUnit} />
        </MeasurementFields>
        <MeasurementFields {...fieldProps} fields={['a260A280Ratio', 'a260A230Ratio']} />
        <MeasurementFields {...fieldProps} fields={['rin']}>
          <LiveQuality concentrationUnit={concentrationUnit} />
        </MeasurementFields>
      </View>
      {consumedVolumeUl > 0 && (
        <FieldHint>
          Confirmed RT runs have used {formatTrimmed(consumedVolumeUl)} µL of the usable volume.
        </FieldHint>
      )}
      <ListSection>
        <NamePickerRow field="tissueSource" samples={experimentSamples} />
        <NamePickerRow field="biologicalSourceId" samples={experimentSamples} />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  cell: { flex: 1, justifyContent: 'center' },
  cellContent: {
    alignItems: 'flex-start',
    gap: SPACING.xxs,
    paddingLeft: SPACING.md + SPACING.xxs,
  },
});
