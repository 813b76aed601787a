import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ThermalProfileChart } from '../../../ui/charts/ThermalProfileChart';
import { Card } from '../../../ui/content/Card';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { Separator } from '../../../ui/content/Separator';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { FieldError } from '../../../ui/fields/FieldError';
import { NumberField } from '../../../ui/fields/NumberField';
import { TextField } from '../../../ui/fields/TextField';
import { SPACING } from '../../../ui/theme/tokens';
import { NAME_RULES } from '../formatError';
import { createNumberRules } from '../numberRules';
import { ItemFields } from './ItemFields';
import { type ProtocolFormValues, readDurationSeconds, readProgram } from './protocolFormValues';

type ControlProps = { control: Control<ProtocolFormValues> };
type IncubationFieldsProps = ControlProps & {
  index: number;
  onMoveUp: () => void;
  onRemove: () => void;
};

const MAX_TEMPERATURE_C = 100;
const MAX_TIME_PART = 9999;
const BLANK_INCUBATION = { label: '', temperatureC: '', minutes: '', seconds: '' };

function validateTemperature(temperatureC: number | null): string | true {
  const isValid = temperatureC !== null && temperatureC >= 0 && temperatureC <= MAX_TEMPERATURE_C;
  return isValid || `Enter 0 to ${MAX_TEMPERATURE_C} °C.`;
}

const TEMPERATURE_RULES = createNumberRules(validateTemperature);
const HOLD_RULES = createNumberRules((value) => value === null || validateTemperature(value));
const TIME_PART_RULES = createNumberRules(
  (value) =>
    value === null ||
    (value >= 0 && value <= MAX_TIME_PART) ||
    `Enter a time from 0 to ${MAX_TIME_PART}.`,
);

function createMinutesRules(index: number) {
  function validateDuration(_text: string, { incubations }: ProtocolFormValues): string | true {
    const values = incubations[index];
    return !values || readDurationSeconds(values) > 0 || 'Enter the minutes or seconds.';
  }
  return {
    validate: { isTime: (text: string) => TIME_PART_RULES.validate(text), validateDuration },
  };
}

function IncubationFields({ control, index, onMoveUp, onRemove }: IncubationFieldsProps) {
  const path = `incubations.${index}` as const;
  const errors = useFormState({ control, name: path }).errors.incubations?.[index];
  const itemName = `incubation ${index + 1}`;
  const numberFields = [
    { field: 'temperatureC', label: 'Temp.', unit: '°C', rules: TEMPERATURE_RULES },
    { field: 'minutes', label: 'Minutes', unit: undefined, rules: createMinutesRules(index) },
    {
      field: 'seconds',
      label: 'Seconds',
      unit: undefined,
      rules: { ...TIME_PART_RULES, deps: `${path}.minutes` },
    },
  ] as const;
  const nameField = (
    <>
      <TextField
        control={control}
        name={`${path}.label`}
        label={`Incubation ${index + 1}`}
        rules={NAME_RULES}
        flex={1}
      />
      {index > 0 && (
        <IconButton
          icon={ArrowUp}
          color="textSecondary"
          accessibilityLabel={`Move ${itemName} up`}
          onPress={onMoveUp}
        />
      )}
    </>
  );
  return (
    <>
      <ItemFields itemName={itemName} nameField={nameField} onRemove={onRemove}>
        {numberFields.map(({ field, ...fieldProps }) => (
          <NumberField
            key={field}
            {...fieldProps}
            control={control}
            name={`${path}.${field}`}
            accessibilityLabel={`${fieldProps.label} of ${itemName}`}
            variant="numberMedium"
            isErrorTextHidden
            flex={1}
          />
        ))}
      </ItemFields>
      <FieldError message={(errors?.temperatureC ?? errors?.minutes ?? errors?.seconds)?.message} />
    </>
  );
}

function LiveProfile({ control }: ControlProps) {
  return <ThermalProfileChart program={useWatch({ control, compute: readProgram })} />;
}

export function ProgramFields({ control }: ControlProps) {
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'incubations' });
  return (
    <>
      <SectionHeader title="Program" />
      <Card style={styles.card}>
        <LiveProfile control={control} />
        {fields.map(({ id }, index) => (
          <Fragment key={id}>
            <IncubationFields
              control={control}
              index={index}
              onMoveUp={() => swap(index - 1, index)}
              onRemove={() => remove(index)}
            />
            <Separator />
          </Fragment>
        ))}
        <Button
          isCompact
          variant="tonal"
          icon={Plus}
          label="Add incubation"
          onPress={() => append(BLANK_INCUBATION)}
        />
        <NumberField
          control={control}
          name="hold.temperatureC"
          label="Final hold"
          unit="°C"
          placeholder="None"
          variant="numberMedium"
          rules={HOLD_RULES}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md, padding: SPACING.md } });
