import type { Services } from '../services/Services';
import { phoneArchive } from './phoneArchive';
import { PhoneDatePicker } from './PhoneDatePicker';
import { phoneDevice } from './phoneDevice';
import { phoneFiles } from './phoneFiles';
import { createPhonePeerLink } from './phonePeerLink';
import { phoneSecureStore } from './phoneSecureStore';
import { openSqliteDatabase, secureRandom, systemClock } from './systemServices';

export function createPhoneServices(): Services {
  return {
    openDatabase: openSqliteDatabase,
    clock: systemClock,
    random: secureRandom,
    files: phoneFiles,
    archive: phoneArchive,
    peerLink: createPhonePeerLink(),
    secureStore: phoneSecureStore,
    device: phoneDevice,
    DatePicker: PhoneDatePicker,
  };
}
