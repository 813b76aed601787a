import { memoize } from '../../domain/memoize';
import type { RecordOf, RecordType } from '../records/recordSchemas';
import {
  CATALOG_SCOPE_ID,
  type CatalogRecordType,
  getScopeId,
  type ScopedRecordType,
} from '../records/scopes';
import { getTableId, type RecordStore, type RecordTable } from './recordStore';

/**
 * Synchronous access to records, trashed ones included. Records are shared: never mutate one.
 *
 * Reading a scope that is not in memory throws `ScopesNotLoadedError`. `useQuery`, `runQuery` and
 * `runTransaction` catch it, load the scope and call their function again.
 */
export interface RecordReader {
  getRecord<Type extends CatalogRecordType>(type: Type, id: string): RecordOf<Type> | null;
  listRecords<Type extends CatalogRecordType>(type: Type): readonly RecordOf<Type>[];
  /** `id` defaults to `scopeId`, for types that have one record per scope. */
  getScopedRecord<Type extends ScopedRecordType>(
    type: Type,
    scopeId: string,
    id?: string,
  ): RecordOf<Type> | null;
  listScopedRecords<Type extends ScopedRecordType>(
    type: Type,
    scopeId: string,
  ): readonly RecordOf<Type>[];
  getModifiedAt<Type extends RecordType>(type: Type, record: RecordOf<Type>): number;
  /** Loads `scopeIds` with one SQL query. Call it before a loop that reads several scopes. */
  requireScopes(scopeIds: readonly string[]): void;
}

export class ScopesNotLoadedError extends Error {
  readonly scopeIds: readonly string[];

  constructor(scopeIds: readonly string[]) {
    super(`Scopes are not loaded: ${scopeIds.join(', ')}`);
    this.scopeIds = scopeIds;
  }
}

/** A list reads thousands of catalog records, and a new id string would be hashed on each read. */
const getCatalogTableId = memoize((type: RecordType) => getTableId(type, CATALOG_SCOPE_ID));

export function createRecordReader(
  source: Pick<RecordStore, 'getTable' | 'isScopeLoaded'>,
): RecordReader {
  function requireScopes(scopeIds: readonly string[]): void {
    const missingScopeIds = scopeIds.filter((scopeId) => !source.isScopeLoaded(scopeId));
    if (missingScopeIds.length > 0) throw new ScopesNotLoadedError(missingScopeIds);
  }

  function getTable(type: RecordType, scopeId: string): RecordTable {
    if (scopeId === CATALOG_SCOPE_ID) return source.getTable(getCatalogTableId(type));
    if (!source.isScopeLoaded(scopeId)) throw new ScopesNotLoadedError([scopeId]);
    return source.getTable(getTableId(type, scopeId));
  }

  // Records are validated against their type's schema before they are stored.
  function getRecord<Type extends RecordType>(type: Type, scopeId: string, id = scopeId) {
    return (getTable(type, scopeId).entriesById.get(id)?.record ?? null) as RecordOf<Type> | null;
  }

  function listRecords<Type extends RecordType>(type: Type, scopeId: string) {
    return getTable(type, scopeId).records as readonly RecordOf<Type>[];
  }

  return {
    getRecord: (type, id) => getRecord(type, CATALOG_SCOPE_ID, id),
    listRecords: (type) => listRecords(type, CATALOG_SCOPE_ID),
    getScopedRecord: getRecord,
    listScopedRecords: listRecords,
    getModifiedAt: (type, record) =>
      getTable(type, getScopeId(type, record)).entriesById.get(record.id)?.modifiedAt ?? 0,
    requireScopes,
  };
}
