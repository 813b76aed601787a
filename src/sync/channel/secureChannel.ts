import { utf8fromString } from '@exodus/bytes/utf8.js';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { deflateSync, inflateSync } from 'fflate';
import type { z } from 'zod';
import { SyncError } from '../syncError';
import { type FrameStream, HANDSHAKE_LIMITS, SESSION_LIMITS } from './frameStream';
import { decodeMessage, encodeMessage } from './messages';

/** The host showed the pairing code and the guest typed it. Either one can open a connection. */
export type PairingRole = 'host' | 'guest';

/** The shared secret, and this device's role. */
export type Credentials = { key: Uint8Array; role: PairingRole };

export interface SecureChannel {
  sendMessage(message: object): Promise<void>;
  receiveMessage<Message>(schema: z.ZodType<Message>): Promise<Message>;
}

const KEY_SIZE_BYTES = 32;
const NONCE_SIZE_BYTES = 12;

export function getPeerRole(role: PairingRole): PairingRole {
  return role === 'host' ? 'guest' : 'host';
}

/** Derives an independent key for each `salt` and `purpose` with HKDF-SHA-256. */
export function deriveKey(secret: Uint8Array, salt: Uint8Array, purpose: string): Uint8Array {
  return hkdf(sha256, secret, salt, utf8fromString(`qpcr-sync/1/${purpose}`), KEY_SIZE_BYTES);
}

/** Returns a function that creates the cipher of each successive frame, with a counter as nonce. */
function createCipherSequence(key: Uint8Array) {
  let frameIndex = 0;
  return () => {
    const nonce = new Uint8Array(NONCE_SIZE_BYTES);
    new DataView(nonce.buffer).setUint32(NONCE_SIZE_BYTES - 4, frameIndex);
    frameIndex += 1;
    return chacha20poly1305(key, nonce);
  };
}

/**
 * Deflates JSON messages and encrypts them with one key per direction, so that a frame that is
 * altered, replayed, reordered or reflected fails to decrypt. Never reuse `key` with `salt`.
 */
export function createSecureChannel(
  stream: FrameStream,
  { key, role }: Credentials,
  salt: Uint8Array,
): SecureChannel {
  const createSendCipher = createCipherSequence(deriveKey(key, salt, `frames/${role}`));
  const createReceiveCipher = createCipherSequence(
    deriveKey(key, salt, `frames/${getPeerRole(role)}`),
  );
  let isAuthenticated = false;

  function decryptFrame(frame: Uint8Array): Uint8Array {
    try {
      return createReceiveCipher().decrypt(frame);
    } catch (error) {
      throw new SyncError('authenticationFailed', error);
    }
  }

  return {
    sendMessage(message) {
      const plaintext = deflateSync(encodeMessage(message), { level: 1 });
      return stream.sendFrame(createSendCipher().encrypt(plaintext));
    },
    async receiveMessage(schema) {
      const frame = await stream.receiveFrame(isAuthenticated ? SESSION_LIMITS : HANDSHAKE_LIMITS);
      const plaintext = decryptFrame(frame);
      isAuthenticated = true;
      return decodeMessage(inflateSync(plaintext), schema);
    },
  };
}
