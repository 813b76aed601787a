import { formatCq } from '../../domain/formatNumber';
import type { ImportPlan } from '../../domain/resultImport/planImport';
import { listCorruptNames } from '../../domain/resultImport/prepareRows';
import type { ResultRow } from '../../domain/resultImport/resultRow';
import type { RejectedResultRow } from '../../formats/results/resultFile';
import { parseNumber } from '../../formats/tables/cellValues';
import { formatRowCq, formatRowNames, formatTruncatedList, formatWellNames } from './importText';

export const PROBLEM_KINDS = ['Missing', 'Duplicates', 'Conflicts', 'Odd values'] as const;

export type FindingKind = 'Matched' | (typeof PROBLEM_KINDS)[number];
export type Finding = { position: string | null; title: string; detail?: string; value?: string };
export type Findings = Record<FindingKind, Finding[]>;

function describeRow(row: ResultRow, detail?: string): Finding {
  return { position: row.position, title: formatRowNames(row), detail, value: formatCq(row.cq) };
}

function describeOddValue({ cq, oddValueText }: ResultRow): string {
  if (oddValueText === null) return 'Unreadable character in a name';
  if (cq === null) return `“${oddValueText}” is imported as not detected`;
  return parseNumber(oddValueText) === null ? oddValueText : 'Unusual, but imported as it is';
}

function describeRejectedRow({ rowNumber, positionText }: RejectedResultRow): Finding {
  const cause = positionText === '' ? 'No well is given' : `“${positionText}” is not a well`;
  return {
    position: null,
    title: rowNumber === null ? 'Reaction' : `Row ${rowNumber}`,
    detail: `${cause}, so it is left out`,
  };
}

/** Returns the entries of each list in the preview. */
export function listFindings(
  plan: ImportPlan,
  rejectedRows: readonly RejectedResultRow[],
): Findings {
  const oddRows = plan.rows.filter(
    (row) => row.oddValueText !== null || listCorruptNames(row).length > 0,
  );
  return {
    Matched: plan.assignments
      .filter(({ hasNameConflict }) => !hasNameConflict)
      .map(({ well, row }) => ({
        ...describeRow(row, row.cq === null ? 'Not detected' : undefined),
        title: formatWellNames(well),
      })),
    Missing: plan.missingWells.map((well) => ({
      position: well.position,
      title: formatWellNames(well),
      detail: 'Not in the file',
    })),
    Duplicates: plan.duplicates.map(({ position, rows }) => ({
      position,
      title: formatTruncatedList([...new Set(rows.map(formatRowNames))]),
      detail: `${rows.length} rows: ${formatTruncatedList(rows.map(formatRowCq))}`,
    })),
    Conflicts: [
      ...plan.assignments
        .filter(({ hasNameConflict }) => hasNameConflict)
        .map(({ well, row }) => describeRow(row, `The plate has ${formatWellNames(well)}`)),
      ...plan.surplusRows.map((row) => describeRow(row, 'Not on the plate, so it is not analysed')),
    ],
    'Odd values': [
      ...oddRows.map((row) => describeRow(row, describeOddValue(row))),
      ...rejectedRows.map(describeRejectedRow),
    ],
  };
}
