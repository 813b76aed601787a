import { createEmitter } from '../domain/emitter';
import type { PeerAddress } from '../services/PeerLink';
import type { PairingOffer } from './pairing/pairingCode';
import type { SyncErrorCode } from './syncError';

export type SyncProgress = {
  direction: 'receiving' | 'sending';
  transferredCount: number;
  totalCount: number;
};

/** What sync is doing on a paired device. */
type SyncActivity =
  | { type: 'connecting' }
  | { type: 'syncing'; progress: SyncProgress }
  | { type: 'completed' }
  | { type: 'paused'; errorCode: SyncErrorCode };

/** State that lasts only while the app runs. */
export type SyncState = {
  activity: SyncActivity;
  pendingChangeCount: number;
  isPermissionDenied: boolean;
  hasNetworkFailed: boolean;
  serviceNames: string[];
  localAddress: PeerAddress | null;
  offer: PairingOffer | null;
};

export type SyncStateStore = ReturnType<typeof createSyncStateStore>;

export function createSyncStateStore() {
  const { subscribe, notifyListeners } = createEmitter();
  let state: SyncState = {
    activity: { type: 'connecting' },
    pendingChangeCount: 0,
    isPermissionDenied: false,
    hasNetworkFailed: false,
    serviceNames: [],
    localAddress: null,
    offer: null,
  };

  function updateState(changes: Partial<SyncState>): void {
    state = { ...state, ...changes };
    notifyListeners();
  }

  return { getState: () => state, updateState, subscribe };
}
