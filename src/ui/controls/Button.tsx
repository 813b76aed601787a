import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { useTheme } from '../theme/theme';
import { type ColorName, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { TONE_COLORS } from '../theme/tones';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'warning' | 'destructive';

export type ButtonProps = {
  label: ReactNode;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** 48 pt high instead of 56 pt. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** The button's flex factor in a row. */
  flex?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  { foreground: ColorName; background: ColorName }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'textPrimary', background: 'controlFill' },
  tonal: TONE_COLORS.accent,
  warning: TONE_COLORS.warning,
  destructive: TONE_COLORS.error,
  disabled: { foreground: 'textDisabled', background: 'controlFill' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  flex,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { isPending, runAction } = usePendingAction(onPress);
  const { foreground, background } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], flex },
        style,
      ]}
    >
      <View style={[styles.content, isPending && styles.invisible]}>
        {icon && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />}
        <Text
          variant={isCompact ? 'label' : 'headline'}
          color={foreground}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isPending && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.buttonHeight,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: {
    minHeight: SIZE.minTouchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  invisible: { opacity: 0 },
  label: { flexShrink: 1 },
});
