import { countPendingChanges } from '../../src/data/sync/countPendingChanges';
import { listOverwrittenEdits } from '../../src/data/sync/overwrittenEdits';
import { savePairedDevice } from '../../src/data/sync/pairedDevice';
import { runSync } from '../../src/sync/syncEngine';
import { createFakeSyncTransport } from '../../dev/fakes/fakeSyncTransport';
import {
  nodeRandom,
  openTestRepository,
  readQuery,
  seedRecords,
  unwrapResult,
} from './testRepository';

/** A `forwardSequence` that fills a sync page by itself. */
export const PAGE_FILLING_SEQUENCE = 'ACGT'.repeat(50_000);

export async function openReplica(options = {}) {
  return { ...(await openTestRepository(options)), random: nodeRandom };
}

export async function markAsPaired(...replicas) {
  for (const { repository } of replicas) {
    unwrapResult(await savePairedDevice(repository, { name: 'Peer', pairedAt: 0, address: null }));
  }
}

export async function openPairedReplicas() {
  const [phone, tablet] = [await openReplica(), await openReplica()];
  await markAsPaired(phone, tablet);
  return { phone, tablet };
}

export function syncReplicas(initiator, responder, maxMessageCount = Infinity) {
  return runSync(initiator, createFakeSyncTransport(responder, maxMessageCount));
}

export function createPrimer(id, name, fields = {}) {
  return {
    id,
    name,
    isReference: false,
    efficiencyPercent: null,
    forwardSequence: '',
    reverseSequence: '',
    ampliconLengthBp: null,
    ...fields,
  };
}

export function putRecord({ repository }, type, record) {
  return seedRecords(repository, (transaction) => transaction.putRecord(type, record));
}

export function removeRecord({ repository }, type, record) {
  return seedRecords(repository, (transaction) => transaction.removeRecord(type, record));
}

export function putPrimer(device, id, name, fields = {}) {
  return putRecord(device, 'primerTemplate', createPrimer(id, name, fields));
}

export function trashPrimer(device, id) {
  const deletedAt = device.clock.getTimeMs();
  const entry = { id, itemType: 'primerTemplate', experimentId: null, deletedAt };
  return putRecord(device, 'trashEntry', entry);
}

export function purgePrimer({ repository }, id) {
  return seedRecords(repository, (transaction) => {
    transaction.removeRecord('primerTemplate', { id });
    transaction.removeRecord('trashEntry', { id });
  });
}

export function listRecords({ repository }, type) {
  return readQuery(repository, (reader) => reader.listRecords(type));
}

/** Ordered by id. */
export async function listPrimerNames(device) {
  return (await listRecords(device, 'primerTemplate')).map(({ name }) => name);
}

export async function getPendingCount({ repository }) {
  return unwrapResult(await countPendingChanges(repository));
}

export async function listEdits({ repository, clock }) {
  return unwrapResult(await listOverwrittenEdits(repository, clock.getTimeMs()));
}

export async function listOverwrittenNames(device) {
  return (await listEdits(device)).map(({ itemName }) => itemName);
}

/** Returns what two converged devices have in common, tombstones included. */
export function dumpRecords({ database }) {
  return database.getAllAsync(
    'SELECT type, id, scope_id, modified_at, json FROM records ORDER BY type, id',
  );
}

export async function dumpTables({ database }) {
  const tables = {};
  for (const name of [
    'records',
    'deleted_records',
    'local_values',
    'overwritten_edits',
    'sqlite_sequence',
  ]) {
    tables[name] = await database.getAllAsync(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return tables;
}

/** Replaces the database with an earlier `dumpTables` and restarts, as a system restore does. */
export async function rollBackDatabase(replica, tables) {
  const { database, clock } = replica;
  for (const [name, rows] of Object.entries(tables)) {
    await database.execAsync(`DELETE FROM ${name}`);
    for (const values of rows.map(Object.values)) {
      await database.runAsync(`INSERT INTO ${name} VALUES (${values.map(() => '?')})`, values);
    }
  }
  replica.repository = (await openTestRepository({ database, clock })).repository;
}

/**
 * Runs `write` with a failure at each of its statements in turn, until it succeeds. Expects each
 * failure to leave the tables and `readState()` unchanged. Returns the number of failures.
 */
export async function failEachStatement(device, write, readState) {
  const expectedTables = await dumpTables(device);
  const expectedState = await readState();
  for (let failureCount = 0; ; failureCount += 1) {
    device.database.failWrites(failureCount);
    const result = await write();
    device.database.allowWrites();
    if (result.ok) return failureCount;
    expect(result.error.code).toBe('storageFailed');
    expect(await dumpTables(device)).toEqual(expectedTables);
    expect(await readState()).toEqual(expectedState);
  }
}
