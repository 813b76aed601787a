import { getElement } from '../collections';
import type { Result } from '../result';
import type { DistributionCache } from '../statistics/distributionCache';
import { fitModel } from './fitModel';
import type { ConditionSummary, GeneResult, LeftOutSample } from './geneResult';
import type { GeneTest, SkipReason } from './geneTest';
import type { GeneColumn, NormalisedSample } from './normaliseTarget';
import type { PlanSettings } from './planSettings';
import type { ResolvedDesign } from './resolveDesign';
import { type ModelLayout, selectModel } from './selectModel';
import {
  calculateConditionMeans,
  listObservations,
  type Observation,
  summariseCondition,
} from './summariseConditions';
import { checkTestPreconditions } from './testPreconditions';

type AnalysisContext = {
  design: ResolvedDesign;
  settings: PlanSettings;
  distributions: DistributionCache;
};
type NormalisedTarget = {
  columns: GeneColumn[];
  normalisedSamples: NormalisedSample[];
  leftOutSamples: LeftOutSample[];
};

function getControlObservations(
  observations: Observation[][],
  design: ResolvedDesign,
): Observation[] {
  return getElement(
    observations,
    design.conditions.findIndex(({ isControl }) => isControl),
  );
}

function selectLayout(
  observations: Observation[][],
  design: ResolvedDesign,
): Result<ModelLayout, SkipReason> {
  if (getControlObservations(observations, design).length === 0) {
    return { ok: false, error: { code: 'controlNotDetected' } };
  }
  return selectModel(
    design,
    observations.map((group) => group.length),
  );
}

function testGene(
  columns: GeneColumn[],
  observations: Observation[][],
  { design, settings, distributions }: AnalysisContext,
) {
  const layout = selectLayout(observations, design);
  const drawnGroups = observations.filter((group) => group.length > 0);
  const modelledGroups = layout.ok
    ? layout.value.conditionIndexes.flat().map((index) => getElement(observations, index))
    : drawnGroups;
  const { runHandling, skipReason } = checkTestPreconditions(
    columns,
    { modelledGroups, drawnGroups },
    settings,
  );

  function runTest(): GeneTest {
    if (!layout.ok) return { status: 'skipped', reason: layout.error };
    if (skipReason) return { status: 'skipped', reason: skipReason };
    return fitModel(layout.value, observations, settings, distributions);
  }

  const test = runTest();
  return { test, runHandling, testedGroups: test.status === 'completed' ? modelledGroups : [] };
}

/** Summarises and tests one target. `benjaminiHochbergPValue` is set later, across all genes. */
export function analyseGene(
  geneName: string,
  target: NormalisedTarget,
  context: AnalysisContext,
): GeneResult {
  const { design, distributions } = context;
  const observations = listObservations(target.normalisedSamples, design);
  const controlMeans = calculateConditionMeans(getControlObservations(observations, design));
  const { test, runHandling, testedGroups } = testGene(target.columns, observations, context);
  const undetectedConditionIndexes = target.leftOutSamples
    .filter(({ reason, isReferenceGene }) => reason === 'notDetected' && !isReferenceGene)
    .map(({ sampleIndex }) => getElement(design.samples, sampleIndex).conditionIndex);

  function getStatus(group: Observation[], conditionIndex: number): ConditionSummary['status'] {
    if (group.length > 0) return testedGroups.includes(group) ? 'tested' : 'descriptiveOnly';
    return undetectedConditionIndexes.includes(conditionIndex) ? 'notDetected' : 'noData';
  }

  return {
    geneName,
    hasFoldChanges: controlMeans !== null,
    conditions: observations.map((group, conditionIndex) => ({
      conditionIndex,
      status: getStatus(group, conditionIndex),
      ...summariseCondition(group, controlMeans, distributions),
    })),
    test,
    runHandling,
    leftOutSamples: target.leftOutSamples,
  };
}
