import { groupBy } from '../collections';
import type { Well } from '../plates/well';
import type { CqRow } from './cqRow';
import type { ImportPlan } from './planImport';

/** Returns every row of the file in its stored form. `wells` is the plate's layout at import. */
export function createCqRows(plan: ImportPlan, wells: readonly Well[]): CqRow[] {
  const geneNamesByRow = new Map(plan.assignments.map(({ row, well }) => [row, well.geneName]));
  const wellsByPosition = groupBy(wells, (well) => well.position);
  const keptRows = new Set(plan.keptRows);
  return plan.rows.map((row) => ({
    position: row.position,
    sampleName: row.sampleName,
    geneName: row.geneName,
    dyeName: row.dyeName,
    cq: row.cq,
    oddValueText: row.oddValueText,
    assignedGeneName: geneNamesByRow.get(row) ?? null,
    isMultiplex: (wellsByPosition.get(row.position)?.length ?? 0) > 1,
    isDiscardedDuplicate: !keptRows.has(row),
  }));
}
