import { expect, fillField, getVisibleText, tapButton, tapControl, test } from '../support/browser';
import { createConcentrationTable } from '../support/rnaBatches';

/** Four groups of six samples at 150, 200 … 400 ng/µL, which add up to 6,600 ng/µL. */
const SAMPLE_ROWS = ['WT Veh', 'WT Dex', 'KO Veh', 'KO Dex'].flatMap((groupName) =>
  [1, 2, 3, 4, 5, 6].map((number) => [`${groupName} ${number}`, 100 + 50 * number, 2.05, 2.1]),
);

test('24 samples go from a pasted table to confirmed stock', async ({ page }) => {
  await tapControl(page, 'tab', 'RNA');
  await tapButton(page, 'New batch');
  await tapButton(page, /^Experiment/);
  await fillField(page, 'Name', 'Dexamethasone in knockouts');
  await tapButton(page, 'Create experiment');
  await tapButton(page, 'Create batch');

  const table = createConcentrationTable([['Blank', 0.2, 1.1, 0.4], ...SAMPLE_ROWS]);
  await page.evaluate((text) => navigator.clipboard.writeText(text), table);
  await tapButton(page, 'Import or paste a table');
  await tapButton(page, 'Paste a table');
  await fillField(page, 'Elution volume', '50');
  await fillField(page, 'Usable volume', '40');
  await tapButton(page, 'Import 24 samples');
  await expect(getVisibleText(page, '264,000 ng')).toBeVisible();

  await tapButton(page, 'Start RT run');
  await tapButton(page, 'Create run');
  await tapButton(page, 'Confirm product');
  await tapButton(page, 'Add 24 samples to stock');

  await expect(page.getByRole('button', { name: '480 µL confirmed' })).toBeVisible();
});
