import { formatTestName } from '../analysis/analysisText';
import type { ConditionSummary, GeneResult } from '../analysis/geneResult';
import type { AnovaTerm, Comparison, CompletedTest, TestMethod } from '../analysis/geneTest';
import { formatCountRange } from '../analysis/methodsText';
import type { ResultContent } from '../analysis/resultContent';
import type { ErrorBarType } from '../charts/chartOptions';
import { getElement } from '../collections';
import {
  formatFixed,
  formatFoldChange,
  formatPValueRelation,
  formatTrimmed,
} from '../formatNumber';
import type { Interval } from '../statistics/tDistribution';
import { findPrimaryTerm, getLevel } from './resultDesign';

const SHORT_TEST_NAMES: Partial<Record<TestMethod, string>> = {
  blockedOneWayAnova: 'Matched ANOVA',
  twoWayAnova: 'Two-way ANOVA',
  blockedTwoWayAnova: 'Matched two-way ANOVA',
};

/** Like `formatTestName`, for a caption or a column heading. */
export function formatShortTestName(method: TestMethod): string {
  return SHORT_TEST_NAMES[method] ?? formatTestName(method);
}

export function formatErrorBarName(errorBarType: ErrorBarType): string {
  return errorBarType === 'CI' ? '95% CI' : errorBarType;
}

/** `summary` must have no replicate. */
export function formatMissingStatus(summary: ConditionSummary): string {
  return summary.status === 'notDetected' ? 'Not detected' : 'No data';
}

export function formatFoldChangeInterval({ lower, upper }: Interval): string {
  return `${formatFoldChange(lower)}–${formatFoldChange(upper)}`;
}

/** Formats as `n = 4` or `n = 3–4`, over the conditions that have a value. */
export function formatReplicateCounts(genes: readonly GeneResult[]): string {
  const counts = genes
    .flatMap(({ conditions }) => conditions.map(({ replicates }) => replicates.length))
    .filter((count) => count > 0);
  return `n = ${counts.length === 0 ? 0 : formatCountRange(counts)}`;
}

/** Names both sides of a comparison. A shared level is named once: `WT: LPS` and `Control`. */
export function formatComparisonLabels(
  result: ResultContent,
  conditionIndex: number,
  baselineIndex: number,
) {
  const condition = getElement(result.conditions, conditionIndex);
  const baseline = getElement(result.conditions, baselineIndex);
  const sharedFactorIndex = condition.levelIndexes.findIndex(
    (levelIndex, factorIndex) => levelIndex === baseline.levelIndexes[factorIndex],
  );
  if (sharedFactorIndex === -1) return { label: condition.label, baselineLabel: baseline.label };
  const sharedName = getLevel(result, condition, sharedFactorIndex).name;
  const comparedFactorIndex = 1 - sharedFactorIndex;
  return {
    label: `${sharedName}: ${getLevel(result, condition, comparedFactorIndex).name}`,
    baselineLabel: getLevel(result, baseline, comparedFactorIndex).name,
  };
}

export function formatTestStatistic(value: number): string {
  return formatFixed(value, Math.abs(value) < 10 ? 2 : 1);
}

export function getComparisonSymbol({ adjustment }: CompletedTest): 'q' | 't' {
  return adjustment === 'tukey' ? 'q' : 't';
}

/** Formats as `t(5.8) = 12.3`, or with Tukey's q. */
export function formatComparisonStatistic(test: CompletedTest, comparison: Comparison): string {
  const symbol = getComparisonSymbol(test);
  const degreesOfFreedom = formatTrimmed(comparison.degreesOfFreedom, 1);
  return `${symbol}(${degreesOfFreedom}) = ${formatTestStatistic(comparison.statistic)}`;
}

/** Formats as `F(1, 12) = 44.7`. */
export function formatTermStatistic(
  term: AnovaTerm,
  residual: { degreesOfFreedom: number },
): string {
  return `F(${term.degreesOfFreedom}, ${residual.degreesOfFreedom}) = ${formatTestStatistic(term.fStatistic)}`;
}

export function formatTermName({ term, label }: AnovaTerm): string {
  if (term === 'source') return 'Donor';
  return term === 'interaction' ? 'Interaction' : label;
}

/** Formats the p-value that answers the plan's question: `p = 0.032`, `Interaction p < 0.0001`. */
export function formatPrimaryPValue({ test }: GeneResult): string {
  if (test.status === 'skipped') return 'Not tested';
  const relation = `p ${formatPValueRelation(test.pValue)}`;
  const term = findPrimaryTerm(test);
  if (!term) return relation;
  if (term.term === 'secondFactor') return `${term.label} effect ${relation}`;
  return `${term.term === 'interaction' ? 'Interaction' : 'ANOVA'} ${relation}`;
}
