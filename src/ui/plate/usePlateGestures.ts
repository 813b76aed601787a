import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { resizeRange } from '../../domain/plates/selectionHandles';
import {
  findWellRange,
  type FramePoint,
  panViewport,
  type PlateFrame,
  type WellRange,
  zoomViewport,
} from '../../domain/plates/viewport';
import { COLUMN_LABEL_HEIGHT, ROW_LABEL_WIDTH } from './plateFrame';
import type { PlateViewport } from './usePlateViewport';

/** The effect of a one-finger drag. `scroll` leaves the drag to an enclosing scroll view. */
export type DragAction = 'select' | 'pan' | 'scroll';

type GestureOptions = {
  frame: PlateFrame;
  dragAction: DragAction;
  /** The selection, if it has handles. */
  resizableRange: WellRange | null;
  onTap: (point: FramePoint) => void;
  onSelectRange: (range: WellRange) => void;
  onResizeRange: (range: WellRange) => void;
};

/** Less than the distance at which a scroll view takes over: 8 dp on Android and 10 pt on iOS. */
const MIN_DRAG_DISTANCE_PT = 6;
const MAX_TAP_DISTANCE_PT = 10;

function getFramePoint(x: number, y: number): FramePoint {
  'worklet';
  return { x: x - ROW_LABEL_WIDTH, y: y - COLUMN_LABEL_HEIGHT };
}

/** Every callback runs on the UI thread and calls into React only when its gesture ends. */
export function usePlateGestures(
  { liveViewport, commitViewport }: PlateViewport,
  { frame, dragAction, resizableRange, onTap, onSelectRange, onResizeRange }: GestureOptions,
) {
  const activeTransformCount = useSharedValue(0);
  const dragStartPoint = useSharedValue<FramePoint | null>(null);
  const dragRange = useSharedValue<WellRange | null>(null);

  function cancelDrag() {
    'worklet';
    dragStartPoint.set(null);
    dragRange.set(null);
  }

  function resolveDrag(x: number, y: number) {
    'worklet';
    const startPoint = dragStartPoint.get();
    if (!startPoint) return null;
    const viewport = liveViewport.get();
    const endPoint = getFramePoint(x, y);
    const resizedRange =
      resizableRange &&
      resizeRange({ viewport, frame, range: resizableRange }, startPoint, endPoint);
    return {
      range: resizedRange ?? findWellRange(viewport, frame, startPoint, endPoint),
      isResize: resizedRange !== null,
    };
  }

  function startTransform() {
    'worklet';
    activeTransformCount.set(activeTransformCount.get() + 1);
    cancelDrag();
  }

  function endTransform() {
    'worklet';
    activeTransformCount.set(activeTransformCount.get() - 1);
    if (activeTransformCount.get() === 0) scheduleOnRN(commitViewport, liveViewport.get());
  }

  const pinch = Gesture.Pinch()
    .onStart(startTransform)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = getFramePoint(focalX, focalY);
      liveViewport.set(zoomViewport(liveViewport.get(), frame, scaleChange, focalPoint));
    })
    .onEnd(endTransform);

  const pan = Gesture.Pan()
    .minPointers(dragAction === 'pan' ? 1 : 2)
    .minDistance(MIN_DRAG_DISTANCE_PT)
    .averageTouches(true)
    .onStart(startTransform)
    .onChange(({ changeX, changeY }) => {
      liveViewport.set(panViewport(liveViewport.get(), frame, { x: changeX, y: changeY }));
    })
    .onEnd(endTransform);

  const drag = Gesture.Pan()
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE_PT)
    .onBegin(({ x, y }) => dragStartPoint.set(getFramePoint(x, y)))
    .onUpdate(({ x, y }) => dragRange.set(resolveDrag(x, y)?.range ?? null))
    .onEnd(({ x, y }, isCompleted) => {
      const result = resolveDrag(x, y);
      if (!result || !isCompleted) return;
      scheduleOnRN(result.isResize ? onResizeRange : onSelectRange, result.range);
    })
    .onFinalize(cancelDrag);

  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onTap, getFramePoint(x, y));
    });

  const continuousGestures = dragAction === 'select' ? [pinch, pan, drag] : [pinch, pan];
  return { gesture: Gesture.Race(Gesture.Simultaneous(...continuousGestures), tap), dragRange };
}
