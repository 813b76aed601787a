import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/content/Icon';
import { Text } from '../ui/content/Text';
import { Touchable } from '../ui/controls/Touchable';
import { useIsTablet } from '../ui/layout/pane';
import { createStylesHook } from '../ui/theme/theme';
import { SIZE, SPACING } from '../ui/theme/tokens';
import { TAB_NAMES, TABS } from './tabs';

type TabButtonProps = {
  role: 'tab' | 'button';
  label: string;
  icon: LucideIcon;
  isSelected?: boolean;
  onPress: () => void;
};

function TabButton({ role, label, icon, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isTablet ? styles.railButton : styles.barButton]}
    >
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} />
      </View>
      <Text
        variant="caption"
        color={color}
        weight={isSelected ? '600' : '500'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A bottom bar on a phone, where pushed screens hide it, and a rail on a tablet. */
export function TabBar({ state, navigation, isHidden }: BottomTabBarProps & { isHidden: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const currentTab = state.routes[state.index];
  if (!currentTab) return null;

  const tabButtons = TAB_NAMES.map((name) => (
    <TabButton
      key={name}
      role="tab"
      label={name}
      icon={TABS[name].icon}
      isSelected={name === currentTab.name}
      onPress={() => navigation.navigate(name)}
    />
  ));

  if (isTablet) {
    const insetStyle = {
      width: SIZE.navigationRailWidth + insets.left,
      paddingLeft: insets.left,
      paddingTop: insets.top + SPACING.md,
      paddingBottom: insets.bottom + SPACING.sm,
    };
    return (
      <View style={[styles.rail, insetStyle]}>
        <View role="tablist">{tabButtons}</View>
        <TabButton
          role="button"
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate(currentTab.name, { screen: 'Settings', pop: true })}
        />
      </View>
    );
  }

  const hasPushedScreen = (currentTab.state?.routes.length ?? 1) > 1;
  if (isHidden || hasPushedScreen) return null;
  const insetStyle = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, insetStyle]}>
      {tabButtons}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  rail: {
    justifyContent: 'space-between',
    borderRightWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  button: { alignItems: 'center', gap: SPACING.xxs },
  barButton: { flex: 1, paddingVertical: 7 },
  railButton: { paddingVertical: 10 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedIndicator: { backgroundColor: colors.accentSubtle },
}));
