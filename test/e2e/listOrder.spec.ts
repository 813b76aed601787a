import { expect, tapButton, tapControl, test } from '../support/browser';
import { performTouch } from '../support/plateTouches';

function getButtonBox(page, plateName) {
  return page.getByRole('button', { name: `Simulated ${plateName}.xlsx` }).boundingBox();
}

async function isPlate1First(page) {
  return (await getButtonBox(page, 'Plate 1')).y < (await getButtonBox(page, 'Plate 2')).y;
}

/** The list ignores a drag until it has measured its rows, so the drag is retried. */
function dragPlate2Down(page) {
  return expect(async () => {
    const { x, y } = await getButtonBox(page, 'Plate 2');
    await performTouch(page, [
      [
        { x: x + 20, y: y + 20 },
        { x: x + 20, y: y + 130 },
      ],
    ]);
    expect(await isPlate1First(page)).toBe(true);
  }).toPass({ timeout: 30_000 });
}

test('an order made by dragging survives a restart', async ({ page }) => {
  await tapButton(page, 'Open the example experiment');
  await tapButton(page, 'Back');
  await tapControl(page, 'tab', 'Records');
  await tapButton(page, 'Sort: Date');
  await tapControl(page, 'radio', /^By hand/);

  await dragPlate2Down(page);
  await tapButton(page, 'Done');
  await expect.poll(() => isPlate1First(page)).toBe(true);
  await page.reload();
  await tapControl(page, 'tab', 'Records');

  await expect.poll(() => isPlate1First(page)).toBe(true);
});
