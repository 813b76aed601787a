import { indexById } from '../../domain/collections';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { isItemType, ITEM_TYPES } from '../records/listRecords';
import {
  RECORD_ROW_COLUMNS,
  type RecordRow,
  selectRowsByKey,
  type StoredRow,
} from '../storage/recordRows';
import type { BackupRow } from './backupFormat';
import type { Backup } from './openBackup';
import { type ProgressListener, reportProgress } from './progress';
import { classifyBackupRow, type RestoreCase } from './restoreRules';

export type RowComparison = {
  row: BackupRow;
  deviceRow: StoredRow | undefined;
  restoreCase: RestoreCase;
  /** The device's trash entry for an item that is not in the backup's trash. */
  deviceTrashEntry: RecordRow | undefined;
};

async function selectItemIds(database: SqlDatabase): Promise<Set<string>> {
  const items = await database.getAllAsync<{ id: string }>(
    'SELECT id FROM records WHERE type IN (SELECT value FROM json_each(?)) AND json IS NOT NULL',
    [JSON.stringify(ITEM_TYPES)],
  );
  return new Set(items.map(({ id }) => id));
}

/** Returns the device's trash entries that `backup` does not have, by item id. */
async function selectDeviceOnlyTrash(database: SqlDatabase, backup: Backup) {
  const deviceEntries = await database.getAllAsync<RecordRow>(
    `SELECT ${RECORD_ROW_COLUMNS} FROM records WHERE type = 'trashEntry' AND json IS NOT NULL`,
    [],
  );
  const entriesById = indexById(deviceEntries);
  for (const { type, id } of await backup.readRows(backup.catalogEntry)) {
    if (type === 'trashEntry') entriesById.delete(id);
  }
  return entriesById;
}

/** Compares `backup` with the database, and calls `visitScope` for one scope at a time. */
export async function compareBackup(
  database: SqlDatabase,
  backup: Backup,
  visitScope: (comparisons: RowComparison[]) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  const deviceItemIds = await selectItemIds(database);
  const deviceOnlyTrash = await selectDeviceOnlyTrash(database, backup);
  for (const [entryIndex, entry] of backup.entries.entries()) {
    const rows = await backup.readRows(entry);
    const getDeviceRow = await selectRowsByKey(database, rows);
    await visitScope(
      rows.map((row) => {
        const deviceRow = getDeviceRow(row);
        return {
          row,
          deviceRow,
          restoreCase: classifyBackupRow(row, deviceRow, deviceItemIds),
          deviceTrashEntry: isItemType(row.type) ? deviceOnlyTrash.get(row.id) : undefined,
        };
      }),
    );
    reportProgress(onProgress, entryIndex, backup.entries.length);
  }
}
