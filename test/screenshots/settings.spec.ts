import { insertExperiment } from '../../src/data/commands/experiments';
import { insertBatch, insertSamples } from '../../src/data/commands/insertSamples';
import { createBackupBytes } from '../support/backupFiles';
import {
  captureScreen,
  chooseFile,
  fillField,
  loadRecords,
  saveScreenshot,
  setFault,
  tapButton,
  tapControl,
  test,
} from '../support/browser';
import { enterCodeOnTablet, operateTablet, showCodeOnTablet } from '../support/simulatedTablet';
import { purgePrimer, putPrimer, putRecord, trashPrimer } from '../support/syncRecords';
import { createFakeClock, openTestRepository, seedRecords } from '../support/testRepository';

/** Returns a device on which a sample was edited and primers were deleted after the backup. */
async function createDeviceWithBackup() {
  const storage = await openTestRepository({ clock: createFakeClock(Date.now()) });
  const [sample] = await seedRecords(storage.repository, (transaction) => {
    const experimentId = insertExperiment(transaction, { name: 'Fasted liver' }).id;
    const batch = insertBatch(transaction, { experimentId, name: 'Liver, day 1' });
    return insertSamples(transaction, batch, [
      { name: 'Fed 1', concentrationNgPerUl: 250, a260A280Ratio: 2.05 },
    ]);
  });
  await putPrimer(storage, 'a', 'Il6');
  await putPrimer(storage, 'b', 'Tnf');
  const bytes = await createBackupBytes(storage);
  await putRecord(storage, 'rnaSample', {
    ...sample,
    concentrationNgPerUl: 262.4,
    a260A280Ratio: 1.98,
  });
  await trashPrimer(storage, 'a');
  await purgePrimer(storage, 'b');
  return { storage, bytes };
}

test('pairing and sync status', async ({ page }) => {
  await tapButton(page, 'Settings');
  await captureScreen(page, 'Not paired', 'settings');
  await tapButton(page, 'Pair a device');
  await captureScreen(page, 'New code', 'pairing-code');

  await showCodeOnTablet(page);
  await tapButton(page, 'Enter a code instead');
  await fillField(page, 'Pairing code', 'K7QM 4XD9');
  await tapButton(page, 'Pair');
  await captureScreen(page, /^That code doesn’t match/, 'pairing-wrong-code');

  await tapButton(page, 'Show a code instead');
  await enterCodeOnTablet(page);
  await saveScreenshot(page, 'sync-up-to-date');
  await tapButton(page, /^Paired device/);
  await captureScreen(page, 'Unpair', 'sync-paired-device');
  await tapButton(page, 'Close');

  await operateTablet(page, 'Older app version');
  await captureScreen(page, 'Update needed', 'sync-update-needed');
  await operateTablet(page, 'No network');
  await tapButton(page, 'Try again');
  await captureScreen(page, 'Sync paused', 'sync-paused');
  await tapButton(page, 'Connect by address');
  await captureScreen(page, 'Connect', 'sync-address');
  await tapButton(page, 'Close');
  await operateTablet(page, 'Permission denied');
  await captureScreen(page, 'Local network access is off', 'sync-permission-denied');
});

test('units, backup, restore and overwritten edits', async ({ page }) => {
  const { storage, bytes } = await createDeviceWithBackup();
  const name = 'qPCR-2027-01-09.qpcrbackup';
  await loadRecords(page, storage);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Units/);
  await captureScreen(page, 'RNA mass', 'settings-units');
  await tapButton(page, 'Close');
  await tapButton(page, /^Back up to a file/);
  await captureScreen(page, 'Share backup', 'backup');
  await tapButton(page, 'Share backup');
  await captureScreen(page, 'Did you save or send it?', 'backup-shared');
  await tapButton(page, 'Yes');

  await chooseFile(page, 'Restore from a backup', { name, bytes: bytes.subarray(0, 200) });
  await captureScreen(page, 'This backup is damaged', 'restore-damaged');
  await chooseFile(page, 'Choose a file', { name, bytes });
  await captureScreen(page, 'Newer on this device', 'restore-preview');
  await tapControl(page, 'radio', /^Use the backup’s versions/);
  await setFault(page, 'storageFull');
  await tapButton(page, 'Restore backup');
  await captureScreen(page, 'Couldn’t restore', 'restore-failed');
  await setFault(page, null);
  await tapButton(page, 'Try again');

  await tapButton(page, /^Overwritten edits/);
  await captureScreen(page, 'Fed 1', 'overwritten-edits');
  await tapButton(page, /^Fed 1/);
  await captureScreen(page, '262.4 ng/µL', 'overwritten-edit');
});
