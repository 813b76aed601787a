import type { Repository } from '../data/repository';
import { applyChangePage } from '../data/sync/applyChangePage';
import type { ChangePage } from '../data/sync/changePage';
import { completeSync } from '../data/sync/completeSync';
import { readChangePage } from '../data/sync/readChangePage';
import type { RecordReference } from '../data/sync/recordReference';
import type { Clock } from '../services/Clock';
import type { Random } from '../services/Random';
import { unwrapStorageResult } from './syncError';
import type { SyncTransport } from './SyncTransport';

/** One device's side of a sync. */
export type Replica = {
  repository: Repository;
  clock: Clock;
  random: Random;
  /** Called with each page after it is committed, or read for sending. */
  onPage?: (page: ChangePage, direction: 'receiving' | 'sending') => void;
  /** Called with each item that the peer purged and that this device keeps in the trash. */
  onItemRecovered?: (item: RecordReference) => void;
};

async function readPage(replica: Replica, changeToken: string): Promise<ChangePage> {
  const { repository, random } = replica;
  const page = await unwrapStorageResult(readChangePage(repository, random, changeToken));
  replica.onPage?.(page, 'sending');
  return page;
}

async function applyPage(replica: Replica, page: ChangePage): Promise<void> {
  const { repository, clock } = replica;
  const recoveredItems = await unwrapStorageResult(
    applyChangePage(repository, page, clock.getTimeMs()),
  );
  replica.onPage?.(page, 'receiving');
  for (const item of recoveredItems) replica.onItemRecovered?.(item);
}

function recordCompletion({ repository, clock }: Replica): Promise<void> {
  return unwrapStorageResult(completeSync(repository, clock.getTimeMs()));
}

/** Returns the last of this device's tokens that the other device has committed. */
async function fetchAllChanges(replica: Replica, transport: SyncTransport): Promise<string> {
  let page: ChangePage;
  do {
    page = await transport.fetchChanges(replica.repository.store.getLocalValue('peerChangeToken'));
    await applyPage(replica, page);
  } while (page.rows.length > 0);
  return page.acknowledgedToken;
}

/**
 * Fetches all the other device's changes before each page that it pushes, so that a sync ends with
 * an empty page in each direction. After a failure, the next call continues from the last committed
 * page. A replica takes part in one sync at a time.
 */
export async function runSync(replica: Replica, transport: SyncTransport): Promise<void> {
  let page: ChangePage;
  do {
    const acknowledgedToken = await fetchAllChanges(replica, transport);
    page = await readPage(replica, acknowledgedToken);
    await transport.pushChanges(page);
  } while (page.rows.length > 0);
  await recordCompletion(replica);
}

/** Answers the calls that the other device's `runSync` makes. */
export function createSyncResponder(replica: Replica): SyncTransport {
  return {
    fetchChanges: (changeToken) => readPage(replica, changeToken),
    async pushChanges(page) {
      await applyPage(replica, page);
      if (page.rows.length === 0) await recordCompletion(replica);
    },
  };
}
