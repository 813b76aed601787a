import { expectAccessibleScreen } from '../support/accessibility';
import { loadRecords, tapControl, test } from '../support/browser';
import { openExampleStorage } from '../support/exampleStorage';

/** Each step is the role and name of a control. The screen that shows it is scanned before the tap. */
const STEPS_BY_AREA = {
  overview: [
    ['button', /^LPS response in BMDM/],
    ['button', /^Notes/],
    ['button', 'Close'],
  ],
  RNA: [
    ['tab', 'RNA'],
    ['button', /^BMDM, 4 h/],
    ['button', /^Control 1/],
    ['button', 'Done'],
  ],
  RT: [
    ['tab', 'RT'],
    ['button', /^BMDM RT/],
    ['button', /^Parameters/],
    ['button', 'Close'],
  ],
  plates: [
    ['tab', 'Plates'],
    ['button', /^Plate 1/],
    ['button', 'Mixes'],
    ['button', 'Pipetting guide'],
    ['button', 'Steps'],
    ['button', 'Close'],
  ],
  records: [
    ['tab', 'Records'],
    ['button', /^Simulated Plate 1/],
    ['button', /^Review \d+ flags?/],
    ['button', 'Zoom in'],
  ],
  results: [
    ['button', /^LPS response in BMDM/],
    ['button', /^Analysis:/],
    ['button', 'Export'],
    ['button', 'Close'],
  ],
  settings: [
    ['button', 'Settings'],
    ['button', /^Units/],
    ['button', 'Close'],
  ],
};

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} appearance`, () => {
    test.use({ colorScheme });

    for (const [area, steps] of Object.entries(STEPS_BY_AREA)) {
      test(`the ${area} screens have no serious violation or small target`, async ({ page }) => {
        await loadRecords(page, await openExampleStorage());

        for (const [role, name] of steps) {
          await page.getByRole(role, { name, exact: true }).waitFor();
          await expectAccessibleScreen(page, `the screen with ${role} ${name}`);
          await tapControl(page, role, name);
        }
      });
    }
  });
}
