import type { NewSample } from '../../../data/commands/insertSamples';
import type { RnaSample } from '../../../data/records/rnaRecords';
import { getNameKey } from '../../../domain/names';
import { createNextSampleName } from '../../../domain/rna/sampleNames';
import type { ConcentrationUnit } from '../../../domain/units';
import {
  formatMeasurementTexts,
  type MeasurementTexts,
  parseMeasurementTexts,
} from '../measurementTexts';

export type SampleTexts = MeasurementTexts &
  Pick<RnaSample, 'name' | 'tissueSource' | 'groupName' | 'biologicalSourceId'>;

export function formatSampleTexts(sample: RnaSample, unit: ConcentrationUnit): SampleTexts {
  const { name, tissueSource, groupName, biologicalSourceId } = sample;
  const measurementTexts = formatMeasurementTexts(sample, unit);
  return { name, tissueSource, groupName, biologicalSourceId, ...measurementTexts };
}

/**
 * Starts the sample after `previous`. The biological source is not inherited: samples that share
 * one are averaged into a single replicate.
 */
export function createNextSampleTexts(
  previous: Partial<SampleTexts>,
  experimentSamples: readonly RnaSample[],
): SampleTexts {
  const previousName = previous.name?.trim() ?? '';
  const existingNames = [previousName, ...experimentSamples.map((sample) => sample.name)];
  return {
    name: createNextSampleName(previousName, existingNames),
    tissueSource: previous.tissueSource ?? '',
    groupName: previous.groupName ?? '',
    biologicalSourceId: '',
    elutionVolumeUl: previous.elutionVolumeUl ?? '',
    usableVolumeUl: previous.usableVolumeUl ?? '',
    concentrationNgPerUl: '',
    a260A280Ratio: '',
    a260A230Ratio: '',
    rin: '',
  };
}

/** A new `Fed 5` that is renamed to `Fasted 1` does not keep the inherited group `Fed`. */
export function getInheritedGroupName(initialTexts: SampleTexts, name: string): string {
  const groupKey = getNameKey(initialTexts.groupName);
  const getPrefixKey = (text: string) => getNameKey(text).replace(/[\s_-]*\d+$/, '');
  const isNamedAfterGroup = getNameKey(initialTexts.name).includes(groupKey);
  const hasLeftGroup = isNamedAfterGroup && getPrefixKey(name) !== getPrefixKey(initialTexts.name);
  return hasLeftGroup ? '' : initialTexts.groupName;
}

/** `texts` must be valid. */
export function parseSampleTexts(
  texts: SampleTexts,
  concentrationUnit: ConcentrationUnit,
): NewSample {
  const { measurements } = parseMeasurementTexts(texts, { concentrationUnit });
  return { ...texts, ...measurements, name: texts.name.trim() };
}

/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedFields(values: NewSample, initialValues: NewSample): Partial<NewSample> {
  const initialValuesByField = new Map(Object.entries(initialValues));
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initialValuesByField.get(field)),
  );
}
