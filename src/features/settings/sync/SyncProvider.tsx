import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { purgeExpiredItems } from '../../../data/commands/purgeItems';
import { useRepository } from '../../../data/hooks';
import { purgeExpiredEdits } from '../../../data/sync/overwrittenEditRows';
import { useServices } from '../../../services/Services';
import { SyncControllerContext } from '../../../sync/hooks';
import { createSyncController } from '../../../sync/syncController';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { findSyncWarning } from './findSyncWarning';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS reports `inactive` while it asks for the local-network permission; that is the foreground. */
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/**
 * Runs sync while the app is in the foreground, and purges what has expired. A paired device purges
 * its trash only after a sync, because the peer may have restored or edited an item.
 */
export function SyncProvider({ children }: { children: ReactNode }) {
  const repository = useRepository();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const [controller] = useState(() =>
    createSyncController(repository, services, {
      async onSyncCompleted(sync) {
        await purgeExpiredItems(repository);
        const message = await findSyncWarning(repository, sync);
        if (message) showSnackbar({ message, isError: true });
      },
    }),
  );

  useEffect(() => {
    if (isInForeground) return controller.activate();
  }, [controller, isInForeground]);

  useEffect(() => {
    if (!isInForeground) return;
    void purgeExpiredEdits(repository, services.clock.getTimeMs());
    if (!repository.store.getLocalValue('pairedDevice')) void purgeExpiredItems(repository);
  }, [repository, services, isInForeground]);

  return <SyncControllerContext value={controller}>{children}</SyncControllerContext>;
}
