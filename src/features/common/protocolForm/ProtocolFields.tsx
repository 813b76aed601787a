import { type Control, useWatch } from 'react-hook-form';
import { formatPipettedVolume, formatTrimmed } from '../../../domain/formatNumber';
import {
  calculateSlotVolumeUl,
  validateRtProtocol,
} from '../../../domain/reverseTranscription/validateRtProtocol';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { MetricValue } from '../../../ui/content/MetricValue';
import { NumberField } from '../../../ui/fields/NumberField';
import { TextField } from '../../../ui/fields/TextField';
import { Row } from '../../../ui/layout/Row';
import { NAME_RULES } from '../formatError';
import { POSITIVE_NUMBER_RULES } from '../numberRules';
import { ProgramFields } from './ProgramFields';
import { type ProtocolFormValues, readProtocolFormValues } from './protocolFormValues';
import { StepFields } from './StepFields';

type ControlProps = { control: Control<ProtocolFormValues> };

const REACTION_VOLUME_RULES = {
  validate: {
    isPositive: (text: string) => POSITIVE_NUMBER_RULES.validate(text),
    hasSlot(_text: string, values: ProtocolFormValues) {
      const result = validateRtProtocol(readProtocolFormValues(values));
      if (result.ok) return true;
      return `The reagents add up to ${formatTrimmed(result.error.componentVolumeUl, 3)} µL and leave no room for RNA.`;
    },
  },
};

function SlotRow({ control }: ControlProps) {
  const slotVolumeUl = useWatch({
    control,
    compute: (values: ProtocolFormValues) => calculateSlotVolumeUl(readProtocolFormValues(values)),
  });
  const hasSlot = slotVolumeUl > 0;
  const volumeText = formatPipettedVolume(hasSlot ? slotVolumeUl : null);
  return (
    <ListSection>
      <ListRow
        title="RNA and water"
        titleColor={hasSlot ? undefined : 'error'}
        subtitle={hasSlot ? 'What the reagents leave' : 'No room left in the reaction'}
        trailing={<MetricValue variant="numberMedium" value={volumeText} unit="µL" />}
      />
    </ListSection>
  );
}

/** The fields of an RT protocol, as siblings for a parent with a gap. Volumes are per reaction. */
export function ProtocolFields({ control }: ControlProps) {
  return (
    <>
      <TextField control={control} name="name" label="Name" rules={NAME_RULES} />
      <Row align="flex-start">
        <TextField control={control} name="kitName" label="Kit" placeholder="Optional" flex={1} />
        <TextField control={control} name="lotNumber" label="Lot" placeholder="Optional" flex={1} />
      </Row>
      <NumberField
        control={control}
        name="reactionVolumeUl"
        label="Reaction volume"
        unit="µL"
        rules={REACTION_VOLUME_RULES}
      />
      <SlotRow control={control} />
      <StepFields control={control} />
      <ProgramFields control={control} />
    </>
  );
}
