import type { Repository } from '../data/repository';
import type { PeerLink } from '../services/PeerLink';
import type { SecureStore } from '../services/SecureStore';
import type { Services } from '../services/Services';
import type { PeerNetwork } from './network/peerNetwork';
import type { SyncStateStore } from './syncState';

export type SyncServices = Pick<Services, 'clock' | 'random'> & {
  peerLink: PeerLink;
  secureStore: SecureStore;
};

/** What the parts of one sync controller share. */
export type SyncContext = SyncServices & {
  repository: Repository;
  state: SyncStateStore;
  network: PeerNetwork;
};
