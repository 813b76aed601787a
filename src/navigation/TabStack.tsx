import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, createElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { StackParams } from '../features/common/routes';
import { EmptyState } from '../ui/feedback/EmptyState';
import { useIsTablet } from '../ui/layout/pane';
import { Screen } from '../ui/layout/Screen';
import { createStylesHook } from '../ui/theme/theme';
import { SIZE } from '../ui/theme/tokens';
import { ListPaneContent } from './ListPaneContent';
import { ListPaneProvider, StackScreenProvider } from './PaneProviders';
import { DETAIL_SCREENS, type DetailRouteName } from './screens';
import { BottomTabBar } from './TabBar';
import { type TabParams, TABS } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

// Since iOS 26 a swipe anywhere on a screen goes back by default, also a drag across a plate.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// `DETAIL_SCREENS` has checked each component against its route; `Object.entries` loses that link.
const SCREEN_ENTRIES = Object.entries(DETAIL_SCREENS) as [DetailRouteName, () => ComponentType][];

/**
 * One tab's stack. On a phone its root screen is the list. On a tablet the list moves to a pane
 * beside the stack. The stack stays mounted in both layouts, so resizing keeps typed values.
 */
export function TabStack(props: BottomTabScreenProps<TabParams>) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const [isTabBarHidden, setTabBarHidden] = useState(false);
  const tabName = props.route.name;
  const tab = TABS[tabName];
  const tabBar = (
    <BottomTabBar selectedTabName={tabName} onSelect={(name) => props.navigation.navigate(name)} />
  );
  const list = useMemo(() => createElement(tab.getList()), [tab]);
  const placeholder = (
    <Screen>
      <EmptyState {...tab.placeholder} />
    </Screen>
  );
  return (
    <Stack.Navigator
      initialRouteName="TabRoot"
      screenOptions={{ ...SCREEN_OPTIONS, animation: isTablet ? 'none' : 'default' }}
      screenLayout={({ route, children }) => {
        // The bar is part of the root screen, so that a transition changes no screen's height.
        const hasTabBar = route.name === 'TabRoot' && !isTablet && !isTabBarHidden;
        return (
          <>
            <StackScreenProvider
              routeKey={route.key}
              isAboveTabBar={hasTabBar}
              setTabBarHidden={setTabBarHidden}
            >
              {children}
            </StackScreenProvider>
            {hasTabBar && tabBar}
          </>
        );
      }}
      layout={({ state, navigation, children }) => (
        <View style={styles.splitView}>
          {isTablet && (
            <View style={styles.listPane}>
              <ListPaneProvider
                stackState={state}
                dispatchToStack={(action) => navigation.dispatch(action)}
              >
                <ListPaneContent stackState={state} list={list} />
              </ListPaneProvider>
            </View>
          )}
          <View style={styles.detailPane}>{children}</View>
        </View>
      )}
    >
      <Stack.Screen name="TabRoot">{() => (isTablet ? placeholder : list)}</Stack.Screen>
      {SCREEN_ENTRIES.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}

const useStyles = createStylesHook((colors) => ({
  splitView: { flex: 1, flexDirection: 'row' },
  listPane: { width: SIZE.listPaneWidth, borderRightWidth: 1, borderColor: colors.separator },
  detailPane: { flex: 1 },
}));
