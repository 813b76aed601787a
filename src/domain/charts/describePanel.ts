import { getElement } from '../collections';
import { formatFixed, formatFoldChange, formatPValueRelation } from '../formatNumber';
import { formatMissingStatus } from '../results/resultText';
import type { Column, Panel } from './panel';
import { getPlainText } from './richText';

const PLOT_NAMES = { bar: 'Bar chart', scatter: 'Scatter chart', time: 'Time course' };

function describeColumn(panel: Panel, column: Column, columnIndex: number): string {
  const { gene, condition, mean, replicates, summary } = column;
  const name = panel.gene ? condition.label : `${gene.geneName}, ${condition.label}`;
  if (mean === null) return `${name}: ${formatMissingStatus(summary)}.`;
  const value = panel.valueKind === 'foldChange' ? formatFoldChange(mean) : formatFixed(mean, 2);
  const comparisons = panel.comparisons
    .filter((comparison) => comparison.columnIndex === columnIndex)
    .map(({ baselineColumnIndex, pValue }) => {
      const baseline = getElement(panel.columns, baselineColumnIndex).condition;
      return `, p ${formatPValueRelation(pValue)} against ${baseline.label}`;
    });
  return `${name}: ${value}, n = ${replicates.length}${comparisons.join('')}.`;
}

/** Returns the text alternative of a chart. */
export function describePanel(panel: Panel): string {
  const quantity =
    panel.valueKind === 'foldChange' ? 'fold change' : getPlainText(panel.valueTitle);
  return [
    `${PLOT_NAMES[panel.plotType]} of ${panel.title.text}, ${quantity}.`,
    ...panel.columns.map((column, index) => describeColumn(panel, column, index)),
  ].join(' ');
}
