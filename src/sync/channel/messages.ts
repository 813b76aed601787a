import { fromHex } from '@exodus/bytes/hex.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { SyncError } from '../syncError';
import { type FrameStream, HANDSHAKE_LIMITS } from './frameStream';

/** A session id, key or CPace share, written as hexadecimal. */
export const bytes32Schema = z
  .string()
  .regex(/^[0-9a-f]{64}$/)
  .transform((hex): Uint8Array => fromHex(hex));

/** The first message of every connection. It identifies neither device. */
export const openingMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sync'), publicKey: bytes32Schema }),
  z.object({ type: z.literal('pair'), sessionId: bytes32Schema, share: bytes32Schema }),
]);

export const peerAddressSchema = z.object({ host: z.ipv4(), port: z.int().min(1).max(65_535) });

export function encodeMessage(message: object): Uint8Array {
  return utf8fromString(JSON.stringify(message));
}

export function decodeMessage<Message>(bytes: Uint8Array, schema: z.ZodType<Message>): Message {
  try {
    return schema.parse(JSON.parse(utf8toString(bytes)));
  } catch (error) {
    throw new SyncError('invalidMessage', error);
  }
}

export function sendPlainMessage(stream: FrameStream, message: object): Promise<void> {
  return stream.sendFrame(encodeMessage(message));
}

export async function receivePlainMessage<Message>(
  stream: FrameStream,
  schema: z.ZodType<Message>,
): Promise<Message> {
  return decodeMessage(await stream.receiveFrame(HANDSHAKE_LIMITS), schema);
}
