import { chooseFile, expect, getVisibleText, tapButton, test } from '../support/browser';
import { writeLines, writeSimulatedWorkbook } from '../support/simulatedExports';

const MAX_TAP_COUNT = 10;
/** The page does not see the tap on the file in the system picker. */
const PICKER_TAP_COUNT = 1;

test('a first launch reaches a chart in at most 10 taps, without typing', async ({ page }) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await chooseFile(page, 'Start from a result file', {
    name: 'LPS pilot.xlsx',
    bytes: writeSimulatedWorkbook(),
  });
  await tapButton(page, 'Import 36 wells');
  await tapButton(page, 'Open analysis');
  await tapButton(page, 'Run analysis');

  const chartName = /chart of IL6.*Ctrl: 1\.00, n = 3.*LPS: 8\.00, n = 3, p /;
  await expect(page.getByRole('img', { name: chartName })).toBeVisible();
  const tapCount = PICKER_TAP_COUNT + (await page.evaluate(() => window.tapCount));
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a file without names opens the plate editor and keeps its values', async ({ page }) => {
  const bytes = writeLines(['Well,Cq', 'A1,18.25', 'A2,27.5']);

  await chooseFile(page, 'Start from a result file', { name: 'Nameless.csv', bytes });
  await tapButton(page, 'Import 2 wells');

  await expect(page.getByRole('heading', { name: 'Plate 1' })).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Records' }).tap();
  await tapButton(page, /^Nameless\.csv/);
  await expect(getVisibleText(page, '18.25')).toBeVisible();
});
