import { type Result, SUCCESS } from '../../domain/result';
import type { SqlDatabase } from '../../services/SqlDatabase';
import type { RecordType } from '../records/recordSchemas';
import { CATALOG_SCOPE_ID } from '../records/scopes';
import { SHIPPED_QPCR_TEMPLATES, SHIPPED_RT_TEMPLATES } from '../records/shippedTemplates';
import { type RecordRow, upsertRows } from './recordRows';
import { runSqlTransaction } from './runSqlTransaction';

export type NewerDatabaseError = { code: 'newerDatabase'; schemaVersion: number };

/** With `modifiedAt` 0, any edit or deletion on either device wins over the shipped version. */
function createShippedRow(type: RecordType, template: { id: string }): RecordRow {
  const json = JSON.stringify(template);
  return { type, id: template.id, scopeId: CATALOG_SCOPE_ID, json, modifiedAt: 0 };
}

async function migrateToVersion1(database: SqlDatabase): Promise<void> {
  // `json` is the last column, so that reading the other columns skips its overflow pages.
  // `deleted_records` must have the same columns as `records`.
  await database.execAsync(`
    CREATE TABLE records (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      scope_id TEXT NOT NULL,
      modified_at INTEGER NOT NULL,
      origin TEXT NOT NULL,
      json TEXT,
      UNIQUE (type, id)
    );
    CREATE INDEX records_by_scope ON records (scope_id, modified_at);
    CREATE INDEX records_by_origin ON records (origin, sequence);
    CREATE TABLE local_values (key TEXT PRIMARY KEY, json TEXT NOT NULL);
    CREATE TABLE deleted_records (
      sequence INTEGER PRIMARY KEY,
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      scope_id TEXT NOT NULL,
      modified_at INTEGER NOT NULL,
      origin TEXT NOT NULL,
      json TEXT
    );
    CREATE TABLE overwritten_edits (
      edit_id INTEGER PRIMARY KEY AUTOINCREMENT,
      overwritten_at INTEGER NOT NULL,
      cause TEXT NOT NULL,
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      scope_id TEXT NOT NULL,
      modified_at INTEGER NOT NULL,
      json TEXT
    );
  `);
  const shippedRows = [
    ...SHIPPED_RT_TEMPLATES.map((template) => createShippedRow('rtTemplate', template)),
    ...SHIPPED_QPCR_TEMPLATES.map((template) => createShippedRow('qpcrTemplate', template)),
  ];
  await upsertRows(database, shippedRows, 'shipped');
}

/** The migration at index n upgrades version n to n + 1. Released migrations never change. */
const MIGRATIONS = [migrateToVersion1];

/** Stored as `PRAGMA user_version`. The backup file and the sync handshake carry it too. */
export const SCHEMA_VERSION = MIGRATIONS.length;

/** Runs all pending migrations in one transaction. A newer database is not modified. */
export async function migrateDatabase(
  database: SqlDatabase,
): Promise<Result<void, NewerDatabaseError>> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > SCHEMA_VERSION) {
    return { ok: false, error: { code: 'newerDatabase', schemaVersion } };
  }
  if (schemaVersion < SCHEMA_VERSION) {
    await runSqlTransaction(database, async () => {
      for (const migrate of MIGRATIONS.slice(schemaVersion)) await migrate(database);
      await database.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    });
  }
  return SUCCESS;
}
