import { getElement, groupBy } from '../collections';
import { calculateMean } from '../statistics/descriptive';
import { type CategoryLabel, layoutCategoryLabels } from './categoryLabels';
import { type ChartStyle, createStroke } from './chartStyle';
import type { Column } from './panel';
import type { Block, PlotArea, PositionedColumn } from './plotArea';
import { createPath, formatLine } from './shapes';

/** Both are fractions of a band, which is the width available to one column. */
const CLUSTER_GAP_BANDS = 0.3;
const EDGE_GAP_BANDS = 0.06;
const LABEL_MARGIN_EM = 0.65;

function getBandOffset(column: Column, columnIndex: number): number {
  return EDGE_GAP_BANDS + columnIndex + CLUSTER_GAP_BANDS * (column.cluster?.index ?? 0);
}

/** Returns the width of the plot area in bands, gaps included. */
export function countBands(columns: Column[]): number {
  const lastIndex = columns.length - 1;
  return getBandOffset(getElement(columns, lastIndex), lastIndex) + 1 + EDGE_GAP_BANDS;
}

export function positionColumns(columns: Column[], area: PlotArea) {
  const bandWidth = (area.right - area.left) / countBands(columns);
  const positionedColumns = columns.map((column, index) => ({
    ...column,
    x: area.left + bandWidth * (getBandOffset(column, index) + 0.5),
  }));
  return { bandWidth, columns: positionedColumns };
}

function listClusterLabels(columns: PositionedColumn[], bandWidth: number): CategoryLabel[] {
  return [...groupBy(columns, ({ cluster }) => cluster?.index).values()].flatMap((members) => {
    const { cluster } = getElement(members, 0);
    const x = calculateMean(members.map((column) => column.x));
    return cluster ? [{ run: cluster.label, x, width: members.length * bandWidth }] : [];
  });
}

/** Labels the columns, the clusters, or both with a rule between the two rows. */
export function layoutCategoryAxis(
  columns: PositionedColumn[],
  bandWidth: number,
  area: PlotArea,
  style: ChartStyle,
): Block {
  const margin = LABEL_MARGIN_EM * style.fontSize;
  const clusterLabels = listClusterLabels(columns, bandWidth);
  const columnLabels = columns.flatMap(({ label, x }) =>
    label ? [{ run: label, x, width: bandWidth }] : [],
  );
  if (clusterLabels.length === 0 || columnLabels.length === 0) {
    return layoutCategoryLabels([...columnLabels, ...clusterLabels], area.bottom + margin, style);
  }
  const columnRow = layoutCategoryLabels(columnLabels, area.bottom + margin, style);
  const ruleY = columnRow.bottom + margin / 3;
  const rules = clusterLabels.map(({ x, width }) => {
    const halfWidth = (width - margin) / 2;
    return formatLine(x - halfWidth, ruleY, x + halfWidth, ruleY);
  });
  const rulePaint = createStroke(style, { strokeWidth: style.strokeWidth * 0.8 });
  const clusterRow = layoutCategoryLabels(clusterLabels, ruleY + margin * 0.7, style);
  return {
    shapes: [
      ...columnRow.shapes,
      createPath('axis', rules.join(''), rulePaint),
      ...clusterRow.shapes,
    ],
    bottom: clusterRow.bottom,
  };
}
