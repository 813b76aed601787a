import { MS_PER_DAY } from '../../domain/dates';
import type { ItemType, TrashEntry } from '../records/listRecords';
import type { RecordOf, RecordType } from '../records/recordSchemas';
import { SCOPED_RECORD_TYPES } from '../records/scopes';
import type { RecordReader } from '../storage/recordReader';
import { listAncestorIds } from './catalog';

export const TRASH_RETENTION_DAYS = 30;

export type TrashableItem = { id: string; experimentId?: string };
type TypedRecord = { type: RecordType; record: RecordOf<RecordType> };

const CHILD_ITEM_TYPES = [
  'rnaBatch',
  'rtRun',
  'plate',
  'resultImport',
  'analysisPlan',
  'analysisResult',
] as const;

/** `null` if the entry has arrived from the other device before its item. */
export function getTrashedItem(
  reader: RecordReader,
  { id, itemType, experimentId }: TrashEntry,
): RecordOf<ItemType> | null {
  if (itemType !== 'rnaSample') return reader.getRecord(itemType, id);
  return experimentId === null ? null : reader.getScopedRecord(itemType, experimentId, id);
}

/** Returns the most recently deleted entry first. Reads only the catalog. */
export function listTrashEntries(reader: RecordReader): TrashEntry[] {
  return reader
    .listRecords('trashEntry')
    .filter((entry) => entry.itemType === 'rnaSample' || getTrashedItem(reader, entry) !== null)
    .sort((first, second) => second.deletedAt - first.deletedAt);
}

function listBatchSampleRecords(reader: RecordReader, entry: TrashEntry): TypedRecord[] {
  if (entry.itemType !== 'rnaBatch' || entry.experimentId === null) return [];
  return reader
    .listScopedRecords('rnaSample', entry.experimentId)
    .filter((sample) => sample.batchId === entry.id)
    .map((record) => ({ type: 'rnaSample', record }));
}

function listScopeRecords(reader: RecordReader, scopeId: string): TypedRecord[] {
  return SCOPED_RECORD_TYPES.flatMap((type) =>
    reader.listScopedRecords(type, scopeId).map((record) => ({ type, record })),
  );
}

/** Returns the entry's item and every record inside it. */
export function listContainedRecords(reader: RecordReader, entry: TrashEntry): TypedRecord[] {
  const item = getTrashedItem(reader, entry);
  if (!item) return [];
  const childItems = CHILD_ITEM_TYPES.flatMap((type) =>
    reader
      .listRecords(type)
      .filter((record) => listAncestorIds(record).includes(entry.id))
      .map((record) => ({ type, record })),
  );
  const scopeIds = [entry.id, ...childItems.map(({ record }) => record.id)];
  reader.requireScopes(scopeIds);
  return [
    { type: entry.itemType, record: item },
    ...childItems,
    ...listBatchSampleRecords(reader, entry),
    ...scopeIds.flatMap((scopeId) => listScopeRecords(reader, scopeId)),
  ];
}

/** Retention starts at the deletion or at the newest edit inside the item, whichever is later. */
export function getPurgeTimeMs(reader: RecordReader, entry: TrashEntry): number {
  const startTimeMs = listContainedRecords(reader, entry).reduce(
    (timeMs, { type, record }) => Math.max(timeMs, reader.getModifiedAt(type, record)),
    entry.deletedAt,
  );
  return startTimeMs + TRASH_RETENTION_DAYS * MS_PER_DAY;
}

/** Returns the confirmations or platings through which `items` have consumed RNA or cDNA. */
export function listConsumptionRecords(
  reader: RecordReader,
  itemType: ItemType,
  items: readonly TrashableItem[],
) {
  if (itemType !== 'rtRun' && itemType !== 'plate') return [];
  const type = itemType === 'rtRun' ? ('rtConfirmation' as const) : ('plating' as const);
  reader.requireScopes(items.flatMap((item) => item.experimentId ?? []));
  return items.flatMap(({ id, experimentId }) => {
    const record = experimentId ? reader.getScopedRecord(type, experimentId, id) : null;
    return record ? [{ type, record }] : [];
  });
}

export function findTrashEntries(reader: RecordReader, itemIds: readonly string[]): TrashEntry[] {
  return itemIds.flatMap((itemId) => reader.getRecord('trashEntry', itemId) ?? []);
}
