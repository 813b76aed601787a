import { getOrCreate } from '../memoize';
import { getNameKey } from '../names';
import type { Well } from '../plates/well';
import { isMeasurementRole } from '../plates/wellRoles';
import { getGivenGeneName } from './matchRows';
import { getChannelName, type IndexedResultRow } from './prepareRows';
import { findControlRole, removeNoRtSuffix } from './suggestRoles';

/** A well as the file describes it. `controlRole` is `null` for a well that measures a sample. */
export type FileWell = {
  row: IndexedResultRow;
  sampleName: string | null;
  geneName: string;
  controlRole: Exclude<Well['role'], 'target' | 'reference'> | null;
};

function getSampleFields({ role, sampleName }: IndexedResultRow) {
  const controlRole =
    role === null || isMeasurementRole(role) ? findControlRole(sampleName ?? '') : role;
  if (controlRole === 'noRt')
    return { controlRole, sampleName: removeNoRtSuffix(sampleName ?? '') || null };
  return { controlRole, sampleName: controlRole === null ? sampleName : null };
}

/** Returns the wells that the file shows to be in use, each gene in its first spelling. */
export function listFileWells(rows: readonly IndexedResultRow[]): FileWell[] {
  const hasSeveralDyes = new Set(rows.flatMap((row) => row.dyeName ?? [])).size > 1;
  const geneNamesByKey = new Map<string, string>();
  const wells = rows.map((row) => {
    const geneName = hasSeveralDyes ? getChannelName(row) : (row.geneName ?? '');
    return {
      row,
      geneName: getOrCreate(geneNamesByKey, getNameKey(geneName), () => geneName),
      ...getSampleFields(row),
    };
  });
  const hasGeneNames = rows.some((row) => getGivenGeneName(row) !== null);
  // Unused wells often keep a control role from a plate template.
  const isUsed = ({ row, sampleName, controlRole }: FileWell) =>
    (sampleName ?? getGivenGeneName(row) ?? row.cq) !== null ||
    (controlRole !== null && !hasGeneNames);
  const usedPositions = new Set(wells.filter(isUsed).map(({ row }) => row.position));
  return wells.filter(({ row }) => usedPositions.has(row.position));
}
