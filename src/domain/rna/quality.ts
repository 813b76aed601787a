import { sumDecimals } from '../decimalArithmetic';
import { calculateYieldNg, type RnaMeasurements } from './measurements';

export type QualityRating = 'good' | 'check' | 'notMeasured';

/** `reasons` is non-empty exactly when `rating` is `check`. */
type Quality = { rating: QualityRating; reasons: string[] };

export type SampleSummary = {
  sampleCount: number;
  goodCount: number;
  checkCount: number;
  notMeasuredCount: number;
  /** Samples with both a concentration and a usable volume, which an RT run requires. */
  quantifiedCount: number;
  /** `null` if `quantifiedCount` is 0. */
  totalYieldNg: number | null;
};

/** Bounds are inclusive. */
const RATIO_RANGES = [
  { field: 'a260A280Ratio', label: 'A260/A280', min: 1.8, max: 2.2 },
  { field: 'a260A230Ratio', label: 'A260/A230', min: 1.8, max: Infinity },
] as const;

/** Rates purity from the two absorbance ratios. The RIN does not affect the rating. */
export function assessQuality(measurements: RnaMeasurements): Quality {
  if (measurements.concentrationNgPerUl === null) return { rating: 'notMeasured', reasons: [] };
  const reasons = RATIO_RANGES.flatMap(({ field, label, min, max }) => {
    const ratio = measurements[field];
    if (ratio === null) return `${label} not measured`;
    if (ratio < min) return `${label} is below ${min}`;
    if (ratio > max) return `${label} is above ${max}`;
    return [];
  });
  return { rating: reasons.length === 0 ? 'good' : 'check', reasons };
}

export function summariseSamples(samples: readonly RnaMeasurements[]): SampleSummary {
  const ratings = samples.map((sample) => assessQuality(sample).rating);
  const countRating = (rating: QualityRating) => ratings.filter((other) => other === rating).length;
  const yieldsNg = samples.map(calculateYieldNg).filter((yieldNg) => yieldNg !== null);
  return {
    sampleCount: samples.length,
    goodCount: countRating('good'),
    checkCount: countRating('check'),
    notMeasuredCount: countRating('notMeasured'),
    quantifiedCount: yieldsNg.length,
    totalYieldNg: yieldsNg.length > 0 ? sumDecimals(yieldsNg) : null,
  };
}
