import type { PeerLink } from '../../src/services/PeerLink';
import { createMemoryNetwork } from '../fakes/memoryNetwork';
import { openSimulatedDevice } from './simulatedDevice';

export type Simulation = ReturnType<typeof createSimulation>;

/** An in-memory network. Its second device starts when the app first uses `previewPeerLink`. */
export function createSimulation() {
  const network = createMemoryNetwork();
  const peerLink = network.createPeerLink('192.0.2.1');
  let reportFirstUse = () => {};
  const firstUse = new Promise<void>((resolve) => (reportFirstUse = resolve));
  const previewPeerLink: PeerLink = {
    ...peerLink,
    start(preferredPort, listener) {
      reportFirstUse();
      return peerLink.start(preferredPort, listener);
    },
  };
  const device = firstUse.then(() => openSimulatedDevice(network.createPeerLink('192.0.2.2')));
  return { network, previewPeerLink, device };
}
