import type {
  PeerConnection,
  PeerEndpoint,
  PeerLink,
  PeerLinkListener,
} from '../../src/services/PeerLink';
import { createConnectionPair, type TrafficFilter } from './memoryConnection';

type NetworkConditions = {
  isOffline: boolean;
  isDiscoveryBlocked: boolean;
  isPermissionDenied: boolean;
  filterTraffic: TrafficFilter;
};

type StartedDevice = {
  host: string;
  port: number;
  serviceName: string | null;
  listener: PeerLinkListener;
  connections: PeerConnection[];
};

export type MemoryNetwork = ReturnType<typeof createMemoryNetwork>;

function hasEndpoint(device: StartedDevice, endpoint: PeerEndpoint): boolean {
  if ('serviceName' in endpoint) return device.serviceName === endpoint.serviceName;
  return device.host === endpoint.host && device.port === endpoint.port;
}

/** A simulated local network. It opens no socket: a host is only a key in a map. */
export function createMemoryNetwork() {
  const devicesByHost = new Map<string, StartedDevice>();
  let conditions: NetworkConditions = {
    isOffline: false,
    isDiscoveryBlocked: false,
    isPermissionDenied: false,
    filterTraffic: (bytes) => [bytes],
  };

  const canConnect = () => !conditions.isOffline && !conditions.isPermissionDenied;

  function notifyDevices(): void {
    const devices = [...devicesByHost.values()];
    const canDiscover = canConnect() && !conditions.isDiscoveryBlocked;
    const serviceNames = canDiscover ? devices.flatMap((device) => device.serviceName ?? []) : [];
    for (const { listener } of devices) {
      listener.onPermissionChange(conditions.isPermissionDenied);
      listener.onServicesChange(serviceNames);
    }
  }

  function closeConnections(host: string): void {
    for (const connection of devicesByHost.get(host)?.connections.splice(0) ?? []) {
      connection.close();
    }
  }

  function setConditions(changes: Partial<NetworkConditions>): void {
    conditions = { ...conditions, ...changes };
    if (!canConnect()) [...devicesByHost.keys()].forEach(closeConnections);
    notifyDevices();
  }

  function createPeerLink(host: string): PeerLink {
    return {
      async start(port, listener) {
        devicesByHost.set(host, { host, port, serviceName: null, listener, connections: [] });
        notifyDevices();
        return port;
      },
      async advertise(serviceName) {
        const device = devicesByHost.get(host);
        if (!device) throw new Error(`PeerLink on ${host} is not started`);
        device.serviceName = serviceName;
        notifyDevices();
      },
      async stop() {
        closeConnections(host);
        devicesByHost.delete(host);
        notifyDevices();
      },
      async connect(endpoint) {
        const peer = [...devicesByHost.values()].find((device) => hasEndpoint(device, endpoint));
        if (!peer || !canConnect()) throw new Error(`No route to ${JSON.stringify(endpoint)}`);
        const { client, server } = createConnectionPair((bytes) => conditions.filterTraffic(bytes));
        devicesByHost.get(host)?.connections.push(client);
        peer.connections.push(server);
        peer.listener.onConnection(server);
        return client;
      },
      getLocalHost: async () => (conditions.isOffline ? null : host),
    };
  }

  return { createPeerLink, setConditions, listStartedHosts: () => [...devicesByHost.keys()] };
}
