import { screen } from '@testing-library/react-native';
import { updateUnits } from '../../src/data/commands/updateUnits';
import { Touchable } from '../../src/ui/controls/Touchable';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createDefaultSamples, seedRun } from '../support/rtRecords';

// Every cell and control renders one `Touchable`, so its calls list what was re-rendered.
jest.mock('../../src/ui/controls/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('../../src/ui/controls/Touchable').Touchable),
}));

function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

async function openRun(options) {
  const storage = await seedRun(options);
  return renderApp({ storage, route: { name: 'RtRun', params: { runId: storage.run.id } } });
}

async function saveTarget(text) {
  await pressButton(/^Parameters/);
  await fillField('Target RNA', text);
  await pressButton('Save');
}

describe('the mix table', () => {
  test('re-renders only the tapped cell of 96 samples', async () => {
    await openRun({ samples: createDefaultSamples(96) });
    Touchable.mockClear();

    await pressControl('checkbox', 'S3, RNA, 4.00 µL');

    expect(
      Touchable.mock.calls.map(([props]) => [props['aria-label'], props['aria-checked']]),
    ).toEqual([['S3, RNA, 4.00 µL', true]]);
  });

  test('takes 2 µL of 250 ng/µL for a target typed as 0,5 µg', async () => {
    const storage = await seedRun();
    await updateUnits(storage.repository, { massUnit: 'µg' });
    await renderApp({ storage, route: { name: 'RtRun', params: { runId: storage.run.id } } });

    await saveTarget('0,5');

    expect(getCheckbox('S1, RNA, 2.00 µL')).toBeVisible();
  });

  test('keeps the screen awake', async () => {
    const { device } = await openRun();

    expect(device.state.keepAwakeCount).toBe(1);
  });

  test('plays a haptic for a tap', async () => {
    const { device } = await openRun();

    await pressControl('checkbox', 'Water, all samples');

    expect(device.state.hapticCount).toBe(1);
  });

  test('marks the components of a step through its mix cell', async () => {
    await openRun();

    await pressControl('checkbox', 'S1, Step 2 mix, 6.00 µL');

    expect(getCheckbox('S1, RT enzyme, 1.00 µL')).toBeChecked();
    expect(getCheckbox('S1, gDNA buffer, 2.00 µL')).not.toBeChecked();
  });

  test('shows the added volume of a changed cell until it is reviewed', async () => {
    await openRun();
    await pressControl('checkbox', 'S1, RNA, 4.00 µL');

    await saveTarget('500');

    expect(screen.getByText('was 4.00')).toBeVisible();
    await pressControl('checkbox', 'S1, RNA, 2.00 µL');
    await pressButton('Mark as corrected');
    expect(getCheckbox('S1, RNA, 2.00 µL')).toBeChecked();
  });

  test('lowers the target to what a too-dilute sample reaches', async () => {
    await openRun({ samples: [{ concentrationNgPerUl: 62 }] });

    await pressButton(/^S1 is left out/);
    await pressButton(/^Lower the target to 744 ng/);

    expect(getCheckbox('S1, RNA, 12.00 µL')).toBeVisible();
  });

  test('keeps typed parameters after a failed save', async () => {
    const { database } = await openRun();
    database.failWrites();
    await saveTarget('700');
    database.allowWrites();

    await pressButton('Try again');

    expect(getCheckbox('S1, RNA, 2.80 µL')).toBeVisible();
  });

  test('adds a no-RT row with water in place of the enzyme', async () => {
    await openRun();

    await pressButton('More');
    await pressButton('No-RT controls');
    await pressButton('Select all');
    await pressButton('Done');

    expect(getCheckbox('S1 no-RT, RT enzyme (water), 1.00 µL')).toBeVisible();
  });

  test('accepts 1.5 portions only while fractional portions are on', async () => {
    await openRun();
    await pressButton(/^Parameters/);
    await fillField('Portions', '1.5');
    await pressControl('switch', 'Fractional portions');
    await pressButton('Save');
    expect(screen.getByText(/^Use a whole number/)).toBeOnTheScreen();

    await pressControl('switch', 'Fractional portions');
    await pressButton('Save');

    expect(getCheckbox('S1, RNA, 6.00 µL')).toBeVisible();
  });

  test('removes a row after asking', async () => {
    await openRun();
    await pressButton('S1, × 1');

    await pressButton('Remove from this run');
    await pressButton('Remove');

    expect(screen.getByText('No samples in this run')).toBeVisible();
  });

  test('offers an edited protocol as a template after it is saved', async () => {
    await openRun();
    await pressButton('More');
    await pressButton('Edit protocol');
    await fillField('Reaction volume', '25');
    await pressButton('Save');

    await pressButton('More');
    await pressButton('Save as template');
    await fillField('Name', 'Large reaction');
    await pressButton('Save template');

    await pressButton(/^Parameters/);
    await pressButton(/^Template/);
    expect(screen.getByText('25 µL reaction, up to 17 µL RNA')).toBeOnTheScreen();
  });
});

describe('confirming the product', () => {
  async function submitProductVolume(text) {
    await openRun({ samples: createDefaultSamples(2) });
    await pressButton('Confirm product');
    await fillField('Dilution', '5');
    await pressButton('S1 product volume, 20 µL');
    await fillField('S1 product volume', text);
    await pressButton('Add 2 samples to stock');
  }

  test('stores (18.5 µL + 20 µL) × 5', async () => {
    await submitProductVolume('18,5');

    expect(screen.getByRole('button', { name: '192.5 µL confirmed' })).toBeVisible();
  });

  test('rejects a volume above that of the tube', async () => {
    await submitProductVolume('100');

    expect(screen.getByText('Enter 0 to 20 µL, before any dilution.')).toBeOnTheScreen();
  });
});
