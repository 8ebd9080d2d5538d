import type { ComponentType } from 'react';
import { App } from '../src/components/App';
import { NativeCamera } from '../src/components/photos/camera/NativeCamera';
import { NativeDateTimePicker } from '../src/components/ui/form/NativeDateTimePicker';
import { nativeServices } from '../src/utils/native/nativeServices';
import { reportUncaughtErrors } from '../src/utils/native/reportUncaughtErrors';
import { FakeBilling } from './FakeBilling';
import { seedScenario } from './scenarios/seedScenario';

/** Returns the app on the native services, with a fake store and the demo collection. */
export async function loadPhoneApp(): Promise<ComponentType> {
  reportUncaughtErrors();
  const services = { ...nativeServices, billing: new FakeBilling() };
  const isFirstLaunch = (await services.databaseFiles.listFileNames()).length === 0;
  if (isFirstLaunch) await seedScenario(services, 'demo');
  return function PhoneApp() {
    return <App services={services} Camera={NativeCamera} DateTimePicker={NativeDateTimePicker} />;
  };
}
