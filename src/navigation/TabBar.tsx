import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getElement } from '../domain/collections';
import { Icon } from '../ui/content/Icon';
import { Text } from '../ui/content/Text';
import { Touchable } from '../ui/controls/Touchable';
import { useIsTablet } from '../ui/layout/pane';
import { createStylesHook } from '../ui/theme/theme';
import { SIZE, SPACING } from '../ui/theme/tokens';
import { TAB_NAMES, type TabName, TABS } from './tabs';

type TabSelection = { selectedTabName: string; onSelect: (name: TabName) => void };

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

function TabButtons({ selectedTabName, onSelect }: TabSelection) {
  return TAB_NAMES.map((name) => (
    <TabButton
      key={name}
      role="tab"
      label={name}
      icon={TABS[name].icon}
      isSelected={name === selectedTabName}
      onPress={() => onSelect(name)}
    />
  ));
}

/** A phone's tabs. */
export function BottomTabBar(props: TabSelection) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const insetStyle = { paddingLeft: left, paddingRight: right, paddingBottom: bottom };
  return (
    <View role="tablist" style={[styles.bar, insetStyle]}>
      <TabButtons {...props} />
    </View>
  );
}

/** A tablet's tabs. */
export function NavigationRail({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const selectedTabName = getElement(state.routeNames, state.index);
  const insetStyle = {
    width: SIZE.navigationRailWidth + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.sm,
  };
  return (
    <View style={[styles.rail, insetStyle]}>
      <View role="tablist">
        <TabButtons
          selectedTabName={selectedTabName}
          onSelect={(name) => navigation.navigate(name)}
        />
      </View>
      <TabButton
        role="button"
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate(selectedTabName, { screen: 'Settings', pop: true })}
      />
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
