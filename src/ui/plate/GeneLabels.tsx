import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { GeneRowSpan } from '../../domain/plates/geneRowSpans';
import { clampValue, type PlateFrame, type Viewport } from '../../domain/plates/viewport';
import { GeneSymbol, Text } from '../content/Text';
import { createStylesHook } from '../theme/theme';
import { GENE_LABEL_WIDTH } from './plateFrame';

type ViewportProps = { frame: PlateFrame; viewport: Viewport; liveViewport: SharedValue<Viewport> };

const MIN_LABEL_LENGTH_PT = 24;
const MIN_FONT_SIZE = 8;
const MAX_FONT_SIZE = 11;
/** An upper estimate of the mean glyph width, as a fraction of the font size. */
const GLYPH_WIDTH = 0.7;

/** Returns the vertical extent of the visible part of `span`. */
function getVisibleExtent(span: GeneRowSpan, frame: PlateFrame, viewport: Viewport) {
  'worklet';
  const frameHeight = frame.rowCount * frame.pitchPt;
  const pitchPt = frame.pitchPt * viewport.zoom;
  const spanTop = (span.firstRowIndex - viewport.top) * pitchPt;
  const top = clampValue(spanTop, 0, frameHeight);
  return { top, height: clampValue(spanTop + span.rowCount * pitchPt, 0, frameHeight) - top };
}

function GeneLabel({ span, frame, viewport, liveViewport }: ViewportProps & { span: GeneRowSpan }) {
  const styles = useStyles();
  const extentStyle = useAnimatedStyle(() => getVisibleExtent(span, frame, liveViewport.get()));
  const labelLengthPt = getVisibleExtent(span, frame, viewport).height;
  if (labelLengthPt < MIN_LABEL_LENGTH_PT) return null;
  const fittingFontSize = labelLengthPt / (span.geneName.length * GLYPH_WIDTH);
  return (
    <Animated.View style={[styles.span, extentStyle]}>
      <View style={styles.bracket} />
      <View style={[styles.rotated, { width: labelLengthPt }]}>
        <Text
          variant="caption"
          weight="600"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: clampValue(fittingFontSize, MIN_FONT_SIZE, MAX_FONT_SIZE) }}
        >
          <GeneSymbol>{span.geneName}</GeneSymbol>
        </Text>
      </View>
    </Animated.View>
  );
}

/** Gene symbols beside the rows that they fill. */
export function GeneLabels({
  spans,
  ...viewportProps
}: ViewportProps & { spans: readonly GeneRowSpan[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.column}>
      {spans.map((span) => (
        <GeneLabel key={span.firstRowIndex} span={span} {...viewportProps} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { width: GENE_LABEL_WIDTH },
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
  rotated: { transform: [{ translateX: 1 }, { rotate: '90deg' }] },
}));
