import { z } from 'zod';
import type { SecureChannel } from '../channel/secureChannel';
import { getSyncErrorCode, SyncError, type SyncErrorCode } from '../syncError';
import type { SyncTransport } from '../SyncTransport';
import { encodePage, pageSchema } from './pageCodec';

const requestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('fetch'), changeToken: z.string() }),
  z.object({ type: z.literal('push'), page: pageSchema }),
  z.object({ type: z.literal('cancel') }),
]);

const responseSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('page'), page: pageSchema }),
  z.object({ type: z.literal('committed') }),
  z.object({
    type: z.literal('error'),
    code: z.enum(['busy', 'peerStorageFailed', 'invalidMessage']),
  }),
]);

/** For each failure of the responder that the initiator is told about, the initiator's code. */
const REPORTED_ERROR_CODES: Partial<Record<SyncErrorCode, SyncErrorCode>> = {
  busy: 'busy',
  storageFailed: 'peerStorageFailed',
  invalidMessage: 'invalidMessage',
};

/** Sends the two calls over `channel` to the other device's `serveSyncRequests`. */
export function createPeerSyncTransport(channel: SecureChannel): SyncTransport {
  async function sendRequest(request: z.input<typeof requestSchema>) {
    await channel.sendMessage(request);
    const response = await channel.receiveMessage(responseSchema);
    if (response.type === 'error') throw new SyncError(response.code);
    return response;
  }

  return {
    async fetchChanges(changeToken) {
      const response = await sendRequest({ type: 'fetch', changeToken });
      if (response.type !== 'page') throw new SyncError('invalidMessage');
      return response.page;
    },
    async pushChanges(page) {
      const response = await sendRequest({ type: 'push', page: encodePage(page) });
      if (response.type !== 'committed') throw new SyncError('invalidMessage');
    },
  };
}

/** Resolves with true after the push of an empty page, which is the last request of a sync. */
async function serveRequest(channel: SecureChannel, responder: SyncTransport): Promise<boolean> {
  const request = await channel.receiveMessage(requestSchema);
  if (request.type === 'cancel') throw new SyncError('busy');
  if (request.type === 'fetch') {
    const page = await responder.fetchChanges(request.changeToken);
    await channel.sendMessage({ type: 'page', page: encodePage(page) });
    return false;
  }
  await responder.pushChanges(request.page);
  await channel.sendMessage({ type: 'committed' });
  return request.page.rows.length === 0;
}

/** Passes the requests on `channel` to `responder` until the sync is complete. */
export async function serveSyncRequests(
  channel: SecureChannel,
  responder: SyncTransport,
): Promise<void> {
  try {
    let isComplete = false;
    while (!isComplete) isComplete = await serveRequest(channel, responder);
  } catch (error) {
    const code = REPORTED_ERROR_CODES[getSyncErrorCode(error)];
    if (code) await Promise.allSettled([channel.sendMessage({ type: 'error', code })]);
    throw error;
  }
}

/** Answers the first request on `channel` with `busy`, and rejects with that code. */
export function refuseSyncRequests(channel: SecureChannel): Promise<void> {
  const rejectCall = () => Promise.reject(new SyncError('busy'));
  return serveSyncRequests(channel, { fetchChanges: rejectCall, pushChanges: rejectCall });
}

/** Tells the responder that no request follows, because the initiator is in another sync. */
export function cancelSync(channel: SecureChannel): Promise<void> {
  return channel.sendMessage({ type: 'cancel' });
}
