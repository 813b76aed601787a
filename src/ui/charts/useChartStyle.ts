import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { type ChartStyle, SERIES_COLORS } from '../../domain/charts/chartStyle';
import { useTheme } from '../theme/theme';
import { TEXT_STYLES } from '../theme/tokens';

const MAX_FONT_SCALE = 1.3;

export function useChartStyle(): ChartStyle {
  const { scheme, colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(
    () => ({
      typeface: 'inter',
      fontSize: TEXT_STYLES.caption.fontSize * fontScale,
      strokeWidth: 1.25,
      markerRadius: 3.2,
      barFillOpacity: scheme === 'light' ? 0.2 : 0.24,
      textColor: colors.textPrimary,
      secondaryTextColor: colors.textSecondary,
      axisColor: colors.chartAxis,
      gridlineColor: colors.chartGridline,
      seriesColors: SERIES_COLORS[scheme],
    }),
    [scheme, colors, fontScale],
  );
}
