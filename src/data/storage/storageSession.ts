import type { SqlDatabase } from '../../services/SqlDatabase';
import {
  type LocalValueKey,
  type LocalValueRow,
  type LocalValues,
  upsertLocalValueRow,
} from './localValues';
import { type RecordRow, type RowOrigin, upsertRows } from './recordRows';
import type { RecordStore } from './recordStore';

/** Row-level access inside one SQL transaction, for work that must not load whole scopes. */
export interface StorageSession {
  /** For reads, and for writes to tables that the store does not mirror. */
  readonly database: SqlDatabase;
  writeRows(rows: readonly RecordRow[], origin: RowOrigin): Promise<void>;
  writeLocalValue<Key extends LocalValueKey>(key: Key, value: LocalValues[Key]): Promise<void>;
}

/** `updateStore` copies the session's writes to `store`; call it only after the commit. */
export function createStorageSession(database: SqlDatabase, store: RecordStore) {
  const loadedScopeRows: RecordRow[] = [];
  const localValueRows: LocalValueRow[] = [];

  const session: StorageSession = {
    database,
    async writeRows(rows, origin) {
      await upsertRows(database, rows, origin);
      for (const row of rows) {
        if (store.isScopeLoaded(row.scopeId)) loadedScopeRows.push(row);
      }
    },
    async writeLocalValue(key, value) {
      const row = { key, json: JSON.stringify(value) };
      await upsertLocalValueRow(database, row);
      localValueRows.push(row);
    },
  };

  return { session, updateStore: () => store.applyRows(loadedScopeRows, localValueRows) };
}
