import { countPendingChanges } from '../data/sync/countPendingChanges';
import type { SyncContext } from './syncContext';

/**
 * Keeps `pendingChangeCount` current, and calls `onIncrease` when a change joins the queue. Returns
 * the function that stops it.
 */
export function watchPendingChanges({ repository, state }: SyncContext, onIncrease: () => void) {
  async function refreshCount(): Promise<void> {
    const result = await countPendingChanges(repository);
    const previousCount = state.getState().pendingChangeCount;
    if (!result.ok || result.value === previousCount) return;
    state.updateState({ pendingChangeCount: result.value });
    if (result.value > previousCount) onIncrease();
  }

  void refreshCount();
  return repository.store.subscribe(() => void refreshCount());
}

/** Calls `onFound` with each service that appears. Returns the function that stops it. */
export function watchServices({ state }: SyncContext, onFound: (serviceName: string) => void) {
  let knownNames = new Set<string>();
  return state.subscribe(() => {
    const { serviceNames } = state.getState();
    const newNames = serviceNames.filter((serviceName) => !knownNames.has(serviceName));
    knownNames = new Set(serviceNames);
    newNames.forEach(onFound);
  });
}
