import { getElement, groupBy } from '../collections';
import { areNamesEqual, getNameKey, listDistinctNames } from '../names';
import type { Well } from '../plates/well';
import type { ImportChoices } from './importChoices';
import { getChannelName, type IndexedResultRow } from './prepareRows';
import type { ResultRow } from './resultRow';
import { removeNoRtSuffix } from './suggestRoles';

const DEFAULT_DYE_PATTERN = /^(sybr( ?green)?( ?[i1])?|evagreen|fam)$/i;

export type NamedWell = Omit<Well, 'sampleId'> & { sampleName: string | null };

export type RowAssignment = { well: NamedWell; row: IndexedResultRow; hasNameConflict: boolean };

/** A layout gene that several rows of its well could belong to. */
export type ChannelQuestion = {
  geneName: string;
  channelNames: string[];
  /** `undefined` until the user answers; `null` if the file lacks the gene. */
  answer: string | null | undefined;
};

export type RowMatch = {
  assignments: RowAssignment[];
  missingWells: NamedWell[];
  /** Rows with a Cq for an empty well, or for a gene that their well lacks. */
  surplusRows: IndexedResultRow[];
  channelQuestions: ChannelQuestion[];
};

/** Some instruments write the dye in the gene column. */
export function getGivenGeneName(row: ResultRow): string | null {
  const isDye = row.geneName === row.dyeName || DEFAULT_DYE_PATTERN.test(row.geneName ?? '');
  return isDye ? null : row.geneName;
}

function hasNameConflict(well: NamedWell, row: IndexedResultRow, sampleKeys: Set<string>): boolean {
  const geneName = getGivenGeneName(row);
  if (geneName !== null && well.geneName !== '' && !areNamesEqual(geneName, well.geneName))
    return true;
  if (row.sampleName === null) return false;
  // Controls and standards have arbitrary names in a file, but not that of a sample on the plate.
  if (well.sampleName === null) return sampleKeys.has(getNameKey(row.sampleName));
  const sampleName = well.role === 'noRt' ? removeNoRtSuffix(row.sampleName) : row.sampleName;
  return sampleName !== '' && !areNamesEqual(sampleName, well.sampleName);
}

/** Pairs the wells and rows of one position. Each row is used at most once. */
function pairRows(wells: NamedWell[], rows: IndexedResultRow[], choices: ImportChoices) {
  const rowsByWell = new Map<NamedWell, IndexedResultRow>();
  const unassignedRows = new Set(rows);
  function assignRow(well: NamedWell, isMatch: (channelName: string) => boolean): void {
    const row = [...unassignedRows].find((candidate) => isMatch(getChannelName(candidate)));
    if (!row) return;
    rowsByWell.set(well, row);
    unassignedRows.delete(row);
  }

  const isSingleplex = wells.length === 1 && rows.length === 1;
  for (const well of wells)
    assignRow(well, (name) => isSingleplex || areNamesEqual(name, well.geneName));

  const channelNames = [...unassignedRows].map(getChannelName);
  const questions: ChannelQuestion[] = [];
  for (const well of wells) {
    if (rowsByWell.has(well) || well.skipNote !== null || channelNames.length === 0) continue;
    const answer = choices.channelNamesByGeneKey.get(getNameKey(well.geneName));
    questions.push({ geneName: well.geneName, channelNames, answer });
    if (typeof answer === 'string') assignRow(well, (name) => areNamesEqual(name, answer));
  }
  return { rowsByWell, questions };
}

function mergeQuestions(questions: ChannelQuestion[]): ChannelQuestion[] {
  return [...groupBy(questions, ({ geneName }) => getNameKey(geneName)).values()].map((group) => ({
    ...getElement(group, 0),
    channelNames: [...new Set(group.flatMap(({ channelNames }) => channelNames))],
  }));
}

/** Matches duplicate-free `rows` to a layout. Wells with a skip note, and their rows, are left out. */
export function matchRows(
  wells: readonly NamedWell[],
  rows: readonly IndexedResultRow[],
  choices: ImportChoices,
): RowMatch {
  const sampleKeys = new Set(
    listDistinctNames(wells.map((well) => well.sampleName ?? '')).map(getNameKey),
  );
  const rowsByPosition = groupBy(rows, (row) => row.position);
  const surplusRows = new Set(rows.filter((row) => row.cq !== null));
  const assignments: RowAssignment[] = [];
  const missingWells: NamedWell[] = [];
  const allQuestions: ChannelQuestion[] = [];

  for (const [position, positionWells] of groupBy(wells, (well) => well.position)) {
    const positionRows = rowsByPosition.get(position) ?? [];
    const { rowsByWell, questions } = pairRows(positionWells, positionRows, choices);
    allQuestions.push(...questions);
    for (const well of positionWells) {
      const row = rowsByWell.get(well);
      if (well.skipNote !== null) {
        for (const skippedRow of positionRows) surplusRows.delete(skippedRow);
      } else if (row) {
        assignments.push({ well, row, hasNameConflict: hasNameConflict(well, row, sampleKeys) });
      } else {
        missingWells.push(well);
      }
    }
  }
  for (const { row } of assignments) surplusRows.delete(row);
  return {
    assignments,
    missingWells,
    surplusRows: [...surplusRows],
    channelQuestions: mergeQuestions(allQuestions),
  };
}
