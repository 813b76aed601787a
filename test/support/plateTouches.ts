const MOVE_STEP_COUNT = 8;
/** A finger that lifts while moving starts a fling, and Chromium then drops the next tap. */
const STEP_DELAY_MS = 100;

export function getPlateCanvas(page) {
  return page.getByTestId('plate-canvas').filter({ visible: true });
}

/** Returns the page coordinates of a well from its row label and its column label. */
export async function locateWell(page, position) {
  const plate = page.getByRole('img', { name: /^Plate layout/ });
  const row = await plate
    .locator('[aria-hidden]')
    .getByText(position[0], { exact: true })
    .boundingBox();
  const column = await plate
    .locator('[aria-hidden]')
    .getByText(String(Number(position.slice(1))), { exact: true })
    .boundingBox();
  return { x: column.x + column.width / 2, y: row.y + row.height / 2 };
}

/** Moves one finger per `[start, end]` path. `beforeRelease` runs while the fingers are down. */
export async function performTouch(page, paths, beforeRelease = async () => {}) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
    await page.waitForTimeout(STEP_DELAY_MS);
  }
  await beforeRelease();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function dragOverWells(page, startPosition, endPosition) {
  await performTouch(page, [
    [await locateWell(page, startPosition), await locateWell(page, endPosition)],
  ]);
}
