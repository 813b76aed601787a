import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatMarker } from '../../domain/charts/markers';
import { Text } from '../../ui/content/Text';
import { createStylesHook, useTheme } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';

export type DotPlotRow = {
  key: string;
  label: ReactNode;
  values: readonly number[];
  /** Drawn as a vertical line. */
  mean?: number;
  valueText: string;
  variant: 'normal' | 'flagged' | 'excluded';
  isEmphasised?: boolean;
};

type DotPlotProps = {
  accessibilityLabel: string;
  width: number;
  labelWidth: number;
  rows: readonly DotPlotRow[];
  /** The accepted range. The axis always includes it. */
  band: { start: number; end: number; label: string } | null;
};

type Scale = ReturnType<typeof createScale>;

const ROW_HEIGHT = 22;
const VALUE_WIDTH = 48;
const TICK_LABEL_WIDTH = 40;
const MIN_TICK_SPACING = 60;
const PLOT_PADDING = 12;
const MAX_FONT_SCALE = 1.2;
const DOT_COLORS = {
  normal: { fill: 'accent', stroke: 'accent', text: 'textPrimary' },
  flagged: { fill: 'warningIndicator', stroke: 'warningIndicator', text: 'warning' },
  excluded: { fill: 'surface', stroke: 'controlBorder', text: 'textSecondary' },
} as const;

function createScale({ rows, band }: DotPlotProps, plotWidth: number, tickCount: number) {
  const values = rows.flatMap((row) => row.values).concat(band ? [band.start, band.end] : []);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const domain = min === max ? [min - 1, max + 1] : [min, max];
  return scaleLinear(domain, [PLOT_PADDING, plotWidth - PLOT_PADDING]).nice(tickCount);
}

function PlotRow({
  row,
  scale,
  labelWidth,
  plotWidth,
}: {
  row: DotPlotRow;
  scale: Scale;
  labelWidth: number;
  plotWidth: number;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, stroke, text } = DOT_COLORS[row.variant];
  const radius = row.isEmphasised ? 6.5 : 3.5;
  const textProps = {
    variant: 'footnote',
    color: text,
    weight: row.isEmphasised ? '700' : '500',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View style={styles.row}>
      <Text {...textProps} style={{ width: labelWidth }}>
        {row.label}
      </Text>
      <Svg width={plotWidth} height={ROW_HEIGHT}>
        <Path
          d={`M0 ${ROW_HEIGHT / 2}H${plotWidth}`}
          stroke={colors.controlBorder}
          strokeOpacity={0.25}
        />
        {row.values.length > 0 && (
          <Path
            d={row.values
              .map((value) =>
                formatMarker('circle', { x: scale(value), y: ROW_HEIGHT / 2 }, radius),
              )
              .join('')}
            fill={colors[fill]}
            stroke={colors[stroke]}
          />
        )}
        {row.mean !== undefined && (
          <Path
            d={`M${scale(row.mean)} 2V${ROW_HEIGHT - 2}`}
            stroke={colors.textPrimary}
            strokeWidth={2}
          />
        )}
      </Svg>
      <Text
        {...textProps}
        align="right"
        style={[styles.value, row.variant === 'excluded' && styles.struckThrough]}
      >
        {row.valueText}
      </Text>
    </View>
  );
}

/** One labelled line of dots per row, over a shared horizontal axis. `rows` must hold a value. */
export function DotPlot(props: DotPlotProps) {
  const { accessibilityLabel, width, labelWidth, rows, band } = props;
  const styles = useStyles();
  const plotWidth = width - labelWidth - VALUE_WIDTH;
  const tickCount = Math.max(2, Math.floor(plotWidth / MIN_TICK_SPACING));
  const scale = createScale(props, plotWidth, tickCount);
  const formatTick = scale.tickFormat(tickCount);
  const captionProps = {
    variant: 'caption',
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.plot, { width }]}>
      {band && (
        <View
          style={[
            styles.band,
            { left: labelWidth + scale(band.start), width: scale(band.end) - scale(band.start) },
          ]}
        >
          <Text {...captionProps} color="accent" style={styles.bandLabel}>
            {band.label}
          </Text>
        </View>
      )}
      {rows.map((row) => (
        <PlotRow
          key={row.key}
          row={row}
          scale={scale}
          labelWidth={labelWidth}
          plotWidth={plotWidth}
        />
      ))}
      <View style={[styles.axis, { marginLeft: labelWidth, width: plotWidth }]}>
        {scale.ticks(tickCount).map((tick) => (
          <Text
            key={tick}
            {...captionProps}
            color="textSecondary"
            style={[styles.tickLabel, { left: scale(tick) - TICK_LABEL_WIDTH / 2 }]}
          >
            {formatTick(tick)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  plot: { paddingTop: ROW_HEIGHT },
  band: {
    position: 'absolute',
    top: 0,
    bottom: ROW_HEIGHT,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    backgroundColor: colors.accentSubtle,
  },
  bandLabel: { width: 120 },
  row: { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT },
  value: { width: VALUE_WIDTH, fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
  axis: {
    height: ROW_HEIGHT,
    marginTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
  },
  tickLabel: { position: 'absolute', top: SPACING.xs, width: TICK_LABEL_WIDTH },
}));
