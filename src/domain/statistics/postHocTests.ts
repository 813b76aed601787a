import { getElement } from '../collections';
import { adjustHolm } from './adjustPValues';
import { calculateMeanSquare, type Variation } from './anova';
import { calculateMean } from './descriptive';
import type { DistributionCache } from './distributionCache';
import type { MaxTDistribution } from './maxTDistribution';
import { type Estimate, testEstimate, type TTest } from './tDistribution';

type Groups = readonly (readonly number[])[];
/** The groups of an ANOVA and its residual, which every comparison uses as the error term. */
type FittedGroups = { groups: Groups; residual: Variation };
type GroupPair = { baselineIndex: number; groupIndex: number };

/** `pValue` is unadjusted. */
export type GroupComparison = GroupPair & TTest & { adjustedPValue: number };

function estimateDifference({ groups, residual }: FittedGroups, pair: GroupPair): Estimate {
  const baseline = getElement(groups, pair.baselineIndex);
  const group = getElement(groups, pair.groupIndex);
  return {
    meanDifference: calculateMean(group) - calculateMean(baseline),
    standardError: Math.sqrt(
      calculateMeanSquare(residual) * (1 / group.length + 1 / baseline.length),
    ),
    degreesOfFreedom: residual.degreesOfFreedom,
  };
}

function compareSimultaneously(
  model: FittedGroups,
  pairs: GroupPair[],
  distribution: MaxTDistribution,
): GroupComparison[] {
  return pairs.map((pair) => {
    const test = testEstimate(estimateDifference(model, pair), distribution.criticalValue);
    return { ...pair, ...test, adjustedPValue: distribution.calculatePValue(test.tStatistic) };
  });
}

function listPairsWithBaseline(groups: Groups, baselineIndex: number): GroupPair[] {
  return groups
    .map((_, groupIndex) => ({ baselineIndex, groupIndex }))
    .filter(({ groupIndex }) => groupIndex !== baselineIndex);
}

/** Two-sided, single-step comparisons with the control, with simultaneous intervals. */
export function calculateDunnettComparisons(
  model: FittedGroups,
  controlIndex: number,
  distributions: DistributionCache,
): GroupComparison[] {
  const pairs = listPairsWithBaseline(model.groups, controlIndex);
  const distribution = distributions.getDunnettDistribution(
    getElement(model.groups, controlIndex).length,
    // Sorted sizes let more genes share one cached distribution.
    pairs
      .map(({ groupIndex }) => getElement(model.groups, groupIndex).length)
      .sort((first, second) => first - second),
    model.residual.degreesOfFreedom,
  );
  return compareSimultaneously(model, pairs, distribution);
}

/** Tukey–Kramer comparisons of all pairs. The control is the baseline of each pair that has it. */
export function calculateTukeyComparisons(
  model: FittedGroups,
  controlIndex: number,
  distributions: DistributionCache,
): GroupComparison[] {
  const { groups, residual } = model;
  const treatedPairs = groups
    .flatMap((_, baselineIndex) => listPairsWithBaseline(groups, baselineIndex))
    .filter(({ baselineIndex, groupIndex }) => baselineIndex < groupIndex)
    .filter((pair) => pair.baselineIndex !== controlIndex && pair.groupIndex !== controlIndex);
  return compareSimultaneously(
    model,
    [...listPairsWithBaseline(groups, controlIndex), ...treatedPairs],
    distributions.getTukeyDistribution(groups.length, residual.degreesOfFreedom),
  );
}

/**
 * Compares each column of `cells` with `controlColumnIndex` within each row, Holm-adjusted as one
 * family. Intervals are unadjusted. The returned indexes point into `cells.flat()`.
 */
export function calculateSimpleEffects(
  cells: readonly Groups[],
  residual: Variation,
  controlColumnIndex: number,
): GroupComparison[] {
  const comparisons = cells.flatMap((groups, rowIndex) =>
    listPairsWithBaseline(groups, controlColumnIndex).map((pair) => ({
      baselineIndex: rowIndex * groups.length + pair.baselineIndex,
      groupIndex: rowIndex * groups.length + pair.groupIndex,
      ...testEstimate(estimateDifference({ groups, residual }, pair)),
    })),
  );
  const adjustedPValues = adjustHolm(comparisons.map(({ pValue }) => pValue));
  return comparisons.map((comparison, index) => ({
    ...comparison,
    adjustedPValue: getElement(adjustedPValues, index),
  }));
}
