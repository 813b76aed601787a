import type { ConditionSummary, GeneResult } from '../analysis/geneResult';
import type { Condition, ResultContent } from '../analysis/resultContent';
import type { Interval } from '../statistics/tDistribution';
import type { CqTerm } from '../units';
import type { ChartOptions } from './chartOptions';
import type { PlottedValues, ValueKind } from './plottedValues';
import type { RichText, TextRun } from './richText';
import type { Series } from './series';
import type { SignificanceStyle } from './significance';

/** Everything that charts and their texts are derived from. */
export type ChartInput = {
  result: ResultContent;
  options: ChartOptions;
  cqTerm: CqTerm;
  isFigure?: boolean;
};

/** One gene in one condition: a bar, a scatter column or a time point. */
export type Column = PlottedValues & {
  gene: GeneResult;
  condition: Condition;
  summary: ConditionSummary;
  series: Series;
  /** The label directly under the column. */
  label: TextRun | null;
  /** Adjacent columns of one cluster share a label. `index` counts from 0 without gaps. */
  cluster: { index: number; label: TextRun } | null;
};

export type PanelComparison = { baselineColumnIndex: number; columnIndex: number; pValue: number };

/** The content of one chart, independent of its size and style. */
export type Panel = {
  title: TextRun;
  /** `null` if the panel shows several genes. */
  gene: GeneResult | null;
  plotType: 'bar' | 'scatter' | 'time';
  valueKind: ValueKind;
  valueTitle: RichText;
  valueRange: Interval;
  columns: Column[];
  comparisons: PanelComparison[];
  significance: SignificanceStyle;
  hasPairLines: boolean;
  /** The series that need a key, because the axis labels do not name them. */
  keySeries: Series[];
};
