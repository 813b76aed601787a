import { createOpenBackup, restoreToDevice } from '../../../test/support/backupFiles';
import {
  dumpRecords,
  dumpTables,
  failEachStatement,
  listOverwrittenNames,
  listPrimerNames,
  listRecords,
  markAsPaired,
  openPairedReplicas,
  openReplica,
  purgePrimer,
  putPrimer,
  putRecord,
  removeRecord,
  syncReplicas,
  trashPrimer,
} from '../../../test/support/syncRecords';
import { readQuery, unwrapResult } from '../../../test/support/testRepository';
import { MS_PER_DAY } from '../../domain/dates';
import { previewRestore } from './previewRestore';

const PLATE = {
  id: 'plate',
  experimentId: 'experiment',
  name: 'Plate 1',
  createdAt: 0,
  isArchived: false,
};
const PLATING = { id: 'plate', experimentId: 'experiment', platedAt: 0, usedVolumes: [] };

let phone, tablet;

beforeEach(async () => {
  ({ phone, tablet } = await openPairedReplicas());
  await putPrimer(phone, 'a', 'Il6', { futureField: 'β' });
  await syncReplicas(phone, tablet);
});

const restoreBackup = async (...options) => unwrapResult(await restoreToDevice(...options));
const listTrash = (device) => listRecords(device, 'trashEntry');
const listPlatings = ({ repository }) =>
  readQuery(repository, (reader) => reader.listScopedRecords('plating', 'experiment'));

async function backUpPlatedPlate() {
  await putRecord(phone, 'plate', PLATE);
  await putRecord(phone, 'plating', PLATING);
  return createOpenBackup(phone);
}

test('reproduces every record on a new device', async () => {
  const newPhone = await openReplica();

  await restoreBackup(newPhone, await backUpPlatedPlate());

  expect(await dumpRecords(newPhone)).toEqual(await dumpRecords(phone));
});

test('changes nothing on the device that has just made the backup', async () => {
  await trashPrimer(phone, 'a');
  const expectedTables = await dumpTables(phone);

  await restoreBackup(phone, await createOpenBackup(phone), 'backup');

  expect(await dumpTables(phone)).toEqual(expectedTables);
});

test('keeps newer records and those that the backup lacks', async () => {
  const backup = await createOpenBackup(phone);
  await putPrimer(phone, 'a', 'Renamed');
  await putPrimer(phone, 'b', 'Tnf');

  await restoreBackup(phone, backup);

  expect(await listPrimerNames(phone)).toEqual(['Renamed', 'Tnf']);
});

test("the backup's version survives the next sync, and the newer one stays restorable", async () => {
  const backup = await createOpenBackup(phone);
  tablet.clock.advanceTime(MS_PER_DAY);
  await putPrimer(tablet, 'a', 'Renamed');
  await syncReplicas(phone, tablet);

  await restoreBackup(phone, backup, 'backup');
  await syncReplicas(phone, tablet);

  expect(await listPrimerNames(tablet)).toEqual(['Il6']);
  expect(await listOverwrittenNames(phone)).toEqual(['Renamed']);
});

test('an older version on the device is replaced and stays restorable', async () => {
  await putPrimer(tablet, 'a', 'Renamed');

  await restoreBackup(phone, await createOpenBackup(tablet));

  expect(await listPrimerNames(phone)).toEqual(['Renamed']);
  expect(await listOverwrittenNames(phone)).toEqual(['Il6']);
});

describe.each([
  ['trashed', trashPrimer],
  ['purged', purgePrimer],
])('an item that is %s', (_, deletePrimer) => {
  test('on the device is restored on both devices', async () => {
    const backup = await createOpenBackup(phone);
    await deletePrimer(phone, 'a');
    await syncReplicas(phone, tablet);

    await restoreBackup(phone, backup);
    await syncReplicas(phone, tablet);

    expect([await listPrimerNames(tablet), await listTrash(tablet)]).toEqual([['Il6'], []]);
  });

  test('in the backup stays live on the device', async () => {
    await deletePrimer(tablet, 'a');

    await restoreBackup(phone, await createOpenBackup(tablet), 'backup');

    expect([await listPrimerNames(phone), await listTrash(phone)]).toEqual([['Il6'], []]);
  });
});

test('restored trash gets a new 30 days', async () => {
  await trashPrimer(phone, 'a');
  const backup = await createOpenBackup(phone);
  phone.clock.advanceTime(40 * MS_PER_DAY);
  await purgePrimer(phone, 'a');

  await restoreBackup(phone, backup);

  expect(await listTrash(phone)).toMatchObject([{ id: 'a', deletedAt: phone.clock.getTimeMs() }]);
});

test('trash restored on a new device does not trash an item that the peer has taken out since', async () => {
  await trashPrimer(tablet, 'a');
  const backup = await createOpenBackup(tablet);
  tablet.clock.advanceTime(1000);
  await removeRecord(tablet, 'trashEntry', { id: 'a' });
  const newPhone = await openReplica();
  newPhone.clock.advanceTime(MS_PER_DAY);

  await restoreBackup(newPhone, backup);
  await markAsPaired(newPhone, tablet);
  await syncReplicas(newPhone, tablet);

  expect([await listTrash(tablet), await listTrash(newPhone)]).toEqual([[], []]);
});

test.each([
  ['device', []],
  ['backup', [PLATING]],
])(
  'preferredVersion %s decides whether an undone plating is restored',
  async (preferredVersion, expectedPlatings) => {
    const backup = await backUpPlatedPlate();
    await removeRecord(phone, 'plating', PLATING);

    await restoreBackup(phone, backup, preferredVersion);

    expect(await listPlatings(phone)).toEqual(expectedPlatings);
  },
);

test('a plating is restored with its purged plate', async () => {
  const backup = await backUpPlatedPlate();
  await removeRecord(phone, 'plating', PLATING);
  await removeRecord(phone, 'plate', PLATE);

  await restoreBackup(phone, backup);

  expect(await listPlatings(phone)).toEqual([PLATING]);
});

test('the preview lists what is added, taken out of the trash and newer on the device', async () => {
  await putPrimer(phone, 'b', 'Tnf');
  await putPrimer(phone, 'c', 'Actb');
  const backup = await createOpenBackup(phone);
  await putPrimer(phone, 'a', 'Renamed');
  await trashPrimer(phone, 'b');
  await purgePrimer(phone, 'c');

  const preview = unwrapResult(await previewRestore(phone.repository, backup));

  expect(preview).toMatchObject({
    addedRecordCount: 1,
    addedItemCounts: new Map([['primerTemplate', 1]]),
    untrashedItems: [{ name: 'Tnf' }],
    olderOnDevice: [],
    newerOnDevice: [{ name: 'Il6' }],
  });
});

test('a write failure at any statement rolls back every write', async () => {
  await putPrimer(phone, 'a', 'Renamed');
  const backup = await backUpPlatedPlate();

  const failureCount = await failEachStatement(
    tablet,
    () => restoreToDevice(tablet, backup),
    async () => [await listPrimerNames(tablet), await listPlatings(tablet)],
  );

  expect(failureCount).toBeGreaterThan(3);
  expect(await listPlatings(tablet)).toEqual([PLATING]);
});
