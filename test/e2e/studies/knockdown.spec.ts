import { expect, getVisibleText, tapButton, test } from '../../support/browser';
import {
  expectReferenceResults,
  exportResultRows,
  readSimulatedPlate,
} from '../../support/studyData';
import {
  completePipettingGuide,
  confirmProduct,
  createExperiment,
  fillBatchForm,
  enterGenes,
  expectChart,
  expectHeading,
  importWells,
  pasteConcentrations,
} from '../../support/workflowSteps';

async function keepUndetectedWell(page) {
  await tapButton(page, 'Review 1 flag');
  await tapButton(page, /2 of 3 detected/);
  await tapButton(page, /^Keep/);
  await expect(getVisibleText(page, /^Kept: /)).toBeVisible();
}

test('a knockdown with 3 targets, 2 references and an undetected replicate', async ({ page }) => {
  const { geneNames, sampleNames, wells } = readSimulatedPlate('knockdown');
  await createExperiment(page, 'TP53 knockdown');
  await fillBatchForm(page, { 'Groups, separated by commas': 'siCtrl, siTP53' });
  await tapButton(page, 'Add 6 samples');
  await pasteConcentrations(page, sampleNames);

  await tapButton(page, 'Start RT run');
  await tapButton(page, 'Create run');
  await confirmProduct(page, 6);

  await tapButton(page, 'Lay out a plate');
  await enterGenes(page, geneNames);
  await tapButton(page, 'Fill 95 wells');
  await tapButton(page, 'Pipette');
  await completePipettingGuide(page, [...geneNames, ...sampleNames, 'NTC']);

  await tapButton(page, 'Import results for Plate 1');
  await importWells(page, 'Knockdown.xlsx', wells);
  await keepUndetectedWell(page);
  await tapButton(page, 'Open analysis');
  await tapButton(page, 'Run analysis');
  await expectChart(page, /TP53.*siCtrl: 1\.00, n = 3.*siTP53: 0\.14, n = 3, p < 0\.0001/);

  // Back passes Plate QC, and none of the finished bench steps.
  await tapButton(page, 'Back');
  await expectHeading(page, 'Plate QC');
  await tapButton(page, 'Back');
  await tapButton(page, 'Open the result');
  expectReferenceResults(await exportResultRows(page), 'knockdown');
});
