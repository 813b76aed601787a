import { expect, getVisibleText, tapButton } from './browser';

/** Opens the preview's panel, runs `operateControls(panel)`, and closes it again. */
async function operatePanel(page, operateControls) {
  const panel = page.locator('#simulation-panel');
  await panel.locator('summary').click();
  const value = await operateControls(panel);
  await panel.locator('summary').click();
  return value;
}

/** Presses a button or toggles a checkbox of the simulated tablet. */
export function operateTablet(page, label) {
  return operatePanel(page, (panel) => panel.getByText(label, { exact: true }).click());
}

export function showCodeOnTablet(page) {
  return operatePanel(page, async (panel) => {
    await panel.getByText('Show its own code').click();
    const text = await panel.getByText(/^Code /).textContent();
    const [, code, address] = /^Code (\w+), address (.+)$/.exec(text);
    return { code, address };
  });
}

/** Types the code that the app shows, and waits for the first sync. */
export async function enterCodeOnTablet(page) {
  const code = await page.getByLabel(/^Pairing code /).textContent();
  await operatePanel(page, async (panel) => {
    await panel.getByPlaceholder('Code from the app').fill(code);
    await panel.getByText('Submit that code').click();
  });
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
}

export async function openPairing(page) {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Pair a device');
}
