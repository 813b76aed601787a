import { getElement } from '../collections';
import { calculateSwarmOffsets } from './beeswarm';
import type { ChartStyle } from './chartStyle';
import { createMarkers } from './markers';
import { createErrorBar, type PlotArea, type PositionedColumn } from './plotArea';
import type { Shape } from './shapes';

const REPLICATE_RADIUS_FACTOR = 0.6;
const REPLICATE_SPACING_RADII = 2.3;
const REPLICATE_OPACITY = 0.6;

export function createMeanShapes(
  column: PositionedColumn,
  area: PlotArea,
  style: ChartStyle,
): Shape[] {
  const { x, mean, series } = column;
  if (mean === null) return [];
  const axisColor = style.seriesColors[series.colorName];
  return [
    ...createErrorBar(column, style.markerRadius, area, { ...style, axisColor }),
    createMarkers(series, [{ x, y: area.getY(mean) }], style),
  ];
}

/** `columns` share one time point, so their replicates avoid each other and every mean marker. */
export function createReplicateShapes(
  columns: PositionedColumn[],
  maxOffset: number,
  area: PlotArea,
  style: ChartStyle,
): Shape[] {
  const markerRadius = REPLICATE_RADIUS_FACTOR * style.markerRadius;
  // Two points cover the extra width of a mean marker.
  const meanOffsets = [markerRadius - style.markerRadius, style.markerRadius - markerRadius];
  const fixedPoints = columns.flatMap(({ mean }) =>
    mean === null ? [] : meanOffsets.map((x) => ({ x, y: area.getY(mean) })),
  );
  const points = columns.flatMap(({ x, series, replicates }) =>
    replicates.map(({ value }) => ({ series, x, y: area.getY(value) })),
  );
  const offsets = calculateSwarmOffsets(
    points.map(({ y }) => y),
    {
      maxOffset,
      minDistance: REPLICATE_SPACING_RADII * markerRadius,
      alignment: 'sides',
      fixedPoints,
    },
  );
  const replicateStyle = { ...style, markerRadius };
  return points.map(({ series, x, y }, index) => {
    const center = { x: x + getElement(offsets, index), y };
    return createMarkers(series, [center], replicateStyle, REPLICATE_OPACITY);
  });
}
