import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createBackupBytes,
  openBackupBytes,
  restoreToDevice,
} from '../../test/support/backupFiles';
import { openSqlJsDatabase } from '../../test/support/sqlJsDatabase';
import { openTestRepository, readQuery, unwrapResult } from '../../test/support/testRepository';
import { listPlates, listResults, listVisibleItems } from './queries/catalog';
import { listOpenFlags } from './queries/dataChecks';
import { getResultStaleness } from './queries/resultStaleness';
import { listSamples } from './queries/samples';
import { getTrashedItem, listTrashEntries } from './queries/trash';
import { SCHEMA_VERSION } from './storage/migrations';

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

function readFixture(version, name) {
  return new Uint8Array(
    readFileSync(join(__dirname, `../../test/fixtures/version-${version}`, name)),
  );
}

async function openDatabaseFixture(version) {
  const database = await openSqlJsDatabase(readFixture(version, 'example.sqlite'));
  return openTestRepository({ database });
}

async function restoreBackupFixture(version) {
  const storage = await openTestRepository();
  const backup = unwrapResult(await openBackupBytes(readFixture(version, 'example.qpcrbackup')));
  unwrapResult(await restoreToDevice(storage, backup));
  return storage;
}

describe.each(
  VERSIONS.flatMap((version) => [
    [version, 'database', openDatabaseFixture],
    [version, 'backup', restoreBackupFixture],
  ]),
)('the version %d %s', (version, _, openFixture) => {
  let storage, experiment;

  const runQuery = (...query) => readQuery(storage.repository, ...query);

  beforeAll(async () => {
    storage = await openFixture(version);
    [experiment] = await runQuery(listVisibleItems, 'experiment');
  });

  test('shows the experiment with its samples and plates', async () => {
    expect(experiment.name).toBe('LPS response in BMDM');
    expect(await runQuery(listSamples, experiment.id)).toHaveLength(8);
    expect(await runQuery(listPlates, experiment.id)).toHaveLength(2);
  });

  test('has two flagged wells to review', async () => {
    expect(await runQuery(listOpenFlags, experiment.id)).toHaveLength(2);
  });

  test('has a saved result that is not stale', async () => {
    const [result] = await runQuery(listResults, experiment.id);

    expect(await runQuery(getResultStaleness, result.id)).toEqual([]);
  });

  test('has a primer in the trash', async () => {
    const [entry] = await runQuery(listTrashEntries);

    expect((await runQuery(getTrashedItem, entry)).name).toBe('Actb');
  });

  test('holds only records that a new backup accepts', async () => {
    expect((await openBackupBytes(await createBackupBytes(storage))).error).toBeUndefined();
  });
});
