import { openExampleStorage } from '../../../test/support/exampleStorage';
import { openTestRepository, readQuery, seedRecords } from '../../../test/support/testRepository';
import { MS_PER_DAY } from '../../domain/dates';
import { getVisibleItem, listImports, listPlates } from '../queries/catalog';
import { getCdnaDemand } from '../queries/cdnaDemand';
import { getRemainingRnaVolumeUl } from '../queries/rnaStock';
import { listSamples } from '../queries/samples';
import { listTrashEntries } from '../queries/trash';
import { DEFAULT_RT_TEMPLATE } from '../records/shippedTemplates';
import { insertBatch, insertSamples } from './insertSamples';
import { renameItem } from './listItems';
import { purgeExpiredItems, purgeItems } from './purgeItems';
import { saveTemplate } from './templates';
import { restoreItems, trashItems, undoDeletion } from './trash';

async function trashAndPurge(repository, itemType, items) {
  await trashItems(repository, itemType, items);
  await purgeItems(
    repository,
    items.map((item) => item.id),
  );
}

describe('trashing and restoring', () => {
  test('trashing a plate hides its imports', async () => {
    const { repository, experiment, plates, imports } = await openExampleStorage();

    await trashItems(repository, 'plate', [plates[0]]);

    expect(await readQuery(repository, listImports, experiment.id)).toEqual([imports[1]]);
  });

  test('restoring an import restores its plate and its experiment', async () => {
    const { repository, experiment, plates, imports } = await openExampleStorage();
    await trashItems(repository, 'resultImport', [imports[0]]);
    await trashItems(repository, 'plate', [plates[0]]);
    await trashItems(repository, 'experiment', [experiment]);

    await restoreItems(repository, [imports[0].id]);

    expect(await readQuery(repository, listImports, experiment.id)).toEqual(imports);
  });

  test('restoring a plate leaves a separately trashed sibling in the trash', async () => {
    const { repository, experiment, plates } = await openExampleStorage();
    await trashItems(repository, 'plate', plates);
    await trashItems(repository, 'experiment', [experiment]);

    await restoreItems(repository, [plates[0].id]);

    expect(await readQuery(repository, listPlates, experiment.id)).toEqual([plates[0]]);
  });

  test('a restored sample is renamed if its name was reused', async () => {
    const { repository, experiment, batch, samples } = await openExampleStorage();
    await trashItems(repository, 'rnaSample', [samples[0]]);
    await seedRecords(repository, (transaction) =>
      insertSamples(transaction, batch, [{ name: 'control 1' }]),
    );

    await restoreItems(repository, [samples[0].id]);

    const [restoredSample] = await readQuery(repository, listSamples, experiment.id);
    expect(restoredSample.name).toBe('Control 1 restored');
  });

  test('a renamed sample does not take the name of another restored sample', async () => {
    const { repository, experiment, batch } = await openExampleStorage();
    await seedRecords(repository, (transaction) =>
      insertSamples(transaction, batch, [{ name: 'Control 1 restored' }]),
    );
    await trashItems(repository, 'rnaBatch', [batch]);
    await seedRecords(repository, (transaction) => {
      const newBatch = insertBatch(transaction, { experimentId: experiment.id, name: 'Repeat' });
      insertSamples(transaction, newBatch, [{ name: 'Control 1' }]);
    });

    await restoreItems(repository, [batch.id]);

    const [restoredSample] = await readQuery(repository, listSamples, experiment.id);
    expect(restoredSample.name).toBe('Control 1 restored (2)');
  });

  test('a restored protocol is renamed if its name was reused', async () => {
    const { repository } = await openTestRepository();
    const { id, ...fields } = DEFAULT_RT_TEMPLATE;
    await trashItems(repository, 'rtTemplate', [{ id }]);
    await saveTemplate(repository, 'rtTemplate', fields);

    await restoreItems(repository, [id]);

    const template = await readQuery(repository, getVisibleItem, 'rtTemplate', id);
    expect(template.name).toBe('gDNA + RT (2)');
  });
});

describe('the automatic purge', () => {
  test.each([
    [30 * MS_PER_DAY - 1000, 1],
    [30 * MS_PER_DAY + 1000, 0],
  ])('after %i ms leaves %i items', async (elapsedMs, expectedCount) => {
    const { repository, clock, plates } = await openExampleStorage();
    await trashItems(repository, 'plate', [plates[0]]);
    clock.advanceTime(elapsedMs);

    await purgeExpiredItems(repository);

    expect(await readQuery(repository, listTrashEntries)).toHaveLength(expectedCount);
  });

  test('counts from the newest edit inside the item', async () => {
    const { repository, clock, experiment, plates } = await openExampleStorage();
    await trashItems(repository, 'experiment', [experiment]);
    clock.advanceTime(10 * MS_PER_DAY);
    await renameItem(repository, 'plate', plates[0].id, 'Edited on the other device');
    clock.advanceTime(29 * MS_PER_DAY);

    await purgeExpiredItems(repository);

    expect(await readQuery(repository, listTrashEntries)).toHaveLength(1);
  });
});

describe('purging', () => {
  test('an experiment leaves only tombstones', async () => {
    const { repository, database, experiment, samples } = await openExampleStorage();
    await trashItems(repository, 'rnaSample', [samples[0]]);

    await trashAndPurge(repository, 'experiment', [experiment]);

    expect(
      await database.getAllAsync("SELECT DISTINCT json FROM records WHERE origin = 'local'"),
    ).toEqual([{ json: null }]);
  });

  test('plates keeps the saved result', async () => {
    const { repository, plates, result } = await openExampleStorage();

    await trashAndPurge(repository, 'plate', plates);

    const content = await readQuery(repository, (reader) =>
      reader.getScopedRecord('analysisResultContent', result.id),
    );
    expect(content.genes).toHaveLength(4);
  });
});

// Control 1 has 40 µL at 250 ng/µL; the run used 1,000 ng = 4 µL and gave 20 µL × 5 of cDNA.
describe('consumed stock', () => {
  test('RNA stays consumed after its run is purged', async () => {
    const { repository, run, samples } = await openExampleStorage();

    await trashAndPurge(repository, 'rtRun', [run]);

    expect(await readQuery(repository, getRemainingRnaVolumeUl, samples[0])).toBe(36);
  });

  test('RNA is released on request when its run is trashed', async () => {
    const { repository, run, samples } = await openExampleStorage();

    await trashItems(repository, 'rtRun', [run], { shouldReleaseStock: true });

    expect(await readQuery(repository, getRemainingRnaVolumeUl, samples[0])).toBe(40);
  });

  test('RNA is consumed again when a deletion that released it is undone', async () => {
    const { repository, run, samples } = await openExampleStorage();
    const deletion = await trashItems(repository, 'rtRun', [run], { shouldReleaseStock: true });

    await undoDeletion(repository, deletion.value);

    expect(await readQuery(repository, getRemainingRnaVolumeUl, samples[0])).toBe(36);
  });

  test('cDNA stays consumed after its plates are purged', async () => {
    const { repository, experiment, plates } = await openExampleStorage();

    await trashAndPurge(repository, 'plate', plates);

    const { balances } = await readQuery(repository, getCdnaDemand, experiment.id);
    expect(balances[0].stockUl).toBe(100 - 6 * 3 * 2);
  });
});
