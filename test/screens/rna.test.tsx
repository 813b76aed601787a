import { fireEventAsync, screen } from '@testing-library/react-native';
import { saveLocalValue } from '../../src/data/commands/saveLocalValue';
import {
  fillField,
  flushPendingWork,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  createConcentrationTable,
  MEASURED_VALUES,
  openBatchRepository,
} from '../support/rnaBatches';

const FED_1 = {
  ...MEASURED_VALUES,
  name: 'Fed 1',
  groupName: 'Fed',
  biologicalSourceId: 'Mouse 1',
};
const FED_2 = { name: 'Fed 2', elutionVolumeUl: 50, usableVolumeUl: 40 };

async function renderBatch(samples, units = null) {
  const storage = await openBatchRepository(samples);
  if (units) await saveLocalValue(storage.repository, 'units', units);
  const route = { name: 'BatchDetail', params: { batchId: storage.batch.id } };
  return { ...storage, ...(await renderApp({ storage, route })) };
}

function focusField(label) {
  return fireEventAsync(screen.getByLabelText(label), 'focus');
}

async function goToNextSample() {
  await focusField('RIN (optional)');
  await pressButton('Next');
}

async function pasteTable(device, text) {
  device.state.clipboardText = text;
  await pressButton('Add samples');
  await pressButton('Import or paste a table');
  await pressButton('Paste a table');
}

describe('sample entry', () => {
  test('Next saves the sample and continues at the next concentration', async () => {
    const { readSamples } = await renderBatch([FED_1, { ...FED_2, concentrationNgPerUl: 90 }]);
    await pressButton('Fed 1');
    await fillField('Concentration', '312,5');

    await goToNextSample();
    await pressButton('Clear');

    expect((await readSamples())[0].concentrationNgPerUl).toBe(312.5);
    expect(screen.getByText('Sample 2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Concentration')).toHaveDisplayValue('');
  });

  test('Previous saves the sample and opens the one before it', async () => {
    const { readSamples } = await renderBatch([FED_1, FED_2]);
    await pressButton('Fed 2');
    await fillField('Elution volume', '60');

    await pressButton('Previous');

    expect((await readSamples())[1].elutionVolumeUl).toBe(60);
    expect(screen.getByLabelText('Sample name')).toHaveDisplayValue('Fed 1');
  });

  test('a new sample inherits the shared values and not the donor or the ratios', async () => {
    const { readSamples } = await renderBatch([FED_1]);
    await pressButton('Fed 1');

    await goToNextSample();
    await fillField('Concentration', '90');
    await pressButton('Done');

    expect((await readSamples())[1]).toMatchObject({
      ...FED_2,
      groupName: 'Fed',
      biologicalSourceId: '',
      concentrationNgPerUl: 90,
      a260A280Ratio: null,
    });
  });

  test.each([
    ['Fed 7', 'Fed'],
    ['Fasted 1', ''],
    ['Fed insulin 1', ''],
  ])('a new sample named %s after Fed 1 gets the group "%s"', async (name, groupName) => {
    const { readSamples } = await renderBatch([FED_1]);
    await pressButton('Fed 1');

    await goToNextSample();
    await fillField('Sample name', name);
    await pressButton('Done');

    expect((await readSamples())[1]).toMatchObject({ name, groupName });
  });

  test('a chosen group stays when the name changes', async () => {
    const { readSamples } = await renderBatch([FED_1]);
    await pressButton('Fed 1');
    await goToNextSample();

    await pressButton('Group');
    await pressControl('radio', 'Fed');
    await fillField('Sample name', 'Spare');
    await pressButton('Done');

    expect((await readSamples())[1].groupName).toBe('Fed');
  });

  test('Done after the last sample adds no empty sample', async () => {
    const { readSamples } = await renderBatch([FED_1]);
    await pressButton('Fed 1');

    await goToNextSample();
    await pressButton('Done');

    expect(await readSamples()).toHaveLength(1);
  });

  test('a failed save keeps the typed values for another attempt', async () => {
    const { database, readSamples } = await renderBatch([FED_1, FED_2]);
    await pressButton('Fed 1');
    await fillField('Concentration', '99');
    database.failWrites();

    await goToNextSample();
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    database.allowWrites();
    await pressButton('Done');

    expect((await readSamples())[0].concentrationNgPerUl).toBe(99);
  });

  test('leaving with unsaved values asks first', async () => {
    await renderBatch([FED_1]);
    await pressButton('Fed 1');
    await fillField('Concentration', '99');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Concentration')).toHaveDisplayValue('99');
  });

  test.each([
    ['Sample name', 'fed 2 ', 'This experiment already has a sample called “fed 2”.'],
    ['Concentration', '1,000', /“1,000” can be read two ways/],
  ])('rejects the %s "%s"', async (label, text, expectedMessage) => {
    const { readSamples } = await renderBatch([FED_1, FED_2]);
    await pressButton('Fed 1');

    await fillField(label, text);
    await pressButton('Done');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect((await readSamples())[0]).toMatchObject(FED_1);
  });

  test('stores a concentration typed in µg/µL as ng/µL', async () => {
    const units = { massUnit: 'µg', concentrationUnit: 'µg/µL', cqTerm: 'Cq' };
    const { readSamples } = await renderBatch([FED_2], units);
    await pressButton('Fed 2');

    await fillField('Concentration', '0.0204');
    await pressButton('Done');

    expect((await readSamples())[0].concentrationNgPerUl).toBe(20.4);
  });

  test('Delete moves the sample to the trash and returns to the batch', async () => {
    const { readSamples } = await renderBatch([FED_1, FED_2]);
    await pressButton('Fed 1');

    await pressButton('More');
    await pressButton('Delete');

    expect(await readSamples()).toMatchObject([FED_2]);
    expect(screen.getByText('Total yield')).toBeOnTheScreen();
  });
});

