import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/components/App';
import { NativeCamera } from './src/components/photos/camera/NativeCamera';
import { NativeDateTimePicker } from './src/components/ui/form/NativeDateTimePicker';
import { nativeServices } from './src/utils/native/nativeServices';
import { reportUncaughtErrors } from './src/utils/native/reportUncaughtErrors';

reportUncaughtErrors();
void SplashScreen.preventAutoHideAsync();

registerRootComponent(() =>
  createElement(App, {
    services: nativeServices,
    Camera: NativeCamera,
    DateTimePicker: NativeDateTimePicker,
  }),
);
