import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {
  FULL_VIEWPORT,
  getRangeBounds,
  type PlateFrame,
  type Viewport,
  type WellRange,
} from '../../domain/plates/viewport';
import { WELL_PITCH } from '../../domain/plates/wellPaths';
import { createStylesHook } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { WellLabels } from './WellLabels';
import { WellLayers, type WellLayersProps } from './WellLayers';

type DragRectangleProps = {
  frame: PlateFrame;
  viewport: Viewport;
  dragRange: SharedValue<WellRange | null>;
};

type PlateCanvasProps = WellLayersProps &
  DragRectangleProps & { liveViewport: SharedValue<Viewport> };

function formatViewBox({ zoom, left, top }: Viewport, frame: PlateFrame): string {
  const bounds = [left, top, frame.columnCount / zoom, frame.rowCount / zoom];
  return bounds.map((wellCount) => wellCount * WELL_PITCH).join(' ');
}

function DragRectangle({ frame, viewport, dragRange }: DragRectangleProps) {
  const styles = useStyles();
  const boundsStyle = useAnimatedStyle(() => {
    const range = dragRange.get();
    if (!range) return { opacity: 0, left: 0, top: 0, width: 0, height: 0 };
    const bounds = getRangeBounds(range);
    const pitchPt = frame.pitchPt * viewport.zoom;
    return {
      opacity: 1,
      left: (bounds.columnIndex - viewport.left) * pitchPt,
      top: (bounds.rowIndex - viewport.top) * pitchPt,
      width: bounds.columnCount * pitchPt,
      height: bounds.rowCount * pitchPt,
    };
  });
  return <Animated.View style={[styles.dragRectangle, boundsStyle]} />;
}

/**
 * Draws the wells in an `Svg` of the frame's size; a larger one exceeds Android's bitmap limit.
 * The outer view applies `liveViewport`. The inner view applies the inverse of `viewport` in the
 * same React commit that changes the `viewBox`, so the end of a gesture does not flicker.
 */
export function PlateCanvas({
  frame,
  viewport,
  liveViewport,
  dragRange,
  ...layerProps
}: PlateCanvasProps) {
  const styles = useStyles();
  const { pitchPt } = frame;
  const size = { width: frame.columnCount * pitchPt, height: frame.rowCount * pitchPt };
  const isZoomed = viewport.zoom > 1;
  const liveStyle = useAnimatedStyle(() => {
    const { zoom, left, top } = liveViewport.get();
    return {
      transform: [{ scale: zoom }, { translateX: -left * pitchPt }, { translateY: -top * pitchPt }],
    };
  });
  const inverseTransform = [
    { translateX: viewport.left * pitchPt },
    { translateY: viewport.top * pitchPt },
    { scale: 1 / viewport.zoom },
  ];
  return (
    <View testID="plate-canvas" style={[styles.canvas, size]}>
      <Animated.View style={[styles.layer, liveStyle]}>
        {/* The whole plate at low resolution fills the area that a gesture uncovers. */}
        {isZoomed && (
          <Svg {...size} viewBox={formatViewBox(FULL_VIEWPORT, frame)}>
            <WellLayers {...layerProps} />
          </Svg>
        )}
        <View style={[styles.layer, isZoomed && styles.opaque, { transform: inverseTransform }]}>
          <Svg {...size} viewBox={formatViewBox(viewport, frame)}>
            <WellLayers {...layerProps} />
            <WellLabels appearances={layerProps.appearances} frame={frame} viewport={viewport} />
          </Svg>
        </View>
      </Animated.View>
      <DragRectangle frame={frame} viewport={viewport} dragRange={dragRange} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
  opaque: { backgroundColor: colors.surface },
  dragRectangle: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: RADIUS.badge,
    borderColor: colors.selectionOutline,
    backgroundColor: `${colors.accent}33`,
  },
}));
