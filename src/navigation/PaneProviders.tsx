import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  useIsFocused,
  useNavigationState,
} from '@react-navigation/native';
import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { QueriesActiveContext } from '../data/hooks';
import { type ListNavigation, ListNavigationContext } from '../features/common/listNavigation';
import { useStackNavigation } from '../features/common/routes';
import { ErrorBoundary } from '../ui/feedback/ErrorBoundary';
import { DEFAULT_PANE_STATE, PaneContext, type PaneState, useIsTablet } from '../ui/layout/pane';

type TabBarVisibility = { isTabBarHidden: boolean; setTabBarHidden: (isHidden: boolean) => void };

export const TabBarVisibilityContext = createContext<TabBarVisibility>({
  isTabBarHidden: false,
  setTabBarHidden: () => {},
});

type PaneProviderProps = { pane: PaneState; listNavigation: ListNavigation; children: ReactNode };

function PaneProvider({ pane, listNavigation, children }: PaneProviderProps) {
  return (
    <PaneContext value={pane}>
      <ListNavigationContext value={listNavigation}>
        <QueriesActiveContext value={pane.isFocused}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </QueriesActiveContext>
      </ListNavigationContext>
    </PaneContext>
  );
}

/** Provides the contexts of one screen in a stack. */
export function StackScreenProvider({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}) {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isTablet = useIsTablet();
  const { isTabBarHidden, setTabBarHidden } = useContext(TabBarVisibilityContext);
  const stackIndex = useNavigationState((state) =>
    state.routes.findIndex((route) => route.key === routeKey),
  );

  const pane = useMemo<PaneState>(
    () => ({
      isListPane: false,
      isFocused,
      isAboveTabBar: !isTablet && stackIndex === 0 && !isTabBarHidden,
      isDetailRoot: isTablet && stackIndex === 1,
      goBack: stackIndex === 0 ? null : () => navigation.goBack(),
    }),
    [isFocused, isTablet, stackIndex, isTabBarHidden, navigation],
  );
  const listNavigation = useMemo<ListNavigation>(
    () => ({
      openDetail: ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params)),
      isListPane: false,
      openItemIds: [],
      setTabBarHidden,
    }),
    [navigation, setTabBarHidden],
  );
  return (
    <PaneProvider pane={pane} listNavigation={listNavigation}>
      {children}
    </PaneProvider>
  );
}

type ListPaneProviderProps = {
  stackState: NavigationState;
  dispatchToStack: (
    action: NavigationAction | ((state: NavigationState) => NavigationAction),
  ) => void;
  children: ReactNode;
};

/** Provides the contexts of a tablet's list pane, which controls the stack beside it. */
export function ListPaneProvider({ stackState, dispatchToStack, children }: ListPaneProviderProps) {
  const isFocused = useIsFocused();
  const { setTabBarHidden } = useContext(TabBarVisibilityContext);
  const pane = useMemo(() => ({ ...DEFAULT_PANE_STATE, isListPane: true, isFocused }), [isFocused]);
  const listNavigation = useMemo<ListNavigation>(
    () => ({
      openDetail: (destination) =>
        dispatchToStack(({ routes }) =>
          CommonActions.reset({
            index: 1,
            routes: [{ key: routes[0]?.key, name: 'TabRoot' }, destination],
          }),
        ),
      isListPane: true,
      openItemIds: stackState.routes.flatMap((route) =>
        Object.values(route.params ?? {}).filter((value) => typeof value === 'string'),
      ),
      setTabBarHidden,
    }),
    [stackState, dispatchToStack, setTabBarHidden],
  );
  return (
    <PaneProvider pane={pane} listNavigation={listNavigation}>
      {children}
    </PaneProvider>
  );
}
