import type { Repository, StorageResult } from '../repository';
import { createTombstone, RECORD_ROW_COLUMNS, type RecordRow } from '../storage/recordRows';
import type { StorageSession } from '../storage/storageSession';
import { insertOverwrittenEdits } from './overwrittenEditRows';

/** Items that cannot open without a second record of the same id. */
export const REQUIRED_CONTENT_TYPES = [
  { itemType: 'plate', contentType: 'plateLayout' },
  { itemType: 'resultImport', contentType: 'cqTable' },
  { itemType: 'analysisResult', contentType: 'analysisResultContent' },
] as const;

/**
 * A rename on one device can win over a purge on the other, while the item's content stays purged.
 * This removes such items, and keeps the rename as an overwritten edit.
 */
async function removeItemsWithoutContent(session: StorageSession, nowMs: number): Promise<void> {
  for (const { itemType, contentType } of REQUIRED_CONTENT_TYPES) {
    const rows = await session.database.getAllAsync<RecordRow>(
      `SELECT ${RECORD_ROW_COLUMNS} FROM records AS item
       WHERE type = ? AND json IS NOT NULL
         AND id IN (SELECT id FROM overwritten_edits WHERE json IS NULL)
         AND EXISTS (SELECT 1 FROM records WHERE type = ? AND id = item.id AND json IS NULL)`,
      [itemType, contentType],
    );
    const tombstones = rows.map((row) => createTombstone(row, nowMs));
    await insertOverwrittenEdits(session.database, rows, 'sync', nowMs);
    await session.writeRows(tombstones, 'local');
  }
}

/** Call it once both devices have transferred all their pages. */
export function completeSync(repository: Repository, nowMs: number): StorageResult<void> {
  return repository.runStorageSession(async (session) => {
    await removeItemsWithoutContent(session, nowMs);
    await session.writeLocalValue('lastSyncedAt', nowMs);
  });
}
