import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, type ColorScheme } from '../../constants/theme';
import { useHasOpenSheet } from '../../hooks/stores/useOpenSheets';
import { useTheme } from '../../hooks/ui/useTheme';
import { ToastHost } from '../ui/feedback/ToastHost';
import { AppHosts } from './AppHosts';
import { LINKING } from './linking';
import { RootStack } from './RootStack';

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

/** Hides the screens from assistive technology while a sheet covers them. */
function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={useHasOpenSheet()} collapsable={false} style={styles.screenLayer}>
      {children}
    </View>
  );
}

export function AppNavigation(): ReactElement {
  const { colorScheme } = useTheme();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[colorScheme]}
      linking={LINKING}
      onReady={() => setIsReady(true)}
    >
      <PortalProvider>
        <ScreenLayer>
          <RootStack />
        </ScreenLayer>
        {isReady && <AppHosts />}
      </PortalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screenLayer: { flex: 1 } });
