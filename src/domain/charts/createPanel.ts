import { getBaselineIndex, isTimeCourse, listComparisons } from '../results/resultDesign';
import type { ChartInput, Column, Panel, PanelComparison } from './panel';
import { listExtentValues, type ValueKind } from './plottedValues';
import { createRichText, type RichText } from './richText';
import { listDistinctSeries } from './series';
import { getSignificanceStyle, type SignificanceStyle } from './significance';

export function getValueKind({ options }: ChartInput, hasFoldChanges: boolean): ValueKind {
  if (!hasFoldChanges) return 'deltaCq';
  return options.isLog2 ? 'log2FoldChange' : 'foldChange';
}

function getValueTitle({ result, cqTerm }: ChartInput, valueKind: ValueKind): RichText {
  if (valueKind === 'deltaCq') return createRichText(`Δ${cqTerm}`);
  if (valueKind === 'log2FoldChange') {
    return createRichText('log', { text: '2', script: 'subscript' }, ' fold change');
  }
  if (result.settings.isEfficiencyCorrected) return createRichText('Relative expression');
  const exponent = { text: `−ΔΔ${cqTerm}`, script: 'superscript' } as const;
  return createRichText('Relative expression (2', exponent, ')');
}

/** The range of a fold change includes 0, where bars start. */
function getValueRange(columns: Column[], valueKind: ValueKind) {
  const values = columns.flatMap(listExtentValues);
  if (valueKind !== 'deltaCq' || values.length === 0) values.push(0);
  return { lower: Math.min(...values), upper: Math.max(...values) };
}

/** ΔCq has no meaningful zero for a bar to start from. */
function getPlotType({ result, options }: ChartInput, valueKind: ValueKind): Panel['plotType'] {
  if (isTimeCourse(result)) return 'time';
  return valueKind === 'deltaCq' ? 'scatter' : options.chartType;
}

/** Returns the comparisons whose two conditions are both among `columns`. */
function listPanelComparisons(
  { result }: ChartInput,
  columns: Column[],
  { hasBrackets, label }: SignificanceStyle,
): PanelComparison[] {
  if (label === 'none') return [];
  return columns.flatMap(({ gene, summary, condition }, columnIndex) =>
    listComparisons(gene)
      .filter(({ conditionIndex }) => conditionIndex === summary.conditionIndex)
      .filter(
        ({ baselineConditionIndex }) =>
          hasBrackets || baselineConditionIndex === getBaselineIndex(result, condition),
      )
      .map(({ baselineConditionIndex, pValue }) => ({
        baselineColumnIndex: columns.findIndex(
          (column) => column.summary === gene.conditions[baselineConditionIndex],
        ),
        columnIndex,
        pValue,
      }))
      .filter(({ baselineColumnIndex }) => baselineColumnIndex !== -1),
  );
}

/** The genes of `columns` must all have fold changes, or all have none. */
export function createPanel(
  input: ChartInput,
  { title, gene, columns }: Pick<Panel, 'title' | 'gene' | 'columns'>,
): Panel {
  const { result, options, isFigure = false } = input;
  const valueKind = getValueKind(input, gene?.hasFoldChanges ?? true);
  const plotType = getPlotType(input, valueKind);
  const significance = getSignificanceStyle(result, options, isFigure);
  const isGeneOverlay = plotType === 'time' && gene === null;
  const hasKey = gene === null || (plotType === 'time' && result.factors.length > 1);
  return {
    title,
    gene,
    plotType,
    valueKind,
    valueTitle: getValueTitle(input, valueKind),
    valueRange: getValueRange(columns, valueKind),
    columns,
    comparisons: isGeneOverlay ? [] : listPanelComparisons(input, columns, significance),
    significance,
    hasPairLines: result.settings.isMatchedBySource && plotType !== 'time',
    keySeries: hasKey ? listDistinctSeries(columns.map(({ series }) => series)) : [],
  };
}
