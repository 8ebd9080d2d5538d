import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useAppFonts } from '../../hooks/startup/useAppFonts';
import { CollectionProvider, useCollection } from '../../hooks/startup/useCollection';
import { useCurrentDate } from '../../hooks/startup/useCurrentDate';
import { TodayContext } from '../../hooks/useToday';
import { DEFAULT_SETTINGS } from '../../utils/domain/settings/settings';
import type { Services } from '../../utils/services/Services';
import { AppNavigation } from '../navigation/AppNavigation';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { LocaleProvider } from './LocaleProvider';
import { SettingsProvider } from './SettingsProvider';

interface CollectionGateProps {
  services: Services;
  remountApp: () => void;
}

/** Keeps the splash screen up until the fonts and the database are ready or have failed. */
export function CollectionGate({ services, remountApp }: CollectionGateProps): ReactElement | null {
  const { context, settings, error, retryLoad, closeDatabase } = useCollection(services);
  const today = useCurrentDate(services.clock);
  const isReady = useAppFonts() && (settings !== undefined || error !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SettingsProvider settings={settings ?? DEFAULT_SETTINGS} systemUi={services.systemUi}>
      <TodayContext value={today}>
        <LocaleProvider>
          <ErrorBoundary>
            {context && settings ? (
              <CollectionProvider value={context}>
                <AppNavigation />
              </CollectionProvider>
            ) : (
              <DatabaseErrorScreen
                error={error}
                recoveryContext={{ services, closeDatabase, remountApp }}
                onRetry={retryLoad}
              />
            )}
          </ErrorBoundary>
        </LocaleProvider>
      </TodayContext>
    </SettingsProvider>
  );
}
