import { createContext, useContext } from 'react';
import type { Destination } from './routes';

export type ListNavigation = {
  /** Replaces the detail pane on a tablet. Pushes the screen everywhere else. */
  openDetail: (destination: Destination) => void;
  /** True in the narrow list pane of a tablet. */
  isListPane: boolean;
  /** The ids in the parameters of the screens in the detail pane. Empty outside the list pane. */
  openItemIds: readonly string[];
  /** Closes the detail pane's screens from the first that shows one of `itemIds`. List pane only. */
  closeItems?: (itemIds: readonly string[]) => void;
  /** Hides the phone's tab bar while a selection toolbar replaces it. */
  setTabBarHidden: (isHidden: boolean) => void;
};

export const ListNavigationContext = createContext<ListNavigation | null>(null);

/** Navigation for a list, which on a tablet is rendered beside the stack instead of inside it. */
export function useListNavigation(): ListNavigation {
  const listNavigation = useContext(ListNavigationContext);
  if (!listNavigation)
    throw new Error('useListNavigation requires a ListNavigationContext provider');
  return listNavigation;
}
