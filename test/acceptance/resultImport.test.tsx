import { screen } from '@testing-library/react-native';
import { importRows, insertPlannedPlate } from '../support/importedPlate';
import {
  fillField,
  flushPendingWork,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  createSimulatedWells,
  writeLines,
  writeSimulatedWorkbook,
} from '../support/simulatedExports';
import { openTestRepository, seedRecords } from '../support/testRepository';

const WELLS = createSimulatedWells();

async function seedPlate() {
  const storage = await openTestRepository();
  const { id: plateId } = await seedRecords(storage.repository, insertPlannedPlate);
  return { storage, plateId };
}

/** The picker that opens with the screen is cancelled, because no file is set yet. */
function openImport({ storage = null, plateId = undefined } = {}) {
  return renderApp({ storage, route: { name: 'ResultImport', params: { plateId } } });
}

async function chooseFile(app, bytes) {
  app.files.setPickedFile('run.xlsx', bytes);
  await pressButton('Choose a file');
  await flushPendingWork();
}

async function readRecords({ database }, type) {
  const rows = await database.getAllAsync('SELECT * FROM records WHERE type = ?', [type]);
  return rows.map((row) => JSON.parse(row.json));
}

test('the preview counts the matched wells of an XLSX with its header on row 8 of the second sheet', async () => {
  const app = await openImport(await seedPlate());

  await chooseFile(app, writeSimulatedWorkbook(WELLS));

  expect(await screen.findByText('36 of 36')).toBeVisible();
  expect(screen.getByText(/Sheet 2, “Results”\sHeader on row 8/)).toBeVisible();
});

test('cancelling a preview creates no record', async () => {
  const app = await openImport(await seedPlate());
  const rowsBefore = await app.database.getAllAsync('SELECT * FROM records');
  await chooseFile(app, writeSimulatedWorkbook(WELLS));
  await screen.findByText('Wells matched');

  await pressButton('Cancel');

  expect(screen.queryByText('Wells matched')).toBeNull();
  expect(await app.database.getAllAsync('SELECT * FROM records')).toEqual(rowsBefore);
});

test('a duplicate, well-only matching, a partial import and a replacement each block the import', async () => {
  const { storage, plateId } = await seedPlate();
  await importRows(storage.repository, WELLS, { plateId });
  const app = await openImport({ storage, plateId });
  await chooseFile(app, writeLines(['Well,Cq', 'A1,18.1', 'A2,18.2', 'A2,18.3']));

  for (const [role, name] of [
    ['radio', /^A02, entry 2/],
    ['checkbox', /^Match by well only/],
    ['checkbox', /^Partial import/],
    ['checkbox', /^Replace old results/],
  ]) {
    expect(await screen.findByRole('button', { name: 'Import 2 wells' })).toBeDisabled();
    await pressControl(role, name);
  }
  await pressButton('Import 2 wells');

  expect(await screen.findByText('2 wells imported')).toBeVisible();
});

test('starting from a file stores the corrected groups and run date', async () => {
  const app = await openImport();
  await chooseFile(app, writeSimulatedWorkbook(WELLS));

  await pressButton('Rename Ctrl');
  await fillField('Name', 'Vehicle');
  await pressButton('Done');
  await fillField('Run date', '2027-01-05');
  await pressButton('Import 36 wells');

  const groupNames = (await readRecords(app, 'rnaSample')).map((sample) => sample.groupName);
  expect(groupNames.sort()).toEqual(['LPS', 'LPS', 'LPS', 'Vehicle', 'Vehicle', 'Vehicle']);
  expect(await readRecords(app, 'resultImport')).toMatchObject([
    { fileName: 'run.xlsx', runDate: '2027-01-05' },
  ]);
});

test('a pasted table with unknown headers is read through chosen columns', async () => {
  const app = await openImport(await seedPlate());
  await app.device.writeClipboardText('Puits\tValeur\nA1\t18,1\nA2\t18,2');

  await pressButton('Paste a table');
  await pressButton('Choose columns');
  await pressButton(/^Well/);
  await pressControl('radio', /^Puits/);
  await pressButton(/^Cq/);
  await pressControl('radio', /^Valeur/);
  await pressButton('Use these columns');

  expect(await screen.findByText('2 of 36')).toBeVisible();
});

test('a denied file offers a retry', async () => {
  const app = await openImport();

  await chooseFile(app, null);

  expect(await screen.findByText('Couldn’t open the file')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
