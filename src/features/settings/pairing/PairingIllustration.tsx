import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';
import { useIsTablet } from '../../../ui/layout/pane';
import { useTheme } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';

const DOT_OPACITIES = [1, 1, 1, 0.3, 0.3];
/** Below this window height, the illustration is hidden so that the code fits. */
const MIN_WINDOW_HEIGHT = 700;

/** A phone and a tablet, of which this device is the darker one. */
export function PairingIllustration() {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const { height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT) return null;
  const phoneColor = isTablet ? colors.controlBorder : colors.textPrimary;
  const tabletColor = isTablet ? colors.textPrimary : colors.controlBorder;
  const opacities = isTablet ? [...DOT_OPACITIES].reverse() : DOT_OPACITIES;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={228} height={84} fill="none">
        <Rect x={2} y={15} width={32} height={54} rx={7} stroke={phoneColor} strokeWidth={3} />
        <Circle cx={18} cy={58} r={1.6} fill={phoneColor} />
        {opacities.map((opacity, index) => (
          <Circle
            key={index}
            cx={69 + 15 * index}
            cy={42}
            r={3.5}
            fill={colors.accent}
            opacity={opacity}
          />
        ))}
        <Rect x={163} y={3} width={62} height={78} rx={8} stroke={tabletColor} strokeWidth={3} />
        <Circle cx={194} cy={66} r={1.6} fill={tabletColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginTop: SPACING.xxxl, marginBottom: SPACING.xl },
});
