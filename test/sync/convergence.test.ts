import fc from 'fast-check';
import { createOpenBackup } from '../support/backupFiles';
import { importRows } from '../support/importedPlate';
import {
  DEVICE_STEPS,
  EDIT_STEPS,
  listEditTexts,
  listIncompleteRows,
  ROLLBACK_STEPS,
  SYNC_STEPS,
  TRASH_STEPS,
} from '../support/syncHistory';
import {
  dumpRecords,
  dumpTables,
  getPendingCount,
  listEdits,
  openPairedReplicas,
  rollBackDatabase,
  syncReplicas,
} from '../support/syncRecords';
import { createFakeClock, nodeRandom, unwrapResult } from '../support/testRepository';

// With small pages, a dropped connection often delivers only a part of a command.
jest.mock('../../src/data/sync/changePage', () => ({
  MAX_PAGE_ROW_COUNT: 3,
  PAGE_SIZE_BYTES: Infinity,
}));

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);
const TIMEOUT_MS = HISTORY_COUNT * 2000;
const USER_STEP_GROUPS = [EDIT_STEPS, EDIT_STEPS, TRASH_STEPS, SYNC_STEPS, DEVICE_STEPS];

/** Items that the responder recovers at the end of the first sync are sent in the second. */
async function syncTwice({ device, peer }) {
  await syncReplicas(device, peer);
  await syncReplicas(device, peer);
}

function createHistoryArbitrary(stepGroups) {
  const step = fc.record({
    type: fc.oneof(...stepGroups.map((steps) => fc.constantFrom(...Object.keys(steps)))),
    deviceIndex: fc.nat(1),
    itemType: fc.constantFrom('experiment', 'rnaBatch', 'rnaSample', 'plate', 'resultImport'),
    count: fc.nat(20),
    offsetMs: fc.constantFrom(-86_400_000, -1000, -1, 1, 1000, 86_400_000),
    isAlternative: fc.boolean(),
  });
  return fc.array(step, { minLength: 1, maxLength: 40, size: 'max' });
}

let devices, initialTables, initialBackup;
let idCount = 0;

beforeAll(async () => {
  // Items are listed by id, so ascending ids make a history repeatable.
  nodeRandom.createUuid = () => String((idCount += 1)).padStart(12, '0');
  devices = Object.values(await openPairedReplicas());
  unwrapResult(
    await importRows(devices[0].repository, [{ sampleName: 'Ctrl 1', geneName: 'Il6' }]),
  );
  await syncReplicas(...devices);
  initialTables = await Promise.all(devices.map(dumpTables));
  initialBackup = await createOpenBackup(devices[0]);
});

/** Runs `steps` on two reset devices, and expects them to converge once they can sync. */
async function runHistory(steps) {
  const stepRunners = Object.assign({}, ...USER_STEP_GROUPS, ROLLBACK_STEPS, { syncTwice });
  const history = { expectedTexts: new Set(), backup: initialBackup, databaseCopies: new Map() };
  for (const [deviceIndex, device] of devices.entries()) {
    device.clock = createFakeClock();
    history.databaseCopies.set(device, initialTables[deviceIndex]);
    await rollBackDatabase(device, initialTables[deviceIndex]);
  }
  for (const [stepIndex, step] of steps.entries()) {
    const [device, peer] = [devices[step.deviceIndex], devices[1 - step.deviceIndex]];
    for (const { clock } of devices) clock.advanceTime(step.count);
    await stepRunners[step.type]({ ...step, history, device, peer, text: `Edit ${stepIndex}` });
  }
  const [phone, tablet] = devices;
  await syncTwice({ device: phone, peer: tablet });
  expect(await dumpRecords(tablet)).toEqual(await dumpRecords(phone));
  expect([await getPendingCount(phone), await getPendingCount(tablet)]).toEqual([0, 0]);
  return history;
}

test(
  'two devices converge, and every edit is current, replaced by a user or restorable',
  async () => {
    const property = fc.asyncProperty(createHistoryArbitrary(USER_STEP_GROUPS), async (steps) => {
      const { expectedTexts } = await runHistory(steps);

      const rows = await dumpRecords(devices[0]);
      const edits = (await Promise.all(devices.map(listEdits))).flat();
      const availableTexts = listEditTexts([...rows, ...edits.filter((edit) => edit.canRestore)]);
      expect(availableTexts).toEqual(expect.arrayContaining([...expectedTexts]));
    });

    await fc.assert(property, { seed: 20_270_109, numRuns: HISTORY_COUNT });
  },
  TIMEOUT_MS,
);

test(
  'two devices converge when the system also rolls their databases back',
  async () => {
    const histories = createHistoryArbitrary([...USER_STEP_GROUPS, ROLLBACK_STEPS]);
    const property = fc.asyncProperty(histories, async (steps) => {
      await runHistory(steps);
    });

    await fc.assert(property, { seed: 20_270_110, numRuns: HISTORY_COUNT / 2 });
  },
  TIMEOUT_MS,
);

test(
  'every item is whole if each sync transfers all pending changes',
  async () => {
    const stepGroups = [EDIT_STEPS, EDIT_STEPS, TRASH_STEPS, { syncTwice }, DEVICE_STEPS];
    const property = fc.asyncProperty(createHistoryArbitrary(stepGroups), async (steps) => {
      await runHistory(steps);

      expect(listIncompleteRows(await dumpRecords(devices[0]))).toEqual([]);
    });

    await fc.assert(property, { seed: 20_270_109, numRuns: HISTORY_COUNT });
  },
  TIMEOUT_MS,
);

test('a plate that is purged before its layout has synced is not recovered', async () => {
  const steps = [
    { type: 'rename', deviceIndex: 1 },
    { type: 'addPlate', deviceIndex: 1 },
    { type: 'failWrite', deviceIndex: 0, count: 3, isAlternative: true },
    { type: 'trash', deviceIndex: 1 },
    { type: 'rename', deviceIndex: 0 },
    { type: 'purge', deviceIndex: 1 },
  ];

  await runHistory(steps.map((step) => ({ itemType: 'experiment', count: 0, ...step })));

  expect(listIncompleteRows(await dumpRecords(devices[0]))).toEqual([]);
});
