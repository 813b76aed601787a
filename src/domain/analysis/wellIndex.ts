import { getOrCreate, memoize } from '../memoize';
import { getNameKey } from '../names';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';
import {
  type ExperimentData,
  isSampleWell,
  type RunData,
  type SampleDesign,
} from './experimentData';
import type { ResultRun } from './resultContent';

/** The technical replicates of one sample and gene in one run. */
export type ReplicateSet = { run: ResultRun; wellMeasurements: WellMeasurement[] };

export type IndexedGene = {
  /** The first spelling. */
  name: string;
  hasReferenceWells: boolean;
  runs: Set<ResultRun>;
  /** Oldest run first. */
  replicateSetsBySampleId: Map<string, ReplicateSet[]>;
};

/** The sample wells of a plan's runs by gene name key, in layout order. */
export type WellIndex = ReadonlyMap<string, IndexedGene>;

function createIndexedGene(name: string): IndexedGene {
  return {
    name: name.trim(),
    hasReferenceWells: false,
    runs: new Set(),
    replicateSetsBySampleId: new Map(),
  };
}

function addWell(
  gene: IndexedGene,
  sampleId: string,
  run: ResultRun,
  wellMeasurement: WellMeasurement,
): void {
  if (wellMeasurement.well.role === 'reference') gene.hasReferenceWells = true;
  const replicateSets = gene.replicateSetsBySampleId.get(sampleId);
  const latestSet = replicateSets?.at(-1);
  if (latestSet?.run === run) {
    latestSet.wellMeasurements.push(wellMeasurement);
    return;
  }
  const replicateSet = { run, wellMeasurements: [wellMeasurement] };
  if (replicateSets) replicateSets.push(replicateSet);
  else gene.replicateSetsBySampleId.set(sampleId, [replicateSet]);
  gene.runs.add(run);
}

export function createWellIndex(
  runs: readonly RunData[],
  leftOutPlateIds: readonly string[],
): WellIndex {
  const genesByKey = new Map<string, IndexedGene>();
  const getGene = memoize((name: string) =>
    getOrCreate(genesByKey, getNameKey(name), () => createIndexedGene(name)),
  );
  for (const { run, wellMeasurements } of runs) {
    if (leftOutPlateIds.includes(run.plateId)) continue;
    wellMeasurements.forEach((wellMeasurement) => {
      const { well } = wellMeasurement;
      if (isSampleWell(well)) addWell(getGene(well.geneName), well.sampleId, run, wellMeasurement);
    });
  }
  // Wells whose gene is not assigned have a blank name.
  genesByKey.delete('');
  return genesByKey;
}

/** Omits a name that has no sample well. */
export function listIndexedGenes(
  wellIndex: WellIndex,
  geneNames: readonly string[],
): IndexedGene[] {
  return geneNames.flatMap((geneName) => wellIndex.get(getNameKey(geneName)) ?? []);
}

/** Restricts the design of `experiment` to the samples that have a well of one of `genes`. */
export function getMeasuredDesign(
  experiment: ExperimentData,
  genes: readonly IndexedGene[],
): SampleDesign {
  return {
    groupOrder: experiment.groupOrder,
    samples: experiment.samples.filter(({ id }) =>
      genes.some((gene) => gene.replicateSetsBySampleId.has(id)),
    ),
  };
}

/** True if the sample has wells in more than one run for any of `genes`. */
export function isMeasuredInSeveralRuns(genes: readonly IndexedGene[], sampleId: string): boolean {
  return genes.some((gene) => (gene.replicateSetsBySampleId.get(sampleId)?.length ?? 0) > 1);
}
