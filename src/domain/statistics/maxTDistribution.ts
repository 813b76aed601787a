import { chisquare, normal } from 'jstat';
import { groupBy } from '../collections';
import { memoize } from '../memoize';
import { calculateTCriticalValue, SIGNIFICANCE_LEVEL } from './tDistribution';

// Both integrals use the trapezoidal rule, which converges exponentially for these smooth, rapidly
// decaying integrands. The upper tail is integrated directly, so tiny p-values keep their precision.

/** The null distribution of the largest |t| in a family of comparisons. */
export type MaxTDistribution = {
  calculatePValue(tStatistic: number): number;
  /** For simultaneous 95% intervals. */
  criticalValue: number;
};

/** Returns P(max |Z| > `bound`) for the same family with a known variance. */
type NormalTail = (bound: number) => number;

const NEGLIGIBLE_TERM_RATIO = 1e-12;
const CRITICAL_VALUE_TOLERANCE = 1e-10;
/** Relative to the width of each integrand. The relative error is about 1e-7 at 25 groups. */
const NORMAL_STEP = 0.5;
const LOG_SCALE_STEP = 0.5;
const MAX_LOG_SCALE_STEP = 0.1;

/** Sums the unimodal `calculateTerm` over all integers, outwards from `startIndex` near its mode. */
function sumUnimodalSeries(calculateTerm: (index: number) => number, startIndex: number): number {
  let sum = calculateTerm(startIndex);
  for (const direction of [1, -1]) {
    let index = startIndex;
    let term: number;
    do {
      index += direction;
      term = calculateTerm(index);
      sum += term;
    } while (term > sum * NEGLIGIBLE_TERM_RATIO);
  }
  return sum;
}

/** Bisects between the unadjusted and the Bonferroni critical value. */
function findCriticalValue(
  calculatePValue: (tStatistic: number) => number,
  comparisonCount: number,
  degreesOfFreedom: number,
): number {
  let lower = calculateTCriticalValue(degreesOfFreedom);
  let upper = calculateTCriticalValue(degreesOfFreedom, SIGNIFICANCE_LEVEL / comparisonCount);
  while (upper - lower > CRITICAL_VALUE_TOLERANCE) {
    const middle = (lower + upper) / 2;
    if (calculatePValue(middle) > SIGNIFICANCE_LEVEL) lower = middle;
    else upper = middle;
  }
  return upper;
}

/**
 * P(max |T| > t) is the mean of `calculateNormalTail(t × S)`, where df × S² is chi-squared. The
 * nodes are fixed in log(t × S), so all p-values share the costly normal tails.
 */
function createMaxTDistribution(
  calculateNormalTail: NormalTail,
  comparisonCount: number,
  degreesOfFreedom: number,
): MaxTDistribution {
  const step = Math.min(MAX_LOG_SCALE_STEP, LOG_SCALE_STEP / Math.sqrt(degreesOfFreedom));
  const getNormalTail = memoize((index: number) => calculateNormalTail(Math.exp(index * step)));

  function calculatePValue(tStatistic: number): number {
    if (tStatistic === 0) return 1;
    const modeBound = 1 / Math.sqrt(1 / tStatistic ** 2 + 1 / degreesOfFreedom);
    const calculateTerm = (index: number) => {
      const chiSquared = degreesOfFreedom * (Math.exp(index * step) / tStatistic) ** 2;
      return 2 * chiSquared * chisquare.pdf(chiSquared, degreesOfFreedom) * getNormalTail(index);
    };
    const modeIndex = Math.round(Math.log(modeBound) / step);
    return Math.min(1, step * sumUnimodalSeries(calculateTerm, modeIndex));
  }

  return {
    calculatePValue,
    criticalValue: findCriticalValue(calculatePValue, comparisonCount, degreesOfFreedom),
  };
}

/** Each treated group against one control (Dunnett, 1955). Group sizes may differ. */
export function createDunnettDistribution(
  controlSize: number,
  treatedSizes: readonly number[],
  degreesOfFreedom: number,
): MaxTDistribution {
  const sizeClasses = [...groupBy(treatedSizes, (size) => size)].map(([size, groups]) => ({
    groupCount: groups.length,
    loading: Math.sqrt(size / (size + controlSize)),
    conditionalSd: Math.sqrt(controlSize / (size + controlSize)),
  }));
  const step = NORMAL_STEP * Math.min(...sizeClasses.map(({ conditionalSd }) => conditionalSd));

  /** The comparisons are independent once the control's standardised mean `z` is given. */
  function calculateConditionalTail(bound: number, z: number): number {
    let logCoverage = 0;
    for (const { groupCount, loading, conditionalSd } of sizeClasses) {
      const tail =
        normal.sf(bound, loading * z, conditionalSd) +
        normal.sf(bound, -loading * z, conditionalSd);
      logCoverage += groupCount * Math.log1p(-Math.min(tail, 1));
    }
    return -Math.expm1(logCoverage);
  }

  function calculateNormalTail(bound: number): number {
    // The integrand is even, so the midpoints of the positive half-axis are summed and doubled.
    const calculateTerm = (index: number) => {
      const z = (index + 0.5) * step;
      return index < 0 ? 0 : normal.pdf(z, 0, 1) * calculateConditionalTail(bound, z);
    };
    return 2 * step * sumUnimodalSeries(calculateTerm, Math.round(bound / Math.SQRT2 / step));
  }

  return createMaxTDistribution(calculateNormalTail, treatedSizes.length, degreesOfFreedom);
}

/** All pairs of `groupCount` groups. The studentised range q is √2 × |t|. */
export function createTukeyDistribution(
  groupCount: number,
  degreesOfFreedom: number,
): MaxTDistribution {
  const step = NORMAL_STEP / Math.SQRT2;

  function calculateNormalTail(bound: number): number {
    const range = bound * Math.SQRT2;
    // The largest mean is `z`, and at least one other mean is below `z - range`.
    const calculateTerm = (index: number) => {
      const z = index * step;
      const cumulative = normal.cdf(z, 0, 1);
      const maximumDensity = groupCount * normal.pdf(z, 0, 1) * cumulative ** (groupCount - 1);
      const tail = Math.min(normal.cdf(z - range, 0, 1) / cumulative, 1);
      return maximumDensity * -Math.expm1((groupCount - 1) * Math.log1p(-tail));
    };
    return step * sumUnimodalSeries(calculateTerm, Math.round(range / 2 / step));
  }

  const comparisonCount = (groupCount * (groupCount - 1)) / 2;
  return createMaxTDistribution(calculateNormalTail, comparisonCount, degreesOfFreedom);
}
