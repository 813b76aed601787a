import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../theme/tokens';

/** A phone in landscape is as wide as a tablet, but too low for a rail and two panes. */
const MIN_TABLET_HEIGHT = 500;
const MIN_WIDE_PANE_WIDTH = 640;

export type PaneState = {
  isListPane: boolean;
  /** The tab bar, not the screen, then covers the bottom safe area. */
  isAboveTabBar: boolean;
  /** True for the first screen of a tablet's detail pane, which shows no back arrow. */
  isDetailRoot: boolean;
  goBack: (() => void) | null;
};

export const DEFAULT_PANE_STATE: PaneState = {
  isListPane: false,
  isAboveTabBar: false,
  isDetailRoot: false,
  goBack: null,
};

export const PaneContext = createContext(DEFAULT_PANE_STATE);

/** Separate from `PaneContext`, so that covering a screen does not re-render its content. */
export const PaneFocusContext = createContext(true);

export function useIsPaneFocused(): boolean {
  return useContext(PaneFocusContext);
}

/** True for a phone in landscape, where the keyboard covers more than half of the window. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_TABLET_HEIGHT;
}

/** True if the window shows the rail, a list pane and a detail pane. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= SIZE.tabletBreakpoint && height >= MIN_TABLET_HEIGHT;
}

/** Describes the area that the current screen fills. `width` excludes the safe-area insets. */
export function usePane() {
  const state = useContext(PaneContext);
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - insets.left - insets.right;
  const sidebarWidth = isTablet ? SIZE.navigationRailWidth + SIZE.listPaneWidth : 0;
  const width = state.isListPane ? SIZE.listPaneWidth : safeWidth - sidebarWidth;
  return {
    ...state,
    isTablet,
    width,
    /** The horizontal padding of the pane's content. */
    margin: isTablet && !state.isListPane ? SPACING.xxl : SIZE.screenMargin,
    /** Wide enough for two columns: a tablet or a phone in landscape. */
    isWide: width >= MIN_WIDE_PANE_WIDTH,
    insets: {
      top: insets.top,
      left: isTablet ? 0 : insets.left,
      right: state.isListPane ? 0 : insets.right,
      bottom: state.isAboveTabBar ? 0 : insets.bottom,
    },
  };
}