describe('batch', () => {
  test('sets the volumes of the samples that have none', async () => {
    const { readSamples } = await renderBatch([FED_1, { name: 'Fed 2' }]);

    await pressButton('Set');
    await fillField('Usable volume', '28');
    await pressButton('Save volumes');

    expect(await readSamples()).toMatchObject([{ usableVolumeUl: 40 }, { usableVolumeUl: 28 }]);
  });

  test('saves the extraction date and the portion rule', async () => {
    await renderBatch([FED_1]);
    await pressButton('More');
    await pressButton('Date and portions');

    await fillField('Extraction date', '2027-01-04');
    await pressControl('switch', 'Fractional portions');
    await pressButton('Save');

    await pressButton('More');
    expect(screen.getByText('4 Jan · whole portions')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('replaces a measured value only on request', async () => {
    const { device, readSamples } = await renderBatch([FED_1]);
    await pasteTable(device, createConcentrationTable([['Fed 1', 180, 2, 2]]));
    expect(await screen.findByText('Keeps 250.0 ng/µL of Fed 1')).toBeOnTheScreen();

    await pressControl('switch', 'Replace earlier values');
    await pressButton('Import 1 sample');

    expect((await readSamples())[0].concentrationNgPerUl).toBe(180);
  });

  test('assigns a row to a sample with another name', async () => {
    const { device, readSamples } = await renderBatch([FED_2]);
    await pasteTable(device, createConcentrationTable([['Tube 7', 180, 2, 2]]));
    await screen.findByText('Rows');
    await flushPendingWork();

    await pressButton('Tube 7');
    await pressControl('radio', 'Fed 2');
    await pressButton('Import 1 sample');

    expect(await readSamples()).toMatchObject([{ name: 'Fed 2', concentrationNgPerUl: 180 }]);
  });

  test('explains pasted text that is not a table', async () => {
    const { device } = await renderBatch([FED_1]);

    await pasteTable(device, 'Order more tips');

    expect(await screen.findByText('No table recognised')).toBeOnTheScreen();
  });
});

describe('design table', () => {
  test('sets up a time course in matched donors from the names', async () => {
    const { readSamples } = await renderBatch(
      ['D1_0h', 'D1_4h', 'D2_0h', 'D2_4h'].map((name) => ({ name })),
    );
    await pressButton('Design table');

    for (const columnName of ['Time', 'Donor']) {
      await pressControl('radio', columnName);
      await pressButton(`Set ${columnName} for all samples`);
      await pressControl('radio', 'From the sample names');
    }

    const design = (await readSamples()).map(
      (sample) => `${sample.biologicalSourceId} at ${sample.timeHours}`,
    );
    expect(design).toEqual(['D1 at 0', 'D1 at 4', 'D2 at 0', 'D2 at 4']);
  });

  test('sets a new time point for the selected group', async () => {
    const { readSamples } = await renderBatch([FED_1, FED_2]);
    await pressButton('Design table');

    await pressControl('radio', 'Time');
    await pressControl('checkbox', 'Select group Fed');
    await pressButton('Set Time for 1 selected');
    await pressControl('radio', 'New time point…');
    await fillField('Time', '0,5');
    await pressButton('Set time');

    expect(await readSamples()).toMatchObject([{ timeHours: 0.5 }, { timeHours: null }]);
  });

  test('Undo restores the previous values', async () => {
    const { readSamples } = await renderBatch([FED_1, { ...FED_2, groupName: 'Fasted' }]);
    await pressButton('Design table');
    await pressButton('Set Group for all samples');
    await pressControl('radio', 'Not set');

    await pressButton('Undo');

    expect(await readSamples()).toMatchObject([{ groupName: 'Fed' }, { groupName: 'Fasted' }]);
  });
});
