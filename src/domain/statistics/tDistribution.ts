import { studentt } from 'jstat';

/** Every interval is a two-sided 95% interval. */
export const SIGNIFICANCE_LEVEL = 0.05;
/** A standard error or residual SD below this is rounding noise, so no test is reported. */
export const MIN_STANDARD_ERROR = 1e-10;

export type Interval = { lower: number; upper: number };
export type Estimate = { meanDifference: number; standardError: number; degreesOfFreedom: number };
export type TTest = Estimate & { tStatistic: number; pValue: number; interval: Interval };

export function calculateTCriticalValue(
  degreesOfFreedom: number,
  significanceLevel = SIGNIFICANCE_LEVEL,
): number {
  return studentt.inv(1 - significanceLevel / 2, degreesOfFreedom);
}

export function createInterval(center: number, halfWidth: number): Interval {
  return { lower: center - halfWidth, upper: center + halfWidth };
}

/** Tests `estimate` against zero, two-sided. `criticalValue` affects only the interval. */
export function testEstimate(
  estimate: Estimate,
  criticalValue = calculateTCriticalValue(estimate.degreesOfFreedom),
): TTest {
  const tStatistic = estimate.meanDifference / estimate.standardError;
  return {
    ...estimate,
    tStatistic,
    pValue: 2 * studentt.sf(Math.abs(tStatistic), estimate.degreesOfFreedom),
    interval: createInterval(estimate.meanDifference, criticalValue * estimate.standardError),
  };
}
