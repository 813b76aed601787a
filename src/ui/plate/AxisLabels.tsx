import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { getRowLabel, getWellCoordinates } from '../../domain/plates/positions';
import type { PlateFrame, Viewport } from '../../domain/plates/viewport';
import { Text } from '../content/Text';
import { COLUMN_LABEL_HEIGHT, ROW_LABEL_WIDTH } from './plateFrame';

type AxisProps = { axis: 'row' | 'column'; liveViewport: SharedValue<Viewport> };
type AxisLabelProps = AxisProps & { index: number; pitchPt: number; isBold: boolean };
type AxisLabelsProps = AxisProps & { frame: PlateFrame; boldPositions?: ReadonlySet<string> };

const MAX_FONT_SIZE = 11;
const FONT_SIZE_TO_PITCH_RATIO = 0.66;

const AxisLabel = memo(function AxisLabel({
  axis,
  liveViewport,
  index,
  pitchPt,
  isBold,
}: AxisLabelProps) {
  const offsetStyle = useAnimatedStyle(() => {
    const { zoom, left, top } = liveViewport.get();
    const center = (index + 0.5 - (axis === 'row' ? top : left)) * pitchPt * zoom;
    return axis === 'row'
      ? { transform: [{ translateY: center - COLUMN_LABEL_HEIGHT / 2 }] }
      : { transform: [{ translateX: center - ROW_LABEL_WIDTH / 2 }] };
  });
  return (
    <Animated.View style={[styles.label, offsetStyle]}>
      <Text
        variant="caption"
        weight={isBold ? '700' : '500'}
        color={isBold ? 'textPrimary' : 'textSecondary'}
        allowFontScaling={false}
        style={{ fontSize: Math.min(MAX_FONT_SIZE, pitchPt * FONT_SIZE_TO_PITCH_RATIO) }}
      >
        {axis === 'row' ? getRowLabel(index) : index + 1}
      </Text>
    </Animated.View>
  );
});

/** The row letters or column numbers. They stay at the frame's edge and follow their wells. */
export function AxisLabels({ frame, boldPositions, ...axisProps }: AxisLabelsProps) {
  const isRowAxis = axisProps.axis === 'row';
  const boldIndexes = new Set(
    [...(boldPositions ?? [])]
      .map(getWellCoordinates)
      .map(({ rowIndex, columnIndex }) => (isRowAxis ? rowIndex : columnIndex)),
  );
  const columnAxisStyle = [styles.columnAxis, { width: frame.columnCount * frame.pitchPt }];
  return (
    <View aria-hidden style={isRowAxis ? styles.rowAxis : columnAxisStyle}>
      {Array.from({ length: isRowAxis ? frame.rowCount : frame.columnCount }, (_, index) => (
        <AxisLabel
          key={index}
          {...axisProps}
          index={index}
          pitchPt={frame.pitchPt}
          isBold={boldIndexes.has(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rowAxis: { width: ROW_LABEL_WIDTH, overflow: 'hidden' },
  columnAxis: { height: COLUMN_LABEL_HEIGHT, marginLeft: ROW_LABEL_WIDTH, overflow: 'hidden' },
  label: {
    position: 'absolute',
    width: ROW_LABEL_WIDTH,
    height: COLUMN_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
