import type { CompletedTest, TestMethod } from './geneTest';
import type { PlanSettings, Question } from './planSettings';

export function isTwoLevelQuestion(question: Question): boolean {
  return question === 'twoGroups' || question === 'paired';
}

export function getTestMethod({ question, factors, isMatchedBySource }: PlanSettings): TestMethod {
  if (question === 'twoGroups') return 'welch';
  if (question === 'paired') return 'paired';
  if (factors.length === 2) return isMatchedBySource ? 'blockedTwoWayAnova' : 'twoWayAnova';
  return isMatchedBySource ? 'blockedOneWayAnova' : 'oneWayAnova';
}

export function getPostHocTest({
  postHocTest,
  isMatchedBySource,
}: PlanSettings): PlanSettings['postHocTest'] {
  return isMatchedBySource && postHocTest === 'tukey' ? 'dunnett' : postHocTest;
}

export function getAdjustment(settings: PlanSettings): CompletedTest['adjustment'] {
  if (isTwoLevelQuestion(settings.question)) return 'none';
  if (settings.factors.length === 2) return 'holm';
  return getPostHocTest(settings);
}
