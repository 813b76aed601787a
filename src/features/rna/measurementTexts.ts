import type { SampleError } from '../../data/commands/saveSamples';
import type { RnaSample } from '../../data/records/rnaRecords';
import { formatFieldText, formatTrimmed } from '../../domain/formatNumber';
import { parseDecimal } from '../../domain/parseDecimal';
import {
  BLANK_MEASUREMENTS,
  listMeasurementErrors,
  MEASUREMENT_FIELDS,
  type MeasurementField,
  type RnaMeasurements,
} from '../../domain/rna/measurements';
import { type ConcentrationUnit, convertFromUnit, convertToUnit } from '../../domain/units';
import { formatError } from '../common/formatError';

/** The text of each number field. The concentration is in the unit of the Units setting. */
export type MeasurementTexts = Record<MeasurementField, string>;
export type VolumeTexts = Pick<MeasurementTexts, 'elutionVolumeUl' | 'usableVolumeUl'>;

type ParseOptions = { concentrationUnit?: ConcentrationUnit; consumedVolumeUl?: number };

export function formatSampleError(error: SampleError): string {
  switch (error.code) {
    case 'duplicateName':
      return `This experiment already has a sample called “${error.name}”.`;
    case 'measurementNotPositive':
      return `${error.field === 'elutionVolumeUl' ? 'Elution volume' : 'Concentration'} must be above 0.`;
    case 'negativeUsableVolume':
      return 'Usable volume can’t be negative.';
    case 'usableVolumeExceedsElution':
      return `Usable volume can’t exceed the ${formatTrimmed(error.elutionVolumeUl)} µL eluted.`;
    case 'usableVolumeBelowConsumed':
      return `Usable volume can’t be below the ${formatTrimmed(error.consumedVolumeUl, 3)} µL that confirmed RT runs have used.`;
    case 'rinOutOfRange':
      return `A RIN is between ${error.min} and ${error.max}.`;
    default:
      return formatError(error);
  }
}

export function formatVolumeTexts(sample: RnaMeasurements = BLANK_MEASUREMENTS): VolumeTexts {
  return {
    elutionVolumeUl: formatFieldText(sample.elutionVolumeUl),
    usableVolumeUl: formatFieldText(sample.usableVolumeUl),
  };
}

/** Returns the values that samples added together inherit from `lastSample`. */
export function formatSharedTexts(lastSample: RnaSample | undefined) {
  return { ...formatVolumeTexts(lastSample), tissueSource: lastSample?.tissueSource ?? '' };
}

export function formatMeasurementTexts(
  sample: RnaMeasurements,
  unit: ConcentrationUnit,
): MeasurementTexts {
  const concentration =
    sample.concentrationNgPerUl === null ? null : convertToUnit(sample.concentrationNgPerUl, unit);
  return {
    ...formatVolumeTexts(sample),
    concentrationNgPerUl: formatFieldText(concentration),
    a260A280Ratio: formatFieldText(sample.a260A280Ratio),
    a260A230Ratio: formatFieldText(sample.a260A230Ratio),
    rin: formatFieldText(sample.rin),
  };
}

/** A field that has an entry in `errorMessages` is `null` in `measurements`. */
export function parseMeasurementTexts(
  texts: Partial<MeasurementTexts>,
  { concentrationUnit = 'ng/µL', consumedVolumeUl }: ParseOptions = {},
) {
  const measurements = { ...BLANK_MEASUREMENTS };
  const errorMessages: Partial<MeasurementTexts> = {};
  for (const field of MEASUREMENT_FIELDS) {
    const result = parseDecimal(texts[field] ?? '');
    if (result.ok) measurements[field] = result.value;
    else errorMessages[field] = formatError(result.error);
  }
  measurements.concentrationNgPerUl &&= convertFromUnit(
    measurements.concentrationNgPerUl,
    concentrationUnit,
  );
  for (const error of listMeasurementErrors(measurements, consumedVolumeUl)) {
    errorMessages[error.field] ??= formatSampleError(error);
    measurements[error.field] = null;
  }
  return { measurements, errorMessages };
}

export function parseVolumeTexts(texts: VolumeTexts) {
  const { elutionVolumeUl, usableVolumeUl } = parseMeasurementTexts(texts).measurements;
  return { elutionVolumeUl, usableVolumeUl };
}
