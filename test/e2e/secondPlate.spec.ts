import { chooseFile, expect, getVisibleText, tapButton, test } from '../support/browser';
import { createSimulatedWells, writeSimulatedWorkbook } from '../support/simulatedExports';
import { addToExperiment, expectChart, expectHeading, importWells } from '../support/workflowSteps';

const WELLS = createSimulatedWells();
const FLAGGED_WELLS = WELLS.map((well) => (well.position === 'C05' ? { ...well, cq: 30 } : well));
const TNF_WELLS = WELLS.filter((well) => well.geneName === 'IL6').map((well) => ({
  ...well,
  geneName: 'TNF',
}));

test.beforeEach('analyse one plate, then import a second', async ({ page }) => {
  const bytes = writeSimulatedWorkbook(FLAGGED_WELLS);
  await chooseFile(page, 'Start from a result file', { name: 'Pilot.xlsx', bytes });
  await tapButton(page, 'Import 36 wells');
  await tapButton(page, 'Open analysis');
  await tapButton(page, 'Run analysis');
  await expectChart(page, /chart of IL6/);
  await tapButton(page, 'Back');
  await tapButton(page, /^Pilot/);
  await addToExperiment(page, 'Import results');
  await importWells(page, 'TNF.xlsx', TNF_WELLS);
});

test('an import without flags leads to the open flags of another plate', async ({ page }) => {
  await tapButton(page, 'Review the flags of Plate 1');

  await expect(getVisibleText(page, 'Replicate outlier')).toBeVisible();
});

test('a new gene joins the existing plan', async ({ page }) => {
  await tapButton(page, 'Open analysis');
  await tapButton(page, 'Add');
  await tapButton(page, 'Run analysis');

  await expectChart(page, /chart of IL6/);
  await expectChart(page, /chart of TNF.*LPS: 8\.00/);
});

test('Back from the result of an edited plan skips the earlier result', async ({ page }) => {
  await tapButton(page, 'Close');
  await tapButton(page, /^Analysis:/);
  await expectChart(page, /chart of IL6/);
  await tapButton(page, 'More');
  await tapButton(page, /^Edit plan/);
  await tapButton(page, 'Add');
  await tapButton(page, 'Run analysis');
  await expectChart(page, /chart of TNF/);

  await tapButton(page, 'Back');

  await expectHeading(page, 'Pilot');
});
