export type PeerAddress = { host: string; port: number };
export type PeerEndpoint = PeerAddress | { serviceName: string };

/** A TCP byte stream. `send` and `receive` reject once it is closed at either end. */
export interface PeerConnection {
  send(bytes: Uint8Array): Promise<void>;
  /** Resolves with the next bytes, at least one. Calls must not overlap. */
  receive(): Promise<Uint8Array>;
  close(): void;
}

export interface PeerLinkListener {
  onConnection(connection: PeerConnection): void;
  /** Reports every service currently visible, including this device's own. */
  onServicesChange(serviceNames: string[]): void;
  onPermissionChange(isDenied: boolean): void;
  /** Listening, advertising or discovery has failed and needs a new `start`. */
  onFailure(): void;
}

/** DNS-SD discovery and TCP on the local network. It neither authenticates nor encrypts. */
export interface PeerLink {
  /** Starts listening and discovery. Resolves with the port: another if `preferredPort` is in use. */
  start(preferredPort: number, listener: PeerLinkListener): Promise<number>;
  /** Replaces the advertisement of the listening port. Requires `start`. */
  advertise(serviceName: string): Promise<void>;
  /** Stops listening, advertising and discovery, and closes every connection. */
  stop(): Promise<void>;
  connect(endpoint: PeerEndpoint): Promise<PeerConnection>;
  /** Returns this device's IPv4 address on Wi-Fi, Ethernet or its own hotspot. */
  getLocalHost(): Promise<string | null>;
}
