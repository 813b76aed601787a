import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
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

const PILL_HEIGHT = 40;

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
      hitSlop={isPill ? (SIZE.minTouchTarget - PILL_HEIGHT) / 2 : 0}
      onPress={onPress}
      style={[styles.chip, isPill && styles.pill, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} color={color} size={16} strokeWidth={2.5} />}
      <Text
        variant="label"
        weight={isSelected ? '600' : '500'}
        color={color}
        numberOfLines={1}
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
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.controlFill,
    backgroundColor: colors.controlFill,
  },
  pill: { minHeight: PILL_HEIGHT, paddingHorizontal: SPACING.md, borderRadius: RADIUS.full },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  label: { flexShrink: 1 },
}));
