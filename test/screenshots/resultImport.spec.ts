import { excludeWell } from '../../src/data/commands/dataChecks';
import {
  captureScreen,
  chooseFile,
  expect,
  fillField,
  getVisibleText,
  loadRecords,
  saveScreenshot,
  setFault,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import { importRows, insertPlannedPlate } from '../support/importedPlate';
import {
  createSimulatedWells,
  writeCompoundFile,
  writeLines,
  writeSimulatedWorkbook,
} from '../support/simulatedExports';
import { openTestRepository, seedRecords, unwrapResult } from '../support/testRepository';

const WELLS = createSimulatedWells();

async function openFile(page, name, bytes) {
  await tapControl(page, 'tab', 'Records');
  await chooseFile(page, 'Import results', { name, bytes });
}

test('start from a file', async ({ page }) => {
  await setFault(page, 'fileAccessDenied');
  await openFile(
    page,
    'Lauf 7.csv',
    writeLines([
      'Simulierte Daten',
      'Nr;Kultur;Gen;Messwert',
      '1;5 \uFFFDM 1;IL6;28,1',
      '2;WT 1;IL6;27,9',
      '3;wt 1;IL6;3,2',
      `4;${'Long name '.repeat(8)};GAPDH;Fehler`,
    ]),
  );
  await captureScreen(page, 'Couldn’t open the file', 'import-denied');
  await setFault(page, null);
  await tapButton(page, 'Try again');
  await captureScreen(page, 'No table recognised', 'import-unknown-format');
  await tapButton(page, 'Choose columns');
  for (const [field, column] of [
    [/^Well/, /^Nr/],
    [/^Cq/, /^Messwert/],
    [/^Sample/, /^Kultur/],
    [/^Gene/, /^Gen/],
  ]) {
    await tapButton(page, field);
    await tapControl(page, 'radio', column);
  }
  await saveScreenshot(page, 'import-columns');
  await tapButton(page, 'Use these columns');
  await captureScreen(page, 'Names to check', 'import-odd-names');
  await tapButton(page, /^Well lists/);
  await captureScreen(page, 'Wells', 'import-odd-values');
  await tapButton(page, 'Close');
  await tapButton(page, 'Cancel');

  await openFile(page, 'run.xlsx', writeSimulatedWorkbook().slice(0, 2000));
  await captureScreen(page, 'This file is incomplete or damaged', 'import-damaged');
  await chooseFile(page, 'Choose another file', {
    name: 'LPS pilot.xlsx',
    bytes: writeSimulatedWorkbook(),
  });
  await captureScreen(page, 'Wells found', 'import-new-plate');
  await setFault(page, 'storageFull');
  await tapButton(page, 'Import 36 wells');
  await captureScreen(page, 'Couldn’t save', 'import-failed-save');
  await setFault(page, null);
  await tapButton(page, 'Try again');
  await captureScreen(page, '36 wells imported', 'import-done');
});

test('import to a plate', async ({ page }) => {
  const storage = await openTestRepository();
  const { id: plateId } = await seedRecords(storage.repository, insertPlannedPlate);
  const { id: importId } = unwrapResult(await importRows(storage.repository, WELLS, { plateId }));
  await excludeWell(storage.repository, { importId, rowIndex: 4, reason: 'Bubble' });
  await loadRecords(page, storage);

  async function openFileOnPlate(bytes) {
    await openFile(page, 'LPS_plate2_rerun.xlsx', bytes);
    await tapButton(page, /^New experiment LPS/);
    await tapControl(page, 'radio', 'LPS response');
    await tapButton(page, /^New plate/);
    await tapControl(page, 'radio', /^Plate 2/);
  }

  await openFileOnPlate(
    writeSimulatedWorkbook(WELLS.slice(0, -3).map(({ position, cq }) => ({ position, cq }))),
  );
  await captureScreen(page, 'Wells matched', 'import-preview');
  await tapButton(page, 'Partial import');
  await tapControl(page, 'checkbox', /^Match by well only/);
  await saveScreenshot(page, 'import-confirmations');
  await tapButton(page, 'Cancel');

  const dyeRows = ['FAM', 'HEX'].map((dyeName) => ({ ...WELLS[0], geneName: null, dyeName }));
  const repeatedRows = [
    { ...WELLS[2], cq: 18.9 },
    { ...WELLS[3], cq: null },
  ];
  await openFileOnPlate(
    writeSimulatedWorkbook([
      ...dyeRows,
      { ...WELLS[1], sampleName: 'LPS 3', isOmitted: true },
      ...WELLS.slice(2),
      ...repeatedRows,
    ]),
  );
  await captureScreen(page, 'Wells matched', 'import-conflicts');
  await tapButton(page, 'Duplicates');
  await saveScreenshot(page, 'import-duplicates');
});

test('reading, file errors and a file without genes', async ({ page }) => {
  await setFault(page, 'stalledFileRead');
  await openFile(page, 'LPS pilot.xlsx', writeSimulatedWorkbook());
  await captureScreen(page, 'Reading the file', 'import-reading');
  await tapButton(page, 'Stop reading');
  await captureScreen(page, 'Choose a result file', 'import-no-file');
  await setFault(page, null);

  await chooseFile(page, 'Choose a file', { name: 'run.csv', bytes: writeLines([]) });
  await captureScreen(page, 'There is nothing to read', 'import-empty');
  for (const [name, title, bytes] of [
    ['password', 'This file has a password', writeCompoundFile('/EncryptedPackage')],
    ['unsupported', 'This kind of file can’t be read', writeLines(['%PDF-1.7'])],
    ['too-long', 'This table is too long', writeLines(['Well,Cq', ...Array(10_001).fill('A1,20')])],
    [
      'too-large',
      'This file is too large',
      Buffer.concat([writeCompoundFile('/Workbook')], 26 * 1024 * 1024),
    ],
  ]) {
    await chooseFile(page, 'Choose another file', { name, bytes });
    await captureScreen(page, title, `import-${name}`);
  }

  await chooseFile(page, 'Choose another file', {
    name: 'Tissues.txt',
    bytes: writeLines([
      'Pos,Name,Cp',
      'A1,Liver,24.1',
      'A2,Liver,24.2',
      'A3,Lung,27',
      'A4,Lung,27.1',
    ]),
  });
  await getVisibleText(page, 'Name the gene').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'import-no-genes');
  await tapButton(page, 'Make each its own group');
  await tapButton(page, /^Name the gene/);
  await fillField(page, 'Name', 'Actb');
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Rename Lung' })).toBeVisible();
  await captureScreen(page, 'Reference genes', 'import-named-gene');
});
