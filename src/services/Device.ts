import type { HostInstance } from 'react-native';

export interface Device {
  playSelectionHaptic(): void;
  /** Prevents the screen from sleeping until the returned function is called. */
  keepScreenAwake(): () => void;
  readClipboardText(): Promise<string>;
  writeClipboardText(text: string): Promise<void>;
  /** Applies the Appearance setting to system UI, such as the keyboard and the date picker. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  /** Moves the screen reader to `view`, unless a text input has the keyboard. */
  setAccessibilityFocus(view: HostInstance): void;
  hideSplashScreen(): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): void;
}
