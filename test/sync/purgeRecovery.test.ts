import { excludeWell, restoreWell } from '../../src/data/commands/dataChecks';
import { renameItem } from '../../src/data/commands/listItems';
import { purgeItems } from '../../src/data/commands/purgeItems';
import { saveSamples } from '../../src/data/commands/saveSamples';
import { restoreItems, trashItems } from '../../src/data/commands/trash';
import { applyChangePage } from '../../src/data/sync/applyChangePage';
import { removePairedDevice } from '../../src/data/sync/pairedDevice';
import { readChangePage } from '../../src/data/sync/readChangePage';
import { MS_PER_DAY } from '../../src/domain/dates';
import { createOpenBackup, restoreToDevice } from '../support/backupFiles';
import { importRows } from '../support/importedPlate';
import { createSimulatedWells } from '../support/simulatedExports';
import {
  dumpRecords,
  dumpTables,
  failEachStatement,
  listEdits,
  listRecords,
  markAsPaired,
  openPairedReplicas,
  openReplica,
  syncReplicas,
} from '../support/syncRecords';
import { unwrapResult } from '../support/testRepository';

// A purge of the plate fits in one page, and a purge of the experiment spans several.
jest.mock('../../src/data/sync/changePage', () => ({
  MAX_PAGE_ROW_COUNT: 8,
  PAGE_SIZE_BYTES: Infinity,
}));

let phone, tablet, experiment, batch, plate, importId;

beforeEach(async () => {
  ({ phone, tablet } = await openPairedReplicas());
  unwrapResult(await importRows(phone.repository, createSimulatedWells()));
  [experiment] = await listRecords(phone, 'experiment');
  [batch] = await listRecords(phone, 'rnaBatch');
  [plate] = await listRecords(phone, 'plate');
  [{ id: importId }] = await listRecords(phone, 'resultImport');
  await syncReplicas(phone, tablet);
});

async function purgeItem({ repository }, type, item) {
  unwrapResult(await trashItems(repository, type, [item]));
  unwrapResult(await purgeItems(repository, [item.id]));
}

/** A responder recovers items after the last page, so they are sent in a second sync. */
async function syncTwice(initiator, responder) {
  await syncReplicas(initiator, responder);
  await syncReplicas(responder, initiator);
}

async function listContent(device) {
  const rows = await dumpRecords(device);
  return rows.filter(({ type, json }) => json && type !== 'trashEntry').map(({ json }) => json);
}

const listTrashedIds = async (device) =>
  (await listRecords(device, 'trashEntry')).map(({ id }) => id);
const excludeFirstWell = (repository) =>
  excludeWell(repository, { importId, rowIndex: 0, reason: 'Bubble' });

describe.each([
  [
    'a new sample',
    (repository) => saveSamples(repository, batch, { newSamples: [{ name: 'New' }] }),
  ],
  ['an excluded well', excludeFirstWell],
  ['a renamed plate', (repository) => renameItem(repository, 'plate', plate.id, 'Renamed')],
  ['a new name', (repository) => renameItem(repository, 'experiment', experiment.id, 'Renamed')],
])('a purged experiment with %s returns whole to the trash', (_, editExperiment) => {
  test.each([
    ['before', 'editing'],
    ['before', 'purging'],
    ['after', 'editing'],
    ['after', 'purging'],
  ])('if the edit is %s the purge and the %s device connects', async (order, initiatorRole) => {
    phone.clock.advanceTime(order === 'before' ? MS_PER_DAY : 3 * MS_PER_DAY);
    tablet.clock.advanceTime(2 * MS_PER_DAY);
    unwrapResult(await editExperiment(phone.repository));
    await purgeItem(tablet, 'experiment', experiment);
    const expectedContent = await listContent(phone);

    await (initiatorRole === 'editing' ? syncTwice(phone, tablet) : syncTwice(tablet, phone));

    const { id } = experiment;
    for (const device of [phone, tablet]) {
      expect(await listContent(device)).toEqual(expectedContent);
      expect(await listRecords(device, 'trashEntry')).toEqual([
        { id, itemType: 'experiment', experimentId: id, deletedAt: phone.clock.getTimeMs() },
      ]);
      expect(await listEdits(device)).toEqual([]);
    }
  });
});

test.each([2, 4, 5, 7, 9, 11])(
  'a link that drops after %d messages loses nothing',
  async (messageCount) => {
    unwrapResult(await excludeFirstWell(phone.repository));
    await purgeItem(tablet, 'experiment', experiment);
    const expectedContent = await listContent(phone);

    await expect(syncReplicas(tablet, phone, messageCount)).rejects.toThrow('unreachable');
    await syncReplicas(phone, tablet);

    expect(await listContent(tablet)).toEqual(expectedContent);
  },
);

