import type { PeerConnection, PeerEndpoint, PeerLink } from '../../services/PeerLink';
import { createFrameStream, type FrameStream } from '../channel/frameStream';
import { withTimeout } from '../channel/withTimeout';
import type { SyncStateStore } from '../syncState';
import { DEFAULT_PORT } from './peerAddress';

const CONNECT_TIMEOUT_MS = 6000;
const MAX_INCOMING_CONNECTION_COUNT = 8;

export type PeerNetwork = ReturnType<typeof createPeerNetwork>;

/** Owns the lifetime of `peerLink` and its connections, and copies what it reports to `state`. */
export function createPeerNetwork(
  peerLink: PeerLink,
  state: SyncStateStore,
  serveConnection: (stream: FrameStream) => Promise<void>,
) {
  let listeningPort: Promise<number> | null = null;
  let isAdvertising = false;
  let incomingConnectionCount = 0;

  async function acceptConnection(connection: PeerConnection): Promise<void> {
    if (incomingConnectionCount < MAX_INCOMING_CONNECTION_COUNT) {
      incomingConnectionCount += 1;
      // Anyone on the network can connect, so a failure here is not reported to the user.
      await Promise.allSettled([serveConnection(createFrameStream(connection))]);
      incomingConnectionCount -= 1;
    }
    connection.close();
  }

  function stop(): void {
    if (!listeningPort) return;
    listeningPort = null;
    isAdvertising = false;
    void peerLink.stop();
    state.updateState({ serviceNames: [], localAddress: null });
  }

  function stopAfterFailure(): void {
    stop();
    state.updateState({ hasNetworkFailed: true });
  }

  /** Starts listening and discovery unless they are running. */
  async function start(): Promise<void> {
    state.updateState({ hasNetworkFailed: false });
    listeningPort ??= peerLink.start(DEFAULT_PORT, {
      onConnection: (connection) => void acceptConnection(connection),
      onServicesChange: (serviceNames) => state.updateState({ serviceNames }),
      onPermissionChange: (isPermissionDenied) => state.updateState({ isPermissionDenied }),
      onFailure: stopAfterFailure,
    });
    const pendingPort = listeningPort;
    try {
      await withTimeout(pendingPort, CONNECT_TIMEOUT_MS);
    } catch (error) {
      // `stop` also rejects a pending start, and a newer one may be running by now.
      if (listeningPort === pendingPort) stopAfterFailure();
      throw error;
    }
    await refreshLocalAddress();
  }

  async function advertise(serviceName: string): Promise<void> {
    await start();
    await peerLink.advertise(serviceName);
    isAdvertising = listeningPort !== null;
  }

  async function refreshLocalAddress(): Promise<void> {
    const [host, port] = await Promise.all([peerLink.getLocalHost(), listeningPort]);
    state.updateState({ localAddress: host === null || port === null ? null : { host, port } });
  }

  /** Runs `task` on a new connection, and closes it afterwards. */
  async function runConnection<Value>(
    endpoint: PeerEndpoint,
    task: (stream: FrameStream) => Promise<Value>,
  ): Promise<Value> {
    const pendingConnection = peerLink.connect(endpoint);
    try {
      const connection = await withTimeout(pendingConnection, CONNECT_TIMEOUT_MS);
      return await task(createFrameStream(connection));
    } finally {
      // This also closes a connection that opens after the timeout.
      void Promise.allSettled([pendingConnection.then((connection) => connection.close())]);
    }
  }

  return {
    start,
    stop,
    advertise,
    isAdvertising: () => isAdvertising,
    refreshLocalAddress,
    runConnection,
  };
}
