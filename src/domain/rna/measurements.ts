import { multiplyDecimals } from '../decimalArithmetic';

/** In the order in which they are entered. */
export const MEASUREMENT_FIELDS = [
  'elutionVolumeUl',
  'usableVolumeUl',
  'concentrationNgPerUl',
  'a260A280Ratio',
  'a260A230Ratio',
  'rin',
] as const;

export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];

/** `null` means not measured. */
export type RnaMeasurements = Record<MeasurementField, number | null>;

export const BLANK_MEASUREMENTS: RnaMeasurements = {
  elutionVolumeUl: null,
  usableVolumeUl: null,
  concentrationNgPerUl: null,
  a260A280Ratio: null,
  a260A230Ratio: null,
  rin: null,
};

export type MeasurementError = { field: MeasurementField } & (
  | { code: 'measurementNotPositive' }
  | { code: 'negativeUsableVolume' }
  | { code: 'usableVolumeExceedsElution'; elutionVolumeUl: number }
  | { code: 'usableVolumeBelowConsumed'; consumedVolumeUl: number }
  | { code: 'rinOutOfRange'; min: number; max: number }
);

const RIN_RANGE = { min: 1, max: 10 };

export function calculateYieldNg({
  concentrationNgPerUl,
  usableVolumeUl,
}: RnaMeasurements): number | null {
  if (concentrationNgPerUl === null || usableVolumeUl === null) return null;
  return multiplyDecimals(concentrationNgPerUl, usableVolumeUl);
}

function findUsableVolumeError(
  { elutionVolumeUl, usableVolumeUl }: RnaMeasurements,
  consumedVolumeUl: number,
): MeasurementError | null {
  const field = 'usableVolumeUl';
  const volumeUl = usableVolumeUl ?? 0;
  if (volumeUl < 0) return { field, code: 'negativeUsableVolume' };
  if (elutionVolumeUl !== null && elutionVolumeUl > 0 && volumeUl > elutionVolumeUl) {
    return { field, code: 'usableVolumeExceedsElution', elutionVolumeUl };
  }
  if (volumeUl < consumedVolumeUl) {
    return { field, code: 'usableVolumeBelowConsumed', consumedVolumeUl };
  }
  return null;
}

/** Returns at most one error per field. `consumedVolumeUl` is what confirmed RT runs have used. */
export function listMeasurementErrors(
  values: Partial<RnaMeasurements>,
  consumedVolumeUl = 0,
): MeasurementError[] {
  const measurements = { ...BLANK_MEASUREMENTS, ...values };
  const errors: MeasurementError[] = [];
  for (const field of ['elutionVolumeUl', 'concentrationNgPerUl'] as const) {
    const value = measurements[field];
    if (value !== null && value <= 0) errors.push({ field, code: 'measurementNotPositive' });
  }
  const usableVolumeError = findUsableVolumeError(measurements, consumedVolumeUl);
  if (usableVolumeError) errors.push(usableVolumeError);
  const { rin } = measurements;
  if (rin !== null && (rin < RIN_RANGE.min || rin > RIN_RANGE.max)) {
    errors.push({ field: 'rin', code: 'rinOutOfRange', ...RIN_RANGE });
  }
  return errors;
}
