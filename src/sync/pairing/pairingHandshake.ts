import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import type { Random } from '../../services/Random';
import type { FrameStream } from '../channel/frameStream';
import {
  bytes32Schema,
  peerAddressSchema,
  receivePlainMessage,
  sendPlainMessage,
} from '../channel/messages';
import {
  createSecureChannel,
  type Credentials,
  deriveKey,
  getPeerRole,
  type PairingRole,
} from '../channel/secureChannel';
import { SyncError } from '../syncError';
import { startCpace } from './cpace';
import type { OfferRefusal } from './pairingCode';

const identitySchema = z.object({
  name: z.string().min(1).max(80),
  address: peerAddressSchema.nullable(),
});

const replySchema = z.union([
  z.object({ share: bytes32Schema }),
  z.object({ refusal: z.enum(['usedCode', 'expiredCode', 'tooManyAttempts', 'noCodeShown']) }),
]);

const completionSchema = z.object({ isPaired: z.literal(true) });

type DeviceIdentity = z.infer<typeof identitySchema>;
type HandshakeInput = { code: string; identity: DeviceIdentity; random: Random };
export type PairingRequest = { sessionId: Uint8Array; share: Uint8Array };
export type Pairing = { credentials: Credentials; peer: DeviceIdentity };

function startKeyExchange(role: PairingRole, sessionId: Uint8Array, input: HandshakeInput) {
  return startCpace({
    isInitiator: role === 'guest',
    password: utf8fromString(input.code),
    channelId: utf8fromString('qpcr-sync/1/pairing'),
    sessionId,
    associatedData: utf8fromString(role),
    peerAssociatedData: utf8fromString(getPeerRole(role)),
    randomBytes: input.random.getRandomBytes(32),
  });
}

/** Key confirmation: the peer's identity decrypts only if both ends used the same code. */
async function confirmKey(
  stream: FrameStream,
  { key, role }: Credentials,
  sessionId: Uint8Array,
  identity: DeviceIdentity,
) {
  const channel = createSecureChannel(stream, { key, role }, sessionId);
  await channel.sendMessage(identity);
  const peer = await channel.receiveMessage(identitySchema);
  const credentials = { key: deriveKey(key, sessionId, 'pairing-key'), role };
  return { channel, pairing: { credentials, peer } };
}

/** Pairs with the device that shows the code. A wrong code rejects with `authenticationFailed`. */
export async function requestPairing(stream: FrameStream, input: HandshakeInput): Promise<Pairing> {
  const sessionId = input.random.getRandomBytes(32);
  const { share, deriveSessionKey } = startKeyExchange('guest', sessionId, input);
  await sendPlainMessage(stream, {
    type: 'pair',
    sessionId: toHex(sessionId),
    share: toHex(share),
  });
  const reply = await receivePlainMessage(stream, replySchema);
  if ('refusal' in reply) throw new SyncError(reply.refusal);
  const session: Credentials = { key: deriveSessionKey(reply.share), role: 'guest' };
  const { channel, pairing } = await confirmKey(stream, session, sessionId, input.identity);
  await channel.receiveMessage(completionSchema);
  return pairing;
}

/** Answers `request`. The guest counts as paired only after `savePairing` has resolved. */
export async function acceptPairing(
  stream: FrameStream,
  request: PairingRequest,
  input: HandshakeInput,
  savePairing: (pairing: Pairing) => Promise<void>,
): Promise<void> {
  const { share, deriveSessionKey } = startKeyExchange('host', request.sessionId, input);
  const session: Credentials = { key: deriveSessionKey(request.share), role: 'host' };
  await sendPlainMessage(stream, { share: toHex(share) });
  const { channel, pairing } = await confirmKey(stream, session, request.sessionId, input.identity);
  await savePairing(pairing);
  await channel.sendMessage({ isPaired: true });
}

export function refusePairing(
  stream: FrameStream,
  refusal: OfferRefusal | 'noCodeShown',
): Promise<void> {
  return sendPlainMessage(stream, { refusal });
}
