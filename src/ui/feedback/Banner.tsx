import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { type Tone, TONE_COLORS } from '../theme/tones';

type BannerProps = {
  tone: Tone;
  title: ReactNode;
  message?: ReactNode;
  icon?: LucideIcon;
  /** A short label, shown at the right. */
  action?: { label: string; onPress: () => unknown };
};

const TONE_ICONS = {
  neutral: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export function Banner({ tone, title, message, icon = TONE_ICONS[tone], action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.texts}
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          color={tone === 'neutral' ? 'textPrimary' : foreground}
        >
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="footnote" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {message}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} color={tone === 'neutral' ? 'accent' : foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md + SPACING.xxs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  texts: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
