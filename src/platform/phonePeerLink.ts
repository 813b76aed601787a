import { getPeerLinkModule } from '../../modules/peer-link';
import type { PeerConnection, PeerLink } from '../services/PeerLink';

function createConnection(connectionId: number): PeerConnection {
  return {
    send: (bytes) => getPeerLinkModule().send(connectionId, bytes),
    receive: () => getPeerLinkModule().receive(connectionId),
    close: () => void getPeerLinkModule().close(connectionId),
  };
}

export function createPhonePeerLink(): PeerLink {
  let subscriptions: { remove(): void }[] = [];

  function removeSubscriptions(): void {
    for (const subscription of subscriptions) subscription.remove();
    subscriptions = [];
  }

  return {
    start(preferredPort, listener) {
      const nativeModule = getPeerLinkModule();
      removeSubscriptions();
      subscriptions = [
        nativeModule.addListener('onConnection', ({ connectionId }) =>
          listener.onConnection(createConnection(connectionId)),
        ),
        nativeModule.addListener('onServicesChange', ({ serviceNames }) =>
          listener.onServicesChange(serviceNames),
        ),
        nativeModule.addListener('onPermissionChange', ({ isDenied }) =>
          listener.onPermissionChange(isDenied),
        ),
        nativeModule.addListener('onFailure', () => listener.onFailure()),
      ];
      return nativeModule.start(preferredPort);
    },
    advertise: (serviceName) => getPeerLinkModule().advertise(serviceName),
    stop() {
      removeSubscriptions();
      return getPeerLinkModule().stop();
    },
    async connect(endpoint) {
      const connectionId = await ('serviceName' in endpoint
        ? getPeerLinkModule().connectToService(endpoint.serviceName)
        : getPeerLinkModule().connectToAddress(endpoint.host, endpoint.port));
      return createConnection(connectionId);
    },
    getLocalHost: async () => (await getPeerLinkModule().getLocalHost()) ?? null,
  };
}
