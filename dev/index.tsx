import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { COLORS } from '../src/constants/theme';

// Loaded on demand, because each imports modules that the other platform cannot evaluate.
const DevApp = lazy(async () => ({
  default:
    Platform.OS === 'web'
      ? await (await import('./browser/loadBrowserApp')).loadBrowserApp()
      : await (await import('./loadPhoneApp')).loadPhoneApp(),
}));

registerRootComponent(() => (
  <Suspense
    fallback={
      <ActivityIndicator
        size="large"
        color={COLORS.light.primary}
        style={{ flex: 1, backgroundColor: COLORS.light.background }}
      />
    }
  >
    <DevApp />
  </Suspense>
));
