import type { ChartStyle } from './chartStyle';
import type { Series } from './series';
import { createPath, formatPoint, formatPolyline, type PathShape, type Point } from './shapes';

/** Regular polygons. `radiusFactor` gives each about the visual weight of the circle. */
const POLYGONS = {
  square: { vertexCount: 4, startDegrees: 45, radiusFactor: 1.27 },
  triangle: { vertexCount: 3, startDegrees: -90, radiusFactor: 1.3 },
  diamond: { vertexCount: 4, startDegrees: 0, radiusFactor: 1.25 },
  invertedTriangle: { vertexCount: 3, startDegrees: 90, radiusFactor: 1.3 },
  hexagon: { vertexCount: 6, startDegrees: 0, radiusFactor: 1.1 },
};

/** No marker extends further from its center than this multiple of its radius. */
export const MAX_MARKER_EXTENT_RADII = 1.3;

/** Returns the SVG path data of one marker, so that many can share a path. */
export function formatMarker(marker: Series['marker'], { x, y }: Point, radius: number): string {
  if (marker === 'circle') {
    const arc = `A${formatPoint(radius, radius)} 0 1 1 `;
    const top = formatPoint(x, y - radius);
    return `M${top}${arc}${formatPoint(x, y + radius)}${arc}${top}Z`;
  }
  const { vertexCount, startDegrees, radiusFactor } = POLYGONS[marker];
  const vertices = Array.from({ length: vertexCount }, (_, index) => {
    const angle = 2 * Math.PI * (startDegrees / 360 + index / vertexCount);
    return {
      x: x + radius * radiusFactor * Math.cos(angle),
      y: y + radius * radiusFactor * Math.sin(angle),
    };
  });
  return `${formatPolyline(vertices)}Z`;
}

export function createMarkers(
  series: Series,
  centers: Point[],
  style: ChartStyle,
  fillOpacity = 1,
): PathShape {
  const markers = centers.map((center) => formatMarker(series.marker, center, style.markerRadius));
  const fill = style.seriesColors[series.colorName];
  return createPath('marker', markers.join(''), { fill, fillOpacity });
}
