import type { LucideIcon } from 'lucide-react-native';
import { Icon } from '../content/Icon';
import { createStylesHook } from '../theme/theme';
import { type ColorName, RADIUS, SIZE } from '../theme/tokens';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon icon={icon} color={isDisabled ? 'textDisabled' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZE.minTouchTarget,
    height: SIZE.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { borderRadius: RADIUS.control, backgroundColor: colors.controlFill },
}));
