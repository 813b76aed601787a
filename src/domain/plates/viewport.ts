import { clampValue } from '../clampValue';
import { formatPosition, getWellCoordinates, type WellCoordinates } from './positions';

// Gesture callbacks call the worklets of this module on the UI thread. A worklet must be declared
// before the worklets that call it.

export const MAX_ZOOM = 4;

/** The size of the unzoomed plate. `pitchPt` is the distance between adjacent wells on screen. */
export type PlateFrame = { rowCount: number; columnCount: number; pitchPt: number };

/** The visible part of a plate. `left` and `top` are measured in wells. */
export type Viewport = { zoom: number; left: number; top: number };

/** Measured in points from the top left corner of the frame. */
export type FramePoint = { x: number; y: number };

/** A rectangle of wells between two opposite corners, both included. */
export type WellRange = { start: WellCoordinates; end: WellCoordinates };

export const FULL_VIEWPORT: Viewport = { zoom: 1, left: 0, top: 0 };

function clampViewport({ zoom, left, top }: Viewport, frame: PlateFrame): Viewport {
  'worklet';
  const hiddenFraction = 1 - 1 / zoom;
  return {
    zoom,
    left: clampValue(left, 0, frame.columnCount * hiddenFraction),
    top: clampValue(top, 0, frame.rowCount * hiddenFraction),
  };
}

/** Moves the plate by `offset`, up to its edges. */
export function panViewport(viewport: Viewport, frame: PlateFrame, offset: FramePoint): Viewport {
  'worklet';
  const pitchPt = frame.pitchPt * viewport.zoom;
  const left = viewport.left - offset.x / pitchPt;
  const top = viewport.top - offset.y / pitchPt;
  return clampViewport({ zoom: viewport.zoom, left, top }, frame);
}

/** Multiplies the zoom by `factor`, keeping the part of the plate under `focalPoint` stationary. */
export function zoomViewport(
  viewport: Viewport,
  frame: PlateFrame,
  factor: number,
  focalPoint: FramePoint,
): Viewport {
  'worklet';
  const zoom = clampValue(viewport.zoom * factor, 1, MAX_ZOOM);
  const wellsPerPoint = (1 / viewport.zoom - 1 / zoom) / frame.pitchPt;
  const left = viewport.left + focalPoint.x * wellsPerPoint;
  const top = viewport.top + focalPoint.y * wellsPerPoint;
  return clampViewport({ zoom, left, top }, frame);
}

/** Returns the well under `point`, or the nearest visible well if `point` is outside the frame. */
export function findNearestWell(
  viewport: Viewport,
  frame: PlateFrame,
  point: FramePoint,
): WellCoordinates {
  'worklet';
  const pitchPt = frame.pitchPt * viewport.zoom;
  const x = clampValue(point.x, 0, frame.columnCount * frame.pitchPt - 1);
  const y = clampValue(point.y, 0, frame.rowCount * frame.pitchPt - 1);
  return {
    rowIndex: Math.floor(viewport.top + y / pitchPt),
    columnIndex: Math.floor(viewport.left + x / pitchPt),
  };
}

export function getRangeBounds({ start, end }: WellRange) {
  'worklet';
  return {
    rowIndex: Math.min(start.rowIndex, end.rowIndex),
    columnIndex: Math.min(start.columnIndex, end.columnIndex),
    rowCount: Math.abs(start.rowIndex - end.rowIndex) + 1,
    columnCount: Math.abs(start.columnIndex - end.columnIndex) + 1,
  };
}

/**
 * Returns the wells between two points. A `startPoint` on the row labels (x < 0) extends the range
 * to whole rows, and one on the column labels (y < 0) to whole columns.
 */
export function findWellRange(
  viewport: Viewport,
  frame: PlateFrame,
  startPoint: FramePoint,
  endPoint: FramePoint,
): WellRange {
  'worklet';
  const start = findNearestWell(viewport, frame, startPoint);
  const end = findNearestWell(viewport, frame, endPoint);
  if (startPoint.x < 0) {
    start.columnIndex = 0;
    end.columnIndex = frame.columnCount - 1;
  }
  if (startPoint.y < 0) {
    start.rowIndex = 0;
    end.rowIndex = frame.rowCount - 1;
  }
  return { start, end };
}

/** Returns the positions of `range` in row-major order. */
export function listRangePositions(range: WellRange): string[] {
  const { rowIndex, columnIndex, rowCount, columnCount } = getRangeBounds(range);
  return Array.from({ length: rowCount * columnCount }, (_, index) =>
    formatPosition({
      rowIndex: rowIndex + Math.floor(index / columnCount),
      columnIndex: columnIndex + (index % columnCount),
    }),
  );
}

/** Returns the rectangle that `positions` fill, from top left to bottom right, or else `null`. */
export function findFilledRange(positions: ReadonlySet<string>): WellRange | null {
  const sortedPositions = [...positions].sort();
  const first = sortedPositions[0];
  const last = sortedPositions.at(-1);
  if (!first || !last) return null;
  const range = { start: getWellCoordinates(first), end: getWellCoordinates(last) };
  return listRangePositions(range).join() === sortedPositions.join() ? range : null;
}

/** Returns the center of `well` in the frame. */
export function projectWell(
  viewport: Viewport,
  frame: PlateFrame,
  well: WellCoordinates,
): FramePoint {
  'worklet';
  const pitchPt = frame.pitchPt * viewport.zoom;
  return {
    x: (well.columnIndex + 0.5 - viewport.left) * pitchPt,
    y: (well.rowIndex + 0.5 - viewport.top) * pitchPt,
  };
}

export function isWellVisible(
  { zoom, left, top }: Viewport,
  frame: PlateFrame,
  { rowIndex, columnIndex }: WellCoordinates,
): boolean {
  const isColumnVisible = columnIndex + 1 > left && columnIndex < left + frame.columnCount / zoom;
  return isColumnVisible && rowIndex + 1 > top && rowIndex < top + frame.rowCount / zoom;
}
