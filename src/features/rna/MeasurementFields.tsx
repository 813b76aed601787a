import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import type { MeasurementField } from '../../domain/rna/measurements';
import type { ConcentrationUnit } from '../../domain/units';
import { FieldError } from '../../ui/fields/FieldError';
import { NumberField } from '../../ui/fields/NumberField';
import { Row } from '../../ui/layout/Row';
import { SPACING } from '../../ui/theme/tokens';
import { type MeasurementTexts, parseMeasurementTexts } from './measurementTexts';

type MeasurementFieldsProps = {
  fields: readonly MeasurementField[];
  concentrationUnit?: ConcentrationUnit;
  consumedVolumeUl?: number;
  onFocusField?: (field: MeasurementField) => void;
  /** Called by the return key, which then leaves the keyboard open. */
  onSubmitField?: () => unknown;
  /** Shown in the row after the fields. */
  children?: ReactNode;
};

export const VOLUME_FIELDS = ['elutionVolumeUl', 'usableVolumeUl'] as const;

const LABELS: MeasurementTexts = {
  elutionVolumeUl: 'Elution volume',
  usableVolumeUl: 'Usable volume',
  concentrationNgPerUl: 'Concentration',
  a260A280Ratio: 'A260/A280',
  a260A230Ratio: 'A260/A230',
  rin: 'RIN (optional)',
};

/** A row of validated fields of the enclosing `FormProvider`, with their errors below it. */
export function MeasurementFields({
  fields,
  concentrationUnit,
  consumedVolumeUl,
  onFocusField,
  onSubmitField,
  children,
}: MeasurementFieldsProps) {
  const { control } = useFormContext<MeasurementTexts>();
  const { errors } = useFormState({ control });
  const units: Partial<MeasurementTexts> = {
    elutionVolumeUl: 'µL',
    usableVolumeUl: 'µL',
    concentrationNgPerUl: concentrationUnit,
  };
  return (
    <View style={{ gap: SPACING.sm }}>
      <Row align="stretch">
        {fields.map((field) => (
          <NumberField
            key={field}
            control={control}
            name={field}
            rules={{
              validate: (_, texts) =>
                parseMeasurementTexts(texts, { consumedVolumeUl }).errorMessages[field],
              deps: field === 'elutionVolumeUl' ? 'usableVolumeUl' : undefined,
            }}
            label={LABELS[field]}
            unit={units[field]}
            flex={1}
            isErrorTextHidden
            submitBehavior={onSubmitField && 'submit'}
            onSubmitEditing={onSubmitField}
            onFocus={() => onFocusField?.(field)}
          />
        ))}
        {children}
      </Row>
      {fields.map((field) => (
        <FieldError key={field} message={errors[field]?.message} />
      ))}
    </View>
  );
}
