import type { Comparison, CompletedTest } from '../analysis/geneTest';
import { SIGNIFICANCE_LEVEL } from '../statistics/tDistribution';

type ComparisonOutcome = 'higher' | 'lower' | 'notSignificant' | 'notSignificantAcrossGenes';

/** A direction is reported only if it is significant before and after adjustment across genes. */
export function getComparisonOutcome(
  test: CompletedTest,
  comparison: Comparison,
): ComparisonOutcome {
  if (comparison.pValue >= SIGNIFICANCE_LEVEL) return 'notSignificant';
  if ((test.benjaminiHochbergPValue ?? 0) >= SIGNIFICANCE_LEVEL) return 'notSignificantAcrossGenes';
  return comparison.log2FoldChange > 0 ? 'higher' : 'lower';
}
