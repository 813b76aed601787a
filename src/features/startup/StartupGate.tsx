import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { RepositoryContext } from '../../data/hooks';
import { type DatabaseOpenError, openRepository, type Repository } from '../../data/repository';
import type { Result } from '../../domain/result';
import { useServices } from '../../services/Services';
import { FONT_SOURCES } from '../../ui/theme/fonts';
import { ThemeProvider } from '../../ui/theme/ThemeProvider';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

/** Keeps the splash screen until the fonts and the database are ready, then renders `children`. */
export function StartupGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [openResult, setOpenResult] = useState<Result<Repository, DatabaseOpenError> | null>(null);
  const isReady = openResult !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void openRepository(services).then(setOpenResult);
  }, [services]);

  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  if (openResult.ok)
    return <RepositoryContext value={openResult.value}>{children}</RepositoryContext>;
  return (
    <ThemeProvider appearance="system">
      <DatabaseErrorScreen
        error={openResult.error}
        onRetry={() => openRepository(services).then(setOpenResult)}
      />
    </ThemeProvider>
  );
}
