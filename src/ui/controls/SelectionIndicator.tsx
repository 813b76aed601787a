import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { createStylesHook } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

export const SELECTION_INDICATOR_SIZE = 26;

type SelectionIndicatorProps = { isChecked: boolean; kind?: 'checkbox' | 'radio' };

/** The circle of a checkbox or radio button. The surrounding row is the control. */
export function SelectionIndicator({ isChecked, kind = 'checkbox' }: SelectionIndicatorProps) {
  const styles = useStyles();
  if (!isChecked) return <View style={[styles.circle, styles.unchecked]} />;
  return (
    <View style={[styles.circle, styles.checked]}>
      {kind === 'radio' ? (
        <View style={styles.dot} />
      ) : (
        <Icon icon={Check} color="onAccent" size={16} strokeWidth={3} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: SELECTION_INDICATOR_SIZE,
    height: SELECTION_INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  unchecked: { borderWidth: 1.5, borderColor: colors.controlBorder },
  checked: { backgroundColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.onAccent },
}));
