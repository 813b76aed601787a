import { getElement, groupBy } from '../collections';
import { areNamesEqual, getNameKey } from '../names';
import type { ImportChoices, NameCorrection } from './importChoices';
import { removeDefaultSampleNames } from './instrumentNames';
import type { ResultRow } from './resultRow';

const REPLACEMENT_CHARACTER = '\uFFFD';

export type IndexedResultRow = ResultRow & { rowIndex: number };

/** Rows with the same position and gene, or dye. One of them is imported. */
export type Duplicate = {
  key: string;
  position: string;
  rows: IndexedResultRow[];
  chosenRowIndex: number | null;
};

export type CorruptName = Pick<NameCorrection, 'field' | 'oldName'>;

/** Returns the name that distinguishes the rows of one well: the gene, or else the dye. */
export function getChannelName(row: ResultRow): string {
  return row.geneName ?? row.dyeName ?? '';
}

function applyNameCorrection(
  row: ResultRow,
  { field, oldName, newName }: NameCorrection,
): ResultRow {
  const isAffected =
    field === 'sampleName'
      ? row.sampleName === oldName
      : [row.geneName ?? '', getChannelName(row)].some((name) => areNamesEqual(name, oldName));
  return isAffected ? { ...row, [field]: newName } : row;
}

export function prepareRows(
  rows: readonly ResultRow[],
  choices: ImportChoices,
): IndexedResultRow[] {
  return removeDefaultSampleNames(rows).map((row, rowIndex) => ({
    ...choices.nameCorrections.reduce(applyNameCorrection, row),
    rowIndex,
  }));
}

/** Returns the names of `row` in which a character could not be decoded. */
export function listCorruptNames(row: ResultRow): CorruptName[] {
  return (['sampleName', 'geneName'] as const)
    .map((field) => ({ field, oldName: row[field] ?? '' }))
    .filter(({ oldName }) => oldName.includes(REPLACEMENT_CHARACTER));
}

/** `keptRows` holds the first row of a duplicate until the user chooses one. */
export function resolveDuplicates(rows: readonly IndexedResultRow[], choices: ImportChoices) {
  const keptRows: IndexedResultRow[] = [];
  const duplicates: Duplicate[] = [];
  const rowsByKey = groupBy(rows, (row) => `${row.position}:${getNameKey(getChannelName(row))}`);
  for (const [key, candidates] of rowsByKey) {
    const chosenRow = candidates.find(
      (row) => row.rowIndex === choices.rowIndexesByDuplicateKey.get(key),
    );
    const keptRow = chosenRow ?? getElement(candidates, 0);
    keptRows.push(keptRow);
    if (candidates.length === 1) continue;
    duplicates.push({
      key,
      position: keptRow.position,
      rows: candidates,
      chosenRowIndex: chosenRow?.rowIndex ?? null,
    });
  }
  return { keptRows, duplicates };
}
