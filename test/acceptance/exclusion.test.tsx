import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertFlaggedPlate } from '../support/simulatedRecords';
import { openTestRepository, seedRecords } from '../support/testRepository';

async function openWellB05() {
  const storage = await openTestRepository();
  const { id: importId } = await seedRecords(storage.repository, insertFlaggedPlate);
  await renderApp({ storage, route: { name: 'PlateQc', params: { importId } } });
  await pressButton('B05');
}

test('excluding a well without a reason is blocked', async () => {
  await openWellB05();

  await fillField('Other reason or note', '  ');
  await pressButton('Exclude well');

  expect(screen.getByText('Choose or type a reason.')).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'B05' })).toHaveTextContent(/Replicate outlier/);
});

test('excluding a well with a reason succeeds and still shows the raw Cq', async () => {
  await openWellB05();

  await pressControl('radio', 'Pipetting error');
  await fillField('Other reason or note', 'loose tip');
  await pressButton('Exclude well');

  const row = await screen.findByRole('button', { name: 'B05' });
  expect(row).toHaveTextContent(/Excluded: Pipetting error: loose tip.*Raw Cq 25\.90/s);
});

test('an exclusion can be undone', async () => {
  await openWellB05();
  await pressControl('radio', 'Bubble');
  await pressButton('Exclude well');

  await pressButton('Restore B05');

  expect(await screen.findByRole('button', { name: 'B05' })).toHaveTextContent(/Replicate outlier/);
});
