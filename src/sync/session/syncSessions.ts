import { saveLocalValue } from '../../data/commands/saveLocalValue';
import type { RecordType } from '../../data/records/recordSchemas';
import type { RecordReference } from '../../data/sync/recordReference';
import type { PeerEndpoint } from '../../services/PeerLink';
import type { FrameStream } from '../channel/frameStream';
import type { Credentials } from '../channel/secureChannel';
import { withTimeout } from '../channel/withTimeout';
import { isPeerServiceName } from '../network/serviceNames';
import type { SyncContext } from '../syncContext';
import { createSyncResponder, type Replica, runSync } from '../syncEngine';
import { catchSyncError, SyncError } from '../syncError';
import {
  cancelSync,
  createPeerSyncTransport,
  refuseSyncRequests,
  serveSyncRequests,
} from './peerSyncTransport';
import {
  acceptSyncChannel,
  type AuthenticatedPeer,
  openSyncChannel,
  type SyncHandshakeInput,
} from './syncHandshake';

const UNPAIRING_TIMEOUT_MS = 2000;

export type CompletedSync = {
  startedAt: number;
  receivedTypes: ReadonlySet<RecordType>;
  recoveredItems: readonly RecordReference[];
};
export type SyncCompletionListener = (sync: CompletedSync) => void;

/** Returns a replica that reports its progress to `state` and collects a `CompletedSync`. */
function createObservedReplica({ repository, clock, random, state }: SyncContext) {
  const receivedTypes = new Set<RecordType>();
  const recoveredItems: RecordReference[] = [];
  const transferredCounts = { receiving: 0, sending: 0 };
  const onPage: Replica['onPage'] = ({ rows, remainingCount }, direction) => {
    if (rows.length === 0) return;
    if (direction === 'receiving') rows.forEach((row) => receivedTypes.add(row.type));
    transferredCounts[direction] += rows.length;
    const transferredCount = transferredCounts[direction];
    const progress = { direction, transferredCount, totalCount: transferredCount + remainingCount };
    state.updateState({ activity: { type: 'syncing', progress } });
  };
  const onItemRecovered = (item: RecordReference) => recoveredItems.push(item);
  const sync: CompletedSync = { startedAt: clock.getTimeMs(), receivedTypes, recoveredItems };
  return { replica: { repository, clock, random, onPage, onItemRecovered }, sync };
}

async function acceptHello(
  { repository, schemaVersion }: SyncContext,
  { hello }: AuthenticatedPeer,
) {
  if (hello.schemaVersion < schemaVersion) throw new SyncError('peerNeedsUpdate');
  if (hello.schemaVersion > schemaVersion) throw new SyncError('deviceNeedsUpdate');
  // A failure here recurs with the first page, where both devices learn of it.
  if (hello.address) await saveLocalValue(repository, 'peerAddress', hello.address);
}

function listPeerEndpoints({ repository, state }: SyncContext, credentials: Credentials) {
  const endpoints: PeerEndpoint[] = state
    .getState()
    .serviceNames.filter((serviceName) => isPeerServiceName(serviceName, credentials))
    .map((serviceName) => ({ serviceName }));
  const address = repository.store.getLocalValue('peerAddress');
  return address ? [...endpoints, address] : endpoints;
}

function createHandshakeInput(context: SyncContext, credentials: Credentials): SyncHandshakeInput {
  const { random, schemaVersion, state } = context;
  return { credentials, random, hello: { schemaVersion, address: state.getState().localAddress } };
}

/** Runs syncs with the paired device, one at a time, whichever device has opened the connection. */
export function createSyncSessions(context: SyncContext, onCompleted?: SyncCompletionListener) {
  const { network, state } = context;
  let isSessionActive = false;
  let startedSessionCount = 0;

  /** Reports the outcome to `state`, and resolves with true after a complete sync. */
  async function runSession(
    peer: AuthenticatedPeer,
    transfer: (replica: Replica) => Promise<void>,
  ) {
    const { replica, sync } = createObservedReplica(context);
    isSessionActive = true;
    startedSessionCount += 1;
    const result = await catchSyncError(async () => {
      await acceptHello(context, peer);
      await transfer(replica);
    });
    isSessionActive = false;
    if (result.ok) {
      state.updateState({ activity: { type: 'completed' } });
      onCompleted?.(sync);
    } else if (result.error.code !== 'busy') {
      state.updateState({ activity: { type: 'paused', errorCode: result.error.code } });
    }
    return result.ok;
  }

  async function syncOverStream(stream: FrameStream, credentials: Credentials): Promise<boolean> {
    const peer = await openSyncChannel(stream, createHandshakeInput(context, credentials));
    const transport = createPeerSyncTransport(peer.channel);
    if (!isSessionActive) return runSession(peer, (replica) => runSync(replica, transport));
    await cancelSync(peer.channel);
    return false;
  }

  /** Resolves with true after a complete sync. Rejects if no endpoint leads to the peer. */
  async function initiateSync(credentials: Credentials): Promise<boolean> {
    if (isSessionActive) return false;
    const previousSessionCount = startedSessionCount;
    for (const endpoint of listPeerEndpoints(context, credentials)) {
      const result = await catchSyncError(() =>
        network.runConnection(endpoint, (stream) => syncOverStream(stream, credentials)),
      );
      if (result.ok) return result.value;
      const hasPeerConnected = startedSessionCount > previousSessionCount;
      if (hasPeerConnected) return false;
    }
    throw new SyncError('unreachable');
  }

  /** Serves a sync, or resolves with `unpaired` if the peer has connected to end the pairing. */
  async function servePeer(
    stream: FrameStream,
    peerPublicKey: Uint8Array,
    credentials: Credentials,
  ) {
    const input = createHandshakeInput(context, credentials);
    const peer = await acceptSyncChannel(stream, peerPublicKey, input);
    if (peer.hello.isUnpairing) return 'unpaired';
    const transfer = (replica: Replica) =>
      serveSyncRequests(peer.channel, createSyncResponder(replica));
    await (isSessionActive ? refuseSyncRequests(peer.channel) : runSession(peer, transfer));
    return 'served';
  }

  return { initiateSync, servePeer };
}

/** Tells the peer that the pairing has ended, if it can be reached. Never rejects. */
export async function sendUnpairingNotice(
  context: SyncContext,
  credentials: Credentials,
): Promise<void> {
  const input = createHandshakeInput(context, credentials);
  const sendNotice = (stream: FrameStream) =>
    openSyncChannel(stream, { ...input, hello: { ...input.hello, isUnpairing: true } });
  const attempts = listPeerEndpoints(context, credentials).map((endpoint) =>
    withTimeout(context.network.runConnection(endpoint, sendNotice), UNPAIRING_TIMEOUT_MS),
  );
  await Promise.allSettled(attempts);
}
