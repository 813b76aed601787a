import { act, screen, waitFor } from '@testing-library/react-native';
import { createMemoryNetwork } from '../../dev/fakes/memoryNetwork';
import { listResults, listRtRuns } from '../../src/data/queries/catalog';
import { importRows } from '../support/importedPlate';
import { flushPendingWork, pressButton, renderApp } from '../support/renderApp';
import { seedBatch } from '../support/rtRecords';
import { createSimulatedWells } from '../support/simulatedExports';
import { openDevice, showCode } from '../support/syncDevices';
import { readQuery, unwrapResult } from '../support/testRepository';

let network, tablet, experiment, fetchMock;

/** Returns a phone with an RNA sample and an imported plate, both synced to `tablet`. */
async function openSyncedPhone() {
  const storage = await seedBatch([{ concentrationNgPerUl: 250 }]);
  experiment = storage.experiment;
  unwrapResult(
    await importRows(storage.repository, createSimulatedWells(), { experimentId: experiment.id }),
  );
  const phone = await openDevice(network, 'Phone', '192.0.2.1', storage);
  const code = await showCode(tablet);
  unwrapResult(await phone.controller.enterCode({ code, deviceName: phone.name, address: null }));
  await waitFor(() => expect(phone.controller.getState().pendingChangeCount).toBe(0));
  phone.deactivate();
  return phone;
}

async function calculateRun() {
  await pressButton(/^RT:/);
  await pressButton('Create run');
  expect(await screen.findByRole('checkbox', { name: 'S1, RNA, 4.00 µL' })).toBeVisible();
}

async function runAnalysis() {
  await pressButton(/^Analysis:/);
  await pressButton('Run analysis');
  await screen.findByRole('button', { name: 'Export' });
  await flushPendingWork();
  expect(await screen.findByRole('img', { name: /LPS: 8\.00, n = 3, p = / })).toBeOnTheScreen();
}

beforeEach(async () => {
  network = createMemoryNetwork();
  tablet = await openDevice(network, 'Bench tablet', '192.0.2.2');
  const phone = await openSyncedPhone();
  network.setConditions({ isOffline: true });
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  await renderApp({
    storage: phone,
    route: { name: 'ExperimentHome', params: { experimentId: experiment.id } },
    serviceOverrides: { peerLink: phone.peerLink, secureStore: phone.secureStore },
  });
});

afterEach(async () => {
  fetchMock.mockRestore();
  await act(async () => tablet.deactivate());
});

test('offline, an RT calculation and an analysis succeed and are queued for sync', async () => {
  await calculateRun();
  await pressButton('Back');
  await runAnalysis();
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Settings');

  // The run and its row, the plan and its chart options, and the result and its content.
  expect(await screen.findByText('6 changes')).toBeOnTheScreen();
  expect(await screen.findByText('Sync paused')).toBeOnTheScreen();
  expect(fetchMock).not.toHaveBeenCalled();

  await act(async () => network.setConditions({ isOffline: false }));

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(await readQuery(tablet.repository, listRtRuns, experiment.id)).toHaveLength(1);
  expect(await readQuery(tablet.repository, listResults, experiment.id)).toHaveLength(1);
});
