import { useController } from 'react-hook-form';
import { useLocalValue } from '../../../data/hooks';
import { ListSection } from '../../../ui/content/ListSection';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { FieldHint } from '../../../ui/fields/FieldHint';
import { NumberField } from '../../../ui/fields/NumberField';
import { Row } from '../../../ui/layout/Row';
import { FormSheet } from '../../common/FormSheet';
import { LOSS_PERCENT_RULES } from '../../common/numberRules';
import {
  AUTOMATIC_PORTIONS_HINT,
  createPortionsRules,
  RNA_INPUT_RULES,
} from '../fields/fieldRules';
import { TemplatePickerRow } from '../fields/TemplatePickerRow';
import type { RunSheetProps } from '../runSheet';
import { useParametersForm } from './useParametersForm';

export function ParametersSheet(props: RunSheetProps) {
  const { massUnit } = useLocalValue('units');
  const { control, protocol, hasMixedPortions, isDirty, saveError, setProtocol, submitForm } =
    useParametersForm(props);
  const { value: hasCommonPortions, onChange: setHasCommonPortions } = useController({
    control,
    name: 'hasCommonPortions',
  }).field;
  const { value: isFractional, onChange: setIsFractional } = useController({
    control,
    name: 'allowsFractionalPortions',
  }).field;
  const isConfirmed = props.calculation.status === 'confirmed';
  return (
    <FormSheet
      title="Parameters"
      subtitle={isConfirmed && 'A new target, template or portions needs reconfirming.'}
      submitLabel="Save"
      isDirty={isDirty}
      saveError={saveError}
      onSubmit={submitForm}
      onClose={props.onClose}
    >
      <Row align="flex-start">
        <NumberField
          control={control}
          flex={1}
          name="rnaInputText"
          label="Target RNA"
          unit={massUnit}
          rules={RNA_INPUT_RULES}
        />
        <NumberField
          control={control}
          flex={1}
          name="lossPercentText"
          label="Loss factor"
          unit="%"
          rules={LOSS_PERCENT_RULES}
        />
      </Row>
      <ListSection>
        <TemplatePickerRow protocol={protocol} onChange={setProtocol} />
        <SwitchRow title="Fractional portions" value={isFractional} onChange={setIsFractional} />
        {hasMixedPortions && (
          <SwitchRow
            title="Same portions for all samples"
            value={hasCommonPortions}
            onChange={setHasCommonPortions}
          />
        )}
      </ListSection>
      {hasCommonPortions && (
        <>
          <NumberField
            control={control}
            name="portionsText"
            label="Portions"
            unit="for all samples"
            placeholder="Auto"
            rules={createPortionsRules(isFractional)}
          />
          <FieldHint>{AUTOMATIC_PORTIONS_HINT}</FieldHint>
        </>
      )}
    </FormSheet>
  );
}
