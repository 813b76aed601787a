import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../services/Services';
import { ColorSchemeContext } from './theme';
import type { ColorScheme } from './tokens';

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}) {
  const { device } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => device.setColorScheme(appearance), [device, appearance]);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
