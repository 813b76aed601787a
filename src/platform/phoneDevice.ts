import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, Linking, TextInput } from 'react-native';
import type { Device } from '../services/Device';

export const phoneDevice: Device = {
  playSelectionHaptic: () => void selectionAsync(),
  keepScreenAwake() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
  readClipboardText: () => getStringAsync(),
  async writeClipboardText(text) {
    await setStringAsync(text);
  },
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
  setAccessibilityFocus(view) {
    if (TextInput.State.currentlyFocusedInput()) return;
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },
  hideSplashScreen: () => hide(),
  openAppSettings: () => void Linking.openSettings(),
};
