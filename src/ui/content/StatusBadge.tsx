import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { Icon } from './Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from './Text';

export type StatusBadgeProps = {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  /** Omits the tinted background. */
  isPlain?: boolean;
};

export function StatusBadge({ label, tone, icon, isPlain = false }: StatusBadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.badge, !isPlain && [styles.filled, { backgroundColor: colors[background] }]]}
    >
      <Icon icon={icon} color={foreground} size={13} strokeWidth={2.5} />
      <Text
        variant="footnote"
        weight="600"
        color={foreground}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  filled: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.badge },
  label: { flexShrink: 1 },
});
