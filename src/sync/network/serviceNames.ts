// A service name is `qpcr-<nonce>-<tag>`, followed by `-pair` while the device answers pairing
// requests. The tag is derived from the pairing key, so only the paired device recognises the name.
import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Random } from '../../services/Random';
import { type Credentials, deriveKey, getPeerRole } from '../channel/secureChannel';

const PART_SIZE_BYTES = 8;
/** DNS-SD appends a number to a name after a collision, so the end is not anchored. */
const SERVICE_NAME_PATTERN = /^qpcr-([0-9a-f]{16})-([0-9a-f]{16})(-pair)?/;

function calculateTag({ key, role }: Credentials, nonce: string): string {
  const tag = deriveKey(key, utf8fromString(nonce), `service-name/${role}`);
  return toHex(tag.subarray(0, PART_SIZE_BYTES));
}

export function createServiceName(
  random: Random,
  credentials: Credentials | null,
  isPairingHost: boolean,
): string {
  const createRandomPart = () => toHex(random.getRandomBytes(PART_SIZE_BYTES));
  const nonce = createRandomPart();
  const tag = credentials ? calculateTag(credentials, nonce) : createRandomPart();
  return `qpcr-${nonce}-${tag}${isPairingHost ? '-pair' : ''}`;
}

export function isPairingServiceName(serviceName: string): boolean {
  return SERVICE_NAME_PATTERN.exec(serviceName)?.[3] !== undefined;
}

export function isPeerServiceName(serviceName: string, { key, role }: Credentials): boolean {
  const [, nonce, tag] = SERVICE_NAME_PATTERN.exec(serviceName) ?? [];
  return nonce !== undefined && tag === calculateTag({ key, role: getPeerRole(role) }, nonce);
}
