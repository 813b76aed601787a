import { memo } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { clampValue } from '../../domain/clampValue';
import type { GeneRowSpan } from '../../domain/plates/geneRowSpans';
import type { PlateFrame, Viewport } from '../../domain/plates/viewport';
import { GeneSymbol, Text } from '../content/Text';
import { createStylesHook } from '../theme/theme';
import {
  estimateLabelWidthEm,
  GENE_LABEL_INSET,
  type GeneColumn,
  MIN_GENE_FONT_SIZE,
} from './plateFrame';

type ColumnProps = {
  column: GeneColumn;
  frame: PlateFrame;
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
};

const MAX_FONT_SIZE = 11;

/** Returns the vertical extent of the visible part of `span`. */
function getVisibleExtent(span: GeneRowSpan, frame: PlateFrame, viewport: Viewport) {
  'worklet';
  const frameHeight = frame.rowCount * frame.pitchPt;
  const pitchPt = frame.pitchPt * viewport.zoom;
  const spanTop = (span.firstRowIndex - viewport.top) * pitchPt;
  const top = clampValue(spanTop, 0, frameHeight);
  return { top, height: clampValue(spanTop + span.rowCount * pitchPt, 0, frameHeight) - top };
}

function GeneLabel({
  span,
  column,
  frame,
  viewport,
  liveViewport,
}: ColumnProps & { span: GeneRowSpan }) {
  const styles = useStyles();
  const extentStyle = useAnimatedStyle(() => getVisibleExtent(span, frame, liveViewport.get()));
  const { height } = getVisibleExtent(span, frame, viewport);
  if (height < MIN_GENE_FONT_SIZE) return null;
  const labelWidth = column.isRotated ? height : column.width - GENE_LABEL_INSET;
  const fittingFontSize = column.isRotated
    ? labelWidth / estimateLabelWidthEm(span.geneName)
    : MIN_GENE_FONT_SIZE;
  return (
    <Animated.View style={[styles.span, extentStyle]}>
      <View style={styles.bracket} />
      <View style={[column.isRotated ? styles.rotated : styles.horizontal, { width: labelWidth }]}>
        <Text
          variant="caption"
          weight="600"
          align={column.isRotated ? 'center' : 'left'}
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: clampValue(fittingFontSize, MIN_GENE_FONT_SIZE, MAX_FONT_SIZE) }}
        >
          <GeneSymbol>{span.geneName}</GeneSymbol>
        </Text>
      </View>
    </Animated.View>
  );
}

/** Gene symbols beside the rows that they fill. */
export const GeneLabels = memo(function GeneLabels({
  spans,
  ...columnProps
}: ColumnProps & { spans: readonly GeneRowSpan[] }) {
  return (
    <View aria-hidden style={{ width: columnProps.column.width }}>
      {spans.map((span) => (
        <GeneLabel key={span.firstRowIndex} span={span} {...columnProps} />
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  span: {
    position: 'absolute',
    left: 3,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  bracket: {
    position: 'absolute',
    left: 0,
    top: 3,
    bottom: 3,
    width: 1,
    backgroundColor: colors.controlBorder,
  },
  horizontal: { alignSelf: 'flex-end' },
  rotated: { transform: [{ translateX: 1 }, { rotate: '90deg' }] },
}));
