import { expect, getVisibleText, tapButton, tapControl, test } from '../support/browser';
import { createSimulatedWells } from '../support/simulatedExports';
import {
  confirmProduct,
  createExperiment,
  enterGenes,
  expectChart,
  expectHeading,
  fillFields,
  importWells,
  VOLUME_FIELDS,
} from '../support/workflowSteps';

const SAMPLE_NAMES = ['Ctrl 1', 'Ctrl 2', 'Ctrl 3', 'LPS 1', 'LPS 2', 'LPS 3'];

/** The outlier is the middle well of its triplicate, so excluding it restores the simulated mean. */
const OUTLIER_POSITION = 'C05';
const WELLS = createSimulatedWells().map((well) =>
  well.position === OUTLIER_POSITION ? { ...well, cq: well.cq + 2 } : well,
);

async function typeSamples(page) {
  await tapButton(page, 'Add RNA samples');
  await tapButton(page, 'Create batch');
  await tapButton(page, 'Add one sample');
  for (const name of SAMPLE_NAMES) {
    await fillFields(page, {
      'Sample name': name,
      ...VOLUME_FIELDS,
      Concentration: '250',
      'A260/A280': '2.05',
      'A260/A230': '2.1',
      'RIN (optional)': '9',
    });
    await tapButton(page, 'Next');
    await expect(page.getByRole('textbox', { name: 'Concentration' })).toBeFocused();
  }
  await tapButton(page, 'Done');
  await expect(getVisibleText(page, 'The names suggest Ctrl, LPS.')).toBeVisible();
  await tapButton(page, 'Use these');
}

async function layOutPlateWithoutNtcs(page) {
  await tapButton(page, 'Lay out a plate');
  await enterGenes(page, ['GAPDH', 'IL6']);
  await tapButton(page, 'Decrease NTC wells per gene');
  await tapButton(page, 'Fill 36 wells');
  await expectHeading(page, 'Plate 1');
}

async function excludeOutlier(page) {
  await tapButton(page, 'Review 1 flag');
  await tapButton(page, new RegExp(`^${OUTLIER_POSITION}`));
  await tapControl(page, 'radio', 'Pipetting error');
  await tapButton(page, 'Exclude well');
  await expect(getVisibleText(page, 'Excluded: Pipetting error')).toBeVisible();
}

test('an experiment goes from typed RNA samples to a chart, across a restart', async ({ page }) => {
  await createExperiment(page, 'LPS response');
  await typeSamples(page);

  await tapButton(page, 'Start RT run');
  await tapButton(page, 'Create run');
  await expect(page.getByRole('checkbox', { name: 'Ctrl 1, RNA, 4.00 µL' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Ctrl 1, Water, 8.00 µL' })).toBeVisible();
  await confirmProduct(page, SAMPLE_NAMES.length);
  await layOutPlateWithoutNtcs(page);

  await page.reload();
  await tapButton(page, /^LPS response/);
  await tapButton(page, /^Results:/);
  await importWells(page, 'LPS response.xlsx', WELLS);
  await excludeOutlier(page);
  await tapButton(page, 'Open analysis');
  await tapButton(page, 'Run analysis');

  // In R, t.test(c(10, 10.2, 9.8), c(7, 7.3, 6.7)) gives p = 0.000314.
  await expectChart(page, /IL6.*Ctrl: 1\.00, n = 3.*LPS: 8\.00, n = 3, p = 0\.00031/);
});
