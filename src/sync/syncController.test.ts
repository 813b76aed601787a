import { createMemoryNetwork } from '../../dev/fakes/memoryNetwork';
import { createMemorySecureStore } from '../../dev/fakes/memorySecureStore';
import { enterCode, launchDevice, openDevice, showCode } from '../../test/support/syncDevices';
import { listPrimerNames, putPrimer } from '../../test/support/syncRecords';
import { SCHEMA_VERSION } from '../data/storage/migrations';

let network, phone, tablet;

const getActivity = (device) => device.controller.getState().activity;
const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  network = createMemoryNetwork();
  phone = await openDevice(network, 'Phone', '192.0.2.1');
  tablet = await openDevice(network, 'Tablet', '192.0.2.2');
  await enterCode(tablet, await showCode(phone));
});

afterEach(() => jest.useRealTimers());

test('an edit reaches the other device within 2 seconds', async () => {
  await putPrimer(phone, 'a', 'Il6');
  await advanceSeconds(2);

  expect(await listPrimerNames(tablet)).toEqual(['Il6']);
});

test('the receiver reports its progress until the sync completes', async () => {
  const activities = [];
  tablet.controller.subscribe(() => activities.push(getActivity(tablet)));

  await putPrimer(phone, 'a', 'Il6');
  await advanceSeconds(2);

  const progress = { direction: 'receiving', transferredCount: 1, totalCount: 1 };
  expect(activities).toContainEqual({ type: 'syncing', progress });
  expect(getActivity(tablet)).toEqual({ type: 'completed' });
});

test('simultaneous edits on both devices sync', async () => {
  await putPrimer(phone, 'a', 'Il6');
  await putPrimer(tablet, 'b', 'Tnf');

  // The synchronous variant starts both attempts before either one can finish.
  await advanceSeconds(0);
  jest.advanceTimersByTime(1500);
  await advanceSeconds(10);

  expect(await listPrimerNames(phone)).toEqual(['Il6', 'Tnf']);
  expect([getActivity(phone).type, getActivity(tablet).type]).toEqual(['completed', 'completed']);
});

test('offline edits wait in the queue and sync when the network returns', async () => {
  network.setConditions({ isOffline: true });
  await putPrimer(phone, 'a', 'Il6');
  await putPrimer(phone, 'b', 'Tnf');
  await advanceSeconds(300);
  expect(phone.controller.getState()).toMatchObject({
    activity: { type: 'paused', errorCode: 'unreachable' },
    pendingChangeCount: 2,
  });

  network.setConditions({ isOffline: false });
  await advanceSeconds(5);

  expect(await listPrimerNames(tablet)).toEqual(['Il6', 'Tnf']);
  expect(phone.controller.getState().pendingChangeCount).toBe(0);
});

test.each([
  ['returning to the foreground', (device) => device.controller.activate()],
  ['launch', launchDevice],
])('leaves the network in the background and syncs on %s', async (_, resumeApp) => {
  phone.deactivate();
  await putPrimer(tablet, 'a', 'Il6');
  await advanceSeconds(300);
  expect(network.listStartedHosts()).toEqual(['192.0.2.2']);

  resumeApp(phone);
  await advanceSeconds(5);

  expect(await listPrimerNames(phone)).toEqual(['Il6']);
});

test('a connection that carries no data times out, and a later attempt succeeds', async () => {
  network.setConditions({ filterTraffic: () => [] });
  await putPrimer(phone, 'a', 'Il6');
  await advanceSeconds(30);
  expect(getActivity(phone)).toEqual({ type: 'paused', errorCode: 'unreachable' });

  network.setConditions({ filterTraffic: (bytes) => [bytes] });
  await advanceSeconds(30);

  expect(await listPrimerNames(tablet)).toEqual(['Il6']);
});

test('both devices report a storage error, and the change stays queued', async () => {
  await putPrimer(phone, 'a', 'Il6');
  tablet.database.failWrites();

  await advanceSeconds(2);

  expect(getActivity(tablet)).toEqual({ type: 'paused', errorCode: 'storageFailed' });
  expect(getActivity(phone)).toEqual({ type: 'paused', errorCode: 'peerStorageFailed' });
  expect(phone.controller.getState().pendingChangeCount).toBe(1);
});

test('different schema versions pause sync and name the device to update', async () => {
  tablet.deactivate();
  await putPrimer(tablet, 'a', 'Il6');

  launchDevice(tablet, { schemaVersion: SCHEMA_VERSION + 1 });
  await advanceSeconds(10);

  expect(getActivity(phone)).toEqual({ type: 'paused', errorCode: 'deviceNeedsUpdate' });
  expect(getActivity(tablet)).toEqual({ type: 'paused', errorCode: 'peerNeedsUpdate' });
  expect(await listPrimerNames(phone)).toEqual([]);
});

test('a database copied to a device without the key asks for a new pairing', async () => {
  phone.deactivate();

  const newPhone = launchDevice({ ...phone, secureStore: createMemorySecureStore() });
  await advanceSeconds(1);

  expect(getActivity(newPhone)).toEqual({ type: 'paused', errorCode: 'pairingKeyMissing' });
});
