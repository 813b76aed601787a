import {
  expect,
  fillField,
  getVisibleText,
  saveScreenshot,
  setFault,
  tapButton,
  test,
} from '../support/browser';

test('first run', async ({ page }) => {
  await expect(getVisibleText(page, 'From RNA to figure')).toBeVisible();
  await saveScreenshot(page, 'overview-empty');

  await tapButton(page, 'New experiment');
  await tapButton(page, 'Create experiment');
  await expect(getVisibleText(page, 'Enter a name.')).toBeVisible();
  await saveScreenshot(page, 'new-experiment-invalid');

  await setFault(page, 'storageFull');
  await fillField(page, 'Name', 'Fasted liver');
  await tapButton(page, 'Create experiment');
  await expect(getVisibleText(page, 'Couldn’t save')).toBeVisible();
  await saveScreenshot(page, 'new-experiment-failed-save');

  await tapButton(page, 'Close');
  await saveScreenshot(page, 'discard-changes');
});

test('database error', async ({ page }) => {
  await setFault(page, 'databaseUnavailable');
  await page.reload();
  await expect(getVisibleText(page, 'Couldn’t open your data')).toBeVisible();
  await saveScreenshot(page, 'startup-error');
});
