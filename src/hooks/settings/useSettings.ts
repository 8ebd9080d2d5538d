import { useLocales } from 'expo-localization';
import { createContext, useMemo } from 'react';
import { DEFAULT_CURRENCY } from '../../constants/languages';
import { updateSeasons } from '../../utils/commands/settings/updateSeasons';
import { type SettingsUpdate, updateSettings } from '../../utils/commands/settings/updateSettings';
import type { SeasonConfig } from '../../utils/domain/care/seasons';
import type { Settings } from '../../utils/domain/settings/settings';
import { type Mutation, useCommand } from '../useCommand';
import { useRequiredContext } from '../useRequiredContext';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** The result keeps its identity when another setting changes. */
export function useSeasonConfig(): SeasonConfig {
  const { seasonMode, customSeasonStartMonths } = useSettings();
  return useMemo(
    () => ({ seasonMode, customSeasonStartMonths }),
    [seasonMode, customSeasonStartMonths],
  );
}

export function useUpdateSettings(): Mutation<SettingsUpdate> {
  return useCommand(updateSettings, { writes: 'settings' });
}

export function useUpdateSeasons(): Mutation<SeasonConfig> {
  return useCommand(updateSeasons, { writes: 'collection' });
}

export function useDeviceCurrency(): string {
  const [deviceLocale] = useLocales();
  return deviceLocale.currencyCode ?? DEFAULT_CURRENCY;
}

/** Returns the currency of new plants. */
export function useDefaultCurrency(): string {
  const deviceCurrency = useDeviceCurrency();
  return useSettings().currency ?? deviceCurrency;
}
