import { putPlating } from '../../src/data/commands/plating';
import { createWell } from '../../src/domain/plates/well';
import {
  captureScreen,
  chooseFile,
  expect,
  fillField,
  getVisibleText,
  saveScreenshot,
  seedPreview,
  setFault,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import { dragOverWells } from '../support/plateTouches';
import {
  insertFilledPlate,
  insertSampledExperiment,
  STUDY_GENE_NAMES,
} from '../support/simulatedPlates';

const LAYOUT_CSV = `Well,Sample,Gene,Role
A1,Fed 1,Pck1,target
A2,Fed 2,Pck1,target
B1,Fed 1,Actb,reference
B2,Fed 2,Actb,reference
C1,,Pck1,ntc
Z9,Fed 1,Pck1,target
C2,Fed 1,Pck1,maybe`;

function insertPlates(transaction) {
  const panel = insertSampledExperiment(transaction, 8, 'Dexamethasone × LPS');
  insertFilledPlate(transaction, panel, {
    name: 'Dex panel',
    format: 384,
    geneNames: ['Il6', 'Tnf', 'Dusp1', 'Fkbp5', 'Gapdh', 'Hprt'],
    extraWells: [1000, 1000, 100, 100, 10, 10, 1, 1].map((quantity, index) =>
      createWell(`N0${index + 1}`, { geneName: 'Il6', role: 'standard', quantity }),
    ),
  });
  const study = insertSampledExperiment(transaction, 4);
  const platedPlate = insertFilledPlate(transaction, study, {
    name: 'Repeat of the second cytokine panel with the new primer lot and fresh dilutions',
    geneNames: ['Il1b', 'Hprt'],
  });
  putPlating(transaction, platedPlate.id);
  insertFilledPlate(transaction, study, {
    extraWells: ['Il6', 'Tnf', 'Gapdh'].map((geneName, index) =>
      createWell(`G1${index}`, { geneName, role: 'noRt', sampleId: study.samples[0].id }),
    ),
  });
}

/** A tablet shows the list beside the editor, and has no Back button. */
async function openPlate(page, name) {
  if (await page.getByRole('button', { name: 'Back' }).isVisible()) await tapButton(page, 'Back');
  await tapButton(page, name);
}

function waitForSnackbarTimeout(page) {
  return expect(page.getByRole('button', { name: 'OK', exact: true })).toBeHidden();
}

test('plate list and editor', async ({ page }) => {
  await seedPreview(page, insertPlates);
  await tapControl(page, 'tab', 'Plates');
  await expect(page.getByText(/^Plated/)).toBeVisible();
  await saveScreenshot(page, 'plates-list');

  await tapButton(page, /^Plate 1/);
  await captureScreen(page, /^cDNA demand/, 'plate-editor');
  await dragOverWells(page, 'D04', 'D06');
  await captureScreen(page, 'D04–D06', 'plate-editor-selection');

  await tapControl(page, 'radio', 'Standard');
  await tapButton(page, /^Quantity/);
  await tapButton(page, 'Decrease Wells per step');
  await saveScreenshot(page, 'plate-editor-dilution-series');
  await tapButton(page, 'Done');
  await setFault(page, 'storageFull');
  await tapButton(page, 'Assign 3 wells');
  await captureScreen(page, 'Couldn’t save', 'plate-editor-failed-save');
  await setFault(page, null);
  await tapButton(page, 'Assign 3 wells');
  await expect(getVisibleText(page, 'Replaced D04–D06')).toBeVisible();
  await waitForSnackbarTimeout(page);
  await tapControl(page, 'radio', 'Sample');
  await saveScreenshot(page, 'plate-editor-by-sample');

  await openPlate(page, /^Dex panel/);
  await expect(page.getByRole('img', { name: /of 384 wells/ })).toBeVisible();
  await dragOverWells(page, 'F13', 'F15');
  await saveScreenshot(page, 'plate-editor-384');
  await tapButton(page, 'Deselect wells');
  await tapButton(page, 'Zoom in');
  await tapControl(page, 'radio', 'Gene');
  await saveScreenshot(page, 'plate-editor-zoomed');

  await openPlate(page, /^Repeat of/);
  await expect(getVisibleText(page, /^54 of 96 wells/)).toBeVisible();
  await dragOverWells(page, 'A01', 'A03');
  await tapButton(page, 'Clear');
  await saveScreenshot(page, 'plate-editor-plated-change');
});

test('auto layout and layout import', async ({ page }) => {
  await tapControl(page, 'tab', 'Plates');
  await saveScreenshot(page, 'plates-empty');
  await tapButton(page, 'New plate');
  await saveScreenshot(page, 'auto-layout-empty');

  await tapButton(page, 'Name the experiment');
  await fillField(page, 'Name', 'LPS response in BMDM');
  await tapButton(page, 'Create experiment');
  await fillField(page, 'Sample groups, separated by commas', 'Control, LPS');
  await fillField(page, 'Biological replicates', '12');
  await tapButton(page, 'Add genes');
  await fillField(page, 'Genes, separated by commas', STUDY_GENE_NAMES.join(', '));
  await saveScreenshot(page, 'auto-layout-genes');
  await tapButton(page, 'Done');
  await saveScreenshot(page, 'auto-layout-over-capacity');
  await tapButton(page, 'Use 384 wells');
  await tapButton(page, 'Split over 3 plates');
  await saveScreenshot(page, 'auto-layout-split');
  await tapButton(page, 'Fill 3 plates');

  await page
    .getByRole('button', { name: /^Plate 1/ })
    .last()
    .tap();
  await tapButton(page, 'More');
  await page.getByRole('dialog').getByRole('button', { name: 'Auto layout' }).tap();
  await fillField(page, 'Biological replicates', '4');
  await expect(page.getByRole('button', { name: 'Fill 125 wells' })).toBeEnabled();
  await waitForSnackbarTimeout(page);
  await saveScreenshot(page, 'auto-layout');
  await tapButton(page, 'Close');

  await tapButton(page, 'More');
  await tapButton(page, 'Import layout');
  await chooseFile(page, 'Choose a file', { name: 'notes.csv', bytes: 'No layout here' });
  await captureScreen(page, 'No table recognised', 'layout-import-error');
  await chooseFile(page, 'Choose another file', { name: 'liver.csv', bytes: LAYOUT_CSV });
  await tapButton(page, 'Create');
  await saveScreenshot(page, 'layout-import-preview');
  await tapButton(page, 'Import 5 wells');
  await saveScreenshot(page, 'layout-import-replace');
});
