import { createMemorySecureStore } from '../../dev/fakes/memorySecureStore';
import { createSyncController } from '../../src/sync/syncController';
import { openReplica } from './syncRecords';
import { unwrapResult } from './testRepository';

/** Starts the app on `device` and returns `device`. Call `device.deactivate` to leave the app. */
export function launchDevice(device, options = {}) {
  device.controller = createSyncController(device.repository, device, options);
  device.deactivate = device.controller.activate();
  return device;
}

/** `host` identifies the device on the in-memory `network`. */
export async function openDevice(network, name, host, storage = {}) {
  const services = {
    peerLink: network.createPeerLink(host),
    secureStore: createMemorySecureStore(),
  };
  return launchDevice({ ...(await openReplica(storage)), ...services, name });
}

export async function showCode({ controller, name }) {
  unwrapResult(await controller.showCode(name));
  return controller.getState().offer.code;
}

/** Requires Jest's fake timers. Returns the error code, or `undefined` after the first sync. */
export async function enterCode({ controller, name }, code, address = null) {
  const result = controller.enterCode({ code, deviceName: name, address });
  await jest.advanceTimersByTimeAsync(20_000);
  return (await result).error?.code;
}

export const getPeerName = ({ repository }) => repository.store.getLocalValue('pairedDevice')?.name;
