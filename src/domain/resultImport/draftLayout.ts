import { groupBy } from '../collections';
import { getOrCreate } from '../memoize';
import { getNameKey, listDistinctNames, sortByName } from '../names';
import type { LayoutGene } from '../plates/layoutGenes';
import { comparePositions } from '../plates/positions';
import type { ImportChoices } from './importChoices';
import type { ImportTarget } from './importTarget';
import { listFileWells, type FileWell } from './listFileWells';
import type { RowAssignment } from './matchRows';
import type { IndexedResultRow } from './prepareRows';
import { suggestGroupNames } from './suggestGroupNames';
import { isCommonReferenceGene } from './suggestRoles';

export type DraftSample = {
  name: string;
  groupName: string;
  /** The experiment's sample of that name, or `null` if the import creates one. */
  existingSampleId: string | null;
  /** The existing sample has a group, which an import never changes. */
  isGroupFixed: boolean;
};

/** The layout, samples and genes of a plate that is built from a result file. */
export type ImportLayoutDraft = {
  assignments: RowAssignment[];
  samples: DraftSample[];
  genes: LayoutGene[];
  /** Sets of sample names that differ only by case. */
  caseVariants: string[][];
  /** Wells that lack a gene, or measure a sample without naming it. */
  unnamedWellCount: number;
};

function listSampleNames(wells: readonly FileWell[]): string[] {
  return [
    ...new Set(wells.flatMap((well) => (well.controlRole === null ? (well.sampleName ?? []) : []))),
  ];
}

function mergeCaseVariants(wells: readonly FileWell[]): FileWell[] {
  const namesByKey = new Map<string, string>();
  return wells.map(({ sampleName, ...well }) => ({
    ...well,
    sampleName: sampleName && getOrCreate(namesByKey, getNameKey(sampleName), () => sampleName),
  }));
}

function draftSamples(
  wells: readonly FileWell[],
  target: ImportTarget,
  choices: ImportChoices,
): DraftSample[] {
  const names = listSampleNames(wells);
  const spellingsByKey = groupBy(names, getNameKey);
  const visibleSamples = [...target.samplesById.values()].filter((sample) => !sample.isTrashed);
  const existingSamplesByKey = groupBy(visibleSamples, (sample) => getNameKey(sample.name));
  const groupNames = suggestGroupNames(names);
  for (const { sampleName, row } of wells) {
    if (sampleName && row.groupName) groupNames.set(sampleName, row.groupName);
  }
  return names.map((name) => {
    const candidates = existingSamplesByKey.get(getNameKey(name)) ?? [];
    const hasCaseVariant = spellingsByKey.get(getNameKey(name))?.length !== 1;
    const existingSample =
      candidates.find((sample) => sample.name === name) ??
      (hasCaseVariant ? undefined : candidates[0]);
    const chosenGroupName = choices.groupNamesBySampleName.get(name) ?? groupNames.get(name) ?? '';
    return {
      name,
      groupName: existingSample?.groupName || chosenGroupName,
      existingSampleId: existingSample?.id ?? null,
      isGroupFixed: Boolean(existingSample?.groupName),
    };
  });
}

function draftGenes(
  wells: readonly FileWell[],
  target: ImportTarget,
  choices: ImportChoices,
): LayoutGene[] {
  const names = listDistinctNames(wells.map((well) => well.geneName));
  const markedNames = new Set(
    wells.filter(({ row }) => row.role === 'reference').map((well) => well.geneName),
  );
  // LightCycler 96 marks every gene as a reference by default.
  const hasUsableMarks = markedNames.size > 0 && markedNames.size < names.length;
  return names.map((name) => ({
    name,
    isReference:
      choices.isReferenceByGeneKey.get(getNameKey(name)) ??
      target.isReferenceByGeneKey.get(getNameKey(name)) ??
      (hasUsableMarks ? markedNames.has(name) : isCommonReferenceGene(name)),
  }));
}

function numberItemsWithinGroups<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const groups = [...groupBy(items, getKey).values()];
  return new Map(groups.flatMap((group) => group.map((item, index) => [item, index + 1] as const)));
}

function createAssignments(
  wells: readonly FileWell[],
  samples: DraftSample[],
  genes: LayoutGene[],
): RowAssignment[] {
  const referenceNames = new Set(genes.filter((gene) => gene.isReference).map((gene) => gene.name));
  const samplesByName = new Map(samples.map((sample) => [sample.name, sample]));
  const biologicalReplicates = numberItemsWithinGroups(
    sortByName(samples, (sample) => sample.name),
    (sample) => getNameKey(sample.groupName),
  );
  const technicalReplicates = numberItemsWithinGroups(
    wells,
    ({ row, sampleName, geneName, controlRole }) =>
      JSON.stringify([sampleName, geneName, controlRole, row.quantity]),
  );
  return wells.map((fileWell) => {
    const { row, geneName, controlRole } = fileWell;
    const sample = samplesByName.get(fileWell.sampleName ?? '');
    return {
      row,
      hasNameConflict: false,
      well: {
        position: row.position,
        geneName,
        role: controlRole ?? (referenceNames.has(geneName) ? 'reference' : 'target'),
        sampleName: sample?.name ?? null,
        biologicalReplicate: (sample && biologicalReplicates.get(sample)) ?? 1,
        technicalReplicate: technicalReplicates.get(fileWell) ?? 1,
        quantity: row.quantity,
        skipNote: null,
      },
    };
  });
}

/** Builds a layout from the names and roles in duplicate-free `rows`. */
export function draftLayout(
  rows: readonly IndexedResultRow[],
  target: ImportTarget,
  choices: ImportChoices,
): ImportLayoutDraft {
  const fileWells = listFileWells(rows).sort((first, second) =>
    comparePositions(first.row, second.row),
  );
  const wells = choices.isMergingCaseVariants ? mergeCaseVariants(fileWells) : fileWells;
  const samples = draftSamples(wells, target, choices);
  const genes = draftGenes(wells, target, choices);
  const spellings = [...groupBy(listSampleNames(fileWells), getNameKey).values()];
  return {
    assignments: createAssignments(wells, samples, genes),
    samples,
    genes,
    caseVariants: spellings.filter((names) => names.length > 1),
    unnamedWellCount: wells.filter(
      (well) => !well.geneName || !(well.sampleName ?? well.controlRole),
    ).length,
  };
}
