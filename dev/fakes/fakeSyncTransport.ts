import { createSyncResponder, type Replica } from '../../src/sync/syncEngine';
import { SyncError } from '../../src/sync/syncError';
import type { SyncTransport } from '../../src/sync/SyncTransport';

/**
 * Calls `peer` directly, without a network or encryption. The link drops after `maxMessageCount`
 * messages, where a request and its response count as two.
 */
export function createFakeSyncTransport(peer: Replica, maxMessageCount = Infinity): SyncTransport {
  const responder = createSyncResponder(peer);
  let messageCount = 0;

  function deliverMessage(): void {
    messageCount += 1;
    if (messageCount > maxMessageCount) throw new SyncError('unreachable');
  }

  async function sendRequest<Value>(handleRequest: () => Promise<Value>): Promise<Value> {
    deliverMessage();
    const response = await handleRequest().catch((error: unknown) => {
      throw new SyncError('peerStorageFailed', error);
    });
    deliverMessage();
    return response;
  }

  return {
    fetchChanges: (changeToken) => sendRequest(() => responder.fetchChanges(changeToken)),
    pushChanges: (page) => sendRequest(() => responder.pushChanges(page)),
  };
}
