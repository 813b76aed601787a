import { chooseFile, expect, tapButton, tapControl, test } from '../../support/browser';
import { writeSimulatedWorkbook } from '../../support/simulatedExports';
import {
  expectReferenceResults,
  exportResultRows,
  readSimulatedPlate,
} from '../../support/studyData';
import {
  addFactorFromNames,
  addToExperiment,
  confirmProduct,
  createExperiment,
  fillBatchForm,
  enterGenes,
  expectChart,
  importWells,
  pasteConcentrations,
} from '../../support/workflowSteps';

const readPlate = (plateNumber) => readSimulatedPlate('factorial', { plateNumber, format: 384 });
const PLATES = [1, 2, 3].map(readPlate);
const REPEAT_PLATE = readPlate(4);

/** Adds three animals per group, and concentrations for `measuredSampleNames`. */
async function extractBatch(page, measuredSampleNames) {
  await fillBatchForm(page, { 'Groups, separated by commas': 'WT Veh, WT Dex, KO Veh, KO Dex' });
  await tapButton(page, 'Add 12 samples');
  await pasteConcentrations(page, measuredSampleNames);
}

async function deleteSample(page, namePattern) {
  await tapButton(page, namePattern);
  await expect(page.getByRole('textbox', { name: 'Sample name' })).toBeVisible();
  await tapButton(page, 'More');
  await tapButton(page, 'Delete');
}

async function transcribeBothBatches(page) {
  await tapButton(page, 'Start RT run');
  await tapButton(page, 'Create run');
  await confirmProduct(page, 11);
  await tapButton(page, 'Start an RT run for Batch 1');
  await tapButton(page, 'Create run');
  await confirmProduct(page, 12);
}

async function layOutThreePlates(page) {
  await tapButton(page, 'Lay out a plate');
  await enterGenes(
    page,
    PLATES.flatMap((plate) => plate.geneNames),
  );
  await tapButton(page, 'Use 384 wells');
  await tapButton(page, 'Split over 3 plates');
  await tapButton(page, 'Fill 3 plates');
}

/** The file is opened from the wrong plate, and redirected in the preview. */
async function importFirstPlate(page) {
  await tapButton(page, /^Plate 2/);
  await tapButton(page, 'Import results');
  await chooseFile(page, 'Choose a file', {
    name: 'Panel A.xlsx',
    bytes: writeSimulatedWorkbook(PLATES[0].wells),
  });
  await tapButton(page, /^Plate,? Plate 2/);
  await tapControl(page, 'radio', /^Plate 1/);
  await tapButton(page, 'Import 350 wells');
}

/** The files are chosen out of order, and find their plates by their gene names. */
async function importOtherPlates(page) {
  await tapButton(page, 'Import the next plate');
  await importWells(page, 'Panel C.xlsx', PLATES[2].wells);
  await tapButton(page, 'Import the next plate');
  await importWells(page, 'Panel B.xlsx', PLATES[1].wells);
}

async function repeatGene(page) {
  await addToExperiment(page, 'New plate');
  await enterGenes(page, REPEAT_PLATE.geneNames);
  await tapButton(page, 'Fill 210 wells');
  await tapButton(page, 'Import results');
  await importWells(page, 'Fkbp5 repeat.xlsx', REPEAT_PLATE.wells);
}

test('genotype × treatment on three plates, with a lost animal and a repeated gene', async ({
  page,
}) => {
  test.slow();
  await createExperiment(page, 'Dexamethasone in knockouts');
  await extractBatch(page, PLATES[0].sampleNames.slice(0, 12));
  await tapButton(page, 'Back');
  await extractBatch(page, PLATES[0].sampleNames.slice(12));
  await deleteSample(page, /^KO Dex 6/);
  await tapButton(page, 'Design table');
  await addFactorFromNames(page, 'Genotype', /WT, KO/);
  await addFactorFromNames(page, 'Treatment', /Veh, Dex/);
  await tapButton(page, 'Back');

  await transcribeBothBatches(page);
  await layOutThreePlates(page);
  await importFirstPlate(page);
  await importOtherPlates(page);
  await tapButton(page, 'Open analysis');
  await tapButton(page, 'Run analysis');
  await expectChart(page, /Fkbp5.*n = 5/);
  // On a tablet, the history pane has a Back button too.
  await page.getByRole('button', { name: 'Back', exact: true }).last().tap();

  await repeatGene(page);
  await tapButton(page, 'Open analysis');
  await tapButton(page, 'Rerun');
  await expect(page.getByRole('button', { name: 'Rerun' })).toBeHidden();

  await expectChart(page, /Fkbp5.*11\.5, n = 6.*1\.31, n = 5, p = 0\.055/);
  expectReferenceResults(await exportResultRows(page), 'factorial');
});
