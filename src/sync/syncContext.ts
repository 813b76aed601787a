import type { Repository } from '../data/repository';
import type { Services } from '../services/Services';
import type { PeerNetwork } from './network/peerNetwork';
import type { SyncStateStore } from './syncState';

export type SyncServices = Pick<Services, 'clock' | 'random' | 'peerLink' | 'secureStore'>;

/** What the parts of one sync controller share. */
export type SyncContext = SyncServices & {
  repository: Repository;
  schemaVersion: number;
  state: SyncStateStore;
  network: PeerNetwork;
};
