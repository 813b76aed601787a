import type { StorageResult } from '../data/repository';
import type { Result } from '../domain/result';

export type SyncErrorCode =
  | 'unreachable'
  | 'authenticationFailed'
  | 'invalidMessage'
  | 'busy'
  | 'peerNeedsUpdate'
  | 'deviceNeedsUpdate'
  | 'storageFailed'
  | 'peerStorageFailed'
  | 'pairingKeyMissing'
  | 'wrongCode'
  | 'expiredCode'
  | 'usedCode'
  | 'tooManyAttempts'
  | 'noCodeShown';

/** Aborts a connection. `catchSyncError` turns it into a `Result` at the edge of this layer. */
export class SyncError extends Error {
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, cause?: unknown) {
    super(`Sync failed with code ${code}`, { cause });
    this.code = code;
  }
}

/** Any other error is a rejection of the `PeerLink`. */
export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : 'unreachable';
}

export type SyncResult<Value = void> = Promise<Result<Value, { code: SyncErrorCode }>>;

export async function catchSyncError<Value>(task: () => Promise<Value>): SyncResult<Value> {
  try {
    return { ok: true, value: await task() };
  } catch (error) {
    return { ok: false, error: { code: getSyncErrorCode(error) } };
  }
}

export async function unwrapStorageResult<Value>(pending: StorageResult<Value>): Promise<Value> {
  const result = await pending;
  if (!result.ok) throw new SyncError('storageFailed', result.error.cause);
  return result.value;
}
