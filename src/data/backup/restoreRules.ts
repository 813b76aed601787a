import type { TrashEntry } from '../records/listRecords';
import type { RecordType } from '../records/recordSchemas';
import {
  getNextModifiedAt,
  isNewerVersion,
  type RecordRow,
  type StoredRow,
} from '../storage/recordRows';
import type { BackupRow } from './backupFormat';

/** How a backup's record relates to the device's version of it. */
export type RestoreCase = 'unchanged' | 'missingOnDevice' | 'olderOnDevice' | 'newerOnDevice';

/**
 * Types whose tombstone is an edit of a live item, such as an undone exclusion or confirmation, with
 * the field that holds that item's id. Restoring one by default would change results or stock.
 */
const UNDOABLE_TYPE_OWNERS: Partial<Record<RecordType, 'id' | 'scopeId'>> = {
  flagReview: 'scopeId',
  plating: 'id',
  rtConfirmation: 'id',
  rtRow: 'scopeId',
  wellExclusion: 'scopeId',
};

export function isUndoableType(type: RecordType): boolean {
  return type in UNDOABLE_TYPE_OWNERS;
}

/** `deviceItemIds` holds the items that exist on the device before the restore, trashed or not. */
export function classifyBackupRow(
  row: BackupRow,
  deviceRow: RecordRow | undefined,
  deviceItemIds: ReadonlySet<string>,
): RestoreCase {
  // A trash entry is a deletion, so it is restored only together with its item.
  if (row.type === 'trashEntry') return deviceItemIds.has(row.id) ? 'unchanged' : 'missingOnDevice';
  if (!deviceRow) return 'missingOnDevice';
  if (deviceRow.json === null) {
    const ownerField = UNDOABLE_TYPE_OWNERS[row.type];
    return ownerField && deviceItemIds.has(row[ownerField]) ? 'newerOnDevice' : 'missingOnDevice';
  }
  if (deviceRow.json === row.json) return 'unchanged';
  return isNewerVersion(row, deviceRow) ? 'olderOnDevice' : 'newerOnDevice';
}

/** Returns the row to write. Over a newer version it gets a new `modifiedAt`, so that sync keeps it. */
export function createRestoredRow(
  row: BackupRow,
  deviceRow: StoredRow | undefined,
  nowMs: number,
): RecordRow {
  const isOverNewerRow = deviceRow !== undefined && !isNewerVersion(row, deviceRow);
  const modifiedAt = isOverNewerRow
    ? getNextModifiedAt(nowMs, deviceRow.modifiedAt)
    : row.modifiedAt;
  if (row.type !== 'trashEntry') return { ...row, modifiedAt };
  // One more millisecond wins over the peer's copy of the old entry, but not over a later restore
  // from the trash on the peer.
  const entry: TrashEntry = { ...(JSON.parse(row.json) as TrashEntry), deletedAt: nowMs };
  return { ...row, json: JSON.stringify(entry), modifiedAt: modifiedAt + 1 };
}
