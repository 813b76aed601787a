import {
  CommonActions,
  StackActions,
  useIsFocused,
  useNavigationState,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { QueryPauseProvider } from '../data/QueryPauseProvider';
import { type ListNavigation, ListNavigationContext } from '../features/common/listNavigation';
import { useStackNavigation } from '../features/common/routes';
import { ErrorBoundary } from '../ui/feedback/ErrorBoundary';
import {
  DEFAULT_PANE_STATE,
  PaneContext,
  PaneFocusContext,
  type PaneState,
  useIsTablet,
} from '../ui/layout/pane';

type PaneProviderProps = { pane: PaneState; listNavigation: ListNavigation; children: ReactNode };

function PaneProvider({ pane, listNavigation, children }: PaneProviderProps) {
  const isFocused = useIsFocused();
  return (
    <PaneContext value={pane}>
      <ListNavigationContext value={listNavigation}>
        <PaneFocusContext value={isFocused}>
          <QueryPauseProvider isPaused={!isFocused}>
            <ErrorBoundary>{children}</ErrorBoundary>
          </QueryPauseProvider>
        </PaneFocusContext>
      </ListNavigationContext>
    </PaneContext>
  );
}

type StackScreenProviderProps = {
  routeKey: string;
  isAboveTabBar: boolean;
  setTabBarHidden: (isHidden: boolean) => void;
  children: ReactNode;
};

/** Provides the contexts of one screen in a stack. */
export function StackScreenProvider({
  routeKey,
  isAboveTabBar,
  setTabBarHidden,
  children,
}: StackScreenProviderProps) {
  const navigation = useStackNavigation();
  const isTablet = useIsTablet();
  const stackIndex = useNavigationState((state) =>
    state.routes.findIndex((route) => route.key === routeKey),
  );

  const pane = useMemo<PaneState>(
    () => ({
      isListPane: false,
      isAboveTabBar,
      isDetailRoot: isTablet && stackIndex === 1,
      goBack: stackIndex === 0 ? null : () => navigation.goBack(),
    }),
    [isTablet, stackIndex, isAboveTabBar, navigation],
  );
  const listNavigation = useMemo<ListNavigation>(
    () => ({
      openDetail: ({ name, params }) => {
        // The list's search field would keep the keyboard open over the next screen.
        Keyboard.dismiss();
        navigation.dispatch(CommonActions.navigate(name, params));
      },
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

const LIST_PANE_STATE = { ...DEFAULT_PANE_STATE, isListPane: true };

type ListPaneProviderProps = {
  stackState: NavigationState;
  dispatchToStack: (
    action: NavigationAction | ((state: NavigationState) => NavigationAction),
  ) => void;
  children: ReactNode;
};

function listItemIds(route: { params?: object }): string[] {
  return Object.values(route.params ?? {}).filter((value) => typeof value === 'string');
}

/** Provides the contexts of a tablet's list pane, which controls the stack beside it. */
export function ListPaneProvider({ stackState, dispatchToStack, children }: ListPaneProviderProps) {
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
      openItemIds: stackState.routes.flatMap(listItemIds),
      closeItems(itemIds) {
        const { routes } = stackState;
        const index = routes.findIndex((route) =>
          listItemIds(route).some((id) => itemIds.includes(id)),
        );
        if (index > 0) dispatchToStack(StackActions.pop(routes.length - index));
      },
      // The rail stays visible.
      setTabBarHidden: () => {},
    }),
    [stackState, dispatchToStack],
  );
  return (
    <PaneProvider pane={LIST_PANE_STATE} listNavigation={listNavigation}>
      {children}
    </PaneProvider>
  );
}
