import {
  captureScreen,
  fillField,
  getVisibleText,
  saveScreenshot,
  seedPreview,
  setFault,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import {
  insertFlaggedPlate,
  insertMultiplexPlate,
  insertReplacement,
} from '../support/simulatedRecords';

const LONG_NAME =
  'Interferon response of bone-marrow-derived macrophages to LPS and IL-4, repeat 3';

async function openRecords(page, insertRecords) {
  await seedPreview(page, insertRecords);
  await tapControl(page, 'tab', 'Records');
}

test('reviewing the flags of a plate', async ({ page }) => {
  await tapControl(page, 'tab', 'Records');
  await captureScreen(page, 'No results yet', 'records-empty');

  await openRecords(page, insertFlaggedPlate);
  await tapButton(page, /^LPS_plate1/);
  await captureScreen(page, 'Source file', 'record-detail');
  await tapButton(page, 'Review 2 flags');
  await captureScreen(page, 'Plate QC', 'plate-qc');

  await tapButton(page, /^B05/);
  await tapButton(page, 'Exclude well');
  await captureScreen(page, 'Choose or type a reason.', 'well-missing-reason');
  await tapControl(page, 'radio', 'Replicate outlier');
  await saveScreenshot(page, 'well-flagged');
  await setFault(page, 'storageFull');
  await tapButton(page, 'Exclude well');
  await captureScreen(page, 'Couldn’t save', 'well-failed-save');
  await setFault(page, null);
  await tapButton(page, 'Exclude well');
  await tapButton(page, /^B05.*Excluded/);
  await captureScreen(page, 'Restore well', 'well-excluded');
  await tapButton(page, 'Close');

  await getVisibleText(page, 'Thresholds').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'plate-qc-summary');
  await tapButton(page, 'Thresholds');
  await fillField(page, 'High Cq', '0');
  await tapButton(page, 'Save thresholds');
  await captureScreen(page, 'Enter a number above 0.', 'thresholds-invalid');
});

test('records of a multiplex plate and a replaced import', async ({ page }) => {
  await openRecords(page, (transaction) => {
    insertMultiplexPlate(transaction, LONG_NAME);
    insertReplacement(transaction, insertFlaggedPlate(transaction));
  });
  await fillField(page, 'Search records', 'lps');
  await captureScreen(page, '3 matches', 'records-search');

  await tapButton(page, /^triplex/);
  await tapButton(page, /^Review \d+ flags/);
  await captureScreen(page, 'Plate QC', 'plate-qc-multiplex');
  await tapButton(page, 'Zoom in');
  await saveScreenshot(page, 'plate-qc-zoomed');
  await tapButton(page, 'More');
  await tapButton(page, 'Check reference genes');
  await captureScreen(page, 'Drifts', 'reference-drift');
  await getVisibleText(page, /^M is above/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reference-agreement');

  await page.reload();
  await tapControl(page, 'tab', 'Records');
  await tapControl(page, 'radio', 'Replaced');
  await tapButton(page, /^LPS_plate1\.xlsx/);
  await captureScreen(page, /^Replaced by/, 'record-replaced');
  await tapControl(page, 'radio', /^Excluded/);
  await getVisibleText(page, 'Excluded: Bubble').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'record-values');
});
