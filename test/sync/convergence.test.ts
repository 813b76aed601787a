import fc from 'fast-check';
import { restoreOverwrittenEdit } from '../../src/data/sync/overwrittenEdits';
import { SyncError } from '../../src/sync/syncError';
import { createOpenBackup, restoreToDevice } from '../support/backupFiles';
import {
  dumpRecords,
  dumpTables,
  getPendingCount,
  listEdits,
  listOverwrittenNames,
  listPrimerNames,
  listRecords,
  markAsPaired,
  openPairedReplicas,
  PAGE_FILLING_SEQUENCE,
  purgePrimer,
  putPrimer,
  removeRecord,
  rollBackDatabase,
  syncReplicas,
  trashPrimer,
} from '../support/syncRecords';
import { createFakeClock, unwrapResult } from '../support/testRepository';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);
const TIMEOUT_MS = HISTORY_COUNT * 1000;

/** A user who replaces the version on screen has not lost it to sync. */
async function markVisibleVersionAsReplaced(history, device, id) {
  const primers = await listRecords(device, 'primerTemplate');
  history.expectedNames.delete(primers.find((primer) => primer.id === id)?.name);
}

async function ignoreSyncError(pendingSync) {
  await pendingSync.catch((error) => {
    if (!(error instanceof SyncError)) throw error;
  });
}

const STEP_RUNNERS = {
  async edit({ history, device, id, count, isAlternative, stepIndex }) {
    await markVisibleVersionAsReplaced(history, device, id);
    const forwardSequence = count === 5 && isAlternative ? PAGE_FILLING_SEQUENCE : '';
    await putPrimer(device, id, `Edit ${stepIndex}`, { forwardSequence });
    history.expectedNames.add(`Edit ${stepIndex}`);
  },
  async purge({ history, device, id }) {
    await markVisibleVersionAsReplaced(history, device, id);
    await purgePrimer(device, id);
  },
  trash: ({ device, id }) => trashPrimer(device, id),
  restoreFromTrash: ({ device, id }) => removeRecord(device, 'trashEntry', { id }),
  shiftClock: ({ device, offsetMs }) => device.clock.advanceTime(offsetMs),
  sync: ({ device, peer }) => syncReplicas(device, peer),
  dropConnection: ({ device, peer, count }) => ignoreSyncError(syncReplicas(device, peer, count)),
  async failWrite({ device, peer, count, isAlternative }) {
    const { database } = isAlternative ? peer : device;
    database.failWrites(count);
    await ignoreSyncError(syncReplicas(device, peer));
    database.allowWrites();
  },
  pairAgain: ({ device, peer }) => markAsPaired(device, peer),
  async backUp({ history, device }) {
    history.backup = await createOpenBackup(device);
  },
  async restoreBackup({ history, device, isAlternative }) {
    if (!history.backup) return;
    unwrapResult(
      await restoreToDevice(device, history.backup, isAlternative ? 'backup' : 'device'),
    );
  },
  async restoreEdit({ device }) {
    const [edit] = await listEdits(device);
    if (!edit) return;
    unwrapResult(await restoreOverwrittenEdit(device.repository, edit, device.clock.getTimeMs()));
  },
  async copyDatabase({ history, device }) {
    history.databaseCopies.set(device, await dumpTables(device));
  },
  async rollBack({ history, device }) {
    const tables = history.databaseCopies.get(device);
    if (tables) await rollBackDatabase(device, tables);
  },
};

function createHistoryArbitrary(stepTypes) {
  const step = fc.record({
    type: fc.oneof(
      { arbitrary: fc.constant('edit'), weight: 1 },
      { arbitrary: fc.constantFrom(...stepTypes), weight: 2 },
    ),
    deviceIndex: fc.nat(1),
    id: fc.constantFrom('a', 'b', 'c'),
    count: fc.nat(12),
    offsetMs: fc.constantFrom(-86_400_000, -1000, -1, 1, 1000, 86_400_000),
    isAlternative: fc.boolean(),
  });
  return fc.array(step, { minLength: 5, maxLength: 40, size: 'max' });
}

let devices, initialTables;

beforeAll(async () => {
  devices = Object.values(await openPairedReplicas());
  initialTables = await dumpTables(devices[0]);
});

/** Runs `steps` on two reset devices, and expects them to converge once they can sync. */
async function runHistory(steps) {
  const history = { expectedNames: new Set(), backup: null, databaseCopies: new Map() };
  for (const device of devices) {
    device.clock = createFakeClock();
    await rollBackDatabase(device, initialTables);
  }
  for (const [stepIndex, step] of steps.entries()) {
    const [device, peer] = [devices[step.deviceIndex], devices[1 - step.deviceIndex]];
    await STEP_RUNNERS[step.type]({ ...step, history, device, peer, stepIndex });
  }
  const [phone, tablet] = devices;
  // A rollback that the first sync detects during its push queues records for the second.
  await syncReplicas(phone, tablet);
  await syncReplicas(phone, tablet);
  expect(await dumpRecords(tablet)).toEqual(await dumpRecords(phone));
  expect([await getPendingCount(phone), await getPendingCount(tablet)]).toEqual([0, 0]);
  return history;
}

test(
  'two devices converge, and every edit is current, replaced by a user or restorable',
  async () => {
    const stepTypes = Object.keys(STEP_RUNNERS).filter((type) => type !== 'rollBack');
    const property = fc.asyncProperty(createHistoryArbitrary(stepTypes), async (steps) => {
      const { expectedNames } = await runHistory(steps);

      const overwrittenNames = await Promise.all(devices.map(listOverwrittenNames));
      const availableNames = [...(await listPrimerNames(devices[0])), ...overwrittenNames.flat()];
      expect(availableNames).toEqual(expect.arrayContaining([...expectedNames]));
    });

    await fc.assert(property, { seed: 20_270_109, numRuns: HISTORY_COUNT });
  },
  TIMEOUT_MS,
);

test(
  'two devices converge when the system also rolls their databases back',
  async () => {
    const stepTypes = [...Object.keys(STEP_RUNNERS), 'copyDatabase', 'rollBack'];
    const property = fc.asyncProperty(createHistoryArbitrary(stepTypes), async (steps) => {
      await runHistory(steps);
    });

    await fc.assert(property, { seed: 20_270_110, numRuns: HISTORY_COUNT / 2 });
  },
  TIMEOUT_MS,
);
