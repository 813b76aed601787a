import { type ChartStyle, createStroke } from './chartStyle';
import { MAX_MARKER_EXTENT_RADII } from './markers';
import type { Column } from './panel';
import { listExtentValues } from './plottedValues';
import { createPath, formatLine, type Shape } from './shapes';

/** The rectangle inside the axes. Its top is at y = 0, and y grows downwards. */
export type PlotArea = {
  left: number;
  right: number;
  bottom: number;
  /** Where bars start. */
  baselineY: number;
  getY: (value: number) => number;
};

export type PositionedColumn = Column & { x: number };

/** A horizontal interval that is occupied from `top` downwards. Annotations stay above it. */
export type Obstacle = { left: number; right: number; top: number };

/** Shapes under the plot area, and the y at which they end. */
export type Block = { shapes: Shape[]; bottom: number };

export type PlotLayout = Block & {
  columns: PositionedColumn[];
  /** The smallest distance between two column positions. */
  columnSpacing: number;
  obstacles: Obstacle[];
};

export function createErrorBar(
  { x, errorBar }: PositionedColumn,
  capHalfWidth: number,
  area: PlotArea,
  style: ChartStyle,
): Shape[] {
  if (!errorBar) return [];
  const lowerY = area.getY(errorBar.lower);
  const upperY = area.getY(errorBar.upper);
  const caps = [lowerY, upperY].map((y) => formatLine(x - capHalfWidth, y, x + capHalfWidth, y));
  const pathData = formatLine(x, lowerY, x, upperY) + caps.join('');
  return [createPath('errorBar', pathData, createStroke(style))];
}

export function createColumnObstacle(
  column: PositionedColumn,
  halfWidth: number,
  area: PlotArea,
  style: ChartStyle,
): Obstacle {
  const markerExtent = style.markerRadius * MAX_MARKER_EXTENT_RADII;
  const tops = listExtentValues(column).map((value) => area.getY(value) - markerExtent);
  return {
    left: column.x - halfWidth,
    right: column.x + halfWidth,
    top: Math.min(area.baselineY, ...tops),
  };
}
