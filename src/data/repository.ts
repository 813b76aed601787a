import { type Result, SUCCESS } from '../domain/result';
import type { Services } from '../services/Services';
import type { SqlDatabase } from '../services/SqlDatabase';
import { CATALOG_SCOPE_ID } from './records/scopes';
import { selectLocalValueRows } from './storage/localValues';
import { migrateDatabase, type NewerDatabaseError } from './storage/migrations';
import {
  createRecordReader,
  type RecordReader,
  ScopesNotLoadedError,
} from './storage/recordReader';
import { selectScopeRows } from './storage/recordRows';
import { createRecordStore, type RecordStore } from './storage/recordStore';
import { runSqlTransaction } from './storage/runSqlTransaction';
import { createStorageError, type StorageError } from './storage/storageError';
import { createStorageSession, type StorageSession } from './storage/storageSession';
import { createTransaction, InvalidRecordError, type Transaction } from './storage/transaction';

/** The outcome of a repository call, which can always fail with a `StorageError`. */
export type StorageResult<Value, Failure = never> = Promise<Result<Value, Failure | StorageError>>;

/** The only access to the database. Calls run one at a time, in order, and must not be nested. */
export interface Repository {
  /** Committed records in memory. It changes only after SQLite has committed. */
  readonly store: RecordStore;
  /** Also evicts unused scopes. Calls made in one render share an SQL query. */
  loadScopes(scopeIds: readonly string[]): StorageResult<void>;
  /** Runs `query`, loading the scopes that it reads. `query` may be called more than once. */
  runQuery<Value>(query: (reader: RecordReader) => Value): StorageResult<Value>;
  /**
   * Commits the writes of `command`, or none of them if it returns a failure. `command` may be
   * called more than once, so it must have no effect outside `transaction`.
   */
  runTransaction<Value = void, Failure = never>(
    command: (transaction: Transaction) => Result<Value, Failure> | void,
  ): StorageResult<Value, Failure>;
  /** Runs `task` in one SQL transaction, which rolls back if `task` throws. */
  runStorageSession<Value>(task: (session: StorageSession) => Promise<Value>): StorageResult<Value>;
  /** Runs the read-only `task` while no write is in progress. */
  readDatabase<Value>(task: (database: SqlDatabase) => Promise<Value>): StorageResult<Value>;
}

export type DatabaseOpenError = StorageError | NewerDatabaseError;
type RepositoryServices = Pick<Services, 'openDatabase' | 'clock' | 'random'>;

type LoadBatch = { scopeIds: Set<string>; result: StorageResult<void> };

/** About one screen of list rows. A larger batch would be parsed in one long task. */
const FULL_BATCH_SCOPE_COUNT = 20;

async function catchStorageError<Value>(task: () => Promise<Value>): StorageResult<Value> {
  try {
    return { ok: true, value: await task() };
  } catch (error) {
    return { ok: false, error: createStorageError(error) };
  }
}

function createRepository(
  database: SqlDatabase,
  store: RecordStore,
  { clock, random }: RepositoryServices,
): Repository {
  let lastTask: Promise<unknown> = Promise.resolve();
  let openBatch: LoadBatch | null = null;

  function enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  function loadScopes(scopeIds: readonly string[]): StorageResult<void> {
    return catchStorageError(async () => {
      const missingScopeIds = scopeIds.filter((scopeId) => !store.isScopeLoaded(scopeId));
      if (missingScopeIds.length === 0) return;
      store.addScopes(missingScopeIds, await selectScopeRows(database, missingScopeIds));
    });
  }

  function createLoadBatch(): LoadBatch {
    const scopeIds = new Set<string>();
    const result = enqueueTask(() => {
      if (openBatch?.scopeIds === scopeIds) openBatch = null;
      store.evictScopes();
      return loadScopes([...scopeIds]);
    });
    return { scopeIds, result };
  }

  function enqueueLoad(scopeIds: readonly string[]): StorageResult<void> {
    const batch = openBatch ?? createLoadBatch();
    for (const scopeId of scopeIds) batch.scopeIds.add(scopeId);
    openBatch = batch.scopeIds.size < FULL_BATCH_SCOPE_COUNT ? batch : null;
    return batch.result;
  }

  async function runWithScopes<Value>(read: () => Value): StorageResult<Value> {
    try {
      return { ok: true, value: read() };
    } catch (error) {
      if (error instanceof InvalidRecordError)
        return { ok: false, error: createStorageError(error) };
      if (!(error instanceof ScopesNotLoadedError)) throw error;
      const loadResult = await loadScopes(error.scopeIds);
      return loadResult.ok ? runWithScopes(read) : loadResult;
    }
  }

  async function runStorageSession<Value>(task: (session: StorageSession) => Promise<Value>) {
    const { session, updateStore } = createStorageSession(database, store);
    const result = await catchStorageError(() => runSqlTransaction(database, () => task(session)));
    if (result.ok) updateStore();
    return result;
  }

  async function runTransaction<Value, Failure>(
    command: (transaction: Transaction) => Result<Value, Failure> | void,
  ): StorageResult<Value, Failure> {
    const prepared = await runWithScopes(() => {
      const pending = createTransaction(store, clock.getTimeMs(), () => random.createUuid());
      // `Value` is `void` when `command` returns nothing.
      const result = (command(pending.transaction) ?? SUCCESS) as Result<Value, Failure>;
      return { result, rows: pending.listPendingRows() };
    });
    if (!prepared.ok) return prepared;
    const { result, rows } = prepared.value;
    if (!result.ok || rows.length === 0) return result;
    const commitResult = await runStorageSession((session) => session.writeRows(rows, 'local'));
    return commitResult.ok ? result : commitResult;
  }

  return {
    store,
    loadScopes: enqueueLoad,
    runQuery: (query) => enqueueTask(() => runWithScopes(() => query(createRecordReader(store)))),
    runTransaction: (command) => enqueueTask(() => runTransaction(command)),
    runStorageSession: (task) => enqueueTask(() => runStorageSession(task)),
    readDatabase: (task) => enqueueTask(() => catchStorageError(() => task(database))),
  };
}

async function loadStore(database: SqlDatabase): Promise<Result<RecordStore, DatabaseOpenError>> {
  try {
    const migrationResult = await migrateDatabase(database);
    if (!migrationResult.ok) return migrationResult;
    const store = createRecordStore();
    store.applyRows([], await selectLocalValueRows(database));
    store.addScopes([CATALOG_SCOPE_ID], await selectScopeRows(database, [CATALOG_SCOPE_ID]));
    return { ok: true, value: store };
  } catch (error) {
    return { ok: false, error: createStorageError(error) };
  }
}

/** Opens and migrates the database and loads the catalog. On failure the file is not modified. */
export async function openRepository(
  services: RepositoryServices,
): Promise<Result<Repository, DatabaseOpenError>> {
  const databaseResult = await catchStorageError(services.openDatabase);
  if (!databaseResult.ok) return databaseResult;
  const database = databaseResult.value;
  const storeResult = await loadStore(database);
  if (!storeResult.ok) {
    await Promise.allSettled([database.closeAsync()]);
    return storeResult;
  }
  return { ok: true, value: createRepository(database, storeResult.value, services) };
}
