// A purge can span several pages, so the rows that the peer's tombstones replace stay in
// `deleted_records` until its last page. An item that holds an edit made without the peer's
// knowledge is then written back whole, into the trash.
import type { SqlDatabase } from '../../services/SqlDatabase';
import { isItemType, ITEM_TYPES, type ItemType, type TrashEntry } from '../records/listRecords';
import type { RecordType } from '../records/recordSchemas';
import { CATALOG_SCOPE_ID } from '../records/scopes';
import { createRecordReader, type RecordReader } from '../storage/recordReader';
import {
  getNextModifiedAt,
  RECORD_ROW_COLUMNS,
  type RecordRow,
  selectRowsByKey,
  type StoredRow,
} from '../storage/recordRows';
import type { RecordStore } from '../storage/recordStore';
import type { StorageSession } from '../storage/storageSession';
import {
  findOwner,
  getRecordReference,
  listOwnerIds,
  parseRecordFields,
  type RecordReference,
} from './recordReference';

type ItemRow = RecordRow & { type: ItemType };

/** The records without which an item cannot be opened. Each has the item's id. */
const CONTENT_TYPES: Partial<Record<ItemType, RecordType[]>> = {
  plate: ['plateLayout', 'plateRecipe'],
  resultImport: ['cqTable'],
  analysisResult: ['analysisResultContent'],
};

