import { formatAdjustmentName } from '../../domain/analysis/analysisText';
import type { ConditionSummary } from '../../domain/analysis/geneResult';
import type { Comparison, CompletedTest } from '../../domain/analysis/geneTest';
import type { Condition, ResultContent } from '../../domain/analysis/resultContent';
import { getElement } from '../../domain/collections';
import { findPrimaryTerm } from '../../domain/results/resultDesign';
import type { CqTerm } from '../../domain/units';
import { writeCsv } from '../writeCsv';
import { CONDITION_STATUS_NAMES } from './groupTable';
import { listSampleColumns, listSampleRows, type SampleRow } from './sampleTable';
import { type Column, createTable } from './table';
import { formatTestOutcome } from './testTable';

type CsvRow = SampleRow & {
  summary: ConditionSummary;
  test?: CompletedTest;
  comparison?: Comparison;
};

/** Tukey compares a condition with several others. The row takes the comparison with the control. */
function addGroupStatistics(row: SampleRow, conditions: readonly Condition[]): CsvRow {
  const test = row.gene.test.status === 'completed' ? row.gene.test : undefined;
  const comparison = test?.comparisons.find(
    ({ conditionIndex, baselineConditionIndex }) =>
      conditionIndex === row.conditionIndex &&
      (test.adjustment !== 'tukey' || getElement(conditions, baselineConditionIndex).isControl),
  );
  return { ...row, summary: getElement(row.gene.conditions, row.conditionIndex), test, comparison };
}

function listStatisticsColumns({ conditions }: ResultContent): Column<CsvRow>[] {
  return [
    ['Group n', (row) => row.summary.replicates.length],
    ['Group fold change', (row) => row.summary.foldChange],
    ['Group log2 SD', (row) => row.summary.log2StandardDeviation],
    ['Group log2 SEM', (row) => row.summary.log2StandardError],
    ['Group mean 95% CI lower', (row) => row.summary.foldChangeInterval?.lower],
    ['Group mean 95% CI upper', (row) => row.summary.foldChangeInterval?.upper],
    ['Group status', (row) => CONDITION_STATUS_NAMES[row.summary.status]],
    [
      'Compared with',
      ({ comparison }) =>
        comparison && getElement(conditions, comparison.baselineConditionIndex).label,
    ],
    ['Comparison fold change', (row) => row.comparison?.foldChange],
    ['Comparison 95% CI lower', (row) => row.comparison?.foldChangeInterval.lower],
    ['Comparison 95% CI upper', (row) => row.comparison?.foldChangeInterval.upper],
    ['Comparison p', (row) => row.comparison?.pValue],
    [
      'Comparison adjustment',
      ({ comparison, test }) => comparison && test && formatAdjustmentName(test.adjustment),
    ],
    ['Test', (row) => formatTestOutcome(row.gene.test)],
    ['Tested term', ({ test }) => test && findPrimaryTerm(test)?.label],
    ['Test p', (row) => row.test?.pValue],
    ['Benjamini–Hochberg p', (row) => row.test?.benjaminiHochbergPValue],
  ];
}

/** Writes one row per target gene and sample, with the statistics of its group and gene. */
export function writeResultCsv(content: ResultContent, cqTerm: CqTerm): Uint8Array {
  const columns = [...listSampleColumns(content, cqTerm), ...listStatisticsColumns(content)];
  if (content.isSimulated) columns.push(['Data', () => 'Simulated']);
  const rows = listSampleRows(content).map((row) => addGroupStatistics(row, content.conditions));
  return writeCsv(createTable(columns, rows));
}
