import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { type ColorName, SIZE, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

type TextButtonProps = {
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function TextButton({
  label,
  onPress,
  color = 'accent',
  isDisabled = false,
  accessibilityLabel,
}: TextButtonProps) {
  const { runAction } = usePendingAction(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={runAction}
      style={styles.button}
    >
      <Text
        weight="500"
        color={isDisabled ? 'textDisabled' : color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.minTouchTarget,
    minHeight: SIZE.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
