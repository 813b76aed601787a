import { lstsq } from 'jstat';
import { getElement } from '../collections';
import type { Result } from '../result';
import { calculateSumOfSquares } from './descriptive';
import { calculateTCriticalValue, createInterval, type Interval } from './tDistribution';

const MIN_POINT_COUNT = 3;
/** A flatter slope implies more than 10^100-fold amplification per cycle, and soon overflows. */
const MAX_SLOPE = -0.01;

/** One detected standard well. `quantity` must be positive. */
export type StandardPoint = { quantity: number; cq: number };
export type StandardCurveError = { code: 'tooFewStandards' } | { code: 'slopeNotNegative' };

export type StandardCurveFit = {
  slope: number;
  intercept: number;
  rSquared: number;
  slopeStandardError: number;
  slopeInterval: Interval;
  efficiencyPercent: number;
  /** `null` if `slopeInterval` reaches zero, which leaves the efficiency without an upper limit. */
  efficiencyPercentInterval: Interval | null;
};

function calculateEfficiencyPercent(slope: number): number {
  return 100 * (10 ** (-1 / slope) - 1);
}

function calculateEfficiencyInterval({ lower, upper }: Interval): Interval | null {
  if (upper > MAX_SLOPE) return null;
  return { lower: calculateEfficiencyPercent(lower), upper: calculateEfficiencyPercent(upper) };
}

/** Fits Cq on log10(quantity) by ordinary least squares over individual wells. */
export function fitStandardCurve(
  points: readonly StandardPoint[],
): Result<StandardCurveFit, StandardCurveError> {
  const logQuantities = points.map(({ quantity }) => Math.log10(quantity));
  if (points.length < MIN_POINT_COUNT || new Set(logQuantities).size < 2) {
    return { ok: false, error: { code: 'tooFewStandards' } };
  }
  const cqValues = points.map(({ cq }) => cq);
  const designMatrix = logQuantities.map((logQuantity) => [1, logQuantity]);
  const coefficients = lstsq(designMatrix, cqValues);
  const slope = getElement(coefficients, 1);
  if (slope > MAX_SLOPE) return { ok: false, error: { code: 'slopeNotNegative' } };

  const residualSumOfSquares = calculateSumOfSquares(
    points.map(({ quantity, cq }) => cq - slope * Math.log10(quantity)),
  );
  const degreesOfFreedom = points.length - 2;
  const residualVariance = residualSumOfSquares / degreesOfFreedom;
  const slopeStandardError = Math.sqrt(residualVariance / calculateSumOfSquares(logQuantities));
  const slopeInterval = createInterval(
    slope,
    calculateTCriticalValue(degreesOfFreedom) * slopeStandardError,
  );
  return {
    ok: true,
    value: {
      slope,
      intercept: getElement(coefficients, 0),
      rSquared: 1 - residualSumOfSquares / calculateSumOfSquares(cqValues),
      slopeStandardError,
      slopeInterval,
      efficiencyPercent: calculateEfficiencyPercent(slope),
      efficiencyPercentInterval: calculateEfficiencyInterval(slopeInterval),
    },
  };
}
