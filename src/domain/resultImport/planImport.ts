import { getNameKey } from '../names';
import { isPositionInFormat, type PlateFormat } from '../plates/positions';
import { listAnalysedRows } from './cqRow';
import { draftLayout, type ImportLayoutDraft } from './draftLayout';
import type { ImportConfirmation, ImportChoices } from './importChoices';
import type { ImportTarget } from './importTarget';
import { applyPageNames } from './instrumentNames';
import {
  getGivenGeneName,
  matchRows,
  type RowAssignment,
  type NamedWell,
  type RowMatch,
} from './matchRows';
import {
  prepareRows,
  resolveDuplicates,
  type Duplicate,
  type IndexedResultRow,
} from './prepareRows';
import type { ResultRow } from './resultRow';

export const OMITTED_WELL_REASON = 'Omitted in the instrument software';

/** The rows of one plate. `numericPositionFormat` is set if the file numbers its wells. */
export type ImportSource = {
  rows: readonly ResultRow[];
  numericPositionFormat: PlateFormat | null;
};

type RowExclusion = { rowIndex: number; reason: string };

/** A decision that blocks the import until the user makes it. */
export type OpenDecision = 'duplicates' | 'channels' | ImportConfirmation;

export type ImportPlan = RowMatch & {
  rows: IndexedResultRow[];
  keptRows: IndexedResultRow[];
  duplicates: Duplicate[];
  format: PlateFormat;
  /** `null` if the plate already has a layout. */
  newLayout: ImportLayoutDraft | null;
  /** Exclusions of the active import whose Cq is the same in this file. */
  unchangedExclusions: RowExclusion[];
  requiredConfirmations: ImportConfirmation[];
  openDecisions: OpenDecision[];
};

function listNamedWells({ wells, samplesById }: ImportTarget): NamedWell[] {
  return wells.map((well) => ({
    ...well,
    sampleName: samplesById.get(well.sampleId ?? '')?.name ?? null,
  }));
}

function findSkippedPositions({ wells }: ImportTarget): Set<string> {
  const positions = new Set(wells.map((well) => well.position));
  for (const well of wells) if (well.skipNote === null) positions.delete(well.position);
  return positions;
}

function selectFormat(source: ImportSource, target: ImportTarget): PlateFormat {
  if (target.plate && target.wells.length > 0) return target.plate.format;
  if (source.rows.some((row) => !isPositionInFormat(row.position, 96))) return 384;
  return source.numericPositionFormat ?? target.plate?.format ?? 96;
}

export function countConflicts({ assignments, surplusRows }: RowMatch): number {
  return assignments.filter(({ hasNameConflict }) => hasNameConflict).length + surplusRows.length;
}

function listRequiredConfirmations(match: RowMatch, target: ImportTarget): ImportConfirmation[] {
  const hasNames = match.assignments.some(({ row }) => row.sampleName ?? getGivenGeneName(row));
  const isNameless = target.wells.length > 0 && match.assignments.length > 0 && !hasNames;
  const confirmations: ImportConfirmation[] = [];
  if (isNameless || countConflicts(match) > 0) confirmations.push('wellOnly');
  if (match.missingWells.length > 0) confirmations.push('partialImport');
  if (target.activeImport) confirmations.push('replacement');
  return confirmations;
}

function listOpenQuestions(
  duplicates: Duplicate[],
  { channelQuestions }: RowMatch,
): OpenDecision[] {
  const decisions: OpenDecision[] = [];
  if (duplicates.some(({ chosenRowIndex }) => chosenRowIndex === null))
    decisions.push('duplicates');
  if (channelQuestions.some(({ answer }) => answer === undefined)) decisions.push('channels');
  return decisions;
}

function listUnchangedExclusions(
  assignments: RowAssignment[],
  target: ImportTarget,
): RowExclusion[] {
  const getKey = (
    { position, geneName }: Pick<NamedWell, 'position' | 'geneName'>,
    cq: number | null,
  ) => `${position}:${cq}:${getNameKey(geneName)}`;
  const measurements = target.activeImport?.measurements ?? [];
  const reasonsByKey = new Map(
    measurements.map(({ well, cq, exclusionReason }) => [getKey(well, cq), exclusionReason]),
  );
  return assignments.flatMap(({ well, row }) => {
    const reason = reasonsByKey.get(getKey(well, row.cq));
    // The new file determines whether a well is omitted.
    return reason && reason !== OMITTED_WELL_REASON ? [{ rowIndex: row.rowIndex, reason }] : [];
  });
}

/** Calculates what importing `source` into `target` would store, and what is still undecided. */
export function planImport(
  source: ImportSource,
  target: ImportTarget,
  choices: ImportChoices,
): ImportPlan {
  const hasLayout = target.wells.length > 0;
  const rows = prepareRows(hasLayout ? source.rows : applyPageNames(source.rows), choices);
  const { keptRows, duplicates: allDuplicates } = resolveDuplicates(rows, choices);
  const skippedPositions = findSkippedPositions(target);
  const duplicates = allDuplicates.filter(({ position }) => !skippedPositions.has(position));
  const analysedRows = listAnalysedRows(keptRows);
  const newLayout = hasLayout ? null : draftLayout(analysedRows, target, choices);
  const match: RowMatch = newLayout
    ? {
        assignments: newLayout.assignments,
        missingWells: [],
        surplusRows: [],
        channelQuestions: [],
      }
    : matchRows(listNamedWells(target), analysedRows, choices);
  const requiredConfirmations = listRequiredConfirmations(match, target);
  return {
    ...match,
    rows,
    keptRows,
    duplicates,
    format: selectFormat(source, target),
    newLayout,
    unchangedExclusions: listUnchangedExclusions(match.assignments, target),
    requiredConfirmations,
    openDecisions: [
      ...listOpenQuestions(duplicates, match),
      ...requiredConfirmations.filter((name) => !choices.confirmations.includes(name)),
    ],
  };
}
