import type { InitialState } from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLocalValue } from './data/hooks';
import { SyncProvider } from './features/settings/sync/SyncProvider';
import { StartupGate } from './features/startup/StartupGate';
import { AppNavigator } from './navigation/AppNavigator';
import { type Services, ServicesContext } from './services/Services';
import { ErrorBoundary } from './ui/feedback/ErrorBoundary';
import { SnackbarProvider } from './ui/feedback/Snackbar';
import { SheetHost } from './ui/sheets/SheetHost';
import { ThemeProvider } from './ui/theme/ThemeProvider';

type AppProps = { services: Services; initialNavigationState?: InitialState };

/** A right-to-left system language would mirror a plate's column numbers, but not its wells. */
const ROOT_STYLE = { flex: 1, direction: 'ltr' } as const;

function AppContent({ initialNavigationState }: Omit<AppProps, 'services'>) {
  const appearance = useLocalValue('appearance');
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <SnackbarProvider>
          <SyncProvider>
            <SheetHost>
              <AppNavigator initialState={initialNavigationState} />
            </SheetHost>
          </SyncProvider>
        </SnackbarProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services, initialNavigationState }: AppProps) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={ROOT_STYLE}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StartupGate>
              <AppContent initialNavigationState={initialNavigationState} />
            </StartupGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
