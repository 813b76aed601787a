import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { projectHandle } from '../../domain/plates/selectionHandles';
import type { PlateFrame, Viewport, WellRange } from '../../domain/plates/viewport';
import { createStylesHook } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { ROW_LABEL_WIDTH } from './plateFrame';

type SelectionHandlesProps = {
  frame: PlateFrame;
  liveViewport: SharedValue<Viewport>;
  range: WellRange;
};

const HANDLE_RADIUS_PT = 5;

function SelectionHandle({
  frame,
  liveViewport,
  range,
  handle,
}: SelectionHandlesProps & { handle: keyof WellRange }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = projectHandle({ viewport: liveViewport.get(), frame, range }, handle);
    const { columnCount, rowCount, pitchPt } = frame;
    const overflowPt = Math.max(-x, -y, x - columnCount * pitchPt, y - rowCount * pitchPt);
    return {
      opacity: overflowPt < HANDLE_RADIUS_PT ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return <Animated.View style={[styles.handle, positionStyle]} />;
}

/** Drawn outside the canvas, which would clip a handle at the edge of the plate. */
export function SelectionHandles(props: SelectionHandlesProps) {
  return (
    <>
      <SelectionHandle {...props} handle="start" />
      <SelectionHandle {...props} handle="end" />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    position: 'absolute',
    left: ROW_LABEL_WIDTH - HANDLE_RADIUS_PT,
    top: -HANDLE_RADIUS_PT,
    width: 2 * HANDLE_RADIUS_PT,
    height: 2 * HANDLE_RADIUS_PT,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.selectionOutline,
    backgroundColor: colors.surface,
  },
}));
