import {
  expect,
  fillField,
  getVisibleText,
  loadRecords,
  seedPreview,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import { dragOverWells, getPlateCanvas, locateWell, performTouch } from '../support/plateTouches';
import {
  insertFilledPlate,
  insertSampledExperiment,
  STUDY_GENE_NAMES,
} from '../support/simulatedPlates';
import { insertFlaggedPlate } from '../support/simulatedRecords';
import { openTestRepository, seedRecords } from '../support/testRepository';
import { enterGenes } from '../support/workflowSteps';

const IDLE_INTERVAL_MS = 1000;
const FULL_VIEW_BOX = '0 0 2400 1600';

function getPlateSvg(page) {
  return getPlateCanvas(page).locator('svg').last();
}

function offsetPoint({ x, y }, offsetX, offsetY) {
  return { x: x + offsetX, y: y + offsetY };
}

async function pinchOpen(page, position, beforeRelease) {
  const center = await locateWell(page, position);
  const paths = [-1, 1].map((sign) => [
    offsetPoint(center, sign * 25, 0),
    offsetPoint(center, sign * 110, 0),
  ]);
  await performTouch(page, paths, beforeRelease);
}

async function swipeFromWell(page, position, offsetX, offsetY, beforeRelease) {
  const start = await locateWell(page, position);
  await performTouch(page, [[start, offsetPoint(start, offsetX, offsetY)]], beforeRelease);
}

/** React reports each commit to the hook of its developer tools, also in a production build. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (window.commitCount += 1),
  };
}

function getCommitCount(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame).then(() => window.commitCount));
}

/** Waits until the commits of the previous action have ended, and returns the total. */
async function waitForStableCommitCount(page) {
  const commitCount = await getCommitCount(page);
  await page.waitForTimeout(IDLE_INTERVAL_MS);
  return commitCount === (await getCommitCount(page))
    ? commitCount
    : waitForStableCommitCount(page);
}

async function openFullPlate(page) {
  const storage = await openTestRepository();
  await seedRecords(storage.repository, (transaction) =>
    insertFilledPlate(transaction, insertSampledExperiment(transaction, 12), {
      format: 384,
      geneNames: STUDY_GENE_NAMES.slice(-5),
    }),
  );
  await page.addInitScript(installCommitCounter);
  await loadRecords(page, storage);
  await tapControl(page, 'tab', 'Plates');
  await tapButton(page, /^Plate 1/);
  await expect(getVisibleText(page, '375 of 384 wells')).toBeVisible();
  await expect(page.getByText('Checking the stock…')).toHaveCount(0);
}

test('lays out 24 samples × 13 genes, then zooms, pans and selects by touch', async ({ page }) => {
  await tapControl(page, 'tab', 'Plates');
  await tapButton(page, 'New plate');
  await tapButton(page, 'Name the experiment');
  await fillField(page, 'Name', 'Macrophage panel');
  await tapButton(page, 'Create experiment');
  await fillField(page, 'Sample groups, separated by commas', 'Control, LPS, Dex, LPS + Dex');
  await fillField(page, 'Biological replicates', '6');
  await fillField(page, 'NTC wells per gene', '3');
  await enterGenes(page, STUDY_GENE_NAMES);
  await tapButton(page, 'Use 384 wells');
  await tapButton(page, 'Split over 3 plates');
  await tapButton(page, 'Fill 3 plates');
  await tapButton(page, /^Plate 1/);
  await expect(getVisibleText(page, '375 of 384 wells')).toBeVisible();

  await pinchOpen(page, 'H12');
  await expect(getPlateSvg(page)).not.toHaveAttribute('viewBox', FULL_VIEW_BOX);
  const zoomedViewBox = await getPlateSvg(page).getAttribute('viewBox');
  await tapControl(page, 'radio', 'Pan');
  await swipeFromWell(page, 'H12', -90, -60);
  await expect(getPlateSvg(page)).not.toHaveAttribute('viewBox', zoomedViewBox);
  await tapControl(page, 'radio', 'Select');
  await dragOverWells(page, 'J13', 'J15');

  // Each gene fills three rows, so row J starts the fourth gene. Columns 13–15 hold sample 5.
  await expect(getVisibleText(page, 'J13–J15')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sample 5 Control 5' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Gene Nos2' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Plate 2.*375 \/ 384/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Plate 3.*225 \/ 384/ })).toBeVisible();
});

