import { secureRandom, systemClock } from '../src/platform/systemServices';
import type { Services } from '../src/services/Services';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserFiles } from './browser/browserFiles';
import { openPreviewDatabase } from './browser/openPreviewDatabase';
import { createFakeDevice } from './fakes/fakeDevice';

export function createPreviewServices(): Services {
  return {
    openDatabase: openPreviewDatabase,
    clock: systemClock,
    random: secureRandom,
    files: browserFiles,
    device: {
      ...createFakeDevice(),
      readClipboardText: () => navigator.clipboard.readText().catch(() => ''),
      writeClipboardText: (text) => navigator.clipboard.writeText(text),
      setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme =
          colorScheme === 'system' ? 'light dark' : colorScheme;
      },
    },
    DatePicker: BrowserDatePicker,
  };
}
