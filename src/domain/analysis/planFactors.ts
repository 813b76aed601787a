import { groupBy } from '../collections';
import { getNameKey } from '../names';
import {
  areVariablesEqual,
  getLevelKey,
  GROUP_VARIABLE,
  listLevelNames,
  listVaryingVariables,
  TIME_VARIABLE,
} from './designVariables';
import type { SampleDesign } from './experimentData';
import { inferControlLevel } from './inferControlLevel';
import { hasRepeatedSources } from './planProblems';
import type { DesignVariable, PlanFactor, PlanSettings, Question } from './planSettings';
import { isTwoLevelQuestion } from './testMethod';

/** True if at least two levels of `first` each occur with several levels of `second`. */
function isVaryingWithinLevels(
  design: SampleDesign,
  first: DesignVariable,
  second: DesignVariable,
): boolean {
  const samplesByLevel = groupBy(design.samples, (sample) => getLevelKey(sample, first));
  samplesByLevel.delete('');
  const mixedLevels = [...samplesByLevel.values()].filter(
    (samples) => listLevelNames({ ...design, samples }, second).length > 1,
  );
  return mixedLevels.length > 1;
}

/** Returns two variables that form a factorial design, with time first, or else none. */
function findCrossedVariables(design: SampleDesign): DesignVariable[] {
  const variables = listVaryingVariables(design);
  // The group is usually the treatment, which is the second, compared factor.
  const orderedVariables = (['time', 'custom', 'group'] as const).flatMap((kind) =>
    variables.filter((variable) => variable.kind === kind),
  );
  const crossedPair = orderedVariables
    .flatMap((first, index) =>
      orderedVariables.slice(index + 1).map((second) => ({ first, second })),
    )
    .find(
      ({ first, second }) =>
        isVaryingWithinLevels(design, first, second) &&
        isVaryingWithinLevels(design, second, first),
    );
  return crossedPair ? [crossedPair.first, crossedPair.second] : [];
}

function chooseVariables(design: SampleDesign, question: Question): DesignVariable[] {
  const crossedVariables = findCrossedVariables(design);
  if (question === 'time')
    return crossedVariables[0]?.kind === 'time' ? crossedVariables : [TIME_VARIABLE];
  const [compared = GROUP_VARIABLE, other] = listVaryingVariables(design);
  if (question !== 'mainEffect' && question !== 'interaction') return [compared];
  if (crossedVariables.length > 0) return crossedVariables;
  return compared.kind === 'time'
    ? [compared, other ?? GROUP_VARIABLE]
    : [other ?? TIME_VARIABLE, compared];
}

export function chooseQuestion(design: SampleDesign): Question {
  const [firstCrossed] = findCrossedVariables(design);
  if (firstCrossed) return firstCrossed.kind === 'time' ? 'time' : 'interaction';
  const [variable = GROUP_VARIABLE] = listVaryingVariables(design);
  const levelCount = listLevelNames(design, variable).length;
  const timeCount = listLevelNames(design, TIME_VARIABLE).length;
  if (timeCount > 2 && timeCount >= levelCount) return 'time';
  return levelCount > 2 ? 'severalGroups' : 'twoGroups';
}

/** Includes every level, or two for a t-test. The control of `previousFactor` is kept if possible. */
export function createFactor(
  design: SampleDesign,
  variable: DesignVariable,
  question: Question,
  previousFactor?: PlanFactor,
): PlanFactor {
  const levelNames = listLevelNames(design, variable);
  const previousControlKey = getNameKey(previousFactor?.controlLevelName ?? '');
  const defaultControlName =
    variable.kind === 'time' ? levelNames[0] : inferControlLevel(levelNames);
  const controlLevelName =
    levelNames.find((name) => getNameKey(name) === previousControlKey) ??
    defaultControlName ??
    null;
  if (!isTwoLevelQuestion(question)) return { variable, levelNames, controlLevelName };
  const controlFirstNames = new Set(
    controlLevelName === null ? levelNames : [controlLevelName, ...levelNames],
  );
  return { variable, levelNames: [...controlFirstNames].slice(0, 2), controlLevelName };
}

/** Sets the factors, drops the filters that they replace, and preselects matching by source. */
export function applyFactors(
  settings: PlanSettings,
  design: SampleDesign,
  factors: PlanFactor[],
): PlanSettings {
  const sampleFilters = settings.sampleFilters.filter(
    (filter) => !factors.some(({ variable }) => areVariablesEqual(variable, filter.variable)),
  );
  const updated = { ...settings, factors, sampleFilters };
  const isMatchedBySource = isTwoLevelQuestion(settings.question)
    ? settings.question === 'paired'
    : hasRepeatedSources(design.samples, updated);
  return { ...updated, isMatchedBySource };
}

/** Questions in the same family take the same factors. */
function getQuestionFamily(question: Question): Question {
  if (question === 'paired') return 'twoGroups';
  return question === 'mainEffect' ? 'interaction' : question;
}

/** Changes the question and prefills the factors that it needs. */
export function applyQuestion(
  settings: PlanSettings,
  design: SampleDesign,
  question: Question,
): PlanSettings {
  const canKeepFactors =
    settings.factors.length > 0 &&
    getQuestionFamily(question) === getQuestionFamily(settings.question);
  if (canKeepFactors) return applyFactors({ ...settings, question }, design, settings.factors);
  const factors = chooseVariables(design, question).map((variable) => {
    const previousFactor = settings.factors.find((factor) =>
      areVariablesEqual(factor.variable, variable),
    );
    return createFactor(design, variable, question, previousFactor);
  });
  return applyFactors({ ...settings, question }, design, factors);
}
