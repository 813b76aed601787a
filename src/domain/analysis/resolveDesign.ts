import { getElement, groupBy } from '../collections';
import { areNamesEqual, getNameKey, listDistinctNames } from '../names';
import { getLevelKey, getLevelName, listLevelNames } from './designVariables';
import type { DesignSample, SampleDesign } from './experimentData';
import type { PlanFactor, PlanSettings } from './planSettings';
import type { Condition, ResultContent, ResultFactor, ResultSample } from './resultContent';

export type ResolvedDesign = Pick<ResultContent, 'factors' | 'conditions' | 'samples'>;

/** Returns the samples in the plan's levels, including left-out ones but no calibrator. */
export function listEligibleSamples(
  samples: readonly DesignSample[],
  settings: PlanSettings,
): DesignSample[] {
  const calibratorIds = new Set(settings.calibratorSampleIds);
  const restrictions = [
    ...settings.factors,
    ...settings.sampleFilters.map(({ variable, levelName }) => ({
      variable,
      levelNames: [levelName],
    })),
  ].map(({ variable, levelNames }) => ({
    variable,
    levelKeys: new Set(levelNames.map(getNameKey)),
  }));
  return samples.filter(
    (sample) =>
      !calibratorIds.has(sample.id) &&
      restrictions.every(({ variable, levelKeys }) => levelKeys.has(getLevelKey(sample, variable))),
  );
}

export function listAnalysedSamples(
  samples: readonly DesignSample[],
  settings: PlanSettings,
): DesignSample[] {
  const leftOutIds = new Set(settings.leftOutSampleIds);
  return listEligibleSamples(samples, settings).filter((sample) => !leftOutIds.has(sample.id));
}

/** Two samples are in the same condition if their keys are equal. */
export function getConditionKey(sample: DesignSample, factors: readonly PlanFactor[]): string {
  return JSON.stringify(factors.map(({ variable }) => getLevelKey(sample, variable)));
}

function resolveFactor(
  design: SampleDesign,
  { variable, controlLevelName }: PlanFactor,
): ResultFactor {
  const isControl = (name: string) => areNamesEqual(name, controlLevelName ?? '');
  const levelNames = listLevelNames(design, variable);
  const hasOwnOrder =
    variable.kind === 'time' || (variable.kind === 'group' && design.groupOrder.length > 0);
  const orderedNames = hasOwnOrder
    ? levelNames
    : listDistinctNames([...levelNames.filter(isControl), ...levelNames]);
  return {
    kind: variable.kind,
    name: variable.name,
    levelNames: orderedNames,
    controlLevelIndex: orderedNames.findIndex(isControl),
  };
}

function createCondition(sample: DesignSample, factors: ResultFactor[]): Condition {
  const levels = factors.map((factor) => {
    const sampleLevelName = getLevelName(sample, factor);
    const index = factor.levelNames.findIndex((name) => areNamesEqual(name, sampleLevelName));
    return {
      index,
      name: getElement(factor.levelNames, index),
      isControl: index === factor.controlLevelIndex,
    };
  });
  return {
    label: levels.map(({ name }) => name).join(' · '),
    levelIndexes: levels.map(({ index }) => index),
    timeHours: factors.some(({ kind }) => kind === 'time') ? sample.timeHours : null,
    isControl: levels.every(({ isControl }) => isControl),
  };
}

function compareConditions(first: Condition, second: Condition): number {
  const differences = first.levelIndexes.map(
    (levelIndex, index) => levelIndex - getElement(second.levelIndexes, index),
  );
  return differences.find((difference) => difference !== 0) ?? 0;
}

function listResultSamples(
  samples: readonly DesignSample[],
  settings: PlanSettings,
  conditionIndexesBySample: Map<DesignSample, number>,
): ResultSample[] {
  const eligibleSamples = new Set(listEligibleSamples(samples, settings));
  const sourceNames = listDistinctNames(samples.map((sample) => sample.biologicalSourceId));
  const sourceNamesByKey = new Map(sourceNames.map((name) => [getNameKey(name), name]));

  function getRole(sample: DesignSample): ResultSample['role'] {
    if (conditionIndexesBySample.has(sample)) return 'analysed';
    return eligibleSamples.has(sample) ? 'leftOut' : 'calibrator';
  }

  return samples
    .filter(
      (sample) => eligibleSamples.has(sample) || settings.calibratorSampleIds.includes(sample.id),
    )
    .map((sample) => ({
      id: sample.id,
      name: sample.name,
      sourceName: sourceNamesByKey.get(getNameKey(sample.biologicalSourceId)) ?? null,
      role: getRole(sample),
      conditionIndex: conditionIndexesBySample.get(sample) ?? null,
    }));
}

/** Assigns the samples of `design` to the plan's conditions. */
export function resolveDesign(design: SampleDesign, settings: PlanSettings): ResolvedDesign {
  const samples = listAnalysedSamples(design.samples, settings);
  const factors = settings.factors.map((factor) => resolveFactor({ ...design, samples }, factor));
  const samplesByCondition = groupBy(samples, (sample) =>
    getConditionKey(sample, settings.factors),
  );
  const cells = [...samplesByCondition.values()]
    .map((cellSamples) => ({
      cellSamples,
      condition: createCondition(getElement(cellSamples, 0), factors),
    }))
    .sort((first, second) => compareConditions(first.condition, second.condition));
  const conditionIndexesBySample = new Map(
    cells.flatMap(({ cellSamples }, index) =>
      cellSamples.map((sample) => [sample, index] as const),
    ),
  );
  return {
    factors,
    conditions: cells.map(({ condition }) => condition),
    samples: listResultSamples(design.samples, settings, conditionIndexesBySample),
  };
}
