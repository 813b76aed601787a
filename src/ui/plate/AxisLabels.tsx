import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { getRowLabel, getWellCoordinates } from '../../domain/plates/positions';
import type { PlateFrame, Viewport } from '../../domain/plates/viewport';
import { Text } from '../content/Text';
import { COLUMN_LABEL_HEIGHT, ROW_LABEL_WIDTH } from './plateFrame';

type AxisLabelProps = { label: string | number; pitchPt: number; isBold: boolean };
type AxisLabelsProps = {
  axis: 'row' | 'column';
  frame: PlateFrame;
  liveViewport: SharedValue<Viewport>;
  boldPositions?: ReadonlySet<string>;
};

const MAX_FONT_SIZE = 11;
const FONT_SIZE_TO_PITCH_RATIO = 0.66;

const AxisLabel = memo(function AxisLabel({ label, pitchPt, isBold }: AxisLabelProps) {
  const fontSize = Math.min(MAX_FONT_SIZE, pitchPt * FONT_SIZE_TO_PITCH_RATIO);
  return (
    <Text
      variant="caption"
      weight={isBold ? '700' : '500'}
      color={isBold ? 'textPrimary' : 'textSecondary'}
      align="center"
      allowFontScaling={false}
      style={[styles.label, { fontSize }]}
    >
      {label}
    </Text>
  );
});

/** The row letters or column numbers. They stay at the frame's edge and follow their wells. */
export function AxisLabels({ axis, frame, liveViewport, boldPositions }: AxisLabelsProps) {
  const { pitchPt } = frame;
  const isRowAxis = axis === 'row';
  const labelCount = isRowAxis ? frame.rowCount : frame.columnCount;
  const boldIndexes = new Set(
    [...(boldPositions ?? [])]
      .map(getWellCoordinates)
      .map(({ rowIndex, columnIndex }) => (isRowAxis ? rowIndex : columnIndex)),
  );
  const extentStyle = useAnimatedStyle(() => {
    const { zoom, left, top } = liveViewport.get();
    const length = labelCount * pitchPt * zoom;
    return isRowAxis
      ? { height: length, transform: [{ translateY: -top * pitchPt * zoom }] }
      : { width: length, transform: [{ translateX: -left * pitchPt * zoom }] };
  });
  const columnAxisStyle = [styles.columnAxis, { width: frame.columnCount * pitchPt }];
  return (
    <View aria-hidden style={isRowAxis ? styles.rowAxis : columnAxisStyle}>
      <Animated.View style={[styles.labels, !isRowAxis && styles.columnLabels, extentStyle]}>
        {Array.from({ length: labelCount }, (_, index) => (
          <AxisLabel
            key={index}
            label={isRowAxis ? getRowLabel(index) : index + 1}
            pitchPt={pitchPt}
            isBold={boldIndexes.has(index)}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  rowAxis: { width: ROW_LABEL_WIDTH, overflow: 'hidden' },
  columnAxis: { height: COLUMN_LABEL_HEIGHT, marginLeft: ROW_LABEL_WIDTH, overflow: 'hidden' },
  labels: {
    position: 'absolute',
    width: ROW_LABEL_WIDTH,
    height: COLUMN_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  columnLabels: { flexDirection: 'row' },
  // The margins cancel the size, so that `space-around` centers a label that is larger than a well.
  label: {
    flexShrink: 0,
    width: ROW_LABEL_WIDTH,
    height: COLUMN_LABEL_HEIGHT,
    lineHeight: COLUMN_LABEL_HEIGHT,
    marginHorizontal: -ROW_LABEL_WIDTH / 2,
    marginVertical: -COLUMN_LABEL_HEIGHT / 2,
  },
});
