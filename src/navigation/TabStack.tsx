import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, createElement } from 'react';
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
import type { Tab } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

// `DETAIL_SCREENS` has checked each component against its route; `Object.entries` loses that link.
const SCREEN_ENTRIES = Object.entries(DETAIL_SCREENS) as [DetailRouteName, () => ComponentType][];

/**
 * One tab's stack. On a phone its root screen is the list. On a tablet the list moves to a pane
 * beside the stack. The stack stays mounted in both layouts, so resizing keeps typed values.
 */
export function TabStack({ tab }: { tab: Tab }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const list = createElement(tab.getList());
  const placeholder = (
    <Screen>
      <EmptyState {...tab.placeholder} />
    </Screen>
  );
  return (
    <Stack.Navigator
      initialRouteName="TabRoot"
      screenOptions={{ headerShown: false, animation: isTablet ? 'none' : 'default' }}
      screenLayout={({ route, children }) => (
        <StackScreenProvider routeKey={route.key}>{children}</StackScreenProvider>
      )}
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
