import { tapButton, tapControl, test } from '../../support/browser';
import {
  expectReferenceResults,
  exportResultRows,
  readSimulatedPlate,
} from '../../support/studyData';
import {
  confirmProduct,
  createExperiment,
  fillBatchForm,
  enterGenes,
  expectChart,
  importWells,
  pasteConcentrations,
} from '../../support/workflowSteps';

test('a time course in four matched donors, in duplicate', async ({ page }) => {
  const { geneNames, sampleNames, wells } = readSimulatedPlate('time-course', { format: 384 });
  await createExperiment(page, 'LPS time course');
  await fillBatchForm(page, {
    'Time points (optional)': '0, 2, 6, 24',
    'Biological replicates': '4',
  });
  await tapControl(page, 'switch', /^Same donors in every condition/);
  await tapButton(page, 'Add 16 samples');
  await pasteConcentrations(page, sampleNames);

  await tapButton(page, 'Start RT run');
  await tapButton(page, 'Create run');
  await confirmProduct(page, 16);

  await tapButton(page, 'Lay out a plate');
  await enterGenes(page, geneNames);
  await tapButton(page, 'Decrease Technical replicates');
  await tapButton(page, 'Use 384 wells');
  await tapButton(page, 'Fill 99 wells');

  await tapButton(page, 'Import results');
  await importWells(page, 'Time course.xlsx', wells);
  await tapButton(page, 'Open analysis');
  await tapButton(page, 'Run analysis');

  await expectChart(page, /IL6.*2 h: 1\.90, n = 4, p = 0\.0069/);
  expectReferenceResults(await exportResultRows(page), 'time-course');
});
