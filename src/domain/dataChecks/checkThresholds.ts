import { z } from 'zod';

export const checkThresholdsSchema = z.object({
  highCq: z.number().positive(),
  negativeControlCq: z.number().positive(),
  negativeControlMarginCycles: z.number().nonnegative(),
  replicateDeviationCycles: z.number().positive(),
  referenceDriftCycles: z.number().positive(),
  referenceStabilityM: z.number().positive(),
});

export type CheckThresholds = z.infer<typeof checkThresholdsSchema>;

export const DEFAULT_CHECK_THRESHOLDS: CheckThresholds = {
  highCq: 35,
  negativeControlCq: 38,
  negativeControlMarginCycles: 5,
  replicateDeviationCycles: 0.5,
  referenceDriftCycles: 1,
  referenceStabilityM: 0.5,
};

const ROUNDING_FACTOR = 1e9;

/** Rounds `value` to 9 decimals first, so that 16.01 − 15.51 is not above 0.5. */
export function isAboveThreshold(value: number, threshold: number): boolean {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR > threshold;
}
