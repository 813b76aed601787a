import { getElement } from '../collections';
import { calculateSwarmOffsets } from './beeswarm';
import { layoutCategoryAxis, positionColumns } from './categoryAxis';
import { type ChartStyle, createStroke } from './chartStyle';
import { createMarkers } from './markers';
import type { Panel } from './panel';
import {
  createColumnObstacle,
  createErrorBar,
  type PlotArea,
  type PlotLayout,
  type PositionedColumn,
} from './plotArea';
import { createPath, formatLine, formatOpenRectangle, type Point, type Shape } from './shapes';

type Swarm = { column: PositionedColumn; points: (Point & { sourceName: string | null })[] };
type PlotContext = { panel: Panel; halfWidth: number; area: PlotArea; style: ChartStyle };

const BAR_WIDTH_BANDS = 0.7;
const MAX_BAR_WIDTH_EM = 4.2;
const MAX_MARKER_RADIUS_BANDS = 0.11;
const CAP_WIDTH_FRACTION = 0.28;
const MARKER_SPACING_RADII = 2.2;

/** Returns a bar, or the line that marks the mean in a scatter plot. */
function createMeanShape(column: PositionedColumn, context: PlotContext): Shape[] {
  const { panel, halfWidth, area, style } = context;
  if (column.mean === null) return [];
  const left = column.x - halfWidth;
  const right = column.x + halfWidth;
  const y = area.getY(column.mean);
  if (panel.plotType === 'scatter') {
    return [createPath('errorBar', formatLine(left, y, right, y), createStroke(style))];
  }
  const color = style.seriesColors[column.series.colorName];
  const paint = createStroke(style, {
    stroke: color,
    fill: color,
    fillOpacity: style.barFillOpacity,
  });
  return [createPath('bar', formatOpenRectangle(left, right, area.baselineY, y), paint)];
}

function createSwarm(column: PositionedColumn, context: PlotContext): Swarm {
  const { panel, halfWidth, area, style } = context;
  const yPositions = column.replicates.map(({ value }) => area.getY(value));
  const offsets = calculateSwarmOffsets(yPositions, {
    maxOffset: halfWidth - style.markerRadius / 2,
    minDistance: MARKER_SPACING_RADII * style.markerRadius,
    alignment: panel.hasPairLines ? 'center' : 'sides',
  });
  const points = column.replicates.map(({ sourceName }, index) => ({
    x: column.x + getElement(offsets, index),
    y: getElement(yPositions, index),
    sourceName,
  }));
  return { column, points };
}

/** Joins the points of each source in adjacent columns of one cluster. */
function createPairLines(swarms: Swarm[], style: ChartStyle): Shape {
  const lines = swarms.flatMap(({ column, points }, index) => {
    const next = swarms[index + 1];
    if (!next || next.column.cluster?.index !== column.cluster?.index) return [];
    return points.flatMap(({ x, y, sourceName }) => {
      const end = next.points.find((point) => point.sourceName === sourceName);
      return end && sourceName !== null ? [formatLine(x, y, end.x, end.y)] : [];
    });
  });
  const paint = createStroke(style, { strokeWidth: style.strokeWidth * 0.8, strokeOpacity: 0.4 });
  return createPath('line', lines.join(''), paint);
}

/** Lays out a bar or scatter plot with every biological replicate. */
export function layoutCategoryPlot(
  panel: Panel,
  area: PlotArea,
  baseStyle: ChartStyle,
): PlotLayout {
  const { columns, bandWidth } = positionColumns(panel.columns, area);
  const markerRadius = Math.min(baseStyle.markerRadius, MAX_MARKER_RADIUS_BANDS * bandWidth);
  const style = { ...baseStyle, markerRadius };
  const halfWidth = Math.min(BAR_WIDTH_BANDS * bandWidth, MAX_BAR_WIDTH_EM * style.fontSize) / 2;
  const context = { panel, halfWidth, area, style };
  const swarms = columns.map((column) => createSwarm(column, context));
  const axis = layoutCategoryAxis(columns, bandWidth, area, style);
  const capHalfWidth = CAP_WIDTH_FRACTION * halfWidth;
  return {
    shapes: [
      ...columns.flatMap((column) => createMeanShape(column, context)),
      ...(panel.hasPairLines ? [createPairLines(swarms, style)] : []),
      ...columns.flatMap((column) => createErrorBar(column, capHalfWidth, area, style)),
      ...swarms.map(({ column, points }) => createMarkers(column.series, points, style)),
      ...axis.shapes,
    ],
    bottom: axis.bottom,
    columns,
    columnSpacing: bandWidth,
    obstacles: columns.map((column) =>
      createColumnObstacle(column, halfWidth + markerRadius, area, style),
    ),
  };
}
