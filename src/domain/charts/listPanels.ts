import type { GeneResult } from '../analysis/geneResult';
import type { Condition } from '../analysis/resultContent';
import { getElement, groupBy, splitIntoChunks } from '../collections';
import {
  getBaselineIndex,
  getComparedLevel,
  getLevel,
  isSingleTimeCourse,
  isTimeCourse,
} from '../results/resultDesign';
import { createPanel, getValueKind } from './createPanel';
import type { ChartInput, Column, Panel } from './panel';
import { getPlottedValues } from './plottedValues';
import { createItalicRun } from './richText';
import { getGeneSeries, getSeries } from './series';

const MAX_GENES_PER_PANEL = 6;
/** One line per color. */
export const MAX_GENES_PER_TIME_PANEL = 5;

function createColumn(input: ChartInput, gene: GeneResult, condition: Condition): Column {
  const { result, options } = input;
  const summary = getElement(gene.conditions, result.conditions.indexOf(condition));
  return {
    ...getPlottedValues(summary, getValueKind(input, gene.hasFoldChanges), options.errorBarType),
    gene,
    condition,
    summary,
    series: getSeries(result, options, { geneName: gene.geneName, condition }),
    label: null,
    cluster: null,
  };
}

/** With two factors, the levels of the first are the clusters. */
function createGenePanel(input: ChartInput, gene: GeneResult): Panel {
  const { result } = input;
  const columns = result.conditions.map((condition) => {
    const { index, name } = getLevel(result, condition, 0);
    return {
      ...createColumn(input, gene, condition),
      label: { text: getComparedLevel(result, condition).name },
      cluster: result.factors.length > 1 ? { index, label: { text: name } } : null,
    };
  });
  return createPanel(input, { title: createItalicRun(gene.geneName), gene, columns });
}

/** Each gene is a cluster of `condition` and its baseline. */
function createConditionPanel(input: ChartInput, genes: GeneResult[], condition: Condition): Panel {
  const baseline = getElement(input.result.conditions, getBaselineIndex(input.result, condition));
  const columns = genes.flatMap((gene, index) =>
    [baseline, condition].map((columnCondition) => ({
      ...createColumn(input, gene, columnCondition),
      cluster: { index, label: createItalicRun(gene.geneName) },
    })),
  );
  return createPanel(input, { title: { text: condition.label }, gene: null, columns });
}

function listConditionPanels(input: ChartInput, genes: GeneResult[]): Panel[] {
  const geneChunks = splitIntoChunks(genes, MAX_GENES_PER_PANEL);
  return input.result.conditions
    .filter(({ isControl }) => !isControl)
    .flatMap((condition) =>
      geneChunks.map((chunk) => createConditionPanel(input, chunk, condition)),
    );
}

/** Each group gets a panel in which each gene is a line. */
function listTimeOverlayPanels(input: ChartInput, genes: GeneResult[]): Panel[] {
  const { result } = input;
  const conditionsByTitle = groupBy(result.conditions, (condition) =>
    isSingleTimeCourse(result) ? 'Expression over time' : getComparedLevel(result, condition).name,
  );
  return [...conditionsByTitle].flatMap(([text, conditions]) =>
    splitIntoChunks(genes, MAX_GENES_PER_TIME_PANEL).map((chunk) => {
      const columns = chunk.flatMap((gene) => {
        const series = getGeneSeries(result, input.options, gene.geneName);
        return conditions.map((condition) => ({ ...createColumn(input, gene, condition), series }));
      });
      return createPanel(input, { title: { text }, gene: null, columns });
    }),
  );
}

/** A gene without fold changes cannot share an axis with the others, so it keeps its own panel. */
function listGroupPanels(input: ChartInput): Panel[] {
  const { genes } = input.result;
  const listSharedPanels = isTimeCourse(input.result) ? listTimeOverlayPanels : listConditionPanels;
  const relativeGenes = genes.filter((gene) => gene.hasFoldChanges);
  const deltaCqGenes = genes.filter((gene) => !gene.hasFoldChanges);
  return [
    ...listSharedPanels(input, relativeGenes),
    ...deltaCqGenes.map((gene) => createGenePanel(input, gene)),
  ];
}

function shareValueRanges(panels: Panel[]): Panel[] {
  return panels.map((panel) => {
    const ranges = panels
      .filter(({ valueKind }) => valueKind === panel.valueKind)
      .map(({ valueRange }) => valueRange);
    const lower = Math.min(...ranges.map((range) => range.lower));
    const upper = Math.max(...ranges.map((range) => range.upper));
    return { ...panel, valueRange: { lower, upper } };
  });
}

/** Returns the facets of a result. Faceted by gene, they have the order of `result.genes`. */
export function listPanels(input: ChartInput, facetBy = input.options.facetBy): Panel[] {
  const panels =
    facetBy === 'gene'
      ? input.result.genes.map((gene) => createGenePanel(input, gene))
      : listGroupPanels(input);
  return input.options.hasSharedScale ? shareValueRanges(panels) : panels;
}
