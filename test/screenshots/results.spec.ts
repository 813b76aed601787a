import { insertWellExclusion } from '../../src/data/commands/dataChecks';
import {
  captureScreen,
  expect,
  saveScreenshot,
  seedPreview,
  setFault,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import { insertNamedAnalysis, openResult } from '../support/resultBrowser';
import { createSimulatedRows } from '../support/simulatedAnalysis';

const LONG_NAME = 'Lipopolysaccharide 100 ng/mL after dexamethasone pretreatment for 2 h, repeat 3';

const STUDIES = {
  interaction: { planName: 'Genotype × LPS', question: 'interaction' },
  'time-by-group': {
    planName: 'Time × treatment',
    question: 'time',
    groupNames: ['Control', 'IL-4', 'LPS'],
    timesHours: [0, 4, 8, 24],
    targetGeneNames: ['Il6', 'Mrc1'],
    replicateCount: 3,
    chartOptions: { isLog2: true },
  },
  paired: {
    planName: 'Paired donors',
    question: 'paired',
    replicateCount: 6,
    chartOptions: { chartType: 'scatter', isLog2: true },
  },
  descriptive: {
    planName: 'Fasted vs Fed',
    targetGeneNames: ['Pck1', 'G6pc', 'Fgf21'],
    replicateCount: 2,
    getLog2FoldChange: (geneIndex, conditionIndex) =>
      [
        [0, 1.8],
        [0, null],
        [null, 3],
      ][geneIndex][conditionIndex],
  },
  'long-names': {
    planName: LONG_NAME,
    groupNames: ['Control', LONG_NAME],
    targetGeneNames: [LONG_NAME, '腫瘍壊死因子'],
    getLog2FoldChange: (geneIndex, conditionIndex) => conditionIndex * [13.3, -7][geneIndex],
  },
  'many-groups': {
    planName: 'Dose response',
    groupNames: ['Control', ...Array.from({ length: 11 }, (_, index) => `Dose ${index + 1}`)],
    targetGeneNames: Array.from({ length: 24 }, (_, index) => `Ccl${index + 1}`),
    replicateCount: 3,
    technicalReplicateCount: 1,
  },
};

/** A wide tablet shows the facets and the table together, without a view control. */
async function selectView(page, name) {
  const control = page.getByRole('radio', { name, exact: true });
  if (await control.isVisible()) await control.tap();
}

async function scrollDown(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width - 8, height / 2);
  await page.mouse.wheel(0, distance);
}

test('a two-group result', async ({ page }) => {
  await seedPreview(page, (transaction) => {
    const rows = createSimulatedRows();
    rows[21].exclusionReason = 'Bubble in the well';
    insertNamedAnalysis(transaction, { planName: 'LPS vs Control', rows });
  });
  await openResult(page, 'LPS vs Control');
  await saveScreenshot(page, 'result-cards');
  await tapButton(page, 'Export');
  await saveScreenshot(page, 'result-export');
  await tapButton(page, 'Copy methods and legend');
  await saveScreenshot(page, 'result-methods');
  await tapButton(page, 'Close');
  await selectView(page, 'Table');
  await saveScreenshot(page, 'result-table');

  await selectView(page, 'Facets');
  await tapButton(page, 'Chart');
  await tapControl(page, 'radio', 'Scatter');
  await tapControl(page, 'radio', 'Log₂');
  await tapControl(page, 'switch', 'Same scale for all facets');
  await expect(page.getByRole('switch')).toBeChecked();
  await saveScreenshot(page, 'result-chart-options');
  await setFault(page, 'storageFull');
  await tapControl(page, 'radio', 'SEM');
  await captureScreen(page, 'Couldn’t save', 'result-chart-options-failed-save');
  await tapButton(page, 'Done');
  await saveScreenshot(page, 'result-facets');

  await tapControl(page, 'img', /^Scatter chart of Il6/);
  await saveScreenshot(page, 'result-gene');
  const sampleButton = page.getByRole('button', { name: /^S8:/ }).first();
  await expect(async () => {
    await scrollDown(page, 600);
    await expect(sampleButton).toBeInViewport({ timeout: 500 });
  }).toPass();
  await saveScreenshot(page, 'result-samples');
  await sampleButton.tap();
  await saveScreenshot(page, 'result-wells');
});

test('a stale time course and its history', async ({ page }) => {
  await seedPreview(page, (transaction) => {
    const { imports } = insertNamedAnalysis(transaction, {
      planName: 'LPS time course',
      question: 'time',
      targetGeneNames: ['Il6', 'Tnf'],
      replicateCount: 3,
      chartOptions: { isLog2: true },
    });
    insertWellExclusion(transaction, { importId: imports[0].id, rowIndex: 4, reason: 'Bubble' });
  });
  await openResult(page, 'LPS time course');
  await captureScreen(page, 'This result is out of date', 'result-stale');

  await tapButton(page, 'Rerun');
  await expect(page.getByRole('button', { name: 'Rerun', exact: true })).toBeHidden();
  await tapButton(page, 'More');
  await tapButton(page, 'All plans and results');
  await captureScreen(page, 'Out of date', 'result-history');

  await page
    .getByRole('button', { name: /^More for plan/ })
    .last()
    .tap();
  await tapButton(page, /^Delete plan/);
  await captureScreen(page, 'No analyses yet', 'result-history-empty');
});

test('other designs and extremes', async ({ page }) => {
  await seedPreview(page, (transaction) => {
    for (const study of Object.values(STUDIES)) insertNamedAnalysis(transaction, study);
  });
  for (const [name, { planName }] of Object.entries(STUDIES)) {
    await openResult(page, planName);
    await saveScreenshot(page, `result-${name}`);
    await selectView(page, 'Table');
    await saveScreenshot(page, `result-${name}-table`);
  }
  await tapButton(page, 'Export');
  await saveScreenshot(page, 'result-export-pages');

  await openResult(page, STUDIES.descriptive.planName);
  await tapButton(page, 'Review');
  await captureScreen(page, 'Samples left out', 'result-review');
});
