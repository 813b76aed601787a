import {
  findNearestWell,
  type FramePoint,
  type PlateFrame,
  projectWell,
  type Viewport,
  type WellRange,
} from './viewport';

/** A rectangular selection on screen. `range.start` must be its top left well. */
type ProjectedRange = { viewport: Viewport; frame: PlateFrame; range: WellRange };

const HANDLE_TOUCH_RADIUS_PT = 16;

/** Returns the outer corner of the well at `range[handle]`. */
export function projectHandle(
  { viewport, frame, range }: ProjectedRange,
  handle: keyof WellRange,
): FramePoint {
  'worklet';
  const center = projectWell(viewport, frame, range[handle]);
  const offset = frame.pitchPt * viewport.zoom * (handle === 'start' ? -0.5 : 0.5);
  return { x: center.x + offset, y: center.y + offset };
}

function findTouchedHandle(selection: ProjectedRange, point: FramePoint): keyof WellRange | null {
  'worklet';
  const start = projectHandle(selection, 'start');
  const end = projectHandle(selection, 'end');
  const startDistance = Math.hypot(point.x - start.x, point.y - start.y);
  const endDistance = Math.hypot(point.x - end.x, point.y - end.y);
  if (Math.min(startDistance, endDistance) > HANDLE_TOUCH_RADIUS_PT) return null;
  return startDistance < endDistance ? 'start' : 'end';
}

/** Returns the range after a drag of one of its handles, or `null` if `startPoint` is on neither. */
export function resizeRange(
  selection: ProjectedRange,
  startPoint: FramePoint,
  endPoint: FramePoint,
): WellRange | null {
  'worklet';
  const handle = findTouchedHandle(selection, startPoint);
  if (!handle) return null;
  const { viewport, frame, range } = selection;
  const center = projectWell(viewport, frame, range[handle]);
  const movedCenter = {
    x: center.x + endPoint.x - startPoint.x,
    y: center.y + endPoint.y - startPoint.y,
  };
  return { ...range, [handle]: findNearestWell(viewport, frame, movedCenter) };
}
