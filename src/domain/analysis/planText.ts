import { getElement } from '../collections';
import { areNamesEqual, createUniqueName, getNameKey } from '../names';
import { formatQuestionName, formatTestName } from './analysisText';
import type { DesignVariable, PlanFactor, PlanSettings } from './planSettings';
import { getAdjustment, getTestMethod, isTwoLevelQuestion } from './testMethod';

/** Returns the words for the levels of `variable`, for one of them, and for its control. */
export function getVariableLabels({ kind, name }: DesignVariable) {
  switch (kind) {
    case 'group':
      return { levels: 'Groups', level: 'group', control: 'Control group' };
    case 'time':
      return { levels: 'Time points', level: 'time point', control: 'Baseline time' };
    case 'custom':
      return { levels: `${name} levels`, level: `${name} level`, control: `${name} control` };
  }
}

function findTreatedLevelName({ levelNames, controlLevelName }: PlanFactor): string | undefined {
  if (controlLevelName === null) return undefined;
  return levelNames.find((name) => !areNamesEqual(name, controlLevelName));
}

function formatTwoFactorTest(
  settings: PlanSettings,
  first: PlanFactor,
  second: PlanFactor,
): string {
  const hypothesis =
    settings.question === 'mainEffect'
      ? `the main effect of ${second.variable.name}`
      : `the ${first.variable.name} × ${second.variable.name} interaction`;
  const controlName = second.controlLevelName ?? 'the control';
  return `will test ${hypothesis}, with Holm-adjusted comparisons against ${controlName} for each ${getVariableLabels(first.variable).level}`;
}

function formatOneFactorTest(settings: PlanSettings, factor: PlanFactor): string {
  const { level } = getVariableLabels(factor.variable);
  const controlName = factor.controlLevelName ?? 'the control';
  if (isTwoLevelQuestion(settings.question)) {
    const comparison = `will compare ${findTreatedLevelName(factor) ?? `one ${level}`} with ${controlName}`;
    return settings.question === 'paired' ? `${comparison} within each donor` : comparison;
  }
  switch (getAdjustment(settings)) {
    case 'dunnett':
      return `will compare the ${level}s, followed by Dunnett’s test of each against ${controlName}`;
    case 'tukey':
      return `will compare the ${level}s, followed by Tukey’s test of every pair`;
    default:
      return `will compare the ${level}s`;
  }
}

/** States in one sentence which test the plan runs. */
export function formatPlannedTest(settings: PlanSettings): string {
  const first = getElement(settings.factors, 0);
  const second = settings.factors[1];
  const predicate = second
    ? formatTwoFactorTest(settings, first, second)
    : formatOneFactorTest(settings, first);
  return `${formatTestName(getTestMethod(settings))} ${predicate}.`;
}

function formatPlanTitle({ question, factors }: PlanSettings): string {
  if (factors.length === 2) return factors.map(({ variable }) => variable.name).join(' × ');
  if (question === 'time') return 'Time course';
  const factor = getElement(factors, 0);
  const treatedName = isTwoLevelQuestion(question)
    ? findTreatedLevelName(factor)
    : getVariableLabels(factor.variable).levels;
  if (!treatedName || factor.controlLevelName === null) return formatQuestionName(question);
  return `${treatedName} vs ${factor.controlLevelName}`;
}

/** Names a plan after its comparison, such as `LPS vs Control`. */
export function createPlanName(settings: PlanSettings, existingNames: readonly string[]): string {
  return createUniqueName(formatPlanTitle(settings), new Set(existingNames.map(getNameKey)));
}
