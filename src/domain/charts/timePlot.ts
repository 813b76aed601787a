import { scaleLinear } from 'd3-scale';
import { clampValue } from '../clampValue';
import { groupBy } from '../collections';
import { formatTrimmed } from '../formatNumber';
import { type ChartStyle, createStroke, createText } from './chartStyle';
import { measureText, measureWidestText } from './measureText';
import type { Column, Panel } from './panel';
import {
  type Block,
  createColumnObstacle,
  type Obstacle,
  type PlotArea,
  type PlotLayout,
  type PositionedColumn,
} from './plotArea';
import type { RichText } from './richText';
import { createPath, formatLine, type Point, type Shape } from './shapes';
import { createMeanShapes, createReplicateShapes } from './timePoint';
import { TICK_LENGTH_EM } from './valueAxis';

type Tick = { x: number; label: RichText };
type Segment = { start: Point; end: Point; color: string };

const MIN_EDGE_GAP_EM = 1.25;
const TICK_LABEL_GAP_EM = 0.25;
const TICK_LABEL_BASELINE_EM = 1.5;
const TITLE_BASELINE_EM = 3.1;
const AXIS_HEIGHT_EM = 3.5;
const LINE_WIDTH_FACTOR = 1.6;
/** The minimum keeps a replicate clear of its mean marker. */
const REPLICATE_OFFSET_RADII = { min: 1.8, max: 3.2 };

function getTimeHours({ condition }: Column): number {
  return condition.timeHours ?? 0;
}

function formatTime(timeHours: number): RichText {
  return [{ text: formatTrimmed(timeHours, 3) }];
}

/** Keeps the first and the last label, then every other one that does not overlap. */
function selectLabelledTicks(ticks: Tick[], style: ChartStyle): Tick[] {
  const selectedTicks: Tick[] = [];
  for (const tick of [...ticks.slice(-1), ...ticks.slice(0, -1)]) {
    const canFitLabel = selectedTicks.every(({ x, label }) => {
      const minDistance = measureText([...label, ...tick.label], style) / 2;
      return Math.abs(x - tick.x) >= minDistance + TICK_LABEL_GAP_EM * style.fontSize;
    });
    if (canFitLabel) selectedTicks.push(tick);
  }
  return selectedTicks;
}

function layoutTimeAxis(ticks: Tick[], area: PlotArea, style: ChartStyle): Block {
  const getY = (offsetEm: number) => area.bottom + offsetEm * style.fontSize;
  const color = style.secondaryTextColor;
  const tickLines = ticks.map(({ x }) => formatLine(x, area.bottom, x, getY(TICK_LENGTH_EM)));
  const titlePosition = { x: (area.left + area.right) / 2, y: getY(TITLE_BASELINE_EM) };
  return {
    shapes: [
      createPath('axis', tickLines.join(''), createStroke(style)),
      ...selectLabelledTicks(ticks, style).map(({ x, label }) =>
        createText(label, { x, y: getY(TICK_LABEL_BASELINE_EM), color }, style),
      ),
      createText([{ text: 'Time (h)' }], { ...titlePosition, color }, style),
    ],
    bottom: getY(AXIS_HEIGHT_EM),
  };
}

/** A time point without a value interrupts its line. */
function listSegments(columns: PositionedColumn[], area: PlotArea, style: ChartStyle): Segment[] {
  return [...groupBy(columns, ({ series }) => series.name.text).values()].flatMap((line) =>
    line.flatMap(({ x, mean, series }, index) => {
      const next = line[index + 1];
      if (mean === null || !next || next.mean === null) return [];
      const start = { x, y: area.getY(mean) };
      const end = { x: next.x, y: area.getY(next.mean) };
      return [{ start, end, color: style.seriesColors[series.colorName] }];
    }),
  );
}

function createSegmentLine({ start, end, color }: Segment, style: ChartStyle): Shape {
  const strokeWidth = LINE_WIDTH_FACTOR * style.strokeWidth;
  const paint = createStroke(style, { stroke: color, strokeWidth });
  return createPath('line', formatLine(start.x, start.y, end.x, end.y), paint);
}

/** Approximates a sloping line by steps that are at most `stepWidth` wide. */
function listSegmentObstacles({ start, end }: Segment, stepWidth: number): Obstacle[] {
  const stepCount = Math.ceil((end.x - start.x) / stepWidth);
  const stepX = (end.x - start.x) / stepCount;
  const stepY = (end.y - start.y) / stepCount;
  return Array.from({ length: stepCount }, (_, index) => ({
    left: start.x + index * stepX,
    right: start.x + (index + 1) * stepX,
    top: start.y + index * stepY + Math.min(stepY, 0),
  }));
}

/** Replicates spread as far as the nearest other time point allows. */
function getMaxReplicateOffset(x: number, ticks: Tick[], { markerRadius }: ChartStyle): number {
  const distances = ticks.filter((tick) => tick.x !== x).map((tick) => Math.abs(tick.x - x));
  const offsetRadii = Math.min(...distances) / 2 / markerRadius;
  const { min, max } = REPLICATE_OFFSET_RADII;
  return clampValue(offsetRadii, min, max) * markerRadius;
}

/** A panel with several genes shows their means only. */
function layoutReplicates(
  panel: Panel,
  { columns, ticks }: { columns: PositionedColumn[]; ticks: Tick[] },
  area: PlotArea,
  style: ChartStyle,
): Shape[] {
  if (panel.gene === null) return [];
  return [...groupBy(columns, ({ x }) => x)].flatMap(([x, timeColumns]) =>
    createReplicateShapes(timeColumns, getMaxReplicateOffset(x, ticks, style), area, style),
  );
}

/** Lays out lines through the means on an axis that is proportional to time. */
export function layoutTimePlot(panel: Panel, area: PlotArea, style: ChartStyle): PlotLayout {
  const timesHours = [...new Set(panel.columns.map(getTimeHours))];
  const labelWidth = measureWidestText(timesHours.map(formatTime), style);
  const edgeGap = Math.max(MIN_EDGE_GAP_EM * style.fontSize, labelWidth / 2);
  const getX = scaleLinear(
    [Math.min(...timesHours), Math.max(...timesHours)],
    [area.left + edgeGap, area.right - edgeGap],
  );
  const ticks = timesHours.map((timeHours) => ({
    x: getX(timeHours),
    label: formatTime(timeHours),
  }));
  const columnSpacing = Math.min(
    ...ticks.map(({ x }, index) => (ticks[index + 1]?.x ?? Infinity) - x),
  );
  const columns = panel.columns.map((column) => ({ ...column, x: getX(getTimeHours(column)) }));
  const segments = listSegments(columns, area, style);
  const axis = layoutTimeAxis(ticks, area, style);
  return {
    shapes: [
      ...axis.shapes,
      ...segments.map((segment) => createSegmentLine(segment, style)),
      ...layoutReplicates(panel, { columns, ticks }, area, style),
      ...columns.flatMap((column) => createMeanShapes(column, area, style)),
    ],
    bottom: axis.bottom,
    columns,
    columnSpacing,
    obstacles: [
      ...columns.map((column) => {
        const halfWidth = getMaxReplicateOffset(column.x, ticks, style) + style.markerRadius;
        return createColumnObstacle(column, halfWidth, area, style);
      }),
      ...segments.flatMap((segment) => listSegmentObstacles(segment, style.fontSize / 4)),
    ],
  };
}
