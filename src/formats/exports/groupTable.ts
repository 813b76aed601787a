import type { ConditionSummary } from '../../domain/analysis/geneResult';
import type { ResultContent } from '../../domain/analysis/resultContent';
import type { CqTerm } from '../../domain/units';
import { createTable, listFactorColumns, type Table } from './table';

export const CONDITION_STATUS_NAMES: Record<ConditionSummary['status'], string> = {
  tested: 'Tested',
  descriptiveOnly: 'Descriptive only',
  notDetected: 'Not detected',
  noData: 'No data',
};

export function createGroupTable(content: ResultContent, cqTerm: CqTerm): Table {
  return createTable(
    [
      ['Gene', (row) => row.geneName],
      ...listFactorColumns(content),
      ['n', (row) => row.replicates.length],
      [`Mean Δ${cqTerm}`, (row) => row.meanDeltaCq],
      ['Log2 fold change', (row) => row.log2FoldChange],
      ['Log2 SD', (row) => row.log2StandardDeviation],
      ['Log2 SEM', (row) => row.log2StandardError],
      ['Fold change', (row) => row.foldChange],
      ['Group mean 95% CI lower', (row) => row.foldChangeInterval?.lower],
      ['Group mean 95% CI upper', (row) => row.foldChangeInterval?.upper],
      ['Status', (row) => CONDITION_STATUS_NAMES[row.status]],
    ],
    content.genes.flatMap(({ geneName, conditions }) =>
      conditions.map((summary) => ({ ...summary, geneName })),
    ),
  );
}
