import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ListRow, type ListRowProps } from '../content/ListRow';
import { createStylesHook } from '../theme/theme';
import { COLORS, DURATION_MS, RADIUS } from '../theme/tokens';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row toggles, which makes a larger target for a gloved finger than the switch alone. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  // Unlike `withTiming`, a CSS transition ignores the system's reduced motion setting.
  const transition = { transitionDuration: useReducedMotion() ? 0 : DURATION_MS.toggle };
  const indicator = (
    <Animated.View style={[styles.track, value && styles.activeTrack, transition]}>
      <Animated.View style={[styles.thumb, value && styles.activeThumb, transition]} />
    </Animated.View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 51,
    padding: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: RADIUS.full,
    backgroundColor: COLORS.light.surface,
    transform: [{ translateX: 0 }],
  },
  activeThumb: { transform: [{ translateX: 20 }] },
}));
