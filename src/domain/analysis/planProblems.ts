import { groupBy } from '../collections';
import { areNamesEqual, getNameKey } from '../names';
import { areVariablesEqual, getLevelName, includesName, listLevelNames } from './designVariables';
import type { DesignSample, ExperimentData, SampleDesign } from './experimentData';
import { findEfficiencyPercent, listPlanGeneNames } from './planGenes';
import type { DesignVariable, PlanSettings } from './planSettings';
import { listMixedVariables } from './planReview';
import { getConditionKey, listAnalysedSamples } from './resolveDesign';
import { isTwoLevelQuestion } from './testMethod';
import { getMeasuredDesign, listIndexedGenes, type WellIndex } from './wellIndex';

/** An input that is missing or no longer fits the experiment. A plan with one cannot run. */
export type PlanProblem =
  | { code: 'noPlates' | 'noTargets' | 'noReferences' | 'emptyControl' | 'noMatchedSources' }
  | { code: 'invalidLevels' | 'missingControl'; factorIndex: number }
  | { code: 'mixedLevels'; variable: DesignVariable }
  | { code: 'unmeasuredGene' | 'missingEfficiency'; geneName: string };

/** True if a source appears under several conditions of the plan. */
export function hasRepeatedSources(
  samples: readonly DesignSample[],
  settings: PlanSettings,
): boolean {
  const samplesBySource = groupBy(listAnalysedSamples(samples, settings), (sample) =>
    getNameKey(sample.biologicalSourceId),
  );
  samplesBySource.delete('');
  return [...samplesBySource.values()].some(
    (source) => new Set(source.map((sample) => getConditionKey(sample, settings.factors))).size > 1,
  );
}

function listFactorProblems(design: SampleDesign, settings: PlanSettings): PlanProblem[] {
  const maxLevelCount = isTwoLevelQuestion(settings.question) ? 2 : Infinity;
  return settings.factors.flatMap((factor, factorIndex): PlanProblem[] => {
    const { variable, levelNames, controlLevelName } = factor;
    const samples = listAnalysedSamples(design.samples, { ...settings, factors: [factor] });
    const usedLevelCount = listLevelNames({ ...design, samples }, variable).length;
    // A level without samples, as after a renaming, must not silently drop out of the model.
    if (usedLevelCount < Math.max(2, levelNames.length) || usedLevelCount > maxLevelCount) {
      return [{ code: 'invalidLevels', factorIndex }];
    }
    const hasControl = controlLevelName !== null && includesName(levelNames, controlLevelName);
    return hasControl ? [] : [{ code: 'missingControl', factorIndex }];
  });
}

function listDesignProblems(design: SampleDesign, settings: PlanSettings): PlanProblem[] {
  const problems = listFactorProblems(design, settings);
  if (problems.some(({ code }) => code === 'invalidLevels')) return problems;
  const isControl = (sample: DesignSample) =>
    settings.factors.every(({ variable, controlLevelName }) =>
      areNamesEqual(getLevelName(sample, variable), controlLevelName ?? ''),
    );
  if (problems.length === 0 && !listAnalysedSamples(design.samples, settings).some(isControl)) {
    problems.push({ code: 'emptyControl' });
  }
  for (const variable of listMixedVariables(design, settings)) {
    const isPooled = settings.pooledVariables.some((pooled) => areVariablesEqual(pooled, variable));
    if (!isPooled) problems.push({ code: 'mixedLevels', variable });
  }
  if (settings.isMatchedBySource && !hasRepeatedSources(design.samples, settings)) {
    problems.push({ code: 'noMatchedSources' });
  }
  return problems;
}

function listGeneProblems(wellIndex: WellIndex, settings: PlanSettings): PlanProblem[] {
  const problems: PlanProblem[] = [];
  if (settings.targetGeneNames.length === 0) problems.push({ code: 'noTargets' });
  if (settings.referenceGeneNames.length === 0) problems.push({ code: 'noReferences' });
  for (const geneName of listPlanGeneNames(settings)) {
    if (!wellIndex.has(getNameKey(geneName))) problems.push({ code: 'unmeasuredGene', geneName });
    else if (
      settings.isEfficiencyCorrected &&
      findEfficiencyPercent(settings.efficiencies, geneName) === null
    ) {
      problems.push({ code: 'missingEfficiency', geneName });
    }
  }
  return problems;
}

/** Returns the non-calibrator samples with a well of a plan gene, or of any gene if it has none. */
export function getPlanDesign(
  experiment: ExperimentData,
  wellIndex: WellIndex,
  settings: PlanSettings,
): SampleDesign {
  const genes = listIndexedGenes(wellIndex, listPlanGeneNames(settings));
  const samples = experiment.samples.filter(({ id }) => !settings.calibratorSampleIds.includes(id));
  return getMeasuredDesign(
    { ...experiment, samples },
    genes.length > 0 ? genes : [...wellIndex.values()],
  );
}

/** `wellIndex` must omit the plates that `settings` leaves out. */
export function listPlanProblems(
  experiment: ExperimentData,
  wellIndex: WellIndex,
  settings: PlanSettings,
): PlanProblem[] {
  if (wellIndex.size === 0) return [{ code: 'noPlates' }];
  return [
    ...listDesignProblems(getPlanDesign(experiment, wellIndex, settings), settings),
    ...listGeneProblems(wellIndex, settings),
  ];
}
