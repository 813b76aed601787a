import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { type ColorName, RADIUS, SIZE } from '../theme/tokens';
import { type Tone, TONE_COLORS } from '../theme/tones';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number; strokeWidth?: number };

/** Decorative: the surrounding control or text carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = SIZE.icon,
  strokeWidth = SIZE.iconStrokeWidth,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});

/** An icon on a tinted circle. */
export function IconBadge({
  icon,
  tone,
  size = 36,
}: {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.full,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} color={foreground} size={Math.round(size / 2)} />
    </View>
  );
}
