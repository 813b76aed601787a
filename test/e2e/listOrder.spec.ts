import { expect, tapButton, tapControl, test } from '../support/browser';

async function dragByTouch(page, locator, distanceY) {
  const session = await page.context().newCDPSession(page);
  const box = await locator.boundingBox();
  const getTouchPoints = (offsetY) => [
    { x: box.x + box.width / 2, y: box.y + box.height / 2 + offsetY },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let offsetY = 0; offsetY <= distanceY; offsetY += 10) {
    await page.waitForTimeout(60);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offsetY),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('an order made by dragging survives a restart', async ({ page }) => {
  const getRowTop = async (name) => (await page.getByRole('button', { name }).boundingBox()).y;
  const isPlate1First = async () =>
    (await getRowTop(/^Simulated Plate 1/)) < (await getRowTop(/^Simulated Plate 2/));
  await tapButton(page, 'Open the example experiment');
  await tapButton(page, 'Back');
  await tapControl(page, 'tab', 'Records');
  await tapButton(page, 'Sort: Date');
  await tapControl(page, 'radio', /^By hand/);
  const handle = page.getByRole('button', { name: 'Reorder Simulated Plate 2.xlsx' });
  await handle.tap({ trial: true });

  await dragByTouch(page, handle, 110);
  await tapButton(page, 'Done');
  await expect.poll(isPlate1First).toBe(true);
  await page.reload();
  await tapControl(page, 'tab', 'Records');

  await expect.poll(isPlate1First).toBe(true);
});
