import { excludeWell } from '../../src/data/commands/dataChecks';
import { duplicateItems } from '../../src/data/commands/duplicateItems';
import { createExperiment } from '../../src/data/commands/experiments';
import { archiveItems, renameItem } from '../../src/data/commands/listItems';
import { trashItems } from '../../src/data/commands/trash';
import { MS_PER_DAY } from '../../src/domain/dates';
import {
  captureScreen,
  expect,
  fillField,
  getVisibleText,
  loadRecords,
  saveScreenshot,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import { addExample, openExampleStorage } from '../support/exampleStorage';
import { createFakeClock, unwrapResult } from '../support/testRepository';

const LONG_NAME = 'Dexamethasone pretreatment before LPS in bone-marrow-derived macrophages, pilot';

async function createStorage() {
  const storage = await openExampleStorage({
    clock: createFakeClock(Date.now() - 28 * MS_PER_DAY),
  });
  const { repository, clock, experiment, batch, imports } = storage;
  await renameItem(repository, 'experiment', experiment.id, 'LPS time course');
  await excludeWell(repository, {
    importId: imports[0].id,
    rowIndex: 16,
    reason: 'Replicate outlier',
  });
  await trashItems(repository, 'experiment', [
    unwrapResult(await createExperiment(repository, { name: 'Hypoxia pilot' })),
  ]);
  clock.advanceTime(20 * MS_PER_DAY);
  const copyIds = unwrapResult(
    await duplicateItems(repository, 'rnaBatch', [batch.id, batch.id, batch.id]),
  );
  await archiveItems(repository, 'rnaBatch', [copyIds[1]]);
  await trashItems(repository, 'rnaBatch', [{ ...batch, id: copyIds[2] }]);
  await createExperiment(repository, { name: LONG_NAME });
  clock.advanceTime(8 * MS_PER_DAY);
  const { run, plates } = await addExample(repository);
  await duplicateItems(repository, 'rtRun', [run.id]);
  const [plateCopyId] = unwrapResult(await duplicateItems(repository, 'plate', [plates[0].id]));
  await trashItems(repository, 'plate', [{ ...plates[0], id: plateCopyId }]);
  return storage;
}

test('overview and experiment home', async ({ page }) => {
  await loadRecords(page, await createStorage());
  await captureScreen(page, 'Next steps', 'overview');
  await tapButton(page, /^LPS response in BMDM/);
  await saveScreenshot(page, 'experiment-home');
  await tapButton(page, /^Notes/);
  await saveScreenshot(page, 'experiment-notes');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add to experiment');
  await saveScreenshot(page, 'experiment-add');
  await page.reload();
  await tapButton(page, 'See all');
  await saveScreenshot(page, 'experiment-list');
  await page
    .getByRole('button', { name: /^Dexamethasone/ })
    .last()
    .tap();
  await saveScreenshot(page, 'experiment-home-empty');
});

test('list tools and trash', async ({ page }) => {
  await loadRecords(page, await createStorage());
  await tapControl(page, 'tab', 'RNA');
  await fillField(page, 'Search batches', 'spleen');
  await saveScreenshot(page, 'list-no-matches');
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Select');
  await page.getByRole('checkbox').first().tap();
  await saveScreenshot(page, 'list-select');
  await tapButton(page, 'Done');
  await tapButton(page, 'Sort: Date');
  await saveScreenshot(page, 'list-sort');
  await tapControl(page, 'radio', /^By hand/);
  await expect(page.getByRole('button', { name: /^Reorder/ }).first()).toBeVisible();
  await saveScreenshot(page, 'list-reorder');
  await tapButton(page, 'Done');
  await tapControl(page, 'tab', 'Overview');
  await tapButton(page, 'Settings');
  await tapButton(page, /^Trash/);
  await captureScreen(page, 'Plate 1 copy', 'trash');
  await tapButton(page, 'Restore Plate 1 copy');
  await saveScreenshot(page, 'trash-restored');
  await tapButton(page, 'Empty trash');
  await saveScreenshot(page, 'trash-confirm');
  await tapButton(page, 'Delete for good');
  await captureScreen(page, 'The trash is empty', 'trash-empty');
});

test('deleting the item that is open beside the list', async ({ page }) => {
  test.skip(!test.info().project.name.includes('tablet'), 'Only a tablet has a detail pane');
  await loadRecords(page, await openExampleStorage());
  await tapControl(page, 'tab', 'RNA');
  await tapButton(page, /^BMDM, 4 h/);
  await tapButton(page, 'Select');
  await tapButton(page, 'All');

  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'BMDM, 4 h moved to the trash')).toBeVisible();
  await expect(getVisibleText(page, 'This was deleted')).toBeHidden();
  await saveScreenshot(page, 'list-deleted');
});
