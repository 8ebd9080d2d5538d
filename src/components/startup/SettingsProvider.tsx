import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SettingsContext } from '../../hooks/settings/useSettings';
import { ColorSchemeContext } from '../../hooks/ui/useTheme';
import type { Settings } from '../../utils/domain/settings/settings';
import type { SystemUi } from '../../utils/services/SystemUi';

interface SettingsProviderProps {
  settings: Settings;
  systemUi: SystemUi;
  children: ReactNode;
}

/** Provides the settings, and applies their appearance to the app and to native controls. */
export function SettingsProvider({
  settings,
  systemUi,
  children,
}: SettingsProviderProps): ReactElement {
  const { appearance } = settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);

  return (
    <SettingsContext value={settings}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </SettingsContext>
  );
}
