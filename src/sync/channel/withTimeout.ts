import { SyncError } from '../syncError';

/** Rejects with `unreachable` if `pending` has not settled after `timeoutMs`. */
export function withTimeout<Value>(pending: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new SyncError('unreachable')), timeoutMs);
    void pending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
