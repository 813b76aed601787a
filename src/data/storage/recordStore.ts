import { createStore } from 'tinybase/store';
import { groupBy } from '../../domain/collections';
import { createEmitter } from '../../domain/emitter';
import type { RecordType } from '../records/recordSchemas';
import { SCOPED_RECORD_TYPES } from '../records/scopes';
import {
  DEFAULT_LOCAL_VALUES,
  type LocalValueKey,
  type LocalValueRow,
  type LocalValues,
} from './localValues';
import type { RecordRow } from './recordRows';
import { createScopeRegistry } from './scopeRegistry';

/** A parsed row. `json` and `record` are `null` in a tombstone. */
export type RecordEntry = { json: string | null; modifiedAt: number; record: object | null };

/** An immutable snapshot of the records of one type in one scope. */
export type RecordTable = {
  entriesById: ReadonlyMap<string, RecordEntry>;
  /** Live records ordered by id, so that both devices list them alike. */
  records: readonly object[];
};

export type RecordStore = ReturnType<typeof createRecordStore>;

export function createRecordTable(entriesById: ReadonlyMap<string, RecordEntry>): RecordTable {
  const records = [...entriesById.keys()].sort().flatMap((id) => entriesById.get(id)?.record ?? []);
  return { entriesById, records };
}

export function getTableId(type: RecordType, scopeId: string): string {
  return `${type}/${scopeId}`;
}

function sumJsonLengths(rows: readonly RecordRow[]): number {
  return rows.reduce((sum, { json }) => sum + (json?.length ?? 0), 0);
}

/**
 * Creates the in-memory copy of the loaded scopes. TinyBase holds the committed JSON and reports
 * changes. A table is parsed on first read, and an unchanged record keeps its object identity.
 */
export function createRecordStore() {
  const store = createStore();
  const scopes = createScopeRegistry();
  const commitEmitter = createEmitter();
  const parsedTables = new Map<string, RecordTable>();
  const changedTableIds = new Set<string>();
  let localValues = DEFAULT_LOCAL_VALUES;

  store.addTableListener(null, (_, tableId) => changedTableIds.add(tableId));
  store.addValueListener(null, (_, key, json) => {
    localValues = { ...localValues, [key]: JSON.parse(json as string) as unknown };
  });

  function parseTable(tableId: string): RecordTable {
    const previousEntries = parsedTables.get(tableId)?.entriesById;
    const entriesById = new Map<string, RecordEntry>();
    for (const id of store.getRowIds(tableId)) {
      const json = store.getCell(tableId, id, 'json') as string | null;
      const modifiedAt = store.getCell(tableId, id, 'modifiedAt') as number;
      const previous = previousEntries?.get(id);
      const record =
        previous?.json === json ? previous.record : (JSON.parse(json ?? 'null') as object | null);
      entriesById.set(id, { json, modifiedAt, record });
    }
    return createRecordTable(entriesById);
  }

  /** Returns the same object until the table changes. */
  function getTable(tableId: string): RecordTable {
    const hasChanged = changedTableIds.delete(tableId);
    const cachedTable = parsedTables.get(tableId);
    if (cachedTable && !hasChanged) return cachedTable;
    const table = parseTable(tableId);
    parsedTables.set(tableId, table);
    return table;
  }

  function setRows(rows: readonly RecordRow[]): void {
    store.transaction(() => {
      for (const { type, scopeId, id, json, modifiedAt } of rows) {
        store.setRow(getTableId(type, scopeId), id, { json, modifiedAt });
      }
    });
  }

  /** Applies committed rows and notifies subscribers once. */
  function applyRows(rows: readonly RecordRow[], localValueRows: readonly LocalValueRow[]): void {
    setRows(rows);
    for (const { key, json } of localValueRows) store.setValue(key, json);
    commitEmitter.notifyListeners();
  }

  function addScopes(scopeIds: readonly string[], rows: readonly RecordRow[]): void {
    const rowsByScopeId = groupBy(rows, (row) => row.scopeId);
    for (const scopeId of scopeIds) {
      scopes.addScope(scopeId, sumJsonLengths(rowsByScopeId.get(scopeId) ?? []));
    }
    setRows(rows);
  }

  function evictScopes(): void {
    const tableIds = scopes
      .evictScopes()
      .flatMap((scopeId) => SCOPED_RECORD_TYPES.map((type) => getTableId(type, scopeId)));
    for (const tableId of tableIds) {
      if (store.hasTable(tableId)) store.delTable(tableId);
      parsedTables.delete(tableId);
      changedTableIds.delete(tableId);
    }
  }

  return {
    getTable,
    applyRows,
    addScopes,
    evictScopes,
    retainScopes: scopes.retainScopes,
    isScopeLoaded: scopes.isScopeLoaded,
    /** Calls its listener after each commit. */
    subscribe: commitEmitter.subscribe,
    getLocalValue: <Key extends LocalValueKey>(key: Key): LocalValues[Key] => localValues[key],
  };
}
