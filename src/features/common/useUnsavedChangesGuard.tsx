import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardChangesSheet } from '../../ui/sheets/ConfirmSheet';
import { useStackNavigation } from './routes';

/**
 * Asks before the screen closes while `isDirty`, whether by button, swipe, Android back or a
 * selection in the tablet's list. Render `discardSheet`, and call `allowLeaving` after a save.
 */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  const discardSheet = blockedAction && (
    <DiscardChangesSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, allowLeaving };
}
