import { openDatabaseAsync } from 'expo-sqlite';
import { createExperiment } from '../../src/data/commands/experiments';
import { openRepository } from '../../src/data/repository';
import { SCHEMA_VERSION } from '../../src/data/storage/migrations';
import { secureRandom, systemClock } from '../../src/platform/systemServices';
import type { PeerLink } from '../../src/services/PeerLink';
import { parsePairingCode } from '../../src/sync/pairing/pairingCode';
import { createSyncController } from '../../src/sync/syncController';
import { createBrowserSecureStore } from '../browser/browserSecureStore';

const DEVICE_NAME = 'Bench tablet';

export type SimulatedDevice = Awaited<ReturnType<typeof openSimulatedDevice>>;

/** A second device without screens: the real repository and sync code on its own database. */
export async function openSimulatedDevice(peerLink: PeerLink) {
  const services = {
    openDatabase: () => openDatabaseAsync('simulated-device.db'),
    clock: systemClock,
    random: secureRandom,
    peerLink,
    secureStore: createBrowserSecureStore('simulated-device'),
  };
  const openResult = await openRepository(services);
  if (!openResult.ok) throw new Error(`openRepository failed with ${openResult.error.code}`);
  const repository = openResult.value;
  let controller = createSyncController(repository, services);
  let deactivate = controller.activate();

  // The asynchronous actions resolve with a message for the panel.
  return {
    async showCode() {
      await controller.showCode(DEVICE_NAME);
      const { offer, localAddress } = controller.getState();
      return `Code ${offer?.code}, address ${localAddress?.host ?? 'none'}`;
    },
    async enterCode(text: string) {
      const code = parsePairingCode(text);
      if (code === null) return 'A code has 8 characters';
      controller.withdrawCode();
      const result = await controller.enterCode({ code, deviceName: DEVICE_NAME, address: null });
      return result.ok ? 'Paired' : result.error.code;
    },
    async addExperiment() {
      const result = await createExperiment(repository, { name: 'Planned on the tablet' });
      return result.ok ? 'Experiment added' : result.error.code;
    },
    async renameExperiments() {
      const result = await repository.runTransaction((transaction) => {
        for (const experiment of transaction.listRecords('experiment')) {
          transaction.putRecord('experiment', { ...experiment, name: `${experiment.name} v2` });
        }
      });
      return result.ok ? 'Experiments renamed' : result.error.code;
    },
    setOutdated(isOutdated: boolean) {
      deactivate();
      const schemaVersion = isOutdated ? SCHEMA_VERSION - 1 : SCHEMA_VERSION;
      controller = createSyncController(repository, services, { schemaVersion });
      deactivate = controller.activate();
    },
  };
}
