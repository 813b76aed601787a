import { calculateMean, calculateVariance, subtractValues } from './descriptive';
import { MIN_STANDARD_ERROR, testEstimate, type TTest } from './tDistribution';

/** Tests `treated` minus `control`. Returns `null` if the standard error is zero. */
export function calculateWelchTest(
  control: readonly number[],
  treated: readonly number[],
): TTest | null {
  const controlSquaredError = calculateVariance(control) / control.length;
  const treatedSquaredError = calculateVariance(treated) / treated.length;
  const standardError = Math.sqrt(controlSquaredError + treatedSquaredError);
  if (standardError < MIN_STANDARD_ERROR) return null;
  const degreesOfFreedom =
    standardError ** 4 /
    (controlSquaredError ** 2 / (control.length - 1) +
      treatedSquaredError ** 2 / (treated.length - 1));
  const meanDifference = calculateMean(treated) - calculateMean(control);
  return testEstimate({ meanDifference, standardError, degreesOfFreedom });
}

/** Tests `treated` minus `control`, paired by index. Returns `null` if the standard error is zero. */
export function calculatePairedTest(
  control: readonly number[],
  treated: readonly number[],
): TTest | null {
  const differences = subtractValues(treated, control);
  const standardError = Math.sqrt(calculateVariance(differences) / differences.length);
  if (standardError < MIN_STANDARD_ERROR) return null;
  const meanDifference = calculateMean(differences);
  return testEstimate({ meanDifference, standardError, degreesOfFreedom: differences.length - 1 });
}
