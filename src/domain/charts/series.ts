import type { Condition, ResultContent } from '../analysis/resultContent';
import { getElement } from '../collections';
import { areNamesEqual } from '../names';
import {
  getComparedLevel,
  getControlIndex,
  isSingleTimeCourse,
  isTimeCourse,
} from '../results/resultDesign';
import { type ChartOptions, SERIES_COLOR_NAMES, type SeriesColorName } from './chartOptions';
import { createItalicRun, type TextRun } from './richText';

const MARKERS = ['circle', 'square', 'triangle', 'diamond', 'invertedTriangle', 'hexagon'] as const;
/** Index 0 of the markers and the colors is reserved for the control. */
const TREATMENT_STYLE_COUNT = MARKERS.length - 1;

export type Series = {
  name: TextRun;
  colorName: SeriesColorName;
  marker: (typeof MARKERS)[number];
};

/** The control has `rank` 0. When the colors repeat, they pair with other markers. */
function createSeries(name: TextRun, rank: number, options: ChartOptions): Series {
  const cycleCount = Math.floor((rank - 1) / TREATMENT_STYLE_COUNT);
  const getStyleIndex = (offset: number) =>
    rank === 0 ? 0 : 1 + ((rank - 1 + offset) % TREATMENT_STYLE_COUNT);
  const choice = options.seriesColors.find(({ seriesName }) =>
    areNamesEqual(seriesName, name.text),
  );
  return {
    name,
    colorName: choice?.colorName ?? getElement(SERIES_COLOR_NAMES, getStyleIndex(0)),
    marker: getElement(MARKERS, getStyleIndex(cycleCount)),
  };
}

function getRank(index: number, controlIndex: number): number {
  if (index === controlIndex) return 0;
  return index < controlIndex ? index + 1 : index;
}

export function getGeneSeries(
  result: ResultContent,
  options: ChartOptions,
  geneName: string,
): Series {
  const geneIndex = result.genes.findIndex((gene) => gene.geneName === geneName);
  return createSeries(createItalicRun(geneName), geneIndex + 1, options);
}

/**
 * Returns the series of one gene in one condition. A time course has a series per group, or per
 * gene if it has no groups. Every other design has a series per condition.
 */
export function getSeries(
  result: ResultContent,
  options: ChartOptions,
  { geneName, condition }: { geneName: string; condition: Condition },
): Series {
  if (isSingleTimeCourse(result)) return getGeneSeries(result, options, geneName);
  const level = getComparedLevel(result, condition);
  const levelRank = getRank(level.index, level.controlIndex);
  if (isTimeCourse(result)) return createSeries({ text: level.name }, levelRank, options);

  const { conditions } = result;

  const hasStylePerCondition = conditions.length <= MARKERS.length;
  const rank = hasStylePerCondition
    ? getRank(conditions.indexOf(condition), getControlIndex(result))
    : levelRank;
  return createSeries({ text: condition.label }, rank, options);
}

export function listDistinctSeries(seriesList: Series[]): Series[] {
  return [...new Map(seriesList.map((series) => [series.name.text, series])).values()];
}

/** Returns the series whose color the user can choose. */
export function listSeries(result: ResultContent, options: ChartOptions): Series[] {
  const geneSeries = result.genes.map(({ geneName }) => getGeneSeries(result, options, geneName));
  if (isSingleTimeCourse(result)) return geneSeries;
  const { geneName } = getElement(result.genes, 0);
  const conditionSeries = listDistinctSeries(
    result.conditions.map((condition) => getSeries(result, options, { geneName, condition })),
  );
  const hasGeneLines = isTimeCourse(result) && options.facetBy === 'group';
  return hasGeneLines ? [...geneSeries, ...conditionSeries] : conditionSeries;
}

/** Returns `options.seriesColors` with the color of `seriesName` replaced. */
export function setSeriesColor(
  options: ChartOptions,
  seriesName: string,
  colorName: SeriesColorName,
): ChartOptions['seriesColors'] {
  const otherChoices = options.seriesColors.filter(
    (choice) => !areNamesEqual(choice.seriesName, seriesName),
  );
  return [...otherChoices, { seriesName, colorName }];
}
