import { getCompiledSchema, type RecordOf, type RecordType } from '../records/recordSchemas';
import { getScopeId } from '../records/scopes';
import { createRecordReader, type RecordReader } from './recordReader';
import { getNextModifiedAt, type RecordRow } from './recordRows';
import {
  createRecordTable,
  getTableId,
  type RecordEntry,
  type RecordStore,
  type RecordTable,
} from './recordStore';

/** Collects the writes of one command. Its reads include its own pending writes. */
export interface Transaction extends RecordReader {
  readonly timeMs: number;
  createId(): string;
  /** Inserts or replaces `record`. Throws `InvalidRecordError` if it violates its schema. */
  putRecord<Type extends RecordType>(type: Type, record: RecordOf<Type>): void;
  /** Replaces `record` with a tombstone. This is permanent; see `trashItems` for the trash. */
  removeRecord<Type extends RecordType>(type: Type, record: RecordOf<Type>): void;
}

/** `runTransaction` reports this as a failed save, so that the form keeps its values. */
export class InvalidRecordError extends Error {}

type PendingEntry = RecordEntry & RecordRow;

export function createTransaction(store: RecordStore, timeMs: number, createUuid: () => string) {
  const pendingEntriesByTableId = new Map<string, Map<string, PendingEntry>>();
  const mergedTables = new Map<string, RecordTable>();
  /** The scope of a new id is empty, so it needs no loading. */
  const createdIds = new Set<string>();

  function getTable(tableId: string): RecordTable {
    const pendingEntries = pendingEntriesByTableId.get(tableId);
    if (!pendingEntries) return store.getTable(tableId);
    const table =
      mergedTables.get(tableId) ??
      createRecordTable(new Map([...store.getTable(tableId).entriesById, ...pendingEntries]));
    mergedTables.set(tableId, table);
    return table;
  }

  const reader = createRecordReader({
    getTable,
    isScopeLoaded: (scopeId) => store.isScopeLoaded(scopeId) || createdIds.has(scopeId),
  });

  function writeEntry(type: RecordType, scopeId: string, id: string, fields: object | null): void {
    reader.requireScopes([scopeId]);
    const tableId = getTableId(type, scopeId);
    const committed = store.getTable(tableId).entriesById.get(id);
    // Spreading the committed record preserves fields that a newer app version has added.
    const record = fields && { ...committed?.record, ...fields };
    const json = record && JSON.stringify(record);
    const modifiedAt = getNextModifiedAt(timeMs, committed?.modifiedAt);
    const pendingEntries = pendingEntriesByTableId.get(tableId) ?? new Map<string, PendingEntry>();
    // An unchanged record keeps its `modifiedAt`, so that it cannot win over the peer's edit.
    if (json === (committed?.json ?? null)) pendingEntries.delete(id);
    else pendingEntries.set(id, { type, id, scopeId, json, modifiedAt, record });
    pendingEntriesByTableId.set(tableId, pendingEntries);
    mergedTables.delete(tableId);
  }

  const transaction: Transaction = {
    ...reader,
    timeMs,
    createId() {
      const id = createUuid();
      createdIds.add(id);
      return id;
    },
    putRecord(type, record) {
      const { error } = getCompiledSchema(type).safeParse(record);
      if (error) throw new InvalidRecordError(`Invalid ${type} ${record.id}: ${error.message}`);
      writeEntry(type, getScopeId(type, record), record.id, record);
    },
    removeRecord(type, record) {
      writeEntry(type, getScopeId(type, record), record.id, null);
    },
  };

  function listPendingRows(): RecordRow[] {
    return [...pendingEntriesByTableId.values()].flatMap((entries) => [...entries.values()]);
  }

  return { transaction, listPendingRows };
}
