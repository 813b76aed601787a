import { formatTrimmed } from '../formatNumber';
import { areNamesEqual, getNameKey, listDistinctNames } from '../names';
import type { DesignSample, SampleDesign } from './experimentData';
import type { DesignVariable } from './planSettings';

export const GROUP_VARIABLE: DesignVariable = { kind: 'group', name: 'Group' };
export const TIME_VARIABLE: DesignVariable = { kind: 'time', name: 'Time' };
const TIME_DECIMAL_COUNT = 3;

export function areVariablesEqual(first: DesignVariable, second: DesignVariable): boolean {
  return first.kind === second.kind && areNamesEqual(first.name, second.name);
}

export function includesName(names: readonly string[], name: string): boolean {
  return names.includes(name) || names.some((candidate) => areNamesEqual(candidate, name));
}

/** Returns a blank name if `sample` has no value for `variable`. */
export function getLevelName(sample: DesignSample, variable: DesignVariable): string {
  switch (variable.kind) {
    case 'group':
      return sample.groupName;
    case 'time':
      return sample.timeHours === null
        ? ''
        : `${formatTrimmed(sample.timeHours, TIME_DECIMAL_COUNT)} h`;
    case 'custom':
      return (
        sample.factors.find(({ factorName }) => areNamesEqual(factorName, variable.name))
          ?.levelName ?? ''
      );
  }
}

export function getLevelKey(sample: DesignSample, variable: DesignVariable): string {
  return getNameKey(getLevelName(sample, variable));
}

/** Returns the levels that have a sample: times ascending, groups in the user's order. */
export function listLevelNames(design: SampleDesign, variable: DesignVariable): string[] {
  const samples =
    variable.kind === 'time'
      ? [...design.samples].sort(
          (first, second) => (first.timeHours ?? 0) - (second.timeHours ?? 0),
        )
      : design.samples;
  const levelNames = listDistinctNames(samples.map((sample) => getLevelName(sample, variable)));
  if (variable.kind !== 'group') return levelNames;
  const orderedNames = design.groupOrder.filter((name) => includesName(levelNames, name));
  return listDistinctNames([...orderedNames, ...levelNames]);
}

/** Returns the variables that have at least two levels. */
export function listVaryingVariables(design: SampleDesign): DesignVariable[] {
  const customVariables = listDistinctNames(
    design.samples.flatMap((sample) => sample.factors.map(({ factorName }) => factorName)),
  ).map((name): DesignVariable => ({ kind: 'custom', name }));
  return [GROUP_VARIABLE, TIME_VARIABLE, ...customVariables].filter(
    (variable) => listLevelNames(design, variable).length > 1,
  );
}
