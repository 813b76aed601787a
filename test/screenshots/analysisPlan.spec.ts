import { createStandardRows } from '../support/analysisRows';
import {
  captureScreen,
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
import { createSimulatedRows, insertSimulatedExperiment } from '../support/simulatedAnalysis';

const LONG_NAME =
  'Lipopolysaccharide 100 ng/mL with interferon gamma after overnight serum removal';

async function openPlanEditor(page, rows) {
  await seedPreview(page, (transaction) => insertSimulatedExperiment(transaction, { rows }));
  await tapControl(page, 'tab', 'Records');
  await tapButton(page, /^Plate 1/);
  await tapButton(page, 'Open plate QC');
  await tapButton(page, 'Open analysis');
  await expect(getVisibleText(page, 'Analysis plan')).toBeVisible();
}

test('a two-group plan with efficiencies', async ({ page }) => {
  const reversedRows = createStandardRows('Mrc1', 95).map((row) => ({
    ...row,
    quantity: 1 / row.quantity,
  }));
  await openPlanEditor(page, [
    ...createSimulatedRows(),
    ...createStandardRows('Il6', 98.4),
    ...reversedRows,
  ]);
  await saveScreenshot(page, 'plan-editor');

  await tapControl(page, 'switch', 'Correct for efficiency');
  await tapButton(page, 'Standard curves');
  await captureScreen(page, 'Save to primer', 'standard-curves');
  await tapButton(page, 'Il6: Save to primer');
  await expect(getVisibleText(page, 'Saved to primer')).toBeVisible();
  await tapButton(page, 'Back');

  await fillField(page, 'Tnf efficiency', '101.3');
  await fillField(page, 'Tgfb1 efficiency', '85.8');
  await fillField(page, 'Gapdh efficiency', '1.95');
  await tapButton(page, 'Hprt efficiency');
  await expect(page.getByRole('textbox', { name: 'Hprt efficiency' })).toBeFocused();
  await getVisibleText(page, 'Outside the usual 90–110 %').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'plan-efficiencies');

  await tapControl(page, 'switch', 'Correct for efficiency');
  await setFault(page, 'storageFull');
  await tapButton(page, 'Run analysis');
  await captureScreen(page, 'Couldn’t save', 'plan-failed-save');
  await setFault(page, null);
  await tapButton(page, 'Run analysis');
  await expect(getVisibleText(page, 'LPS vs Control')).toBeVisible();
});

test('a time × group plan over several runs', async ({ page }) => {
  const rows = createSimulatedRows({
    question: 'time',
    groupNames: ['Medium', LONG_NAME],
    timesHours: [2, 6, 24],
    targetGeneNames: ['Il6', 'Tnf'],
    isMatched: true,
  });
  const repeatedRows = rows
    .filter(({ sample, role }) => sample === 'S5' && role === 'target')
    .map((row) => ({ ...row, plate: 'Repeat plate' }));
  await openPlanEditor(page, [...rows, ...repeatedRows]);
  await saveScreenshot(page, 'plan-missing-input');

  await tapButton(page, 'Control group');
  await saveScreenshot(page, 'plan-control-group');
  await tapControl(page, 'radio', 'Medium');
  await captureScreen(page, 'No test will run for Il6 and 1 other gene', 'plan-confounded-runs');

  await getVisibleText(page, 'Plan name').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'plan-runs');
  await tapButton(page, /^Measured again/);
  await saveScreenshot(page, 'plan-repeated-runs');
  await tapButton(page, 'Done');

  await tapButton(page, 'Standard curves');
  await captureScreen(page, 'No standard curves yet', 'standard-curves-empty');
});

test('a plan before any import', async ({ page }) => {
  await seedPreview(page, (transaction) => insertSimulatedExperiment(transaction, { rows: [] }));
  await tapButton(page, /^LPS response in BMDM/);
  await tapButton(page, /^Analysis:/);
  await captureScreen(page, 'Nothing to analyse yet', 'plan-empty');
});
