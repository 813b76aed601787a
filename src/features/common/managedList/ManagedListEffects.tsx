import { useEffect } from 'react';
import { useIsPaneFocused } from '../../../ui/layout/pane';
import { useAndroidBackButton } from '../../../ui/layout/useAndroidBackButton';
import { useListNavigation } from '../listNavigation';
import type { ManagedListState } from './useManagedList';

/**
 * Hides the tab bar and handles Android's back button while `list` is being edited. It is a
 * component, so that a change of focus does not re-render the list.
 */
export function ManagedListEffects({ list }: { list: ManagedListState }) {
  const { setTabBarHidden } = useListNavigation();
  const isFocused = useIsPaneFocused();
  const isEditing = isFocused && list.mode !== 'browse';

  useEffect(() => {
    if (!isEditing) return;
    setTabBarHidden(true);
    return () => setTabBarHidden(false);
  }, [isEditing, setTabBarHidden]);

  useAndroidBackButton(() => list.setIsArchiveOpen(false), isFocused && list.isArchiveOpen);
  useAndroidBackButton(list.finishEditing, isEditing);
  return null;
}
