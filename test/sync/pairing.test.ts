import { createMemoryNetwork } from '../../dev/fakes/memoryNetwork';
import { enterCode, getPeerName, launchDevice, openDevice, showCode } from '../support/syncDevices';
import { dumpTables, listPrimerNames, openReplica, putPrimer } from '../support/syncRecords';

const WRONG_CODE = 'AAAAAAAA';

let network, phone, tablet;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  network = createMemoryNetwork();
  phone = await openDevice(network, 'Phone', '192.0.2.1');
  tablet = await openDevice(network, 'Tablet', '192.0.2.2');
  await putPrimer(phone, 'a', 'Il6');
  await putPrimer(tablet, 'b', 'Tnf');
});

afterEach(() => jest.useRealTimers());

test('the network is unused until the user pairs', async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(network.listStartedHosts()).toEqual([]);
});

test('the network stops after a cancelled pairing', async () => {
  await showCode(phone);
  await enterCode(tablet, WRONG_CODE);

  phone.controller.withdrawCode();

  expect(network.listStartedHosts()).toEqual([]);
});

test('typing the code pairs both devices and merges their data', async () => {
  expect(await enterCode(tablet, await showCode(phone))).toBeUndefined();

  expect([getPeerName(phone), getPeerName(tablet)]).toEqual(['Tablet', 'Phone']);
  expect(await listPrimerNames(phone)).toEqual(['Il6', 'Tnf']);
  expect(await listPrimerNames(tablet)).toEqual(['Il6', 'Tnf']);
});

test('neither the code nor a device name appears on the network', async () => {
  const traffic = [];
  const filterTraffic = (bytes) => {
    traffic.push(bytes);
    return [bytes];
  };
  network.setConditions({ filterTraffic });
  const code = await showCode(phone);

  expect(await enterCode(tablet, code)).toBeUndefined();

  const text = Buffer.concat(traffic).toString('latin1') + phone.controller.getState().serviceNames;
  expect(text).not.toMatch(new RegExp(`${code}|Phone|Tablet`));
});

test('a wrong code changes nothing', async () => {
  const expectedTables = [await dumpTables(phone), await dumpTables(tablet)];
  await showCode(phone);

  expect(await enterCode(tablet, WRONG_CODE)).toBe('wrongCode');
  expect([await dumpTables(phone), await dumpTables(tablet)]).toEqual(expectedTables);
});

test.each([
  [2, undefined],
  [3, 'tooManyAttempts'],
])('after %d wrong codes, the correct one gives the error code %s', async (count, expectedCode) => {
  const code = await showCode(phone);
  for (let index = 0; index < count; index += 1) await enterCode(tablet, WRONG_CODE);

  expect(await enterCode(tablet, code)).toBe(expectedCode);
});

test('a code expires after 5 minutes', async () => {
  const code = await showCode(phone);
  phone.clock.advanceTime(5 * 60_000);

  expect(await enterCode(tablet, code)).toBe('expiredCode');
});

test('a code works once', async () => {
  const code = await showCode(phone);
  await enterCode(tablet, code);
  phone.controller.withdrawCode();
  const thirdDevice = await openDevice(network, 'Third', '192.0.2.3');

  expect(await enterCode(thirdDevice, code)).toBe('usedCode');
  expect(await listPrimerNames(thirdDevice)).toEqual([]);
});

test('finds the matching host while a colleague also shows a code', async () => {
  await showCode(await openDevice(network, 'Colleague', '192.0.2.3'));

  await enterCode(tablet, await showCode(phone));

  expect(getPeerName(tablet)).toBe('Phone');
});

test('pairs by address where discovery is blocked, and then syncs in both directions', async () => {
  network.setConditions({ isDiscoveryBlocked: true });
  const code = await showCode(phone);
  expect(await enterCode(tablet, code)).toBe('unreachable');

  await enterCode(tablet, code, phone.controller.getState().localAddress);
  await putPrimer(phone, 'c', 'Actb');
  await jest.advanceTimersByTimeAsync(2000);

  expect(await listPrimerNames(tablet)).toEqual(['Il6', 'Tnf', 'Actb']);
});

test('neither device is paired if the host cannot save the pairing', async () => {
  const code = await showCode(phone);
  phone.database.failWrites();

  expect(await enterCode(tablet, code)).toBeDefined();
  expect([getPeerName(phone), getPeerName(tablet)]).toEqual([undefined, undefined]);
});

test('unpairing one device also unpairs a peer that is reachable', async () => {
  await enterCode(tablet, await showCode(phone));

  void phone.controller.unpair();
  await jest.advanceTimersByTimeAsync(2000);

  expect([getPeerName(phone), getPeerName(tablet)]).toEqual([undefined, undefined]);
  expect(network.listStartedHosts()).toEqual([]);
});

describe('after unpairing offline', () => {
  beforeEach(async () => {
    await enterCode(tablet, await showCode(phone));
    network.setConditions({ isOffline: true });
    await phone.controller.unpair();
    network.setConditions({ isOffline: false });
    await putPrimer(tablet, 'c', 'Actb');
    await jest.advanceTimersByTimeAsync(120_000);
  });

  test('the device keeps its data and receives no edits', async () => {
    expect(await listPrimerNames(phone)).toEqual(['Il6', 'Tnf']);
  });

  test('the device does not use the network', () => {
    expect(network.listStartedHosts()).toEqual(['192.0.2.2']);
  });

  test('pairing again resumes sync', async () => {
    await enterCode(phone, await showCode(tablet));

    expect(await listPrimerNames(phone)).toEqual(['Il6', 'Tnf', 'Actb']);
  });
});

describe('a reinstalled app', () => {
  let reinstalledPhone;
  beforeEach(async () => {
    await enterCode(tablet, await showCode(phone));
    phone.deactivate();
    reinstalledPhone = launchDevice({ ...phone, ...(await openReplica()) });
    await jest.advanceTimersByTimeAsync(120_000);
  });

  test('ignores the key left in its secure store', async () => {
    expect(await listPrimerNames(reinstalledPhone)).toEqual([]);
  });

  test('can pair again', async () => {
    await enterCode(reinstalledPhone, await showCode(tablet));

    expect(await listPrimerNames(reinstalledPhone)).toEqual(['Il6', 'Tnf']);
  });
});
