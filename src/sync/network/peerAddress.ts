import type { PeerAddress } from '../../services/PeerLink';
import { peerAddressSchema } from '../channel/messages';

/** A fixed port keeps a typed or remembered address valid after the app restarts. */
export const DEFAULT_PORT = 47_615;

export function formatPeerAddress({ host, port }: PeerAddress): string {
  return port === DEFAULT_PORT ? host : `${host}:${port}`;
}

/** Parses an IPv4 address with an optional port. `null` if malformed. */
export function parsePeerAddress(text: string): PeerAddress | null {
  const [, host, portText] = /^([\d.]+)(?::(\d+))?$/.exec(text.trim()) ?? [];
  return peerAddressSchema.safeParse({ host, port: Number(portText ?? DEFAULT_PORT) }).data ?? null;
}
