import { getRandomValues, randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Clock } from '../services/Clock';
import type { Random } from '../services/Random';
import type { SqlDatabase } from '../services/SqlDatabase';

export const systemClock: Clock = { getTimeMs: () => Date.now() };

export const secureRandom: Random = {
  createUuid: () => randomUUID(),
  // expo-crypto's own `getRandomBytes` can fall back to `Math.random` in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

export function openSqliteDatabase(): Promise<SqlDatabase> {
  // Android remounts the app when it recreates the activity. A connection shared with the earlier
  // mount would be closed when that mount's handle is garbage-collected.
  return openDatabaseAsync('rt-qpcr-workflow.db', { useNewConnection: true });
}
