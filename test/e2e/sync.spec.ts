import { expect, fillField, getVisibleText, tapButton, test } from '../support/browser';
import {
  enterCodeOnTablet,
  openPairing,
  operateTablet,
  showCodeOnTablet,
} from '../support/simulatedTablet';

test('pairs with the simulated tablet, and receives its experiment after a restart', async ({
  page,
}) => {
  await openPairing(page);
  await enterCodeOnTablet(page);
  await page.reload();

  await operateTablet(page, 'Add an experiment');

  await expect(getVisibleText(page, 'Planned on the tablet')).toBeVisible();
});

test('pairs by address on a network that blocks discovery', async ({ page }) => {
  await openPairing(page);
  await operateTablet(page, 'Discovery blocked');
  const { code, address } = await showCodeOnTablet(page);

  await tapButton(page, 'Enter a code instead');
  await tapButton(page, 'Connect by address');
  await fillField(page, 'Pairing code', code.toLowerCase());
  await fillField(page, 'Address of the other device', address);
  await tapButton(page, 'Pair');

  await expect(getVisibleText(page, 'Synced with Bench tablet')).toBeVisible();
});
