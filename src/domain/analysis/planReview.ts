import { getElement, groupBy } from '../collections';
import {
  areVariablesEqual,
  getLevelKey,
  includesName,
  listLevelNames,
  listVaryingVariables,
} from './designVariables';
import type { DesignSample, SampleDesign } from './experimentData';
import { chooseReplicateSetIndex, getChosenPlateIdsBySampleId } from './measurements';
import { listPlanGeneNames } from './planGenes';
import type { DesignVariable, PlanSettings } from './planSettings';
import { getConditionKey, listAnalysedSamples } from './resolveDesign';
import type { ResultRun } from './resultContent';
import { type IndexedGene, listIndexedGenes, type WellIndex } from './wellIndex';

export type RepeatedMeasurement = {
  sample: DesignSample;
  geneName: string;
  runs: ResultRun[];
  chosenRun: ResultRun;
  defaultRun: ResultRun;
};

/** Returns the variables that differ between samples of the same condition. */
export function listMixedVariables(design: SampleDesign, settings: PlanSettings): DesignVariable[] {
  const analysedSamples = listAnalysedSamples(design.samples, settings);
  const conditions = [
    ...groupBy(analysedSamples, (sample) => getConditionKey(sample, settings.factors)).values(),
  ];
  return listVaryingVariables(design).filter((variable) =>
    conditions.some((samples) => listLevelNames({ ...design, samples }, variable).length > 1),
  );
}

/** Returns the variables by which the plan is, or usefully could be, filtered. */
export function listFilterVariables(
  design: SampleDesign,
  settings: PlanSettings,
): DesignVariable[] {
  const mixedVariables = listMixedVariables(design, { ...settings, sampleFilters: [] });
  const otherVariables = settings.sampleFilters
    .map(({ variable }) => variable)
    .filter((variable) => !mixedVariables.some((mixed) => areVariablesEqual(mixed, variable)));
  return [...mixedVariables, ...otherVariables];
}

/** Returns the measured samples that cannot enter the plan because a factor is blank. */
export function listUnassignedSamples(
  design: SampleDesign,
  settings: PlanSettings,
): DesignSample[] {
  return design.samples.filter((sample) =>
    settings.factors.some(({ variable }) => getLevelKey(sample, variable) === ''),
  );
}

function listSampleRuns(gene: IndexedGene, sample: DesignSample): ResultRun[] {
  return gene.replicateSetsBySampleId.get(sample.id)?.map(({ run }) => run) ?? [];
}

/** Returns each sample and gene for which the choice between runs affects the result. */
export function listRepeatedMeasurements(
  wellIndex: WellIndex,
  design: SampleDesign,
  settings: PlanSettings,
): RepeatedMeasurement[] {
  const samples = listAnalysedSamples(design.samples, settings);
  const targets = listIndexedGenes(wellIndex, settings.targetGeneNames);

  function listGeneRepeats(gene: IndexedGene): RepeatedMeasurement[] {
    const isReference = includesName(settings.referenceGeneNames, gene.name);
    const chosenPlateIds = getChosenPlateIdsBySampleId(settings.runChoices, gene.name);
    return samples.flatMap((sample) => {
      const replicateSets = gene.replicateSetsBySampleId.get(sample.id) ?? [];
      const runs = listSampleRuns(gene, sample);
      const isInEveryTargetRun = (target: IndexedGene) =>
        listSampleRuns(target, sample).every((run) => runs.includes(run));
      if (runs.length < 2 || (isReference && targets.every(isInEveryTargetRun))) return [];
      const chosenRun = getElement(
        runs,
        chooseReplicateSetIndex(replicateSets, chosenPlateIds.get(sample.id)),
      );
      const defaultRun = getElement(runs, chooseReplicateSetIndex(replicateSets, undefined));
      return [{ sample, geneName: gene.name, runs, chosenRun, defaultRun }];
    });
  }

  return listIndexedGenes(wellIndex, listPlanGeneNames(settings))
    .filter((gene) => gene.runs.size > 1)
    .flatMap(listGeneRepeats);
}
