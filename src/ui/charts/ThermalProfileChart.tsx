import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { ProgramStep } from '../../domain/reverseTranscription/rtProtocol';
import {
  formatDuration,
  formatTemperature,
  layoutThermalProfile,
} from '../../domain/reverseTranscription/thermalProfile';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { createStylesHook, useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

type ProgramProps = { program: readonly ProgramStep[] };
type ProfileShapeProps = { linePath: string; width: number; height: number; strokeWidth: number };

const PLOT_HEIGHT = 144;
const PLOT_RANGE = { top: 32, bottom: PLOT_HEIGHT - 10 };
const MIN_STEP_WIDTH = 46;
const LABEL_CHARACTER_WIDTH = 6.25;
const THUMBNAIL_PADDING = 2;

function ProfileShape({ linePath, width, height, strokeWidth }: ProfileShapeProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path d={`${linePath}V${height}H0Z`} fill={colors.accentSubtle} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** A decorative profile without labels. */
export function ThermalProfileThumbnail({
  program,
  width = 72,
  height = 32,
}: ProgramProps & { width?: number; height?: number }) {
  if (program.length === 0) return null;
  const frame = { width, top: THUMBNAIL_PADDING, bottom: height - 2 * THUMBNAIL_PADDING };
  const { linePath } = layoutThermalProfile(program, frame);
  return <ProfileShape linePath={linePath} width={width} height={height} strokeWidth={1.5} />;
}

function describeStep({ label, temperatureC, durationSeconds }: ProgramStep): string {
  return `${label} ${formatTemperature(temperatureC)}, ${formatDuration(durationSeconds)}`.trim();
}

/** Reserves width for the longest word of the label, which would otherwise break mid-word. */
function estimateStepWidth({ label }: ProgramStep): number {
  const wordWidths = label.split(' ').map((word) => word.length * LABEL_CHARACTER_WIDTH);
  return Math.max(MIN_STEP_WIDTH, ...wordWidths);
}

/** Fills its parent's width, and scrolls sideways if `program` has more steps than fit. */
export function ThermalProfileChart({ program }: ProgramProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(0);
  if (program.length === 0) return null;
  const getMinWidth = (step: ProgramStep) => estimateStepWidth(step) * fontScale;
  const minWidth = program.reduce((sum, step) => sum + getMinWidth(step), 0);
  const width = Math.max(viewportWidth, minWidth);
  const { segments, linePath } = layoutThermalProfile(
    program,
    { ...PLOT_RANGE, width },
    getMinWidth,
  );
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      onLayout={(event) => setViewportWidth(Math.floor(event.nativeEvent.layout.width))}
    >
      <View
        accessible
        role="img"
        aria-label={`Thermal program: ${program.map(describeStep).join('; ')}`}
      >
        <ProfileShape linePath={linePath} width={width} height={PLOT_HEIGHT} strokeWidth={2.5} />
        {segments.map(({ step, left, width: stepWidth, y }) => (
          <View
            key={left}
            style={[styles.temperature, { left, width: stepWidth, height: y - SPACING.xs }]}
          >
            <Text
              variant="subheadline"
              weight="600"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {formatTemperature(step.temperatureC)}
            </Text>
          </View>
        ))}
        <View style={styles.captions}>
          {segments.map(({ step, left, width: stepWidth }) => (
            <View key={left} style={[{ width: stepWidth }, left > 0 && styles.separated]}>
              <Text variant="subheadline" weight="600" align="center">
                {formatDuration(step.durationSeconds)}
              </Text>
              <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
                {step.label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  temperature: { position: 'absolute', top: 0, justifyContent: 'flex-end' },
  captions: { flexDirection: 'row', marginTop: SPACING.sm },
  separated: { borderLeftWidth: 1, borderLeftColor: colors.separator },
}));
