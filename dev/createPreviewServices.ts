import { secureRandom, systemClock } from '../src/platform/systemServices';
import type { PeerLink } from '../src/services/PeerLink';
import type { Services } from '../src/services/Services';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserFiles } from './browser/browserFiles';
import { createBrowserSecureStore } from './browser/browserSecureStore';
import { openPreviewDatabase } from './browser/openPreviewDatabase';
import { createFakeDevice } from './fakes/fakeDevice';
import { createMemoryArchive } from './fakes/memoryArchive';

export function createPreviewServices(peerLink: PeerLink): Services {
  return {
    openDatabase: openPreviewDatabase,
    clock: systemClock,
    random: secureRandom,
    files: browserFiles,
    archive: createMemoryArchive(browserFiles),
    peerLink,
    secureStore: createBrowserSecureStore('preview'),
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
