import {
  expect,
  fillField,
  getVisibleText,
  loadRecords,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import { openBatchRepository } from '../support/rnaBatches';

const VOLUMES = { elutionVolumeUl: 50, usableVolumeUl: 40 };

function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

async function openBatch(page, samples) {
  await loadRecords(page, await openBatchRepository(samples));
  await tapControl(page, 'tab', 'RNA');
  await tapButton(page, /^Liver, cohort 1/);
}

test('Next moves the focus through the fields and on to the next sample', async ({ page }) => {
  await openBatch(page, [
    { ...VOLUMES, name: 'Fed 1' },
    { ...VOLUMES, name: 'Fed 2', concentrationNgPerUl: 11 },
  ]);
  await tapButton(page, /^Fed 1/);
  await getField(page, 'Concentration').tap();

  for (const [label, text] of [
    ['Concentration', '250'],
    ['A260/A280', '2.05'],
    ['A260/A230', '2.1'],
    ['RIN (optional)', ''],
    ['Concentration', '100'],
  ]) {
    await expect(getField(page, label)).toBeFocused();
    await page.keyboard.type(text);
    await tapButton(page, 'Next');
  }
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, '14,000 ng')).toBeVisible();
});

test('typed values survive rotation and the change to the tablet layout', async ({ page }) => {
  await openBatch(page, [{ ...VOLUMES, name: 'Fed 1' }]);
  await tapButton(page, /^Fed 1/);
  await fillField(page, 'Concentration', '312,5');

  for (const viewport of [
    { width: 844, height: 390 },
    { width: 1180, height: 820 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(viewport);
    await expect(getField(page, 'Concentration')).toHaveValue('312,5');
  }
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Fed 1/ })).toContainText('12,500');
});
