import { formatFieldText } from '../../../domain/formatNumber';
import type { ProgramStep, RtProtocol } from '../../../domain/reverseTranscription/rtProtocol';
import { readFieldNumber } from '../numberRules';

/** `useFieldArray` reserves the name `id`. */
type ComponentValues = { componentId: string; name: string; volumeUl: string; isEnzyme: boolean };
type IncubationValues = Record<'label' | 'temperatureC' | 'minutes' | 'seconds', string>;

export type ProtocolFormValues = {
  name: string;
  reactionVolumeUl: string;
  kitName: string;
  lotNumber: string;
  steps: { name: string; components: ComponentValues[] }[];
  incubations: IncubationValues[];
  /** A blank temperature means that the program has no final hold. */
  hold: Pick<IncubationValues, 'label' | 'temperatureC'>;
};

const SECONDS_PER_MINUTE = 60;

function getIncubationValues({
  label,
  temperatureC,
  durationSeconds,
}: ProgramStep): IncubationValues[] {
  if (durationSeconds === null) return [];
  const minutes = formatFieldText(Math.floor(durationSeconds / SECONDS_PER_MINUTE));
  const seconds = formatFieldText(durationSeconds % SECONDS_PER_MINUTE);
  return [{ label, temperatureC: formatFieldText(temperatureC), minutes, seconds }];
}

export function getProtocolFormValues(protocol: RtProtocol): ProtocolFormValues {
  const hold = protocol.program.find((step) => step.durationSeconds === null);
  const steps = protocol.stepNames.map((stepName, index) => ({
    name: stepName,
    components: protocol.components
      .filter((component) => component.stepNumber === index + 1)
      .map(({ id, name, volumePerReactionUl, isEnzyme }) => ({
        componentId: id,
        name,
        volumeUl: formatFieldText(volumePerReactionUl),
        isEnzyme,
      })),
  }));
  return {
    name: protocol.name,
    reactionVolumeUl: formatFieldText(protocol.reactionVolumeUl),
    kitName: protocol.kitName,
    lotNumber: protocol.lotNumber,
    steps,
    incubations: protocol.program.flatMap(getIncubationValues),
    hold: {
      label: hold?.label ?? 'Store',
      temperatureC: formatFieldText(hold?.temperatureC ?? null),
    },
  };
}

export function readDurationSeconds({ minutes, seconds }: IncubationValues): number {
  return Math.round(
    (readFieldNumber(minutes) ?? 0) * SECONDS_PER_MINUTE + (readFieldNumber(seconds) ?? 0),
  );
}

/** Omits the incubations that are not filled in yet. */
export function readProgram({ incubations, hold }: ProtocolFormValues): ProgramStep[] {
  const steps = [
    ...incubations
      .map((values) => ({ ...values, durationSeconds: readDurationSeconds(values) }))
      .filter(({ durationSeconds }) => durationSeconds > 0),
    { ...hold, durationSeconds: null },
  ];
  return steps.flatMap(({ label, durationSeconds, ...texts }) => {
    const temperatureC = readFieldNumber(texts.temperatureC);
    return temperatureC === null ? [] : { label: label.trim(), temperatureC, durationSeconds };
  });
}

/** The result is a valid protocol once the form has passed validation. */
export function readProtocolFormValues(values: ProtocolFormValues): RtProtocol {
  const components = values.steps.flatMap((step, index) =>
    step.components.map(({ componentId, name, volumeUl, isEnzyme }) => ({
      id: componentId,
      name: name.trim(),
      volumePerReactionUl: readFieldNumber(volumeUl) ?? 0,
      stepNumber: index + 1,
      isEnzyme,
    })),
  );
  return {
    name: values.name.trim(),
    reactionVolumeUl: readFieldNumber(values.reactionVolumeUl) ?? 0,
    stepNames: values.steps.map((step) => step.name.trim()),
    components,
    program: readProgram(values),
    kitName: values.kitName.trim(),
    lotNumber: values.lotNumber.trim(),
  };
}
