import type { Services } from '../services/Services';
import { PhoneDatePicker } from './PhoneDatePicker';
import { phoneDevice } from './phoneDevice';
import { phoneFiles } from './phoneFiles';
import { openSqliteDatabase, secureRandom, systemClock } from './systemServices';

export function createPhoneServices(): Services {
  return {
    openDatabase: openSqliteDatabase,
    clock: systemClock,
    random: secureRandom,
    files: phoneFiles,
    device: phoneDevice,
    DatePicker: PhoneDatePicker,
  };
}
