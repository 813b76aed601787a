import type { ConditionSummary, GeneResult } from '../analysis/geneResult';
import type { AnovaTerm, Comparison, CompletedTest } from '../analysis/geneTest';
import type { Condition, ResultContent } from '../analysis/resultContent';
import { getElement } from '../collections';

/** Any other question treats time points as groups, as in a paired before-and-after design. */
export function isTimeCourse(result: ResultContent): boolean {
  return result.settings.question === 'time';
}

/** True if time is the only factor. */
export function isSingleTimeCourse(result: ResultContent): boolean {
  return isTimeCourse(result) && result.factors.length === 1;
}

export function getControlIndex(result: ResultContent): number {
  return result.conditions.findIndex(({ isControl }) => isControl);
}

export function getConditionLabel(result: ResultContent, conditionIndex: number): string {
  return getElement(result.conditions, conditionIndex).label;
}

export function getControlLabel(result: ResultContent): string {
  return getConditionLabel(result, getControlIndex(result));
}

export function getLevel(result: ResultContent, condition: Condition, factorIndex: number) {
  const { levelNames, controlLevelIndex } = getElement(result.factors, factorIndex);
  const index = getElement(condition.levelIndexes, factorIndex);
  return { index, name: getElement(levelNames, index), controlIndex: controlLevelIndex };
}

/** Returns the level of the last factor, whose levels the comparisons are between. */
export function getComparedLevel(result: ResultContent, condition: Condition) {
  return getLevel(result, condition, result.factors.length - 1);
}

/**
 * Returns the index of the condition that `condition` is compared with: the control level within
 * its level of the first factor if there is one, and otherwise the control.
 */
export function getBaselineIndex(result: ResultContent, condition: Condition): number {
  const baselineIndex = result.conditions.findIndex((candidate) => {
    const { index, controlIndex } = getComparedLevel(result, candidate);
    const hasSameFirstLevel = candidate.levelIndexes[0] === condition.levelIndexes[0];
    return candidate !== condition && hasSameFirstLevel && index === controlIndex;
  });
  return baselineIndex === -1 ? getControlIndex(result) : baselineIndex;
}

export function listComparisons({ test }: GeneResult): Comparison[] {
  return test.status === 'completed' ? test.comparisons : [];
}

/** Returns the test of the first tested gene. All genes share its method and adjustment. */
export function findCompletedTest({ genes }: ResultContent): CompletedTest | undefined {
  return genes.map(({ test }) => test).find((test) => test.status === 'completed');
}

/** Returns the ANOVA term that answers the plan's question. A t-test has none. */
export function findPrimaryTerm({ anova }: CompletedTest): AnovaTerm | undefined {
  return anova?.terms.find(({ isPrimary }) => isPrimary);
}

export function countExcludedWells({ measurements }: ResultContent): number {
  return measurements.flatMap(({ wells }) => wells).filter(({ status }) => status === 'excluded')
    .length;
}

/** Counts the samples that the plan leaves out or that lack a value for at least one gene. */
export function countLeftOutSamples({ samples, genes }: ResultContent): number {
  const sampleIndexes = new Set(
    genes.flatMap(({ leftOutSamples }) => leftOutSamples.map(({ sampleIndex }) => sampleIndex)),
  );
  return sampleIndexes.size + samples.filter(({ role }) => role === 'leftOut').length;
}

/** Returns the condition, other than the control, whose fold change is furthest from 1. */
export function findLargestChange(result: ResultContent, gene: GeneResult): ConditionSummary {
  const controlIndex = getControlIndex(result);
  const getMagnitude = ({ log2FoldChange }: ConditionSummary) =>
    log2FoldChange === null ? -1 : Math.abs(log2FoldChange);
  return gene.conditions
    .filter(({ conditionIndex }) => conditionIndex !== controlIndex)
    .reduce((largest, summary) =>
      getMagnitude(summary) > getMagnitude(largest) ? summary : largest,
    );
}
