import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

type ChipProps = {
  label: ReactNode;
  onPress: () => void;
  isSelected?: boolean;
  /** Use `radio` for one of several, `checkbox` for a toggle and `button` to open a sheet. */
  role?: 'radio' | 'checkbox' | 'button';
  /** A smaller, fully rounded chip for filters. */
  isPill?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** A pill is drawn smaller than its touch target by this much at the top and the bottom. */
const PILL_INSET = 4;

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  isPill = false,
  icon,
  trailingIcon,
  accessibilityLabel,
  style,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isPill && styles.pill, style]}
    >
      <View
        style={[styles.background, isPill && styles.pillBackground, isSelected && styles.selected]}
      />
      {icon && <Icon icon={icon} color={color} size={16} strokeWidth={2.5} />}
      <Text
        variant="label"
        weight={isSelected ? '600' : '500'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: SIZE.minTouchTarget,
    minHeight: SIZE.minTouchTarget,
    paddingHorizontal: SPACING.lg - 1,
  },
  pill: { paddingHorizontal: SPACING.md + 1 },
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.controlFill,
    backgroundColor: colors.controlFill,
  },
  pillBackground: { marginVertical: PILL_INSET, borderRadius: RADIUS.full },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  label: { flexShrink: 1 },
}));
