import { createFrameStream } from '../../src/sync/channel/frameStream';
import { openingMessageSchema, receivePlainMessage } from '../../src/sync/channel/messages';
import {
  createPeerSyncTransport,
  serveSyncRequests,
} from '../../src/sync/session/peerSyncTransport';
import { acceptSyncChannel, openSyncChannel } from '../../src/sync/session/syncHandshake';
import { createSyncResponder } from '../../src/sync/syncEngine';
import { catchSyncError } from '../../src/sync/syncError';
import { nodeRandom } from './testRepository';

const PAIRING_KEY = new Uint8Array(32).fill(7);

function createHandshakeInput(credentials) {
  return { credentials, random: nodeRandom, hello: { schemaVersion: 1, address: null } };
}

/** Serves one sync for `replica` as the pairing's host, closes `connection` and returns a `Result`. */
export async function serveConnection(connection, replica) {
  const result = await catchSyncError(async () => {
    const stream = createFrameStream(connection);
    const { publicKey } = await receivePlainMessage(stream, openingMessageSchema);
    const input = createHandshakeInput({ key: PAIRING_KEY, role: 'host' });
    const { channel } = await acceptSyncChannel(stream, publicKey, input);
    await serveSyncRequests(channel, createSyncResponder(replica));
  });
  connection.close();
  return result;
}

export async function openPeerTransport(connection, { key = PAIRING_KEY, role = 'guest' } = {}) {
  const input = createHandshakeInput({ key, role });
  const { channel } = await openSyncChannel(createFrameStream(connection), input);
  return createPeerSyncTransport(channel);
}
