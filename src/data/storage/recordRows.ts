import { splitIntoChunks } from '../../domain/collections';
import type { SqlDatabase } from '../../services/SqlDatabase';
import type { RecordType } from '../records/recordSchemas';

/** One version of a record, as stored, synced and backed up. */
export type RecordRow = {
  type: RecordType;
  id: string;
  scopeId: string;
  /** The record as JSON. `null` in a tombstone. */
  json: string | null;
  modifiedAt: number;
};

/** Where a row was written. Only `local` rows wait for the peer's acknowledgement. */
export type RowOrigin = 'local' | 'peer' | 'shipped';

/** Selects the columns of a `RecordRow`. */
export const RECORD_ROW_COLUMNS = 'type, id, scope_id AS scopeId, json, modified_at AS modifiedAt';

/** Keeps a statement far below SQLite's limit of 32,766 variables. */
const MAX_ROWS_PER_STATEMENT = 100;

/** Returns the rows of `scopeIds`, tombstones included. */
export function selectScopeRows(
  database: SqlDatabase,
  scopeIds: readonly string[],
): Promise<RecordRow[]> {
  return database.getAllAsync<RecordRow>(
    `SELECT ${RECORD_ROW_COLUMNS} FROM records WHERE scope_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(scopeIds)],
  );
}

type RecordKey = Pick<RecordRow, 'type' | 'id'>;
export type StoredRow = RecordRow & { origin: RowOrigin; sequence: number };

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

/** Reads the rows of `keys`, tombstones included, and returns a function that looks one up. */
export async function selectRowsByKey(
  database: SqlDatabase,
  keys: readonly RecordKey[],
): Promise<(key: RecordKey) => StoredRow | undefined> {
  const rows = await database.getAllAsync<StoredRow>(
    `SELECT ${RECORD_ROW_COLUMNS}, origin, sequence
     FROM (SELECT value ->> 0 AS key_type, value ->> 1 AS key_id FROM json_each(?))
     CROSS JOIN records ON type = key_type AND id = key_id`,
    [JSON.stringify(keys.map(({ type, id }) => [type, id]))],
  );
  const rowsByKey = new Map(rows.map((row) => [formatRecordKey(row), row]));
  return (key) => rowsByKey.get(formatRecordKey(key));
}

/** Orders two versions of a record alike on every device: by `modifiedAt`, then by content. */
export function isNewerVersion(row: RecordRow, otherRow: RecordRow): boolean {
  if (row.modifiedAt !== otherRow.modifiedAt) return row.modifiedAt > otherRow.modifiedAt;
  return (row.json ?? '') > (otherRow.json ?? '');
}

/** Inserts or replaces `rows`. Each one receives the next sequence number. */
export async function upsertRows(
  database: SqlDatabase,
  rows: readonly RecordRow[],
  origin: RowOrigin,
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, MAX_ROWS_PER_STATEMENT)) {
    await database.runAsync(
      `INSERT OR REPLACE INTO records (type, id, scope_id, modified_at, origin, json)
       VALUES ${chunk.map(() => '(?, ?, ?, ?, ?, ?)').join(', ')}`,
      chunk.flatMap((row) => [row.type, row.id, row.scopeId, row.modifiedAt, origin, row.json]),
    );
  }
}

/** Returns a `modifiedAt` that is newer than the previous version's, also after a clock change. */
export function getNextModifiedAt(nowMs: number, previousModifiedAt: number | undefined): number {
  return Math.max(nowMs, (previousModifiedAt ?? 0) + 1);
}

export function createTombstone(row: RecordRow, nowMs: number): RecordRow {
  return { ...row, json: null, modifiedAt: getNextModifiedAt(nowMs, row.modifiedAt) };
}
