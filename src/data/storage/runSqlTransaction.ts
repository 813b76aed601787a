import type { SqlDatabase } from '../../services/SqlDatabase';

/**
 * Commits the statements of `task`, or rolls them back and rethrows. Calls must not overlap.
 *
 * SQLite rolls back by itself when the disk is full, and a further ROLLBACK then fails.
 * expo-sqlite's `withTransactionAsync` would report that second failure instead of the cause.
 */
export async function runSqlTransaction<Value>(
  database: SqlDatabase,
  task: () => Promise<Value>,
): Promise<Value> {
  try {
    await database.execAsync('BEGIN');
    const value = await task();
    await database.execAsync('COMMIT');
    return value;
  } catch (error) {
    await Promise.allSettled([database.execAsync('ROLLBACK')]);
    throw error;
  }
}
