import { getElement, groupBy } from '../collections';
import { sortByName } from '../names';
import { calculateMean } from '../statistics/descriptive';
import type { RunHandling } from './geneResult';
import type { SkipReason } from './geneTest';
import type { GeneColumn } from './normaliseTarget';
import type { PlanSettings } from './planSettings';
import type { Observation } from './summariseConditions';

const PROPORTION_TOLERANCE = 1e-9;
const WEAKEST_FIRST_RUN_HANDLINGS: RunHandling[] = [
  'confounded',
  'confoundedOutsideModel',
  'statedComparable',
  'balanced',
  'matchedWithinRuns',
  'calibrated',
];

/** The observations of each condition. No condition is empty. */
type Groups = Observation[][];
/** `modelledGroups` is the subset of `drawnGroups` that enters the test. */
type GeneGroups = { modelledGroups: Groups; drawnGroups: Groups };

/** Returns the sources whose observations satisfy `predicate`, in natural order. */
function findSourceNames(
  groups: Groups,
  predicate: (observations: Observation[]) => boolean,
): string[] {
  const sourceNames = [...groupBy(groups.flat(), ({ sourceName }) => sourceName)].flatMap(
    ([sourceName, observations]) =>
      sourceName !== null && predicate(observations) ? [sourceName] : [],
  );
  return sortByName(sourceNames, (name) => name);
}

function listRunIndexes(column: GeneColumn, { samples }: Observation) {
  return samples.map(({ sampleIndex }) => column.entries[sampleIndex]?.measurement.runIndex);
}

function hasSeveralRuns(column: GeneColumn, observations: Observation[]): boolean {
  return (
    new Set(observations.flatMap((observation) => listRunIndexes(column, observation))).size > 1
  );
}

/** True if each run contributes equally to every condition's mean, so that its offset cancels. */
function areRunsBalanced(column: GeneColumn, groups: Groups): boolean {
  return column.runIndexes.every((runIndex) => {
    const calculateProportion = (observation: Observation) =>
      calculateMean(listRunIndexes(column, observation).map((index) => Number(index === runIndex)));
    const proportions = groups.map((group) => calculateMean(group.map(calculateProportion)));
    return Math.max(...proportions) - Math.min(...proportions) < PROPORTION_TOLERANCE;
  });
}

function getRunHandling(column: GeneColumn, groups: Groups, settings: PlanSettings): RunHandling {
  if (column.runIndexes.length < 2 || !hasSeveralRuns(column, groups.flat())) return 'singleRun';
  if (column.calibrations.length > 0) return 'calibrated';
  if (settings.isMatchedBySource && !findSourceProblem(groups, settings)) {
    const splitSourceNames = findSourceNames(groups, (source) => hasSeveralRuns(column, source));
    if (splitSourceNames.length === 0) return 'matchedWithinRuns';
  }
  if (areRunsBalanced(column, groups)) return 'balanced';
  return settings.hasComparableRuns ? 'statedComparable' : 'confounded';
}

/** A condition outside the model is still drawn against the control, so its runs matter too. */
function getColumnRunHandling(
  column: GeneColumn,
  { modelledGroups, drawnGroups }: GeneGroups,
  settings: PlanSettings,
): RunHandling {
  const modelHandling = getRunHandling(column, modelledGroups, settings);
  if (modelHandling === 'confounded' || drawnGroups.length === modelledGroups.length) {
    return modelHandling;
  }
  const handling = getRunHandling(column, drawnGroups, settings);
  return handling === 'confounded' ? 'confoundedOutsideModel' : handling;
}

function findSourceProblem(groups: Groups, settings: PlanSettings): SkipReason | null {
  if (!settings.isMatchedBySource) {
    if (settings.factors.length === 1) return null;
    const sourceNames = findSourceNames(groups, (source) => source.length > 1);
    return sourceNames.length > 0 ? { code: 'repeatedSources', sourceNames } : null;
  }
  const sampleNames = groups
    .flat()
    .filter(({ sourceName }) => sourceName === null)
    .map(({ label }) => label);
  if (sampleNames.length > 0) return { code: 'missingSources', sampleNames };
  const sourceNames = findSourceNames(groups, (source) => source.length < groups.length);
  return sourceNames.length > 0 ? { code: 'incompleteSources', sourceNames } : null;
}

/** A paired test needs both samples of a source in one run, for the target and each reference. */
function findSplitPairs(
  columns: GeneColumn[],
  groups: Groups,
  settings: PlanSettings,
): SkipReason | null {
  if (settings.question !== 'paired') return null;
  const sourceNames = findSourceNames(groups, (pair) =>
    columns.some((column) => hasSeveralRuns(column, pair)),
  );
  return sourceNames.length > 0 ? { code: 'sourcesSpanRuns', sourceNames } : null;
}

/** Checks the sources and runs behind `groups`. `skipReason` is `null` if a test is valid. */
export function checkTestPreconditions(
  columns: GeneColumn[],
  groups: GeneGroups,
  settings: PlanSettings,
): { runHandling: RunHandling; skipReason: SkipReason | null } {
  const runHandlings = columns.map((column) => getColumnRunHandling(column, groups, settings));
  const geneNames = columns
    .filter((_, index) => getElement(runHandlings, index) === 'confounded')
    .map(({ geneName }) => geneName);
  const confounding: SkipReason | null =
    geneNames.length > 0 ? { code: 'runsConfounded', geneNames } : null;
  return {
    runHandling:
      WEAKEST_FIRST_RUN_HANDLINGS.find((handling) => runHandlings.includes(handling)) ??
      'singleRun',
    skipReason:
      findSourceProblem(groups.modelledGroups, settings) ??
      findSplitPairs(columns, groups.modelledGroups, settings) ??
      confounding,
  };
}
