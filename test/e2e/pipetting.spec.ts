import { expect, loadRecords, tapButton, tapControl, test } from '../support/browser';
import { addPlate, createDefaultSamples, seedRun } from '../support/rtRecords';

test('the frozen column and the header stay aligned with the cells of a 96-sample table', async ({
  page,
}) => {
  await loadRecords(page, await seedRun({ samples: createDefaultSamples(96) }));
  await tapControl(page, 'tab', 'RT');
  await tapButton(page, /^RT run 1/);
  const getCell = (name) => page.getByRole('checkbox', { name });
  const header = getCell('Primer mix, all samples');
  const firstSampleBox = await page.getByRole('button', { name: 'S1, × 1' }).boundingBox();
  const initialHeaderBox = await header.boundingBox();

  for (let sampleNumber = 8; sampleNumber <= 96; sampleNumber += 8) {
    await getCell(`S${sampleNumber}, Primer mix`).scrollIntoViewIfNeeded();
  }

  const cellBox = await getCell('S96, Primer mix').boundingBox();
  const sampleBox = await page.getByRole('button', { name: 'S96, × 1' }).boundingBox();
  expect(cellBox.x).toBeLessThan(initialHeaderBox.x);
  expect(sampleBox).toMatchObject({ x: firstSampleBox.x, y: cellBox.y, height: cellBox.height });
  await expect
    .poll(() => header.boundingBox())
    .toMatchObject({ x: cellBox.x, y: initialHeaderBox.y });
});

test('the pipetting guide resumes with its ticks after a reload', async ({ page }) => {
  async function openGuide() {
    await tapControl(page, 'tab', 'Plates');
    await tapButton(page, /^Plate 1/);
    await tapButton(page, 'Pipette');
  }
  const fixture = await seedRun({ isConfirmed: true });
  await addPlate(fixture);
  await loadRecords(page, fixture);
  await openGuide();
  await tapButton(page, 'Next: Gapdh');
  const heading = page.getByRole('heading', { name: 'Pipette Gapdh' });
  const waterTask = page.getByRole('checkbox', { name: /^Water/ });
  await expect(heading).toBeVisible();
  await waterTask.tap();
  await expect(waterTask).toBeChecked();

  await page.reload();
  await openGuide();

  await expect(heading).toBeVisible();
  await expect(waterTask).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /^Forward primer/ })).not.toBeChecked();
});
