import {
  formatAdjustmentName,
  formatSkipReason,
  formatTestName,
} from '../../domain/analysis/analysisText';
import type { GeneResult } from '../../domain/analysis/geneResult';
import type { Comparison, CompletedTest, GeneTest } from '../../domain/analysis/geneTest';
import type { Condition, ResultContent } from '../../domain/analysis/resultContent';
import { getElement } from '../../domain/collections';
import { getComparisonSymbol } from '../../domain/results/resultText';
import { createTable, type Table } from './table';

/** An ANOVA term, the residual or a comparison. */
type TestRow = Partial<{
  label: string;
  statisticName: 'F' | 't' | 'q';
  statistic: number;
  degreesOfFreedom: number;
  sumOfSquares: number;
  pValue: number;
  adjustedPValue: number;
  adjustmentName: string;
  benjaminiHochbergPValue: number | null;
  comparison: Comparison;
}>;

export function formatTestOutcome(test: GeneTest): string {
  return test.status === 'completed'
    ? formatTestName(test.method)
    : `Not tested. ${formatSkipReason(test.reason).cause}`;
}

function listAnovaRows({ anova, benjaminiHochbergPValue }: CompletedTest): TestRow[] {
  if (!anova) return [];
  const termRows = anova.terms.map((term): TestRow => ({
    ...term,
    statisticName: 'F',
    statistic: term.fStatistic,
    benjaminiHochbergPValue: term.isPrimary ? benjaminiHochbergPValue : null,
  }));
  return [...termRows, { label: 'Residual', ...anova.residual }];
}

function listComparisonRows(test: CompletedTest, conditions: readonly Condition[]): TestRow[] {
  const getLabel = (conditionIndex: number) => getElement(conditions, conditionIndex).label;
  const isAdjusted = test.adjustment !== 'none';
  return test.comparisons.map((comparison) => ({
    label: `${getLabel(comparison.conditionIndex)} vs ${getLabel(comparison.baselineConditionIndex)}`,
    statisticName: getComparisonSymbol(test),
    statistic: comparison.statistic,
    degreesOfFreedom: comparison.degreesOfFreedom,
    pValue: comparison.unadjustedPValue,
    adjustedPValue: isAdjusted ? comparison.pValue : undefined,
    adjustmentName: isAdjusted ? formatAdjustmentName(test.adjustment) : undefined,
    benjaminiHochbergPValue: test.anova ? null : test.benjaminiHochbergPValue,
    comparison,
  }));
}

function listTestRows({ test }: GeneResult, conditions: readonly Condition[]): TestRow[] {
  if (test.status === 'skipped') return [{}];
  return [...listAnovaRows(test), ...listComparisonRows(test, conditions)];
}

export function createTestTable({ genes, conditions }: ResultContent): Table {
  return createTable(
    [
      ['Gene', (row) => row.gene.geneName],
      ['Test', (row) => formatTestOutcome(row.gene.test)],
      ['Term or comparison', (row) => row.label],
      ['Fold change', (row) => row.comparison?.foldChange],
      ['95% CI lower', (row) => row.comparison?.foldChangeInterval.lower],
      ['95% CI upper', (row) => row.comparison?.foldChangeInterval.upper],
      ['Log2 fold change', (row) => row.comparison?.log2FoldChange],
      ['Log2 SE', (row) => row.comparison?.standardError],
      ['Sum of squares', (row) => row.sumOfSquares],
      ['Statistic', (row) => row.statisticName],
      ['Value', (row) => row.statistic],
      ['df', (row) => row.degreesOfFreedom],
      ['Unadjusted p', (row) => row.pValue],
      ['Adjusted p', (row) => row.adjustedPValue],
      ['Adjustment', (row) => row.adjustmentName],
      ['Benjamini–Hochberg p', (row) => row.benjaminiHochbergPValue],
    ],
    genes.flatMap((gene) => listTestRows(gene, conditions).map((row) => ({ ...row, gene }))),
  );
}