test('a purge made after the edits had synced leaves no data on either device', async () => {
  await purgeItem(tablet, 'experiment', experiment);

  await syncTwice(phone, tablet);

  for (const device of [phone, tablet]) {
    expect(JSON.stringify(await dumpTables(device))).not.toMatch(/Simulated run|Ctrl|GAPDH/);
  }
});

test('an edit elsewhere in the experiment does not recover a purged plate', async () => {
  await renameItem(phone.repository, 'experiment', experiment.id, 'Renamed');
  await purgeItem(tablet, 'plate', plate);

  await syncReplicas(phone, tablet);

  expect(await listRecords(phone, 'plate')).toEqual([]);
});

test('only the purged plate goes to the trash, and the device reports it', async () => {
  await excludeFirstWell(phone.repository);
  await purgeItem(tablet, 'plate', plate);
  const recoveredNames = [];

  await syncReplicas(
    { ...phone, onItemRecovered: ({ name }) => recoveredNames.push(name) },
    tablet,
  );

  expect(await listTrashedIds(tablet)).toEqual([plate.id]);
  expect(recoveredNames).toEqual(['Plate 1']);
});

test('a restore from the trash takes precedence over a purge on the other device', async () => {
  await trashItems(phone.repository, 'plate', [plate]);
  await syncReplicas(phone, tablet);
  await restoreItems(phone.repository, [plate.id]);
  tablet.clock.advanceTime(MS_PER_DAY);
  await purgeItems(tablet.repository, [plate.id]);

  await syncTwice(tablet, phone);

  expect(await listRecords(tablet, 'plate')).toEqual([plate]);
});

test('a move to the trash does not take precedence over a purge on the other device', async () => {
  await trashItems(phone.repository, 'plate', [plate]);
  await purgeItem(tablet, 'experiment', experiment);

  await syncReplicas(phone, tablet);

  expect(await listRecords(phone, 'experiment')).toEqual([]);
});

test('an exclusion that was undone before the purge stays undone', async () => {
  await excludeFirstWell(phone.repository);
  await syncReplicas(phone, tablet);
  await restoreWell(phone.repository, { importId, rowIndex: 0 });
  const expectedContent = await listContent(phone);
  await purgeItem(tablet, 'plate', plate);

  await syncReplicas(phone, tablet);

  expect(await listContent(tablet)).toEqual(expectedContent);
});

test('a backup restored on a new device keeps what the peer has purged since', async () => {
  const newPhone = await openReplica();
  unwrapResult(await restoreToDevice(newPhone, await createOpenBackup(phone)));
  await purgeItem(tablet, 'experiment', experiment);
  await markAsPaired(newPhone, tablet);

  await syncTwice(tablet, newPhone);

  expect(await listContent(tablet)).toEqual(await listContent(phone));
  expect(await listTrashedIds(tablet)).toEqual([experiment.id]);
});

test('a backup made in the middle of a purge holds the whole item', async () => {
  const expectedContent = await listContent(phone);
  await purgeItem(tablet, 'experiment', experiment);
  await expect(syncReplicas(phone, tablet, 2)).rejects.toThrow('unreachable');
  const newPhone = await openReplica();

  unwrapResult(await restoreToDevice(newPhone, await createOpenBackup(phone)));

  expect(await listContent(newPhone)).toEqual(expectedContent);
});

test('unpairing in the middle of a purge recovers the edited item', async () => {
  await excludeFirstWell(phone.repository);
  const expectedContent = await listContent(phone);
  await purgeItem(tablet, 'experiment', experiment);
  await expect(syncReplicas(phone, tablet, 2)).rejects.toThrow('unreachable');

  unwrapResult(await removePairedDevice(phone.repository, phone.clock.getTimeMs()));

  expect(await listContent(phone)).toEqual(expectedContent);
});

test('a write failure at any statement of a recovery leaves it for the next sync', async () => {
  await excludeFirstWell(phone.repository);
  await purgeItem(tablet, 'plate', plate);
  await expect(syncReplicas(phone, tablet, 2)).rejects.toThrow('unreachable');
  const changeToken = phone.repository.store.getLocalValue('peerChangeToken');
  const lastPage = unwrapResult(
    await readChangePage(tablet.repository, tablet.random, changeToken),
  );

  await failEachStatement(
    phone,
    () => applyChangePage(phone.repository, lastPage, phone.clock.getTimeMs()),
    () => listRecords(phone, 'plate'),
  );

  expect(await listRecords(phone, 'plate')).toEqual([plate]);
});
