import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ColorSchemeContext } from '../../../hooks/ui/useTheme';

/** Makes a screen and its status bar dark in both themes. */
export function DarkScheme({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ColorSchemeContext>
  );
}
