import type { ComponentType } from 'react';
import { App } from '../src/components/App';
import { NativeDateTimePicker } from '../src/components/ui/form/NativeDateTimePicker';
import { nativeServices } from '../src/utils/native/nativeServices';
import { reportUncaughtErrors } from '../src/utils/native/reportUncaughtErrors';
import { FakeBilling } from './FakeBilling';
import { seedOnFirstLaunch } from './scenarios/seedScenario';

/** Returns the app on the native services, with a fake store and the demo collection. */
export async function loadPhoneApp(): Promise<ComponentType> {
  reportUncaughtErrors();
  const services = { ...nativeServices, billing: new FakeBilling() };
  await seedOnFirstLaunch(services, 'demo');
  return function PhoneApp() {
    return <App services={services} DateTimePicker={NativeDateTimePicker} />;
  };
}
