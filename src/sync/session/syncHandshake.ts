import { toHex } from '@exodus/bytes/hex.js';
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

const nonceReplySchema = z.object({ nonce: bytes32Schema });

/** The first encrypted message in each direction. Later app versions must keep these fields. */
const helloSchema = z.object({ schemaVersion: z.int(), address: peerAddressSchema.nullable() });

type Hello = z.infer<typeof helloSchema>;
export type SyncHandshakeInput = { credentials: Credentials; random: Random; hello: Hello };

/** A channel whose other end has proved that it holds the pairing key. */
export type AuthenticatedPeer = { channel: SecureChannel; hello: Hello };

export async function openSyncChannel(
  stream: FrameStream,
  { credentials, random, hello }: SyncHandshakeInput,
): Promise<AuthenticatedPeer> {
  const nonce = random.getRandomBytes(32);
  await sendPlainMessage(stream, { type: 'sync', nonce: toHex(nonce) });
  const reply = await receivePlainMessage(stream, nonceReplySchema);
  const channel = createSecureChannel(stream, credentials, concatBytes(nonce, reply.nonce));
  await channel.sendMessage(hello);
  return { channel, hello: await channel.receiveMessage(helloSchema) };
}

/** A client without the pairing key receives nothing but a random nonce. */
export async function acceptSyncChannel(
  stream: FrameStream,
  peerNonce: Uint8Array,
  { credentials, random, hello }: SyncHandshakeInput,
): Promise<AuthenticatedPeer> {
  const nonce = random.getRandomBytes(32);
  await sendPlainMessage(stream, { nonce: toHex(nonce) });
  const channel = createSecureChannel(stream, credentials, concatBytes(peerNonce, nonce));
  const peerHello = await channel.receiveMessage(helloSchema);
  await channel.sendMessage(hello);
  return { channel, hello: peerHello };
}
