import { groupBy } from '../collections';
import { applyDilutionSeries, type DilutionSeries } from './dilutionSeries';
import { getGeneRole, getWellGene, type LayoutGene } from './layoutGenes';
import { createReplicateNumberer, getReplicateSetKey } from './technicalReplicates';
import { createWell, sortWells, type Well } from './well';
import { canHoldSample, isMeasurementRole } from './wellRoles';

/** Each well keeps its own value of an omitted field. */
export type WellAssignment = {
  role?: Well['role'];
  sampleId?: string;
  /** Several genes make the wells multiplex. Must not be empty. */
  genes?: readonly LayoutGene[];
  biologicalReplicate?: number;
  technicalReplicate?: number | 'automatic';
  series?: DilutionSeries;
};

export type AssignmentProblem = 'missingSampleOrGene' | 'missingGene' | 'missingQuantity';

function assignPosition(
  position: string,
  entries: readonly Well[],
  assignment: WellAssignment,
): Well[] {
  const [firstEntry = createWell(position), ...otherEntries] = entries;
  const role = assignment.role ?? firstEntry.role;
  const genes = assignment.genes ?? [firstEntry, ...otherEntries].map(getWellGene);
  // The genes of a multiplex well share its sample, but each is a target or a reference.
  const isRolePerGene = isMeasurementRole(role) && (genes.length > 1 || !assignment.role);
  const sampleFields = canHoldSample(role) && {
    sampleId: assignment.sampleId ?? firstEntry.sampleId,
    biologicalReplicate: assignment.biologicalReplicate ?? firstEntry.biologicalReplicate,
  };
  return genes.map((gene) => {
    const entry = entries.find(({ geneName }) => geneName === gene.name) ?? firstEntry;
    return createWell(position, {
      ...sampleFields,
      geneName: gene.name,
      role: isRolePerGene ? getGeneRole(gene) : role,
      technicalReplicate: entry.technicalReplicate,
      quantity: role === 'standard' ? entry.quantity : null,
      skipNote: entry.skipNote,
    });
  });
}

/** Returns the entries that `assignment` gives the wells at `positions`, in row-major order. */
export function createAssignedWells(
  wells: readonly Well[],
  positions: ReadonlySet<string>,
  assignment: WellAssignment,
): Well[] {
  const { series, technicalReplicate } = assignment;
  const wellsByPosition = groupBy(wells, (well) => well.position);
  const listEntries = (position: string) => wellsByPosition.get(position) ?? [];
  const entries = [...positions]
    .sort()
    .flatMap((position) => assignPosition(position, listEntries(position), assignment));
  const assignedWells = series ? applyDilutionSeries(entries, series) : entries;
  if (typeof technicalReplicate === 'number') {
    return assignedWells.map((well) => ({ ...well, technicalReplicate }));
  }

  const isInSameReplicateSet = (well: Well) =>
    listEntries(well.position).some(
      (entry) => getReplicateSetKey(entry) === getReplicateSetKey(well),
    );
  const numberedWells = new Set(
    technicalReplicate === 'automatic' ? [] : assignedWells.filter(isInSameReplicateSet),
  );
  const numberWell = createReplicateNumberer([...clearWells(wells, positions), ...numberedWells]);
  return assignedWells.map((well) => (numberedWells.has(well) ? well : numberWell(well)));
}

/** A sample well may lack its sample or its gene, so that they can be assigned one after the other. */
export function findAssignmentProblem(assignedWells: readonly Well[]): AssignmentProblem | null {
  for (const { role, geneName, sampleId, quantity } of assignedWells) {
    if (geneName === '' && !isMeasurementRole(role)) return 'missingGene';
    if (geneName === '' && sampleId === null) return 'missingSampleOrGene';
    if (role === 'standard' && quantity === null) return 'missingQuantity';
  }
  return null;
}

export function clearWells(wells: readonly Well[], positions: ReadonlySet<string>): Well[] {
  return wells.filter((well) => !positions.has(well.position));
}

/** Replaces every entry at the positions of `newWells`. */
export function replaceWells(wells: readonly Well[], newWells: readonly Well[]): Well[] {
  const positions = new Set(newWells.map((well) => well.position));
  return sortWells([...clearWells(wells, positions), ...newWells]);
}

/** A `null` note puts the wells back into use. */
export function setSkipNote(
  wells: readonly Well[],
  positions: ReadonlySet<string>,
  skipNote: string | null,
): Well[] {
  return wells.map((well) => (positions.has(well.position) ? { ...well, skipNote } : well));
}

/** Removes `positions` from `selection` if all of them are selected, and otherwise adds them. */
export function togglePositions(
  selection: ReadonlySet<string>,
  positions: readonly string[],
): Set<string> {
  const nextSelection = new Set([...selection, ...positions]);
  if (nextSelection.size === selection.size) {
    for (const position of positions) nextSelection.delete(position);
  }
  return nextSelection;
}
