import { screen } from '@testing-library/react-native';
import { DEFAULT_RT_TEMPLATE } from '../../src/data/records/shippedTemplates';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createDefaultSamples, seedBatch, seedRun } from '../support/rtRecords';

async function openRun(options) {
  const storage = await seedRun(options);
  await renderApp({ storage, route: { name: 'RtRun', params: { runId: storage.run.id } } });
}

test('a new run at 1,000 ng takes 4 µL of a 250 ng/µL sample and fills the 12 µL slot with water', async () => {
  const storage = await seedBatch([{ concentrationNgPerUl: 250, usableVolumeUl: 40 }]);
  await renderApp({ storage, route: { name: 'NewRtRun', params: { batchId: storage.batch.id } } });

  await fillField('Target RNA', '1000');
  await pressButton('Create run');

  expect(await screen.findByRole('checkbox', { name: 'S1, RNA, 4.00 µL' })).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'S1, Water, 8.00 µL' })).toBeVisible();
});

test('blank portions become 3.4 with 3,450 ng available at 1,000 ng', async () => {
  await openRun({ samples: [{ concentrationNgPerUl: 115, usableVolumeUl: 30 }], rnaInputNg: 1000 });

  await pressButton(/^Parameters/);
  await fillField('Portions', '');
  await pressButton('Save');

  expect(screen.getByText('× 3.4 auto')).toBeVisible();
});

test('0.4 portions shows an error and is not saved', async () => {
  await openRun();

  await pressButton('S1, × 1');
  await fillField('Portions', '0.4');
  await pressButton('Save');

  expect(screen.getByText('Use at least 0.5 portions.')).toBeOnTheScreen();
  await pressButton('Close');
  await pressButton('Discard');
  expect(screen.getByRole('button', { name: 'S1, × 1' })).toBeVisible();
});

test('a 2 µL component totals 11 µL for 5 portions with a loss factor of 0.1', async () => {
  const component = {
    id: 'buffer',
    name: 'Buffer',
    volumePerReactionUl: 2,
    stepNumber: 1,
    isEnzyme: false,
  };
  await openRun({
    samples: createDefaultSamples(5),
    protocol: { ...DEFAULT_RT_TEMPLATE, components: [component] },
  });

  await pressControl('radio', 'Master mix & program');

  expect(screen.getByText('5 portions + 10% loss')).toBeVisible();
  expect(screen.getByText('11.00 µL')).toBeVisible();
});
