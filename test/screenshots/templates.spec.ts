import { saveTemplate } from '../../src/data/commands/templates';
import {
  captureScreen,
  fillField,
  loadRecords,
  saveScreenshot,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import { openTestRepository } from '../support/testRepository';

const PRIMERS = [
  { name: 'Gapdh', isReference: true, efficiencyPercent: 99.2, ampliconLengthBp: 123 },
  { name: 'Hprt', isReference: true, efficiencyPercent: 97.6, ampliconLengthBp: 142 },
  { name: 'Il6', isReference: false, efficiencyPercent: 98.4, ampliconLengthBp: 76 },
  { name: 'Tnf', isReference: false, efficiencyPercent: 101.3, ampliconLengthBp: 148 },
  { name: 'Mrc1', isReference: false, efficiencyPercent: null, ampliconLengthBp: null },
];

test('template library', async ({ page }) => {
  const storage = await openTestRepository();
  for (const primer of PRIMERS) {
    const fields = { ...primer, forwardSequence: '', reverseSequence: '' };
    await saveTemplate(storage.repository, 'primerTemplate', fields);
  }
  await loadRecords(page, storage);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Templates/);
  await captureScreen(page, 'Reference genes', 'templates-primers');
  await tapButton(page, 'Search');
  await fillField(page, 'Search primers', 'gap');
  await saveScreenshot(page, 'templates-search');
  await tapButton(page, 'Close search');

  await tapButton(page, /^Gapdh/);
  await fillField(page, 'Efficiency', '1.95');
  await fillField(page, 'Forward primer, 5′ to 3′', 'ACGTTGCAGGTCATCAGCTAGT');
  await saveScreenshot(page, 'templates-primer-invalid');
  await fillField(page, 'Efficiency', '95');
  await tapButton(page, 'Save primer');

  await tapControl(page, 'radio', 'Protocols');
  await saveScreenshot(page, 'templates-protocols');
  await tapButton(page, /^gDNA \+ RT/);
  await saveScreenshot(page, 'templates-protocol');
  await page
    .getByRole('heading', { name: 'Program' })
    .evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot(page, 'templates-protocol-program');
  await tapButton(page, 'Back');

  await tapButton(page, 'New protocol');
  await tapButton(page, 'qPCR recipe');
  await saveScreenshot(page, 'templates-recipe');
});
