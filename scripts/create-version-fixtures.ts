// Usage: npm run fixtures
// Writes a backup and a database of the current schema version, with simulated data: the example
// experiment, a trashed primer and a purged one. Never rewrite the files of a released version.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createExampleExperiment } from '../src/data/example/createExampleExperiment';
import { SCHEMA_VERSION } from '../src/data/storage/migrations';
import { createBackupBytes } from '../test/support/backupFiles';
import { purgePrimer, putPrimer, trashPrimer } from '../test/support/syncRecords';
import { openTestRepository, unwrapResult } from '../test/support/testRepository';

async function writeFixtures() {
  const storage = await openTestRepository();
  unwrapResult(await createExampleExperiment(storage.repository));
  await putPrimer(storage, 'trashed-primer', 'Actb');
  await trashPrimer(storage, 'trashed-primer');
  await putPrimer(storage, 'purged-primer', 'B2m');
  await purgePrimer(storage, 'purged-primer');

  const outputDirectory = join(__dirname, `../test/fixtures/version-${SCHEMA_VERSION}`);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, 'example.qpcrbackup'), await createBackupBytes(storage));
  writeFileSync(join(outputDirectory, 'example.sqlite'), storage.database.exportFile());
}

void writeFixtures();
