import { confirmRtRun } from '../../src/data/commands/rtConfirmations';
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
import {
  addPlate,
  createDefaultSamples,
  listTriplicateWellFields,
  seedRun,
} from '../support/rtRecords';

async function seedPlates() {
  const fixture = await seedRun({ samples: createDefaultSamples(8), portions: 2 });
  const { repository, run, samples } = fixture;
  await confirmRtRun(repository, run.id, {
    productVolumesUl: new Map([[`${run.id}:${samples[2].id}:rt`, 30]]),
  });
  const wellFields = listTriplicateWellFields(samples, ['Il6', 'Tnf', 'Gapdh']);
  await addPlate(fixture, { name: 'Plate 2', format: 384, wellFields });
  await addPlate(fixture, {
    wellFields: [...wellFields, { role: 'noRt', sampleId: samples[0].id }],
  });
  return fixture;
}

test('qPCR mixes and pipetting', async ({ page }) => {
  await loadRecords(page, await seedPlates());
  await tapControl(page, 'tab', 'Plates');
  await tapButton(page, /^Plate 1/);
  await tapButton(page, 'Mixes');
  await saveScreenshot(page, 'mixes');

  await tapButton(page, /^SYBR, 10 µL/);
  await fillField(page, 'cDNA per well', '5');
  await tapButton(page, 'Save');
  await saveScreenshot(page, 'mixes-recipe-invalid');
  await fillField(page, 'cDNA per well', '2');
  await fillField(page, 'Forward primer', '0.5');
  await tapButton(page, 'Save');
  await tapButton(page, /^Use on all unplated plates/);
  await saveScreenshot(page, 'mixes-copy-recipe');
  await tapButton(page, 'Use recipe');

  await tapButton(page, /^cDNA demand/);
  await captureScreen(page, '6 µL short', 'cdna-demand');
  await tapButton(page, 'Back');

  await tapButton(page, 'Pipetting guide');
  await tapButton(page, 'Next: Tnf');
  await expect(getVisibleText(page, 'Pipette Tnf')).toBeVisible();
  await tapControl(page, 'checkbox', /^2× SYBR mix/);
  await tapControl(page, 'checkbox', /^Water/);
  await expect(page.getByRole('checkbox', { name: /^Water/ })).toBeChecked();
  await saveScreenshot(page, 'guide-mix');

  await tapButton(page, 'Next: Gapdh');
  await tapButton(page, 'Next: S1');
  await captureScreen(page, 'Pipette S1', 'guide-sample');

  await tapButton(page, 'Steps');
  await saveScreenshot(page, 'guide-steps');
  await fillField(page, 'Search', 'NTC');
  await tapControl(page, 'radio', /^NTC/);
  await tapButton(page, 'Finish');
  await expect(page.getByRole('button', { name: 'Mark as plated' })).toBeVisible();
  await saveScreenshot(page, 'guide-end');
});

test('pipetting a 384-well plate', async ({ page }) => {
  await loadRecords(page, await seedPlates());
  await tapControl(page, 'tab', 'Plates');
  await tapButton(page, /^Plate 2/);
  await tapButton(page, 'Pipette');
  await saveScreenshot(page, 'guide-384');
});
