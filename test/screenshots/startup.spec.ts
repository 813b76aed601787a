import {
  captureScreen,
  expect,
  fillField,
  loadRecords,
  saveScreenshot,
  setFault,
  tapButton,
  test,
} from '../support/browser';
import { seedRun } from '../support/rtRecords';

test('first run', async ({ page }) => {
  await captureScreen(page, 'From RNA to figure', 'overview-empty');

  await tapButton(page, 'New experiment');
  await tapButton(page, 'Create experiment');
  await captureScreen(page, 'Enter a name.', 'new-experiment-invalid');

  await setFault(page, 'storageFull');
  await fillField(page, 'Name', 'Fasted liver');
  await tapButton(page, 'Create experiment');
  await captureScreen(page, 'Couldn’t save', 'new-experiment-failed-save');

  await tapButton(page, 'Close');
  await saveScreenshot(page, 'discard-changes');
});

test('database error', async ({ page }) => {
  await setFault(page, 'databaseUnavailable');
  await page.reload();
  await captureScreen(page, 'Couldn’t open your data', 'startup-error');
});

test('slow storage', async ({ page }) => {
  await loadRecords(page, await seedRun());
  await setFault(page, 'slowStorage');
  await page.reload();
  await page.getByRole('heading', { name: 'Overview' }).waitFor({ timeout: 60_000 });
  await expect(page.getByLabel('Loading').first()).toBeVisible();
  await saveScreenshot(page, 'overview-loading');
});

test('rendering error', async ({ page }) => {
  const storage = await seedRun();
  await storage.database.execAsync(
    "UPDATE records SET json = json_remove(json, '$.protocol') WHERE type = 'rtRun'",
  );
  // React logs the error that its boundary catches.
  page.removeAllListeners('console');
  await loadRecords(page, storage);
  await captureScreen(page, 'Something went wrong', 'screen-error');
});
