import type { Device } from '../../src/services/Device';

type FakeDeviceState = { hapticCount: number; keepAwakeCount: number; clipboardText: string };

/** A device without hardware. `state` records what the app asked for. */
export function createFakeDevice(): Device & { state: FakeDeviceState } {
  const state = { hapticCount: 0, keepAwakeCount: 0, clipboardText: '' };
  return {
    state,
    playSelectionHaptic() {
      state.hapticCount += 1;
    },
    keepScreenAwake() {
      state.keepAwakeCount += 1;
      return () => {
        state.keepAwakeCount -= 1;
      };
    },
    readClipboardText: async () => state.clipboardText,
    async writeClipboardText(text) {
      state.clipboardText = text;
    },
    setColorScheme() {},
    setAccessibilityFocus() {},
    hideSplashScreen() {},
    openAppSettings() {},
  };
}
