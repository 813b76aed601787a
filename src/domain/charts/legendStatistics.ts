import { formatAdjustmentName, formatTestName } from '../analysis/analysisText';
import type { CompletedTest } from '../analysis/geneTest';
import type { ResultContent } from '../analysis/resultContent';
import { getElement } from '../collections';
import { findCompletedTest, getControlLabel, isTimeCourse } from '../results/resultDesign';
import type { ChartInput, Panel } from './panel';
import { STAR_THRESHOLDS } from './significance';

function describeTest({ result, options, cqTerm }: ChartInput, test: CompletedTest): string {
  const testedValue = result.settings.isEfficiencyCorrected ? 'log fold changes' : `Δ${cqTerm}`;
  if (!test.anova) {
    const testName = test.method === 'paired' ? 'paired t-test' : formatTestName(test.method);
    return `Two-sided ${testName} on ${testedValue}.`;
  }
  const location = options.facetBy === 'gene' ? ', with its p-value under each gene' : '';
  const testName = formatTestName(result.factors.length === 1 ? 'oneWayAnova' : 'twoWayAnova');
  const block = result.settings.isMatchedBySource ? ', blocked by biological source' : '';
  return `${testName} on ${testedValue}${block}${location}.`;
}

function formatBaseline(result: ResultContent): string {
  const [firstFactor, secondFactor] = result.factors;
  if (!firstFactor || !secondFactor) return getControlLabel(result);
  const levelName = getElement(secondFactor.levelNames, secondFactor.controlLevelIndex);
  return isTimeCourse(result)
    ? `${levelName} at the same time`
    : `${levelName} within each level of ${firstFactor.name}`;
}

function describeComparisons(result: ResultContent, test: CompletedTest, panel: Panel): string[] {
  const { hasBrackets, label } = panel.significance;
  const sentences: string[] = [];
  if (test.adjustment !== 'none') {
    const hasLineColors = panel.plotType === 'time' && panel.keySeries.length > 1;
    const labels = hasLineColors ? 'Labels in each line’s colour' : 'Labels above the data';
    const subject = hasBrackets ? 'Brackets' : labels;
    const isTukey = test.adjustment === 'tukey';
    const comparisons =
      isTukey && hasBrackets ? 'comparisons' : `comparisons with ${formatBaseline(result)}`;
    const adjustment = `${formatAdjustmentName(test.adjustment)}-adjusted${isTukey ? ' for all pairs' : ''}`;
    sentences.push(`${subject} show ${comparisons}, ${adjustment}.`);
  }
  if (label === 'stars') {
    const levels = STAR_THRESHOLDS.map((limit, index) => `${'*'.repeat(index + 1)} p < ${limit}`);
    sentences.push(`${levels.join(', ')}; ns, not significant.`);
  }
  return sentences;
}

/** Returns the legend's sentences on the p-values in `panels`, or none if they show no p-value. */
export function describeShownStatistics(input: ChartInput, panels: Panel[]): string[] {
  const test = findCompletedTest(input.result);
  const comparedPanel = panels.find(({ comparisons }) => comparisons.length > 0);
  const hasPValues = comparedPanel || input.options.facetBy === 'gene';
  if (!test || !hasPValues || input.options.significanceLabel === 'none') return [];
  return [
    describeTest(input, test),
    ...(comparedPanel ? describeComparisons(input.result, test, comparedPanel) : []),
    ...(test.benjaminiHochbergPValue === null
      ? []
      : ['The p-values shown are not adjusted across genes.']),
  ];
}
