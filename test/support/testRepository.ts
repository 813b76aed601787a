import { randomBytes, randomUUID } from 'node:crypto';
import { openRepository } from '../../src/data/repository';
import { openSqlJsDatabase } from './sqlJsDatabase';

/** 9 January 2027, 09:41 local time. */
export const START_TIME_MS = new Date(2027, 0, 9, 9, 41).getTime();

export const nodeRandom = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
};

export function createFakeClock(startTimeMs = START_TIME_MS) {
  let timeMs = startTimeMs;
  return {
    getTimeMs: () => timeMs,
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}

/** Returns the value of a successful `Result` and throws for a failure. */
export function unwrapResult(result) {
  if (result.ok) return result.value;
  const { cause, ...details } = result.error;
  throw new Error(`Expected success, received ${JSON.stringify(details)}`, { cause });
}

/** Opens a repository on real SQLite. Pass an earlier `database` to simulate a restart. */
export async function openTestRepository({ database = null, clock = createFakeClock() } = {}) {
  database ??= await openSqlJsDatabase();
  const services = { openDatabase: async () => database, clock, random: nodeRandom };
  const repository = unwrapResult(await openRepository(services));
  return { repository, database, clock };
}

/** Returns the value of `query(reader, ...queryArguments)`. */
export async function readQuery(repository, query, ...queryArguments) {
  return unwrapResult(await repository.runQuery((reader) => query(reader, ...queryArguments)));
}

/** Like `readQuery` on a reopened `database`, so that it includes what a rendered app has saved. */
export async function readQueryAfterRestart(database, query, ...queryArguments) {
  const { repository } = await openTestRepository({ database });
  return readQuery(repository, query, ...queryArguments);
}

/** Commits the writes of `insertRecords(transaction)` and returns its value. */
export async function seedRecords(repository, insertRecords) {
  return unwrapResult(
    await repository.runTransaction((transaction) => ({
      ok: true,
      value: insertRecords(transaction),
    })),
  );
}
