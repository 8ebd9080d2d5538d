import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Loaded on demand, because each imports modules that the other platform cannot evaluate.
const DevApp = lazy(async () => ({
  default:
    Platform.OS === 'web'
      ? await (await import('./browser/loadBrowserApp')).loadBrowserApp()
      : await (await import('./loadPhoneApp')).loadPhoneApp(),
}));

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
