import type { ResultContent } from '../analysis/resultContent';
import { getAdjustment } from '../analysis/testMethod';
import { getElement } from '../collections';
import { isTimeCourse } from '../results/resultDesign';
import type { ChartOptions } from './chartOptions';

/** A p-value gets one star for each threshold that it is below. */
export const STAR_THRESHOLDS = [0.05, 0.01, 0.001, 0.0001];
const MAX_STACKED_BRACKET_COUNT = 6;

export type SignificanceStyle = {
  /** Without brackets, a label above a condition compares it with its baseline. */
  hasBrackets: boolean;
  label: 'stars' | 'pValue' | 'none';
};

export function countStars(pValue: number): number {
  return STAR_THRESHOLDS.filter((threshold) => pValue < threshold).length;
}

function countStackedBrackets({ factors, settings }: ResultContent): number {
  const levelCount = getElement(factors, factors.length - 1).levelNames.length;
  const isEveryPairCompared = getAdjustment(settings) === 'tukey';
  return isEveryPairCompared ? (levelCount * (levelCount - 1)) / 2 : levelCount - 1;
}

/** The style depends on the design only, so all panels of a result share it. */
export function getSignificanceStyle(
  result: ResultContent,
  { significanceLabel }: ChartOptions,
  isFigure: boolean,
): SignificanceStyle {
  const hasBrackets =
    !isTimeCourse(result) && countStackedBrackets(result) <= MAX_STACKED_BRACKET_COUNT;
  if (significanceLabel !== 'automatic') return { hasBrackets, label: significanceLabel };
  return { hasBrackets, label: isFigure && hasBrackets ? 'pValue' : 'stars' };
}
