import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { formatMarker } from '../../domain/charts/markers';
import { formatTrimmed } from '../../domain/formatNumber';
import type { StandardCurveFit, StandardPoint } from '../../domain/statistics/standardCurve';
import type { CqTerm } from '../../domain/units';
import { getFontFamily } from '../../ui/theme/fonts';
import { useTheme } from '../../ui/theme/theme';

type StandardCurvePlotProps = {
  points: StandardPoint[];
  fit: StandardCurveFit | null;
  cqTerm: CqTerm;
  width: number;
};

const HEIGHT = 200;
const MARGIN = { top: 10, right: 12, bottom: 40, left: 48 };
const POINT_RADIUS = 3.5;
const TICK_COUNT = 5;
/** Keeps points off the axes, and gives a single value a range. */
const DOMAIN_PADDING = 0.3;

function createScale(values: number[], range: [number, number]) {
  return scaleLinear(
    [Math.min(...values) - DOMAIN_PADDING, Math.max(...values) + DOMAIN_PADDING],
    range,
  );
}

/** Plots Cq against log10(quantity). `points` must not be empty. */
export function StandardCurvePlot({ points, fit, cqTerm, width }: StandardCurvePlotProps) {
  const { colors } = useTheme();
  const right = width - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const logQuantities = points.map(({ quantity }) => Math.log10(quantity));
  const scaleX = createScale(logQuantities, [MARGIN.left, right]);
  const scaleY = createScale(
    points.map(({ cq }) => cq),
    [bottom, MARGIN.top],
  ).nice(TICK_COUNT);
  const cqTicks = scaleY.ticks(TICK_COUNT);
  const gridPath = cqTicks.map((cq) => `M${MARGIN.left} ${scaleY(cq)}H${right}`).join('');
  const pointsPath = points
    .map(({ quantity, cq }) =>
      formatMarker('circle', { x: scaleX(Math.log10(quantity)), y: scaleY(cq) }, POINT_RADIUS),
    )
    .join('');
  const lineEnds =
    fit &&
    [Math.min(...logQuantities), Math.max(...logQuantities)].map(
      (x) => `${scaleX(x)} ${scaleY(fit.intercept + fit.slope * x)}`,
    );

  return (
    <View
      accessible
      role="img"
      aria-label={`${cqTerm} of ${points.length} standard wells against log quantity`}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={gridPath} stroke={colors.chartGridline} />
        <Path
          d={`M${MARGIN.left} ${MARGIN.top}V${bottom}H${right}`}
          stroke={colors.chartAxis}
          fill="none"
        />
        {lineEnds && (
          <Path d={`M${lineEnds.join('L')}`} stroke={colors.textSecondary} strokeWidth={1.5} />
        )}
        <Path d={pointsPath} fill={colors.accent} />
        <G fill={colors.textSecondary} fontFamily={getFontFamily('400')} fontSize={12}>
          {cqTicks.map((cq) => (
            <SvgText key={cq} x={MARGIN.left - 6} y={scaleY(cq) + 4} textAnchor="end">
              {formatTrimmed(cq)}
            </SvgText>
          ))}
          {scaleX.ticks(TICK_COUNT).map((x) => (
            <SvgText key={x} x={scaleX(x)} y={bottom + 16} textAnchor="middle">
              {formatTrimmed(x)}
            </SvgText>
          ))}
          <SvgText x={(MARGIN.left + right) / 2} y={HEIGHT - 5} textAnchor="middle">
            log₁₀ quantity
          </SvgText>
          <SvgText
            transform={`translate(11 ${(MARGIN.top + bottom) / 2}) rotate(-90)`}
            textAnchor="middle"
          >
            {cqTerm}
          </SvgText>
        </G>
      </Svg>
    </View>
  );
}
