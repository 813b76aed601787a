import type { PeerConnection } from '../../services/PeerLink';
import { SyncError } from '../syncError';
import { withTimeout } from './withTimeout';

type FrameLimits = { maxSizeBytes: number; timeoutMs: number };

/** Applies until the other end has proved that it holds the key. */
export const HANDSHAKE_LIMITS: FrameLimits = { maxSizeBytes: 1024, timeoutMs: 10_000 };
export const SESSION_LIMITS: FrameLimits = { maxSizeBytes: 16 * 1024 * 1024, timeoutMs: 30_000 };

const HEADER_SIZE_BYTES = 4;

export type FrameStream = ReturnType<typeof createFrameStream>;

/** Splits the byte stream into frames, each prefixed with its size as a big-endian uint32. */
export function createFrameStream(connection: PeerConnection) {
  let unreadBytes: Uint8Array = new Uint8Array(0);

  async function readBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    while (offset < byteCount) {
      if (unreadBytes.length === 0) unreadBytes = await connection.receive();
      const chunk = unreadBytes.subarray(0, byteCount - offset);
      bytes.set(chunk, offset);
      offset += chunk.length;
      unreadBytes = unreadBytes.subarray(chunk.length);
    }
    return bytes;
  }

  async function readFrame(maxSizeBytes: number): Promise<Uint8Array> {
    const header = await readBytes(HEADER_SIZE_BYTES);
    const sizeBytes = new DataView(header.buffer).getUint32(0);
    if (sizeBytes > maxSizeBytes) throw new SyncError('invalidMessage');
    return readBytes(sizeBytes);
  }

  return {
    sendFrame(payload: Uint8Array): Promise<void> {
      const frame = new Uint8Array(HEADER_SIZE_BYTES + payload.length);
      new DataView(frame.buffer).setUint32(0, payload.length);
      frame.set(payload, HEADER_SIZE_BYTES);
      return withTimeout(connection.send(frame), SESSION_LIMITS.timeoutMs);
    },
    receiveFrame: ({ maxSizeBytes, timeoutMs }: FrameLimits) =>
      withTimeout(readFrame(maxSizeBytes), timeoutMs),
  };
}
