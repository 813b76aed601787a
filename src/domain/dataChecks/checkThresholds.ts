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
