import { groupBy } from '../collections';
import type { CqRow } from '../resultImport/cqRow';
import { joinWellMeasurements } from '../resultImport/joinWellMeasurements';
import type { Well } from './well';
import { isMeasurementRole } from './wellRoles';

/** The positions whose imported values a layout change gives other names, or takes out of use. */
export type ResultImpact = { reassignedPositions: string[]; removedPositions: string[] };

const CONTENT_FIELDS = ['geneName', 'role', 'sampleId', 'quantity'] as const;

/** True for a well in use that still lacks its gene or its sample. */
export function isWellIncomplete({ skipNote, geneName, role, sampleId }: Well): boolean {
  return skipNote === null && (geneName === '' || (isMeasurementRole(role) && sampleId === null));
}

/** True if `nextWell` has the content of `well`, apart from a sample or gene that `well` lacks. */
function isContentKept(well: Well, nextWell: Well): boolean {
  if (!isWellIncomplete(well)) return CONTENT_FIELDS.every((key) => well[key] === nextWell[key]);
  const isGeneKept = well.geneName === '' || well.geneName === nextWell.geneName;
  return isGeneKept && (well.sampleId === null || well.sampleId === nextWell.sampleId);
}

function indexWellsByRow(wells: readonly Well[], cqRows: readonly CqRow[]): Map<number, Well> {
  return new Map(
    joinWellMeasurements(wells, cqRows, new Map()).flatMap(({ well, rowIndex }) =>
      rowIndex === null ? [] : [[rowIndex, well]],
    ),
  );
}

/** Returns `null` if no value is affected. Naming an incomplete well affects none. */
export function findResultImpact(
  wells: readonly Well[],
  nextWells: readonly Well[],
  cqRows: readonly CqRow[],
): ResultImpact | null {
  const nextWellsByRowIndex = indexWellsByRow(nextWells, cqRows);
  const impact: ResultImpact = { reassignedPositions: [], removedPositions: [] };
  for (const [rowIndex, well] of indexWellsByRow(wells, cqRows)) {
    const nextWell = nextWellsByRowIndex.get(rowIndex);
    if (!nextWell) {
      impact.removedPositions.push(well.position);
    } else if (!isContentKept(well, nextWell)) {
      impact.reassignedPositions.push(well.position);
    }
  }
  return impact.reassignedPositions.length + impact.removedPositions.length > 0 ? impact : null;
}

/** Returns the positions that lose a sample, gene, role or quantity in `nextWells`. */
export function listOverwrittenPositions(
  wells: readonly Well[],
  nextWells: readonly Well[],
): string[] {
  const nextWellsByPosition = groupBy(nextWells, (well) => well.position);
  const overwrittenWells = wells.filter(
    (well) => !nextWellsByPosition.get(well.position)?.some((next) => isContentKept(well, next)),
  );
  return [...new Set(overwrittenWells.map((well) => well.position))];
}
