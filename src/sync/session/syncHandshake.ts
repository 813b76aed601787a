import { toHex } from '@exodus/bytes/hex.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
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
  type SecureChannel,
} from '../channel/secureChannel';

const replySchema = z.object({ publicKey: bytes32Schema });

/** The first encrypted message in each direction. Later app versions must keep these fields. */
const helloSchema = z.object({
  schemaVersion: z.int(),
  address: peerAddressSchema.nullable(),
  /** True if the initiator has connected only to end the pairing. */
  isUnpairing: z.boolean().optional(),
});

type Hello = z.infer<typeof helloSchema>;
export type SyncHandshakeInput = { credentials: Credentials; random: Random; hello: Hello };

/** A channel whose other end has proved that it holds the pairing key. */
export type AuthenticatedPeer = { channel: SecureChannel; hello: Hello };

/** The pairing key authenticates the channel, and an ephemeral X25519 key gives forward secrecy. */
function startKeyExchange(stream: FrameStream, { credentials, random }: SyncHandshakeInput) {
  const secretKey = random.getRandomBytes(32);
  // `getPublicKey` first builds a table, which takes over ten times as long as this multiplication.
  const publicKey = x25519.scalarMult(secretKey, x25519.GuBytes);

  function createChannel(peerPublicKey: Uint8Array): SecureChannel {
    const { role } = credentials;
    const key = concatBytes(credentials.key, x25519.getSharedSecret(secretKey, peerPublicKey));
    const publicKeys = role === 'host' ? [publicKey, peerPublicKey] : [peerPublicKey, publicKey];
    return createSecureChannel(stream, { key, role }, concatBytes(...publicKeys));
  }

  return { publicKey: toHex(publicKey), createChannel };
}

export async function openSyncChannel(
  stream: FrameStream,
  input: SyncHandshakeInput,
): Promise<AuthenticatedPeer> {
  const { publicKey, createChannel } = startKeyExchange(stream, input);
  await sendPlainMessage(stream, { type: 'sync', publicKey });
  const reply = await receivePlainMessage(stream, replySchema);
  const channel = createChannel(reply.publicKey);
  await channel.sendMessage(input.hello);
  return { channel, hello: await channel.receiveMessage(helloSchema) };
}

/** A client without the pairing key receives nothing but an ephemeral public key. */
export async function acceptSyncChannel(
  stream: FrameStream,
  peerPublicKey: Uint8Array,
  input: SyncHandshakeInput,
): Promise<AuthenticatedPeer> {
  const { publicKey, createChannel } = startKeyExchange(stream, input);
  await sendPlainMessage(stream, { publicKey });
  const channel = createChannel(peerPublicKey);
  const peerHello = await channel.receiveMessage(helloSchema);
  await channel.sendMessage(input.hello);
  return { channel, hello: peerHello };
}
