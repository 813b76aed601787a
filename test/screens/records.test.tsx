import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertFlaggedPlate, insertReplacement } from '../support/simulatedRecords';
import { openTestRepository, seedRecords } from '../support/testRepository';

async function openScreen(name, { isReplaced = false } = {}) {
  const storage = await openTestRepository();
  const { id: importId, experimentId } = await seedRecords(storage.repository, (transaction) => {
    const resultImport = insertFlaggedPlate(transaction);
    if (isReplaced) insertReplacement(transaction, resultImport);
    return resultImport;
  });
  await renderApp({ storage, route: { name, params: { importId, experimentId } } });
}

test('the status filter separates active from replaced imports', async () => {
  await openScreen('ExperimentRecords', { isReplaced: true });

  await pressControl('radio', 'Replaced');

  expect(screen.getByText('LPS_plate1.xlsx')).toBeOnTheScreen();
  expect(screen.queryByText('LPS_plate1_rerun.xlsx')).toBeNull();
});

test.each([
  ['Not in file · 1', 'G12', /Not in file/],
  ['Not detected · 10', 'G01', /Not detected/],
  ['Excluded · 1', 'D10', /Excluded: Bubble.*26\.41/],
])('the filter "%s" of a replaced record lists %s', async (filterName, position, expectedText) => {
  await openScreen('RecordDetail', { isReplaced: true });

  await pressControl('radio', filterName);

  expect(await screen.findByRole('button', { name: position })).toHaveTextContent(expectedText);
});

test('a replaced import offers neither Restore nor Exclude', async () => {
  await openScreen('PlateQc', { isReplaced: true });
  expect(await screen.findByText('Excluded: Bubble')).toBeOnTheScreen();
  expect(screen.queryByText('Restore')).toBeNull();

  await pressButton(/^B05/);

  expect(screen.getByText('Well B05')).toBeOnTheScreen();
  expect(screen.queryByText('Exclude well')).toBeNull();
});

test('Keep closes one flag', async () => {
  await openScreen('PlateQc');

  await pressButton(/^G05/);
  await pressButton('Keep');

  expect(await screen.findByRole('heading', { name: '1 flag' })).toBeOnTheScreen();
  expect(screen.getByText('Kept: NTC amplified')).toBeOnTheScreen();
});

test('keeping all flagged wells can be undone', async () => {
  await openScreen('PlateQc');
  await pressButton('More');
  await pressButton(/^Keep all/);
  expect(await screen.findByText('No open flags')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByRole('heading', { name: '2 flags' })).toBeOnTheScreen();
});

test('the flags follow edited and reset thresholds', async () => {
  await openScreen('PlateQc');

  await pressButton('Thresholds');
  await fillField('Replicate outlier', '1,5');
  await pressButton('Save thresholds');
  expect(await screen.findByRole('heading', { name: '1 flag' })).toBeOnTheScreen();

  await pressButton('Thresholds');
  await pressButton('Reset to defaults');
  await pressButton('Save thresholds');
  expect(await screen.findByRole('heading', { name: '2 flags' })).toBeOnTheScreen();
});
