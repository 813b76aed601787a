import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { type Control, useController, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Random } from '../../../services/Random';
import { useServices } from '../../../services/Services';
import { Card } from '../../../ui/content/Card';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { Separator } from '../../../ui/content/Separator';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { NumberField } from '../../../ui/fields/NumberField';
import { TextField } from '../../../ui/fields/TextField';
import { SPACING } from '../../../ui/theme/tokens';
import { NAME_RULES } from '../formatError';
import { POSITIVE_NUMBER_RULES } from '../numberRules';
import { ItemFields } from './ItemFields';
import type { ProtocolFormValues } from './protocolFormValues';

type ControlProps = { control: Control<ProtocolFormValues> };
type ComponentFieldsProps = ControlProps & {
  stepIndex: number;
  index: number;
  onRemove: (() => void) | null;
};

function createBlankComponent(random: Random) {
  return { componentId: random.createUuid(), name: '', volumeUl: '', isEnzyme: false };
}

function ComponentFields({ control, stepIndex, index, onRemove }: ComponentFieldsProps) {
  const path = `steps.${stepIndex}.components.${index}` as const;
  const { value: isEnzyme, onChange } = useController({ control, name: `${path}.isEnzyme` }).field;
  const itemName = `reagent ${index + 1} in step ${stepIndex + 1}`;
  const nameField = (
    <TextField
      control={control}
      name={`${path}.name`}
      label="Reagent"
      accessibilityLabel={`Name of ${itemName}`}
      rules={NAME_RULES}
      flex={1}
    />
  );
  return (
    <ItemFields itemName={itemName} nameField={nameField} onRemove={onRemove}>
      <NumberField
        control={control}
        name={`${path}.volumeUl`}
        label="Per reaction"
        accessibilityLabel={`Volume per reaction of ${itemName}`}
        unit="µL"
        variant="numberMedium"
        rules={{ ...POSITIVE_NUMBER_RULES, deps: 'reactionVolumeUl' }}
        flex={1}
      />
      <Chip
        role="checkbox"
        label="RT enzyme"
        accessibilityLabel={`RT enzyme, ${itemName}`}
        icon={isEnzyme ? CircleCheck : Circle}
        isSelected={isEnzyme}
        onPress={() => onChange(!isEnzyme)}
        style={styles.enzymeChip}
      />
    </ItemFields>
  );
}

function StepCard({ control, stepIndex }: ControlProps & { stepIndex: number }) {
  const { random } = useServices();
  const { fields, append, remove } = useFieldArray({
    control,
    name: `steps.${stepIndex}.components`,
  });
  return (
    <Card style={styles.card}>
      <TextField
        control={control}
        name={`steps.${stepIndex}.name`}
        label="Name of step"
        accessibilityLabel={`Name of step ${stepIndex + 1}`}
        variant="headline"
        rules={NAME_RULES}
      />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <Separator />
          <ComponentFields
            control={control}
            stepIndex={stepIndex}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : null}
          />
        </Fragment>
      ))}
      <Button
        isCompact
        variant="tonal"
        icon={Plus}
        label="Add reagent"
        accessibilityLabel={`Add reagent to step ${stepIndex + 1}`}
        onPress={() => append(createBlankComponent(random))}
      />
    </Card>
  );
}

export function StepFields({ control }: ControlProps) {
  const { random } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <SectionHeader
            title={`Step ${index + 1}`}
            action={
              fields.length > 1
                ? { label: `Remove step ${index + 1}`, onPress: () => remove(index) }
                : undefined
            }
          />
          <StepCard control={control} stepIndex={index} />
        </Fragment>
      ))}
      <Button
        isCompact
        variant="secondary"
        icon={Plus}
        label="Add step"
        onPress={() => append({ name: '', components: [createBlankComponent(random)] })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  enzymeChip: { marginTop: SPACING.sm },
});
