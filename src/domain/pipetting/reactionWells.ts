import { getOrCreate } from '../memoize';
import { comparePositions } from '../plates/positions';
import type { Well } from '../plates/well';
import { canHoldSample } from '../plates/wellRoles';
import { getProductKey, type RowType } from '../reverseTranscription/runRow';

/** One physical well that gets a reaction. A multiplex well has several `geneNames`. */
export type ReactionWell = Pick<Well, 'position' | 'role' | 'sampleId' | 'quantity'> & {
  geneNames: string[];
};

type ProductWells = { sampleId: string; rowType: RowType; positions: string[] };

/** Returns one entry per position in row-major order. Skipped wells are left out. */
export function listReactionWells(wells: readonly Well[]): ReactionWell[] {
  const wellsByPosition = new Map<string, ReactionWell>();
  for (const { position, role, sampleId, quantity, geneName, skipNote } of wells) {
    if (skipNote !== null) continue;
    const well = wellsByPosition.get(position) ?? {
      position,
      role,
      sampleId,
      quantity,
      geneNames: [],
    };
    if (geneName.trim() !== '') well.geneNames.push(geneName);
    wellsByPosition.set(position, well);
  }
  return [...wellsByPosition.values()].sort(comparePositions);
}

/** Groups wells by the product that they receive. No-RT wells receive the no-RT product. */
export function groupWellsByProduct(wells: readonly ReactionWell[]): ProductWells[] {
  const groups = new Map<string, ProductWells>();
  for (const { position, role, sampleId } of wells) {
    if (sampleId === null || role === 'ntc' || role === 'standard') continue;
    const rowType: RowType = role === 'noRt' ? 'noRt' : 'rt';
    const key = getProductKey({ sampleId, rowType });
    getOrCreate(groups, key, () => ({ sampleId, rowType, positions: [] })).positions.push(position);
  }
  return [...groups.values()];
}

export function isSampleMissing({ sampleId, role }: ReactionWell): boolean {
  return sampleId === null && canHoldSample(role);
}

/** True if the number of wells without a sample changes, and every well with one stays in use. */
export function isSampleNamingChange(wells: readonly Well[], nextWells: readonly Well[]): boolean {
  const reactions = listReactionWells(wells);
  const nextReactions = listReactionWells(nextWells);
  const nextPositions = new Set(nextReactions.map((well) => well.position));
  return (
    reactions.filter(isSampleMissing).length !== nextReactions.filter(isSampleMissing).length &&
    reactions.every((well) => well.sampleId === null || nextPositions.has(well.position))
  );
}
