import type { Repository } from '../data/repository';
import { applyChangePage } from '../data/sync/applyChangePage';
import type { ChangePage } from '../data/sync/changePage';
import { completeSync } from '../data/sync/completeSync';
import { readChangePage } from '../data/sync/readChangePage';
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
};

async function readPage(replica: Replica, changeToken: string): Promise<ChangePage> {
  const { repository, random } = replica;
  const page = await unwrapStorageResult(readChangePage(repository, random, changeToken));
  replica.onPage?.(page, 'sending');
  return page;
}

async function applyPage(replica: Replica, page: ChangePage): Promise<void> {
  await unwrapStorageResult(applyChangePage(replica.repository, page, replica.clock.getTimeMs()));
  replica.onPage?.(page, 'receiving');
}

function recordCompletion({ repository, clock }: Replica): Promise<void> {
  return unwrapStorageResult(completeSync(repository, clock.getTimeMs()));
}

/**
 * Fetches all the other device's changes, then pushes all of this device's. After a failure, the
 * next call continues from the last committed page. A replica takes part in one sync at a time.
 */
export async function runSync(replica: Replica, transport: SyncTransport): Promise<void> {
  let page: ChangePage;
  do {
    page = await transport.fetchChanges(replica.repository.store.getLocalValue('peerChangeToken'));
    await applyPage(replica, page);
  } while (page.rows.length > 0);

  let changeToken = page.acknowledgedToken;
  do {
    page = await readPage(replica, changeToken);
    await transport.pushChanges(page);
    changeToken = page.changeToken;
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
