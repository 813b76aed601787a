import { View } from 'react-native';
import { clampValue } from '../../domain/clampValue';
import { useTheme } from '../theme/theme';
import { type ColorName, RADIUS } from '../theme/tokens';

type ProgressBarProps = { fraction: number; accessibilityLabel: string; color?: ColorName };

const BAR_STYLE = { height: 5, borderRadius: RADIUS.full };

export function ProgressBar({ fraction, accessibilityLabel, color = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(clampValue(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[BAR_STYLE, { backgroundColor: colors.controlFill }]}
    >
      <View style={[BAR_STYLE, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
