import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { purgeExpiredItems } from '../../../data/commands/trash';
import { useRepository } from '../../../data/hooks';
import type { RecordType } from '../../../data/records/recordSchemas';
import type { Repository } from '../../../data/repository';
import { listOverdrawnSamples } from '../../../data/sync/listOverdrawnSamples';
import { purgeExpiredEdits } from '../../../data/sync/overwrittenEditRows';
import { useServices } from '../../../services/Services';
import { SyncControllerContext } from '../../../sync/hooks';
import { createSyncController } from '../../../sync/syncController';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { formatOverdrawnTitle } from './OverdrawnSamplesBanner';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS reports `inactive` while it asks for the local-network permission; that is the foreground. */
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

async function findStockWarning(repository: Repository, receivedTypes: ReadonlySet<RecordType>) {
  if (!receivedTypes.has('rtConfirmation') && !receivedTypes.has('rnaSample')) return null;
  const samples = await listOverdrawnSamples(repository);
  if (!samples.ok || samples.value.length === 0) return null;
  return `${formatOverdrawnTitle(samples.value)} after syncing. See Settings.`;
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
      async onSyncCompleted(receivedTypes) {
        await purgeExpiredItems(repository);
        const message = await findStockWarning(repository, receivedTypes);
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
