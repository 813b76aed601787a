import { createContext, useContext, useSyncExternalStore } from 'react';
import type { SyncController } from './syncController';
import type { SyncState } from './syncState';

export const SyncControllerContext = createContext<SyncController | null>(null);

export function useSyncController(): SyncController {
  const controller = useContext(SyncControllerContext);
  if (!controller) throw new Error('useSyncController requires a SyncControllerContext provider');
  return controller;
}

export function useSyncState<Key extends keyof SyncState>(key: Key): SyncState[Key] {
  const { subscribe, getState } = useSyncController();
  return useSyncExternalStore(subscribe, () => getState()[key]);
}