/** Call it before tombstones replace `rows`. */
export async function copyDeletedRows(
  database: SqlDatabase,
  rows: readonly StoredRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await database.runAsync(
    `INSERT INTO deleted_records
     SELECT * FROM records WHERE sequence IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(({ sequence }) => sequence))],
  );
}

function selectDeletedRows<Row extends RecordRow>(
  database: SqlDatabase,
  column: 'type' | 'scope_id',
  values: readonly string[],
): Promise<Row[]> {
  return database.getAllAsync<Row>(
    `SELECT ${RECORD_ROW_COLUMNS} FROM deleted_records
     WHERE ${column} IN (SELECT value FROM json_each(?)) AND json IS NOT NULL ORDER BY sequence`,
    [JSON.stringify(values)],
  );
}

/** A move to the trash or a purge is no reason to keep an item. A restore from the trash is. */
function isEdit({ type, json }: RecordRow): boolean {
  return json === null ? !isItemType(type) : type !== 'trashEntry';
}

/** Returns the ids of the records edited after `reconciledSequence`, and of their owners. */
async function selectEditedIds(database: SqlDatabase, reconciledSequence: number) {
  // After a new pairing every row matches, so only the JSON of items is read.
  const rows = await database.getAllAsync<RecordRow>(
    `SELECT type, id, scope_id AS scopeId, modified_at AS modifiedAt,
            iif(json IS NULL OR type IN (SELECT value FROM json_each(?)), json, '{}') AS json
     FROM (SELECT * FROM records UNION ALL SELECT * FROM deleted_records)
     WHERE origin = 'local' AND sequence > ?`,
    [JSON.stringify(ITEM_TYPES), reconciledSequence],
  );
  return collectIdsWithOwners(rows.filter(isEdit));
}

function collectIdsWithOwners(rows: readonly RecordRow[]): Set<string> {
  return new Set(rows.flatMap((row) => [row.id, ...listOwnerIds(row)]));
}

/** Omits each unedited item that was purged before its content had arrived, and its children. */
async function omitIncompleteItems(
  database: SqlDatabase,
  purgedItems: ItemRow[],
  editedIds: Set<string>,
): Promise<ItemRow[]> {
  const contentRows = await database.getAllAsync<{ key: string }>(
    `SELECT type || '/' || id AS key
     FROM (SELECT * FROM records UNION ALL SELECT * FROM deleted_records)
     WHERE type IN (SELECT value FROM json_each(?)) AND json IS NOT NULL`,
    [JSON.stringify(Object.values(CONTENT_TYPES).flat())],
  );
  const contentKeys = new Set(contentRows.map(({ key }) => key));
  const incompleteIds = purgedItems
    .filter(({ type, id }) =>
      CONTENT_TYPES[type]?.some((contentType) => !contentKeys.has(`${contentType}/${id}`)),
    )
    .map(({ id }) => id)
    .filter((id) => !editedIds.has(id));
  return purgedItems.filter((item) =>
    [item.id, ...listOwnerIds(item)].every((id) => !incompleteIds.includes(id)),
  );
}

/** Returns the outermost of `purgedItems` that contain an edit. */
function findEditedItems(reader: RecordReader, purgedItems: ItemRow[], editedIds: Set<string>) {
  const containerIds = collectIdsWithOwners(purgedItems.filter(({ id }) => editedIds.has(id)));
  return purgedItems
    .filter(({ id }) => containerIds.has(id))
    .filter((item) => listOwnerIds(item).every((ownerId) => findOwner(reader, ownerId) !== null));
}

/** Returns the deleted rows of `outerItems` and of everything inside them. */
async function selectContainedRows(
  database: SqlDatabase,
  purgedItems: ItemRow[],
  outerItems: ItemRow[],
) {
  const outerIds = new Set(outerItems.map(({ id }) => id));
  const items = purgedItems.filter((item) =>
    [item.id, ...listOwnerIds(item)].some((id) => outerIds.has(id)),
  );
  const itemIds = new Set(items.map(({ id }) => id));
  const scopeRows = await selectDeletedRows(database, 'scope_id', [...itemIds]);
  const trashEntries = await selectDeletedRows(database, 'type', ['trashEntry']);
  return [
    ...trashEntries.filter(({ id }) => itemIds.has(id) && !outerIds.has(id)),
    ...scopeRows.filter(({ type }) => !isItemType(type)),
    ...items,
  ];
}

function createTrashEntryRow({ type, id, json }: ItemRow, nowMs: number): RecordRow {
  const experimentId = type === 'experiment' ? id : parseRecordFields(json)?.experimentId;
  const entry: TrashEntry = {
    id,
    itemType: type,
    experimentId: typeof experimentId === 'string' ? experimentId : null,
    deletedAt: nowMs,
  };
  return {
    type: 'trashEntry',
    id,
    scopeId: CATALOG_SCOPE_ID,
    json: JSON.stringify(entry),
    modifiedAt: nowMs,
  };
}

/** Writes those of `rows` that have no live version, each newer than its tombstone. */
async function writeMissingRows(session: StorageSession, rows: RecordRow[], nowMs: number) {
  const getCurrentRow = await selectRowsByKey(session.database, rows);
  const missingRows = rows
    .filter((row) => !getCurrentRow(row)?.json)
    .map((row) => ({
      ...row,
      modifiedAt: getNextModifiedAt(nowMs, getCurrentRow(row)?.modifiedAt),
    }));
  await session.writeRows(missingRows, 'local');
}

/**
 * Recovers and returns the purged items that this device has edited after `reconciledSequence`, and
 * discards all other deleted rows. `session` must not have written any record yet.
 */
export async function recoverEditedItems(
  session: StorageSession,
  store: RecordStore,
  reconciledSequence: number,
  nowMs: number,
): Promise<RecordReference[]> {
  const { database } = session;
  const purgedItems = await selectDeletedRows<ItemRow>(database, 'type', ITEM_TYPES);
  let editedItems: ItemRow[] = [];
  if (purgedItems.length > 0) {
    const editedIds = await selectEditedIds(database, reconciledSequence);
    const recoverableItems = await omitIncompleteItems(database, purgedItems, editedIds);
    editedItems = findEditedItems(createRecordReader(store), recoverableItems, editedIds);
    // Trash entries sync first, so that the peer never shows a part of an item.
    const trashEntries = editedItems.map((item) => createTrashEntryRow(item, nowMs));
    const containedRows = await selectContainedRows(database, recoverableItems, editedItems);
    await writeMissingRows(session, [...trashEntries, ...containedRows], nowMs);
  }
  await database.runAsync('DELETE FROM deleted_records', []);
  return editedItems.map(getRecordReference);
}
