import {
  dumpRecords,
  dumpTables,
  failEachStatement,
  getPendingCount,
  listEdits,
  listOverwrittenNames,
  listPrimerNames,
  listRecords,
  markAsPaired,
  openPairedReplicas,
  openReplica,
  PAGE_FILLING_SEQUENCE,
  putPrimer,
  putRecord,
  rollBackDatabase,
  syncReplicas,
} from '../../test/support/syncRecords';
import { unwrapResult } from '../../test/support/testRepository';
import { DEFAULT_RT_TEMPLATE } from '../data/records/shippedTemplates';
import { applyChangePage } from '../data/sync/applyChangePage';
import { purgeExpiredEdits } from '../data/sync/overwrittenEditRows';
import { restoreOverwrittenEdit } from '../data/sync/overwrittenEdits';
import { readChangePage } from '../data/sync/readChangePage';
import { MS_PER_DAY } from '../domain/dates';

let phone, tablet;

beforeEach(async () => {
  ({ phone, tablet } = await openPairedReplicas());
});

async function createConflict() {
  await putPrimer(phone, 'a', 'Older');
  tablet.clock.advanceTime(1000);
  await putPrimer(tablet, 'a', 'Newer');
}

const restoreEdit = (device, edit) =>
  restoreOverwrittenEdit(device.repository, edit, device.clock.getTimeMs());

test('merges two devices and empties both queues', async () => {
  await putPrimer(phone, 'a', 'Il6');
  await putPrimer(tablet, 'b', 'Tnf');

  await syncReplicas(phone, tablet);

  for (const device of [phone, tablet]) {
    expect(await listPrimerNames(device)).toEqual(['Il6', 'Tnf']);
    expect(await getPendingCount(device)).toBe(0);
    expect(device.repository.store.getLocalValue('lastSyncedAt')).toBe(device.clock.getTimeMs());
  }
});

test('an edited shipped template replaces the unedited one without a copy or a conflict', async () => {
  await putRecord(tablet, 'rtTemplate', { ...DEFAULT_RT_TEMPLATE, name: 'Our kit' });

  await syncReplicas(phone, tablet);

  const templates = await listRecords(phone, 'rtTemplate');
  expect(templates.map(({ name }) => name)).toEqual(['Our kit', 'RT only']);
  expect(await listEdits(phone)).toEqual([]);
});

test('an edit of a synced record wins on a device whose clock is one day behind', async () => {
  await putPrimer(phone, 'a', 'First');
  await syncReplicas(phone, tablet);
  tablet.clock.advanceTime(-MS_PER_DAY);
  await putPrimer(tablet, 'a', 'Second');

  await syncReplicas(phone, tablet);

  expect(await listPrimerNames(phone)).toEqual(['Second']);
  expect(await listEdits(phone)).toEqual([]);
});

test('a lost acknowledgement does not turn the next edit into a conflict', async () => {
  await putPrimer(phone, 'a', 'First');
  await expect(syncReplicas(phone, tablet, 3)).rejects.toThrow('unreachable');
  await putPrimer(tablet, 'a', 'Second');

  await syncReplicas(phone, tablet);

  expect(await listPrimerNames(phone)).toEqual(['Second']);
  expect(await listEdits(phone)).toEqual([]);
});

test('resumes after the last committed page', async () => {
  for (const id of ['a', 'b', 'c']) {
    await putPrimer(tablet, id, id, { forwardSequence: PAGE_FILLING_SEQUENCE });
  }
  await expect(syncReplicas(phone, tablet, 5)).rejects.toThrow('unreachable');
  const transferredIds = [];
  const onPage = (page) => transferredIds.push(...page.rows.map(({ id }) => id));

  await syncReplicas({ ...phone, onPage }, tablet);

  expect(transferredIds).toEqual(['c']);
});

test('a new peer also receives the records that came from the previous one', async () => {
  await putPrimer(tablet, 'a', 'Il6');
  await syncReplicas(phone, tablet);
  const newTablet = await openReplica();
  await markAsPaired(phone, newTablet);

  await syncReplicas(newTablet, phone);

  expect(await listPrimerNames(newTablet)).toEqual(['Il6']);
});

test('a database that was rolled back gets its own lost records again', async () => {
  const earlierTables = await dumpTables(phone);
  await putPrimer(phone, 'a', 'Lost');
  await syncReplicas(phone, tablet);
  await rollBackDatabase(phone, earlierTables);
  await putPrimer(phone, 'b', 'Same sequence number');

  await syncReplicas(tablet, phone);

  expect(await listPrimerNames(phone)).toEqual(['Lost', 'Same sequence number']);
  expect(await dumpRecords(tablet)).toEqual(await dumpRecords(phone));
});

test('a write failure at any statement of a page rolls back every write', async () => {
  await createConflict();
  const page = unwrapResult(await readChangePage(tablet.repository, tablet.random, 'initial'));

  const failureCount = await failEachStatement(
    phone,
    () => applyChangePage(phone.repository, page, phone.clock.getTimeMs()),
    () => listPrimerNames(phone),
  );

  expect(failureCount).toBeGreaterThan(3);
  expect(await listPrimerNames(phone)).toEqual(['Newer']);
});

describe('conflicts', () => {
  test.each(['older', 'newer'])(
    'the receiver keeps the losing version if its own edit is %s',
    async (age) => {
      await createConflict();
      const [receiver, sender] = age === 'older' ? [phone, tablet] : [tablet, phone];

      await syncReplicas(receiver, sender);

      expect([await listPrimerNames(phone), await listPrimerNames(tablet)]).toEqual([
        ['Newer'],
        ['Newer'],
      ]);
      expect(await listOverwrittenNames(receiver)).toEqual(['Older']);
    },
  );

  test('the device that made the losing edit keeps it, although the other saw the conflict', async () => {
    await createConflict();

    await syncReplicas(tablet, phone);

    expect(await listOverwrittenNames(phone)).toEqual(['Older']);
  });

  test('a tie breaks on content', async () => {
    await putPrimer(phone, 'a', 'B');
    await putPrimer(tablet, 'a', 'A');

    await syncReplicas(phone, tablet);

    expect(await listPrimerNames(tablet)).toEqual(['B']);
  });

  test('a restored edit syncs, and the version that it replaces stays restorable', async () => {
    await createConflict();
    await syncReplicas(phone, tablet);

    unwrapResult(await restoreEdit(phone, (await listEdits(phone))[0]));
    await syncReplicas(phone, tablet);

    expect(await listPrimerNames(tablet)).toEqual(['Older']);
    expect(await listOverwrittenNames(phone)).toEqual(['Newer']);
  });

  test('an overwritten edit is kept for 30 days', async () => {
    await createConflict();
    await syncReplicas(phone, tablet);
    const expiryTimeMs = phone.clock.getTimeMs() + 30 * MS_PER_DAY;

    await purgeExpiredEdits(phone.repository, expiryTimeMs - 1);
    expect(await listEdits(phone)).toHaveLength(1);
    await purgeExpiredEdits(phone.repository, expiryTimeMs);
    expect(await listEdits(phone)).toHaveLength(0);
  });
});
