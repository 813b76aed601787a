import { updateRtRow } from '../../src/data/commands/rtRows';
import { updateRunParameters } from '../../src/data/commands/rtRuns';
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
import { addRun, seedBatch, seedOverdrawnRun, seedRun } from '../support/rtRecords';

const CONCENTRATIONS_NG_PER_UL = {
  'Fed 1': 250,
  'Fed 2': 312.4,
  'Fed 3': 198.4,
  'Fed 4': 4276.2,
  'Fasted 1': 224.5,
  'Fasted 2': 115,
  'Fasted 3': 62,
  'Fasted 4': 187.3,
  'Fasted 5': null,
};

async function seedRuns() {
  const fixture = await seedBatch(
    Object.entries(CONCENTRATIONS_NG_PER_UL).map(([name, concentrationNgPerUl]) => ({
      name,
      concentrationNgPerUl,
      usableVolumeUl: 30,
    })),
  );
  const { repository, samples } = fixture;
  const sampleIds = samples.slice(0, 3).map((sample) => sample.id);
  await addRun(fixture, { name: 'Fed samples', sampleIds, isConfirmed: true });
  const staleRun = await addRun(fixture, { name: 'Pilot RT', sampleIds, isConfirmed: true });
  await updateRunParameters(repository, staleRun.id, { rnaInputNg: 500 });
  await addRun(fixture, { name: 'Low input repeat', rnaInputNg: null });
  const run = await addRun(fixture, { portions: 2, noRtSampleIds: [samples[0].id] });
  await updateRtRow(repository, run.id, `${run.id}:${samples[5].id}:rt`, { portions: null });
  return fixture;
}

test('RT runs', async ({ page }) => {
  await tapControl(page, 'tab', 'RT');
  await captureScreen(page, 'No RT runs yet', 'rt-empty');

  await loadRecords(page, await seedRuns());
  await tapControl(page, 'tab', 'RT');
  await captureScreen(page, 'Reconfirm stock', 'rt-list');

  await tapButton(page, 'New RT run');
  await saveScreenshot(page, 'rt-new-run');
  await tapButton(page, 'Choose samples');
  await saveScreenshot(page, 'rt-choose-samples');
  await tapButton(page, 'Done');
  await tapButton(page, 'Close');

  await tapButton(page, /^RT run 1/);
  await tapControl(page, 'checkbox', 'Water, all samples');
  await tapControl(page, 'checkbox', /^Fed 1, RNA/);
  await tapControl(page, 'checkbox', /^Fed 2, RNA/);
  await expect(page.getByRole('checkbox', { name: /^Fed 2, RNA/ })).toBeChecked();
  await saveScreenshot(page, 'rt-mix-table');

  await tapButton(page, /^Fasted 3 is left out/);
  await saveScreenshot(page, 'rt-remedy');
  await tapButton(page, 'Close');
  await tapButton(page, 'Pre-dilute');
  await saveScreenshot(page, 'rt-pre-dilution');
  await tapButton(page, 'Use pre-diluted RNA');

  await tapButton(page, 'Fed 1, × 2');
  await fillField(page, 'Portions', '0.4');
  await tapButton(page, 'Save');
  await saveScreenshot(page, 'rt-row-invalid');
  await fillField(page, 'Portions', '2');
  await tapButton(page, 'Save');

  await tapControl(page, 'checkbox', /^Fed 1 no-RT, Step 2 mix/);
  await saveScreenshot(page, 'rt-mix-table-scrolled');

  await tapControl(page, 'radio', 'Master mix & program');
  await saveScreenshot(page, 'rt-master-mix');
  await getVisibleText(page, 'Lot').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'rt-program');
  await tapControl(page, 'radio', 'Mix table');

  await tapButton(page, 'Confirm product');
  await fillField(page, 'Dilution', '5');
  await saveScreenshot(page, 'rt-confirm');
  await tapButton(page, 'Add 7 samples to stock');
  await expect(page.getByRole('button', { name: /µL confirmed$/ })).toBeVisible();
  await saveScreenshot(page, 'rt-confirmed');

  await tapButton(page, /^Parameters/);
  await fillField(page, 'Target RNA', '700');
  await setFault(page, 'storageFull');
  await tapButton(page, 'Save');
  await captureScreen(page, 'Couldn’t save', 'rt-parameters-failed-save');
  await setFault(page, null);
  await tapButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Reconfirm product' })).toBeVisible();
  await saveScreenshot(page, 'rt-stale');

  await tapControl(page, 'checkbox', 'RNA, all samples');
  await captureScreen(page, '8.00 µL added, 2.40 µL too much', 'rt-review-marks');
});

test('RT draft with long names', async ({ page }) => {
  const name = 'Liver, left lateral lobe, fasted for 24 h, refed on a high-fat diet, animal';
  const samples = [1, 2].map((number) => ({ name: `${name} ${number}` }));
  await loadRecords(page, await seedRun({ name, samples, rnaInputNg: null, portions: null }));
  await tapControl(page, 'tab', 'RT');
  await tapButton(page, /^Liver, left/);
  await saveScreenshot(page, 'rt-draft');

  await tapButton(page, 'Set target');
  await fillField(page, 'Target RNA', '500');
  await saveScreenshot(page, 'rt-parameters');
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Confirm product' })).toBeVisible();
  await saveScreenshot(page, 'rt-long-names');

  await tapButton(page, 'More');
  await tapButton(page, 'Edit protocol');
  await saveScreenshot(page, 'rt-protocol');
});

test('runs of an experiment after a merge, in µg', async ({ page }) => {
  const fixture = await seedOverdrawnRun();
  await addRun(fixture, { name: 'Repeat', rnaInputNg: 112.5 });
  await loadRecords(page, fixture);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Units/);
  await tapControl(page, 'radio', 'µg');
  await tapControl(page, 'radio', 'µg/µL');
  await expect(page.getByText('µg, µg/µL, Cq')).toBeAttached();
  await page.reload();

  await tapButton(page, /^Fasted liver/);
  await tapButton(page, /^RT:/);
  await captureScreen(page, '1 sample to fix', 'rt-experiment-runs');
  await tapButton(page, /^RT run 1/);
  await captureScreen(page, 'More RNA used than there was', 'rt-overdrawn');
  await tapButton(page, /^Parameters: Target 1 µg/);
  await expect(page.getByRole('textbox', { name: 'Target RNA' })).toHaveValue('1');
});
