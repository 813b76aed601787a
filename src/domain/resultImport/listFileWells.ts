import { groupBy } from '../collections';
import { getOrCreate } from '../memoize';
import { getNameKey } from '../names';
import { parsePosition } from '../plates/positions';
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

/** Unless the user names the wells, LightCycler numbers them and SDS repeats their position. */
function findDefaultSampleNames(rows: readonly IndexedResultRow[]): Set<string | null> {
  const names = [...groupBy(rows, (row) => row.sampleName ?? '')]
    .filter(([name, sampleRows]) => {
      const isNumbered = sampleRows.length === 1 && /^Sample \d+$/.test(name);
      return sampleRows.every(
        (row) => (isNumbered && row.geneName === null) || parsePosition(name) === row.position,
      );
    })
    .map(([name]) => name);
  return new Set(names);
}

function getSampleFields(row: IndexedResultRow, sampleName: string | null) {
  const controlRole =
    row.role === null || isMeasurementRole(row.role) ? findControlRole(sampleName ?? '') : row.role;
  if (controlRole === 'noRt')
    return { controlRole, sampleName: removeNoRtSuffix(sampleName ?? '') || null };
  return { controlRole, sampleName: controlRole === null ? sampleName : null };
}

/** Returns the wells that the file shows to be in use, each gene in its first spelling. */
export function listFileWells(rows: readonly IndexedResultRow[]): FileWell[] {
  const defaultSampleNames = findDefaultSampleNames(rows);
  const hasSeveralDyes = new Set(rows.flatMap((row) => row.dyeName ?? [])).size > 1;
  const geneNamesByKey = new Map<string, string>();
  const wells = rows.map((row) => {
    const geneName = hasSeveralDyes ? getChannelName(row) : (row.geneName ?? '');
    return {
      row,
      geneName: getOrCreate(geneNamesByKey, getNameKey(geneName), () => geneName),
      ...getSampleFields(row, defaultSampleNames.has(row.sampleName) ? null : row.sampleName),
    };
  });
  const usedPositions = new Set(
    wells
      .filter(
        ({ row, sampleName, controlRole }) =>
          (sampleName ?? controlRole ?? getGivenGeneName(row) ?? row.cq) !== null,
      )
      .map(({ row }) => row.position),
  );
  return wells.filter(({ row }) => usedPositions.has(row.position));
}
