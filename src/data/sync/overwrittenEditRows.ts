import { MS_PER_DAY } from '../../domain/dates';
import type { SqlDatabase } from '../../services/SqlDatabase';
import type { Repository, StorageResult } from '../repository';
import { RECORD_ROW_COLUMNS, type RecordRow } from '../storage/recordRows';

export const OVERWRITTEN_EDIT_RETENTION_MS = 30 * MS_PER_DAY;

/** What replaced the version: a sync, a restored backup, or another overwritten edit's restore. */
export type OverwriteCause = 'sync' | 'backup' | 'editRestore';

export type OverwrittenEditRow = RecordRow & {
  editId: number;
  overwrittenAt: number;
  cause: OverwriteCause;
};

/** Selects the columns of an `OverwrittenEditRow`. */
export const OVERWRITTEN_EDIT_COLUMNS = `edit_id AS editId, overwritten_at AS overwrittenAt, cause, ${RECORD_ROW_COLUMNS}`;

export async function insertOverwrittenEdits(
  database: SqlDatabase,
  rows: readonly RecordRow[],
  cause: OverwriteCause,
  nowMs: number,
): Promise<void> {
  for (const { type, id, scopeId, modifiedAt, json } of rows) {
    await database.runAsync(
      `INSERT INTO overwritten_edits (overwritten_at, cause, type, id, scope_id, modified_at, json)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [nowMs, cause, type, id, scopeId, modifiedAt, json],
    );
  }
}

export function purgeExpiredEdits(repository: Repository, nowMs: number): StorageResult<void> {
  return repository.runStorageSession(async ({ database }) => {
    await database.runAsync('DELETE FROM overwritten_edits WHERE overwritten_at <= ?', [
      nowMs - OVERWRITTEN_EDIT_RETENTION_MS,
    ]);
  });
}
