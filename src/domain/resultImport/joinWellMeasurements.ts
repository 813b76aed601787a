import { groupBy } from '../collections';
import { areNamesEqual } from '../names';
import type { Well } from '../plates/well';
import { listAnalysedRows, type CqRow } from './cqRow';

/** A layout well with its raw result. */
export type WellMeasurement = {
  well: Well;
  /** Index into the import's rows. `null` if the well is absent from the file. */
  rowIndex: number | null;
  /** The raw value, also when excluded. `null` if not detected or absent. */
  cq: number | null;
  /** `null` unless the value is excluded. */
  exclusionReason: string | null;
};

type IndexedRow = { row: CqRow; rowIndex: number };

/** Returns the position's only value, unless it was imported as one of several genes. */
function findSingleplexRow(candidates: IndexedRow[]): IndexedRow | undefined {
  const rows =
    candidates.length === 1
      ? candidates
      : candidates.filter(({ row }) => row.assignedGeneName !== null);
  return rows.length === 1 && !rows[0]?.row.isMultiplex ? rows[0] : undefined;
}

function findRow(well: Well, geneCount: number, candidates: IndexedRow[]): IndexedRow | undefined {
  const isWellGene = (name: string | null) => name !== null && areNamesEqual(name, well.geneName);
  const namedRow =
    candidates.find(({ row }) => isWellGene(row.assignedGeneName)) ??
    candidates.find(({ row }) => isWellGene(row.assignedGeneName ?? row.geneName ?? row.dyeName));
  // A singleplex value follows its position, so that correcting a gene name keeps the Cq.
  return namedRow ?? (geneCount === 1 ? findSingleplexRow(candidates) : undefined);
}

/** Joins the current layout with an import's `rows`. Wells with a skip note are left out. */
export function joinWellMeasurements(
  wells: readonly Well[],
  rows: readonly CqRow[],
  exclusionReasonsByRowIndex: ReadonlyMap<number, string>,
): WellMeasurement[] {
  const wellsByPosition = groupBy(wells, (well) => well.position);
  const analysedRows = new Set(listAnalysedRows(rows));
  const rowsByPosition = groupBy(
    rows
      .map((row, rowIndex) => ({ row, rowIndex }))
      .filter(({ row }) => analysedRows.has(row) && !row.isDiscardedDuplicate),
    ({ row }) => row.position,
  );
  return wells
    .filter((well) => well.skipNote === null)
    .map((well) => {
      const geneCount = wellsByPosition.get(well.position)?.length ?? 0;
      const match = findRow(well, geneCount, rowsByPosition.get(well.position) ?? []);
      if (!match) return { well, rowIndex: null, cq: null, exclusionReason: null };
      const exclusionReason = exclusionReasonsByRowIndex.get(match.rowIndex) ?? null;
      return { well, rowIndex: match.rowIndex, cq: match.row.cq, exclusionReason };
    });
}
