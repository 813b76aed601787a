import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isBackupFileName } from '../data/backup/backupFileName';
import { useServices } from '../services/Services';
import { useIsTablet } from '../ui/layout/pane';
import { useTheme } from '../ui/theme/theme';
import { COLORS } from '../ui/theme/tokens';
import { NavigationRail } from './TabBar';
import { TAB_NAMES, type TabParams } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParams>();

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

export function AppNavigator({ initialState }: { initialState?: InitialState }) {
  const { files } = useServices();
  const { scheme } = useTheme();
  const isTablet = useIsTablet();
  const navigationRef = useNavigationContainerRef<TabParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return files.subscribeToOpenedFiles((file) => {
      const routeName = isBackupFileName(file.name) ? 'RestoreBackup' : 'ResultImport';
      navigationRef.dispatch(StackActions.push(routeName, { file }));
    });
  }, [isReady, files, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={NAVIGATION_THEMES[scheme]}
      direction="ltr"
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
        tabBar={(props) => isTablet && <NavigationRail {...props} />}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
