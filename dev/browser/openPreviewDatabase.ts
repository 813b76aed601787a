import { type RecordRow, upsertRows } from '../../src/data/storage/recordRows';
import { runSqlTransaction } from '../../src/data/storage/runSqlTransaction';
import { openSqliteDatabase } from '../../src/platform/systemServices';
import type { SqlDatabase, SqlValue } from '../../src/services/SqlDatabase';
import { isFaultActive } from './faults';

const SLOW_READ_DELAY_MS = 3000;

/** Opens expo-sqlite's web build, which persists across reloads, with injectable faults. */
export async function openPreviewDatabase(): Promise<SqlDatabase> {
  if (isFaultActive('databaseUnavailable')) throw new Error('unable to open database file');
  const database = await openSqliteDatabase();
  // Browser tests seed their data here, before the app can start a transaction of its own.
  const rows = (window as { takePreviewRows?: () => RecordRow[] }).takePreviewRows?.();
  if (rows) await runSqlTransaction(database, () => upsertRows(database, rows, 'local'));
  return {
    execAsync: (sql) => database.execAsync(sql),
    async runAsync(sql, parameters) {
      if (isFaultActive('storageFull')) throw new Error('database or disk is full');
      return database.runAsync(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      if (isFaultActive('slowStorage')) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
      }
      return database.getAllAsync<Row>(sql, parameters);
    },
    closeAsync: () => database.closeAsync(),
  };
}
