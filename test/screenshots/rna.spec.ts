import { insertBatch, insertSamples } from '../../src/data/commands/insertSamples';
import {
  captureScreen,
  expect,
  fillField,
  getVisibleText,
  loadRecords,
  saveScreenshot,
  setFault,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import {
  createConcentrationTable,
  MEASURED_VALUES,
  openBatchRepository,
} from '../support/rnaBatches';
import { seedRecords } from '../support/testRepository';

const LONG_NAME =
  'Bone-marrow-derived macrophages after 24 h of dexamethasone, second extraction 1';

const SAMPLES = [
  { name: 'Fed 1' },
  { name: 'Fed 2', concentrationNgPerUl: 62, a260A280Ratio: 1.91, a260A230Ratio: 1.42 },
  { name: 'Fed 3', concentrationNgPerUl: 1312.5 },
  { name: 'Fasted 1', concentrationNgPerUl: 224.6 },
  { name: 'Fasted 2', concentrationNgPerUl: 115, usableVolumeUl: 30 },
  { name: 'Fasted 3', concentrationNgPerUl: null, a260A280Ratio: null, a260A230Ratio: null },
  { name: LONG_NAME, concentrationNgPerUl: 187.2, groupName: 'Fasted' },
].map((sample) => ({
  ...MEASURED_VALUES,
  tissueSource: 'Liver',
  groupName: sample.name.split(' ')[0],
  ...sample,
}));

const PASTED_TABLE = createConcentrationTable([
  ['Blank', -0.3, 1.1, 0.4],
  ['Fed 2', 64.8, 1.93, 1.87],
  ['Fasted 3', 198.4, 2.04, 2.11],
  ['Refed 1', 276.3, 2.06, 2.15],
  ['Refed 1', 279.1, 2.05, 2.14],
  ['Refed 2', 301.9, 2.03, 2.02],
]);

test('batch, sample entry and import', async ({ page }) => {
  const storage = await openBatchRepository(SAMPLES);
  await seedRecords(storage.repository, (transaction) => {
    const input = { experimentId: storage.experimentId, extractionDate: '2027-01-06' };
    const batch = insertBatch(transaction, { ...input, name: 'Liver, pilot' });
    insertSamples(transaction, batch, [{ ...MEASURED_VALUES, name: 'Pilot 1' }]);
    insertBatch(transaction, { ...input, name: LONG_NAME });
  });
  await loadRecords(page, storage);
  await tapControl(page, 'tab', 'RNA');
  await captureScreen(page, '1 to check', 'rna-list');

  await tapButton(page, /^Liver, cohort 1/);
  await saveScreenshot(page, 'rna-batch');

  await tapButton(page, /^Fed 2/);
  await fillField(page, 'Usable volume', '400');
  await tapButton(page, 'Done');
  await captureScreen(page, 'Usable volume can’t exceed the 50 µL eluted.', 'rna-sample-invalid');

  await setFault(page, 'storageFull');
  await fillField(page, 'Usable volume', '45');
  await tapButton(page, 'Done');
  await captureScreen(page, 'Couldn’t save', 'rna-sample-failed-save');
  await setFault(page, null);
  await tapButton(page, 'Done');

  await tapButton(page, 'Add samples');
  await tapButton(page, /^Import or paste/);
  await saveScreenshot(page, 'rna-import');
  await page.evaluate((text) => navigator.clipboard.writeText(text), PASTED_TABLE);
  await tapButton(page, 'Paste a table');
  await captureScreen(page, 'Import 3 samples', 'rna-import-preview');
});

test('new batch and design table', async ({ page }) => {
  await tapControl(page, 'tab', 'RNA');
  await saveScreenshot(page, 'rna-list-empty');
  await tapButton(page, 'New batch');
  await tapButton(page, /^Experiment/);
  await fillField(page, 'Name', 'Dexamethasone in knockouts');
  await tapButton(page, 'Create experiment');
  await captureScreen(page, 'Create batch', 'rna-new-batch');
  await tapButton(page, 'Create batch');
  await captureScreen(page, 'No samples yet', 'rna-batch-empty');

  await tapButton(page, 'Add many samples');
  await fillField(page, 'Groups, separated by commas', 'WT Veh, WT Dex, KO Veh, KO Dex');
  await saveScreenshot(page, 'rna-add-samples');
  await tapButton(page, 'Add 12 samples');
  await captureScreen(page, '12 samples without a volume', 'rna-batch-not-measured');

  await tapButton(page, 'Design table');
  await tapButton(page, 'New factor');
  await fillField(page, 'Name', 'Genotype');
  await tapButton(page, 'Add factor');
  await tapButton(page, 'Set Genotype for all samples');
  await saveScreenshot(page, 'rna-design-values');
  await tapControl(page, 'radio', /WT, KO/);
  await expect(getVisibleText(page, 'Genotype set for 12 samples')).toBeVisible();
  await tapControl(page, 'checkbox', 'Select group WT Dex');
  await saveScreenshot(page, 'rna-design');

  await tapButton(page, 'More');
  await tapButton(page, /^Order the groups/);
  await captureScreen(page, 'Group order', 'rna-group-order');
});
