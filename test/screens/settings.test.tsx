import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryNetwork } from '../../dev/fakes/memoryNetwork';
import { insertExperiment } from '../../src/data/commands/experiments';
import { insertBatch, insertSamples } from '../../src/data/commands/insertSamples';
import { insertRtConfirmation } from '../../src/data/commands/rtConfirmations';
import { insertRtRun } from '../../src/data/commands/rtRuns';
import { MS_PER_DAY } from '../../src/domain/dates';
import { createBackupBytes } from '../support/backupFiles';
import {
  fillField,
  flushPendingWork,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { openDevice, showCode } from '../support/syncDevices';
import {
  listPrimerNames,
  markAsPaired,
  openReplica,
  purgePrimer,
  putPrimer,
  syncReplicas,
  trashPrimer,
} from '../support/syncRecords';
import { seedRecords } from '../support/testRepository';

let network, phone, tablet;

beforeEach(async () => {
  network = createMemoryNetwork();
  phone = await openReplica();
  tablet = await openDevice(network, 'Bench tablet', '192.0.2.2');
  await putPrimer(phone, 'a', 'Il6');
});

afterEach(() => act(async () => tablet.deactivate()));

function renderSettings() {
  const serviceOverrides = { peerLink: network.createPeerLink('192.0.2.1') };
  return renderApp({ storage: phone, route: { name: 'Settings' }, serviceOverrides });
}

async function enterCode(code) {
  await pressButton(/^Pair (a device|again)/);
  await pressButton('Enter a code instead');
  await fillField('Pairing code', code);
  // Pairing continues on timers, so the caller waits for its outcome with a `findBy` query.
  fireEvent.press(screen.getByRole('button', { name: 'Pair' }));
}

async function pairWithTablet() {
  await enterCode(await showCode(tablet));
  await screen.findByText('Up to date');
}

const listSavedPrimerNames = async () =>
  listPrimerNames(await openReplica({ database: phone.database }));

async function renameOnTablet(name) {
  await putPrimer(tablet, 'a', name);
  tablet.controller.syncNow();
  await waitFor(async () => expect(await listSavedPrimerNames()).toEqual([name]));
}

async function expireTrashedPrimer() {
  await trashPrimer(phone, 'a');
  phone.clock.advanceTime(31 * MS_PER_DAY);
}

test('a new installation is not paired and has no pending changes', async () => {
  await renderApp({ route: { name: 'Settings' } });

  expect(screen.getByText('Not paired')).toBeOnTheScreen();
  expect(screen.getByText('0 changes')).toBeOnTheScreen();
});

test('counts the pending changes before pairing and after the first sync', async () => {
  await renderSettings();
  expect(screen.getByText('1 change')).toBeOnTheScreen();

  await pairWithTablet();

  expect(screen.getByText('0 changes')).toBeOnTheScreen();
  expect(await listPrimerNames(tablet)).toEqual(['Il6']);
});

test('an expired code gets a message and stays in its field', async () => {
  await renderSettings();
  const code = await showCode(tablet);
  tablet.clock.advanceTime(5 * 60_000);

  await enterCode(code);

  expect(await screen.findByText(/^That code has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue(code);
});

test('shows no code when the device cannot listen', async () => {
  const peerLink = {
    ...network.createPeerLink('192.0.2.1'),
    start: () => Promise.reject(new Error('EPERM')),
  };

  await renderApp({ route: { name: 'Pairing' }, serviceOverrides: { peerLink } });

  expect(screen.getByText('Couldn’t use the network')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Pairing code/)).toBeNull();
});

test('shows Sync paused without a network', async () => {
  await renderSettings();
  await pairWithTablet();

  await act(async () => network.setConditions({ isOffline: true }));
  await pressButton('Sync now');

  expect(await screen.findByText('Sync paused')).toBeOnTheScreen();
});

test('unpairing without a network keeps the data', async () => {
  await renderSettings();
  await pairWithTablet();
  await act(async () => network.setConditions({ isOffline: true }));

  await pressButton(/^Paired device/);
  await pressButton('Unpair');
  await pressButton('Unpair');

  expect(screen.getByText('Not paired')).toBeOnTheScreen();
  expect(await listSavedPrimerNames()).toEqual(['Il6']);
});

test('an edit that sync overwrites can be restored', async () => {
  tablet.clock.advanceTime(1000);
  await putPrimer(tablet, 'a', 'Interleukin 6');
  await renderSettings();
  await pairWithTablet();
  expect(screen.getByText(/^Sync replaced 1 edit/)).toBeOnTheScreen();

  await pressButton(/^Overwritten edits/);
  await pressButton(/^Il6/);
  expect(screen.getByText('Interleukin 6')).toBeOnTheScreen();
  await pressButton('Restore this version');

  expect(await listSavedPrimerNames()).toEqual(['Il6']);
});

test('says when an edited item that the other device purged is kept in the trash', async () => {
  await putPrimer(tablet, 'a', 'Interleukin 6');
  await purgePrimer(tablet, 'a');
  await renderSettings();

  await pairWithTablet();

  expect(screen.getByText(/^The other device deleted Il6/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Trash/ })).toHaveTextContent(/1$/);
});

test('a synced change updates an open list, but not a form that is being typed in', async () => {
  await renderSettings();
  await pairWithTablet();
  await pressButton(/^Templates/);

  await renameOnTablet('Interleukin 6');
  await pressButton(/^Interleukin 6/);
  await fillField('Gene', 'Il6 exon 2');
  await renameOnTablet('IL6');

  expect(screen.getByLabelText('Gene')).toHaveDisplayValue('Il6 exon 2');
});

test('says when runs confirmed on two devices overdraw a sample', async () => {
  const [{ id, experimentId }] = await seedRecords(phone.repository, (transaction) => {
    const experiment = insertExperiment(transaction, { name: 'Fasted liver' });
    const batch = insertBatch(transaction, { experimentId: experiment.id, name: 'Day 1' });
    const volumes = { elutionVolumeUl: 6, usableVolumeUl: 6 };
    return insertSamples(transaction, batch, [
      { name: 'Fed 1', concentrationNgPerUl: 250, ...volumes },
    ]);
  });
  await markAsPaired(phone);
  await syncReplicas(phone, tablet);
  for (const { repository } of [phone, tablet]) {
    await seedRecords(repository, (transaction) => {
      const run = insertRtRun(transaction, {
        experimentId,
        name: 'RT',
        sampleIds: [id],
        rnaInputNg: 1000,
      });
      insertRtConfirmation(transaction, run.id, {});
    });
  }
  await renderSettings();
  expect(screen.queryByText(/overdrawn/)).toBeNull();

  await pairWithTablet();

  expect(await screen.findByText('8 µL used of 6 µL')).toBeOnTheScreen();
  expect(screen.getByText(/^1 sample is overdrawn after syncing/)).toBeOnTheScreen();
});

test('an unpaired device purges expired trash on launch', async () => {
  await expireTrashedPrimer();

  await renderSettings();

  expect(await listSavedPrimerNames()).toEqual([]);
});

test('a paired device purges expired trash only after a completed sync', async () => {
  await expireTrashedPrimer();
  await markAsPaired(phone);
  await renderSettings();
  expect(await listSavedPrimerNames()).toEqual(['Il6']);

  await pairWithTablet();

  expect(await listSavedPrimerNames()).toEqual([]);
});

test.each([
  ['Yes', /Today$/],
  ['No', /Never$/],
])('after a shared backup, the answer %s shows %s', async (answer, expectedDate) => {
  const { files } = await renderSettings();

  await pressButton(/^Back up to a file/);
  await pressButton('Share backup');
  await pressButton(answer);

  expect(files.exportedFiles.map(({ name }) => name)).toEqual(['qPCR-2027-01-09.qpcrbackup']);
  expect(screen.getByRole('button', { name: /^Back up to a file/ })).toHaveTextContent(
    expectedDate,
  );
});

test('a backup opened from another app changes nothing until it is confirmed', async () => {
  await putPrimer(tablet, 'b', 'Tnf');
  const bytes = await createBackupBytes(tablet);
  const { files } = await renderSettings();

  await act(async () => files.openFileFromOtherApp('Lab.qpcrbackup', bytes));
  await flushPendingWork();
  expect(await screen.findByText('To be added')).toBeOnTheScreen();
  expect(await listSavedPrimerNames()).toEqual(['Il6']);

  await pressButton('Restore backup');
  expect(await listSavedPrimerNames()).toEqual(['Il6', 'Tnf']);
});

test('a foreign file is rejected with the reason', async () => {
  const { files } = await renderSettings();
  files.setPickedFile('Results.csv', new Uint8Array(100));

  await pressButton('Restore from a backup');

  expect(await screen.findByText('This isn’t a backup')).toBeOnTheScreen();
});

test('a chosen unit is saved', async () => {
  await renderSettings();
  await pressButton(/^Units/);

  await pressControl('radio', 'Ct');
  await pressButton('Close');

  expect(screen.getByText('ng, ng/µL, Ct')).toBeOnTheScreen();
});

test('a unit that fails to save shows the error instead of changing', async () => {
  await renderSettings();
  await pressButton(/^Units/);
  phone.database.failWrites();

  await pressControl('radio', 'µg');

  expect(screen.getByText('Storage is full.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'ng' })).toBeChecked();
});
