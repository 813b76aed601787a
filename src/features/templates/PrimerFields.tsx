import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { isUnusualEfficiency, parseEfficiencyPercent } from '../../domain/efficiency';
import { findInvalidBase } from '../../domain/primerSequence';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Banner } from '../../ui/feedback/Banner';
import { FieldError } from '../../ui/fields/FieldError';
import { NumberField } from '../../ui/fields/NumberField';
import { TextField } from '../../ui/fields/TextField';
import { Row } from '../../ui/layout/Row';
import { EFFICIENCY_RULES, UNUSUAL_EFFICIENCY_WARNING } from '../common/efficiencyText';
import { NAME_RULES } from '../common/formatError';
import { createNumberRules } from '../common/numberRules';
import type { PrimerFormValues } from './primerFormValues';

type ControlProps = { control: Control<PrimerFormValues> };

const MAX_AMPLICON_LENGTH_BP = 5000;

const ROLE_OPTIONS = [
  { value: false, label: 'Target' },
  { value: true, label: 'Reference' },
];

const AMPLICON_RULES = createNumberRules(
  (lengthBp) =>
    lengthBp === null ||
    (Number.isInteger(lengthBp) && lengthBp > 0 && lengthBp <= MAX_AMPLICON_LENGTH_BP) ||
    `Enter a whole number of base pairs, up to ${MAX_AMPLICON_LENGTH_BP}.`,
);

const SEQUENCE_RULES = {
  validate(text: string): string | true {
    const character = findInvalidBase(text);
    return character === null || `“${character}” is not a base. Use A, C, G, T or IUPAC codes.`;
  },
};

function EfficiencyWarning({ control }: ControlProps) {
  const result = parseEfficiencyPercent(useWatch({ control, name: 'efficiencyPercent' }));
  if (!result.ok || result.value === null || !isUnusualEfficiency(result.value)) return null;
  return (
    <Banner tone="warning" title={UNUSUAL_EFFICIENCY_WARNING} message="You can still save it." />
  );
}

export function PrimerFields({ control }: ControlProps) {
  const { value: isReference, onChange } = useController({ control, name: 'isReference' }).field;
  const { errors } = useFormState({ control });
  const numberProps = { control, flex: 1, isErrorTextHidden: true };
  const sequenceProps = { control, rules: SEQUENCE_RULES, autoCapitalize: 'characters' } as const;
  return (
    <>
      <TextField control={control} name="name" label="Gene" rules={NAME_RULES} />
      <SegmentedControl
        accessibilityLabel="Role"
        options={ROLE_OPTIONS}
        value={isReference}
        onChange={onChange}
      />
      <SectionHeader title="Assay" detail="Optional" />
      <Row align="stretch">
        <NumberField
          {...numberProps}
          name="efficiencyPercent"
          label="Efficiency"
          unit="%"
          rules={EFFICIENCY_RULES}
        />
        <NumberField
          {...numberProps}
          name="ampliconLengthBp"
          label="Amplicon"
          unit="bp"
          rules={AMPLICON_RULES}
        />
      </Row>
      <FieldError message={errors.efficiencyPercent?.message} />
      <FieldError message={errors.ampliconLengthBp?.message} />
      <EfficiencyWarning control={control} />
      <TextField {...sequenceProps} name="forwardSequence" label="Forward primer, 5′ to 3′" />
      <TextField {...sequenceProps} name="reverseSequence" label="Reverse primer, 5′ to 3′" />
    </>
  );
}
