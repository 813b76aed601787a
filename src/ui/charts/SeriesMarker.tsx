import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createMarkers, MAX_MARKER_EXTENT_RADII } from '../../domain/charts/markers';
import type { Series } from '../../domain/charts/series';
import { useChartStyle } from './useChartStyle';

/** Decorative: the text beside it names the series. */
export function SeriesMarker({ series, size = 12 }: { series: Series; size?: number }) {
  const center = size / 2;
  const style = { ...useChartStyle(), markerRadius: center / MAX_MARKER_EXTENT_RADII };
  const { pathData, paint } = createMarkers(series, [{ x: center, y: center }], style);
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Path d={pathData} {...paint} />
      </Svg>
    </View>
  );
}
