import { openSqlJsDatabase } from '../../test/support/sqlJsDatabase';
import {
  createFakeClock,
  nodeRandom,
  openTestRepository,
  readQuery,
  seedRecords,
  START_TIME_MS,
} from '../../test/support/testRepository';
import { createExperiment, insertExperiment } from './commands/experiments';
import { insertBatch, insertSamples } from './commands/insertSamples';
import { saveLocalValue } from './commands/saveLocalValue';
import { listVisibleItems } from './queries/catalog';
import { listSamples } from './queries/samples';
import { openRepository } from './repository';

function insertStudy(transaction, sampleCount = 1) {
  const experiment = insertExperiment(transaction, { name: 'Liver' });
  const batch = insertBatch(transaction, { experimentId: experiment.id, name: 'Batch 1' });
  const samples = Array.from({ length: sampleCount }, (_, index) => ({ name: `S${index + 1}` }));
  insertSamples(transaction, batch, samples);
  return experiment;
}

function putExperiment(repository, experiment) {
  return repository.runTransaction((transaction) =>
    transaction.putRecord('experiment', experiment),
  );
}

async function selectExperimentRow(database) {
  const [row] = await database.getAllAsync("SELECT * FROM records WHERE type = 'experiment'");
  return row;
}

function openWithDatabase(database) {
  const clock = createFakeClock();
  return openRepository({ openDatabase: async () => database, clock, random: nodeRandom });
}

describe('after a restart', () => {
  test('a query loads the scope that it reads', async () => {
    const { repository, database } = await openTestRepository();
    const experiment = await seedRecords(repository, insertStudy);

    const restartedApp = await openTestRepository({ database });

    expect(await readQuery(restartedApp.repository, listSamples, experiment.id)).toMatchObject([
      { name: 'S1' },
    ]);
  });

  test('a local value is kept', async () => {
    const { repository, database } = await openTestRepository();
    await saveLocalValue(repository, 'appearance', 'dark');

    const restartedApp = await openTestRepository({ database });

    expect(restartedApp.repository.store.getLocalValue('appearance')).toBe('dark');
  });
});

// 152 rows take two INSERT statements and one COMMIT.
describe.each([0, 1, 2])('a write that fails at statement %i', (successfulWriteCount) => {
  async function runFailingWrite() {
    const { repository, database } = await openTestRepository();
    database.failWrites(successfulWriteCount);
    const result = await repository.runTransaction((transaction) => {
      insertStudy(transaction, 150);
    });
    return { repository, database, result };
  }

  test('returns a storage error', async () => {
    const { result } = await runFailingWrite();

    expect(result).toMatchObject({
      ok: false,
      error: { code: 'storageFailed', isStorageFull: true },
    });
  });

  test('changes nothing in memory', async () => {
    const { repository } = await runFailingWrite();

    expect(await readQuery(repository, listVisibleItems, 'experiment')).toEqual([]);
  });

  test('changes nothing on disk', async () => {
    const { database } = await runFailingWrite();

    expect(await database.getAllAsync("SELECT id FROM records WHERE origin = 'local'")).toEqual([]);
  });
});

test('a command that returns a failure writes nothing', async () => {
  const { repository, database } = await openTestRepository();

  await repository.runTransaction((transaction) => {
    insertStudy(transaction);
    return { ok: false, error: { code: 'rejected' } };
  });

  expect(await selectExperimentRow(database)).toBeUndefined();
});

test('a record that violates its schema is rejected', async () => {
  const { repository } = await openTestRepository();
  const experiment = await seedRecords(repository, insertStudy);

  const result = await putExperiment(repository, { ...experiment, createdAt: NaN });

  expect(result).toMatchObject({ ok: false, error: { code: 'storageFailed' } });
});

test('concurrent commands commit in call order', async () => {
  const { repository, database } = await openTestRepository();

  await Promise.all(['A', 'B', 'C'].map((name) => createExperiment(repository, { name })));

  expect(
    await database.getAllAsync(
      "SELECT json ->> 'name' AS name FROM records WHERE type = 'experiment' ORDER BY sequence",
    ),
  ).toEqual([{ name: 'A' }, { name: 'B' }, { name: 'C' }]);
});

test('modifiedAt increases when the clock moves backwards', async () => {
  const { repository, database, clock } = await openTestRepository();
  const experiment = await seedRecords(repository, insertStudy);
  clock.advanceTime(-60_000);

  await putExperiment(repository, { ...experiment, name: 'Kidney' });

  expect((await selectExperimentRow(database)).modified_at).toBe(START_TIME_MS + 1);
});

test('saving an unchanged record keeps its row', async () => {
  const { repository, database, clock } = await openTestRepository();
  const experiment = await seedRecords(repository, insertStudy);
  const originalRow = await selectExperimentRow(database);
  clock.advanceTime(60_000);

  await putExperiment(repository, { ...experiment });

  expect(await selectExperimentRow(database)).toEqual(originalRow);
});

test('an edit preserves fields that this version does not know', async () => {
  const { repository, database } = await openTestRepository();
  const experiment = await seedRecords(repository, insertStudy);
  await putExperiment(repository, { ...experiment, futureField: 7 });

  await putExperiment(repository, { ...experiment, name: 'Kidney' });

  expect(JSON.parse((await selectExperimentRow(database)).json).futureField).toBe(7);
});

test('a database from a newer version is refused', async () => {
  const database = await openSqlJsDatabase();
  await database.execAsync('PRAGMA user_version = 99');

  expect(await openWithDatabase(database)).toEqual({
    ok: false,
    error: { code: 'newerDatabase', schemaVersion: 99 },
  });
});

test('a corrupt database gives a storage error', async () => {
  const database = await openSqlJsDatabase(new Uint8Array(4096).fill(7));

  expect(await openWithDatabase(database)).toMatchObject({
    ok: false,
    error: { code: 'storageFailed' },
  });
});
