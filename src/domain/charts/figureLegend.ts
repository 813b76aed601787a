import type { GeneResult } from '../analysis/geneResult';
import { groupGenesByUnmodelledLabels } from '../analysis/methodsStatisticsText';
import type { ResultContent } from '../analysis/resultContent';
import { MIN_REPLICATE_COUNT } from '../analysis/selectModel';
import { getElement } from '../collections';
import { formatCount, formatTrimmed } from '../formatNumber';
import { countExcludedWells, countLeftOutSamples, getControlLabel } from '../results/resultDesign';
import { formatErrorBarName, formatReplicateCounts } from '../results/resultText';
import { describeShownStatistics } from './legendStatistics';
import { listPanels } from './listPanels';
import type { ChartInput, Panel } from './panel';
import { createItalicRun, createRichText, joinRichTexts, type RichText } from './richText';

const MARK_NAMES = {
  bar: { mean: 'Bars', replicate: 'points' },
  scatter: { mean: 'Horizontal lines', replicate: 'points' },
  time: { mean: 'Symbols on the lines', replicate: 'pale points' },
};

/** Like `formatNameList`, with italic names. */
function formatGeneList(geneNames: readonly string[]): RichText {
  const names = geneNames.map((name) => [createItalicRun(name)]);
  const leadingNames = names.length > 1 ? [joinRichTexts(names.slice(0, -1), ', ')] : [];
  return joinRichTexts([...leadingNames, ...names.slice(-1)], ' and ');
}

function describeNormalisation(result: ResultContent): RichText {
  const { referenceGeneNames, efficiencies, sampleFilters, pooledVariables } = result.settings;
  const qualifiers = [
    ...sampleFilters.map(({ variable, levelName }) => ` (${variable.name}: ${levelName})`),
    ...pooledVariables.map(({ name }) => ` (${name}: pooled)`),
  ];
  const percentages = efficiencies.map(({ geneName, efficiencyPercent }) =>
    createRichText(createItalicRun(geneName), ` ${formatTrimmed(efficiencyPercent)}%`),
  );
  const efficiencyClause =
    percentages.length === 0
      ? ', assuming 100% efficiency.'
      : createRichText(' and corrected for efficiency (', joinRichTexts(percentages, ', '), ').');
  return createRichText(
    `Expression${qualifiers.join('')} relative to ${getControlLabel(result)}, normalised to `,
    formatGeneList(referenceGeneNames),
    efficiencyClause,
  );
}

function formatErrorBars({ options }: ChartInput, isBackTransformed: boolean): string {
  const name = formatErrorBarName(options.errorBarType);
  if (options.errorBarType === 'CI') return `its ${name}`;
  return isBackTransformed ? `the geometric ${name}` : `the ${name}`;
}

function describeMarks(input: ChartInput, panels: Panel[]): string[] {
  const panel = panels.find(({ valueKind }) => valueKind !== 'deltaCq') ?? getElement(panels, 0);
  const columns = panels.flatMap((entry) => entry.columns);
  const isBackTransformed = panel.valueKind === 'foldChange';
  const names = MARK_NAMES[panel.plotType];
  const meanClause = `${names.mean} show the ${isBackTransformed ? 'geometric mean' : 'mean'}`;
  const errorBarClause = `error bars ${formatErrorBars(input, isBackTransformed)}`;
  const replicates = `the biological replicates (${formatReplicateCounts(input.result.genes)} per group)`;
  const hasMeansOnly = panels.every(({ plotType, gene }) => plotType === 'time' && gene === null);
  const sentences = [
    hasMeansOnly
      ? `${meanClause} and ${errorBarClause}, over ${replicates}.`
      : `${meanClause}, ${errorBarClause} and ${names.replicate} ${replicates}.`,
  ];
  if (columns.some(({ mean, errorBar }) => mean !== null && errorBar === null)) {
    sentences.push(`Groups with n < ${MIN_REPLICATE_COUNT} have no error bar.`);
  }
  if (panel.hasPairLines) sentences.push('Grey lines join samples from the same source.');
  if (
    panel.plotType === 'time' &&
    columns.some(({ summary }) => summary.status === 'notDetected')
  ) {
    sentences.push('ND, not detected.');
  }
  return sentences;
}

function describeGeneExceptions({ result, cqTerm }: ChartInput): RichText[] {
  const exceptions: [string, (gene: GeneResult) => boolean][] = [
    [
      `The control has no value, so mean Δ${cqTerm} is shown (lower means more transcript), for `,
      (gene) => !gene.hasFoldChanges,
    ],
    ['No test was run for ', (gene) => gene.test.status === 'skipped'],
    ['Inter-run calibration was applied for ', (gene) => gene.runHandling === 'calibrated'],
    [
      'Uncalibrated runs were taken as comparable for ',
      (gene) => gene.runHandling === 'statedComparable',
    ],
    [
      'Run and an untested group are confounded for ',
      (gene) => gene.runHandling === 'confoundedOutsideModel',
    ],
    ['Run and group are confounded for ', (gene) => gene.runHandling === 'confounded'],
  ];
  return exceptions.flatMap(([prefix, isAffected]) => {
    const geneNames = result.genes.filter(isAffected).map(({ geneName }) => geneName);
    return geneNames.length > 0 ? [createRichText(prefix, formatGeneList(geneNames), '.')] : [];
  });
}

function describeUntestedGroups(result: ResultContent): RichText[] {
  return [...groupGenesByUnmodelledLabels(result)].map(([labels, genes]) => {
    const geneList = formatGeneList(genes.map(({ geneName }) => geneName));
    return createRichText('The test for ', geneList, ` omits ${labels}.`);
  });
}

function describeOmissions(result: ResultContent): string[] {
  const wellCount = countExcludedWells(result);
  const sampleCount = countLeftOutSamples(result);
  const sentences: string[] = [];
  if (wellCount > 0) {
    const subject = formatCount(wellCount, 'technical replicate was', 'technical replicates were');
    sentences.push(`${subject} excluded.`);
  }
  if (sampleCount > 0) {
    const subject = formatCount(sampleCount, 'sample was', 'samples were');
    sentences.push(`${subject} left out or had no value for at least one gene.`);
  }
  return sentences;
}

/** Returns the legend of the exported figure. It follows the chart options, as the figure does. */
export function createFigureLegend(input: ChartInput): RichText {
  const { result } = input;
  const panels = listPanels({ ...input, isFigure: true });
  const title = result.isSimulated
    ? `${result.experimentName} (simulated data).`
    : `${result.experimentName}.`;
  const methodSentences = [
    ...describeMarks(input, panels),
    ...describeShownStatistics(input, panels),
  ];
  return joinRichTexts(
    [
      [{ text: title, isBold: true }],
      describeNormalisation(result),
      createRichText(methodSentences.join(' ')),
      ...describeUntestedGroups(result),
      ...describeGeneExceptions(input),
      ...describeOmissions(result).map((sentence) => createRichText(sentence)),
    ],
    ' ',
  );
}