test('renders nothing until a pinch ends', async ({ page }) => {
  await openFullPlate(page);
  const initialCommitCount = await waitForStableCommitCount(page);
  const initialPoint = await locateWell(page, 'H14');

  await pinchOpen(page, 'H12', async () => {
    expect(await getCommitCount(page)).toBe(initialCommitCount);
    expect((await locateWell(page, 'H14')).x).toBeGreaterThan(initialPoint.x + 10);
  });

  await expect.poll(() => getCommitCount(page)).toBeGreaterThan(initialCommitCount);
});

test('renders nothing until a pan ends', async ({ page }) => {
  await openFullPlate(page);
  await tapControl(page, 'radio', 'Pan');
  await pinchOpen(page, 'H12');
  await expect(getPlateSvg(page)).not.toHaveAttribute('viewBox', FULL_VIEW_BOX);
  const initialCommitCount = await waitForStableCommitCount(page);
  const initialPoint = await locateWell(page, 'H12');

  await swipeFromWell(page, 'H12', -90, 0, async () => {
    expect(await getCommitCount(page)).toBe(initialCommitCount);
    expect((await locateWell(page, 'H12')).x).toBeLessThan(initialPoint.x - 50);
  });

  await expect.poll(() => getCommitCount(page)).toBeGreaterThan(initialCommitCount);
});

test('draws an unzoomed 384-well plate with under 80 SVG elements', async ({ page }) => {
  await openFullPlate(page);

  for (const colorMode of ['Role', 'Gene', 'Sample']) {
    await tapControl(page, 'radio', colorMode);
    const elementCount = await getPlateCanvas(page).locator('svg, svg *').count();

    expect(elementCount).toBeGreaterThan(1);
    expect(elementCount).toBeLessThan(80);
  }
});

test('selects a well, a row and a column by tapping', async ({ page }) => {
  await openFullPlate(page);
  const canvas = await getPlateCanvas(page).boundingBox();
  const well = await locateWell(page, 'C05');

  await page.touchscreen.tap(well.x, well.y);
  await expect(getVisibleText(page, 'C05')).toBeVisible();
  await page.touchscreen.tap(canvas.x - 10, well.y);
  await expect(getVisibleText(page, 'C01–C24')).toBeVisible();
  await tapButton(page, 'Deselect wells');
  await page.touchscreen.tap(well.x, canvas.y - 10);
  await expect(getVisibleText(page, 'A05–P05')).toBeVisible();
});

test('resizes a selection by its corner handle', async ({ page }) => {
  await openFullPlate(page);
  await dragOverWells(page, 'C05', 'F10');
  await expect(getVisibleText(page, 'C05–F10')).toBeVisible();
  const pitch = (await getPlateCanvas(page).boundingBox()).width / 24;
  const handle = offsetPoint(await locateWell(page, 'F10'), pitch / 2, pitch / 2);

  await performTouch(page, [[handle, offsetPoint(handle, 4 * pitch, -2 * pitch)]]);

  await expect(getVisibleText(page, 'C05–D14')).toBeVisible();
});

test('lets the page scroll over an unzoomed plate that is not selecting', async ({ page }) => {
  await openFullPlate(page);
  await tapControl(page, 'radio', 'Pan');
  const initialPoint = await locateWell(page, 'N12');

  await swipeFromWell(page, 'N12', 0, -150);

  await expect
    .poll(async () => (await locateWell(page, 'N12')).y)
    .toBeLessThan(initialPoint.y - 50);
});

test('keeps the zoom of the heatmap on rotation', async ({ page }) => {
  await seedPreview(page, insertFlaggedPlate);
  await tapControl(page, 'tab', 'Plates');
  await tapButton(page, /^Plate 1/);
  await tapButton(page, 'Plate QC');
  await expect(getVisibleText(page, '2 flags')).toBeVisible();
  await tapButton(page, 'Zoom in');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect
    .poll(async () => (await getVisibleText(page, '2 flags').boundingBox())?.x)
    .toBeGreaterThan(422);
  await expect(getPlateSvg(page)).toHaveAttribute('viewBox', '0 0 600 400');
});
