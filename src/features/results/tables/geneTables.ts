import { formatAdjustmentName } from '../../../domain/analysis/analysisText';
import type { ConditionSummary, GeneResult } from '../../../domain/analysis/geneResult';
import type { CompletedTest } from '../../../domain/analysis/geneTest';
import type { ResultContent } from '../../../domain/analysis/resultContent';
import type { ChartInput } from '../../../domain/charts/panel';
import {
  formatCq,
  formatFixed,
  formatFoldChange,
  formatPValue,
  MISSING_VALUE,
} from '../../../domain/formatNumber';
import { getConditionLabel } from '../../../domain/results/resultDesign';
import {
  formatComparisonStatistic,
  formatFoldChangeInterval,
  formatMissingStatus,
  formatTermName,
  formatTestStatistic,
} from '../../../domain/results/resultText';
import { createPValueCell, type Table, type TableCell } from './tableModel';

const SUM_OF_SQUARES_DECIMAL_COUNT = 3;

function createEstimateCell({
  foldChange,
  foldChangeInterval,
}: Pick<ConditionSummary, 'foldChange' | 'foldChangeInterval'>): TableCell {
  const detail = foldChangeInterval ? formatFoldChangeInterval(foldChangeInterval) : undefined;
  return { text: formatFoldChange(foldChange), detail, emphasis: 'strong' };
}

function formatStatus(summary: ConditionSummary): string | undefined {
  if (summary.status === 'tested') return undefined;
  return summary.status === 'descriptiveOnly' ? 'Not tested' : formatMissingStatus(summary);
}

export function createGroupTable({ result, cqTerm }: ChartInput, gene: GeneResult): Table {
  return {
    labelTitle: 'Group',
    columns: ['n', 'Fold change', `Δ${cqTerm}`, 'SD', 'SEM'].map((title) => ({ title })),
    rows: gene.conditions.map((summary) => ({
      label: { text: getConditionLabel(result, summary.conditionIndex) },
      detail: formatStatus(summary),
      cells: [
        { text: String(summary.replicates.length) },
        createEstimateCell(summary),
        { text: formatCq(summary.meanDeltaCq) },
        { text: formatCq(summary.log2StandardDeviation) },
        { text: formatCq(summary.log2StandardError) },
      ],
    })),
  };
}

export function createAnovaTable({ terms, residual }: NonNullable<CompletedTest['anova']>): Table {
  const listVarianceCells = ({ sumOfSquares, degreesOfFreedom }: typeof residual) => [
    { text: formatFixed(sumOfSquares, SUM_OF_SQUARES_DECIMAL_COUNT) },
    { text: String(degreesOfFreedom) },
  ];
  const emptyCell = { text: MISSING_VALUE, emphasis: 'muted' } as const;
  return {
    labelTitle: 'Term',
    columns: ['SS', 'df', 'F', 'p'].map((title) => ({ title })),
    rows: [
      ...terms.map((term) => ({
        label: { text: formatTermName(term) },
        cells: [
          ...listVarianceCells(term),
          { text: formatTestStatistic(term.fStatistic) },
          createPValueCell(term.pValue),
        ],
      })),
      {
        label: { text: 'Residual' },
        cells: [...listVarianceCells(residual), emptyCell, emptyCell],
      },
    ],
  };
}

export function createComparisonTable(result: ResultContent, test: CompletedTest): Table {
  const isAdjusted = test.adjustment !== 'none';
  const pValueTitles = isAdjusted ? [`${formatAdjustmentName(test.adjustment)} p`, 'Raw p'] : ['p'];
  return {
    labelTitle: 'Group',
    columns: ['Fold change', ...pValueTitles].map((title) => ({ title })),
    rows: test.comparisons.map((comparison) => ({
      label: { text: getConditionLabel(result, comparison.conditionIndex) },
      detail: `vs ${getConditionLabel(result, comparison.baselineConditionIndex)}`,
      cells: [
        createEstimateCell(comparison),
        createPValueCell(comparison.pValue, formatComparisonStatistic(test, comparison)),
        ...(isAdjusted ? [{ text: formatPValue(comparison.unadjustedPValue) }] : []),
      ],
    })),
  };
}
