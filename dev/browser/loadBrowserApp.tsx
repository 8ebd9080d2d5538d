import { randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { App } from '../../src/components/App';
import { nativeClock } from '../../src/utils/native/nativeClock';
import type { Services } from '../../src/utils/services/Services';
import { FakeReminders } from '../../test/FakeReminders';
import { FakeCameraAccess } from '../../test/fakes/FakeCameraAccess';
import { FakeBilling } from '../FakeBilling';
import { damageDatabase } from '../scenarios/damageDatabase';
import { seedScenario } from '../scenarios/seedScenario';
import { BrowserCamera } from './BrowserCamera';
import {
  browserDatabaseFiles,
  deleteBrowserDatabases,
  openBrowserSqlConnection,
} from './browserDatabase';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserErrorLogFile, reportUncaughtBrowserErrors } from './browserErrorLog';
import { BrowserFileStore } from './BrowserFileStore';
import { browserImageProcessor } from './browserImageProcessor';
import { BrowserPhotoPicker } from './BrowserPhotoPicker';
import { browserPrinter } from './browserPrinter';
import { createBrowserSystemUi } from './browserSystemUi';
import { browserViewCapture } from './browserViewCapture';
import { ConfirmationDialog } from './ConfirmationDialog';
import { createBrowserDocumentPicker } from './createBrowserDocumentPicker';
import { createBrowserSharing } from './createBrowserSharing';
import {
  applyDevOptions,
  type ConfigurableFakes,
  getSeededScenario,
  loadDevOptions,
  setSeededScenario,
} from './devOptions';
import { DevPanel } from './DevPanel';
import { emulateTextScaling, TextScaleContext } from './emulateTextScaling';
import { limitHistoryUrls } from './limitHistoryUrls';
import { emulatePhoneWindow, PhoneFrame } from './PhoneFrame';
import './preview.css';

/** React Navigation would replace the title with the name of the focused route. */
function freezeDocumentTitle(): void {
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set: () => undefined });
}

/** Returns the app with stand-ins for what a browser lacks. */
export async function loadBrowserApp(): Promise<ComponentType> {
  reportUncaughtBrowserErrors();
  const systemUi = createBrowserSystemUi();
  const fakes: ConfigurableFakes = {
    billing: new FakeBilling(),
    cameraAccess: new FakeCameraAccess(),
    fileStore: new BrowserFileStore(),
    photoPicker: new BrowserPhotoPicker(),
    reminders: new FakeReminders(nativeClock),
  };
  const services: Services = {
    ...fakes,
    openSqlConnection: openBrowserSqlConnection,
    generateId: randomUUID,
    clock: nativeClock,
    databaseFiles: browserDatabaseFiles,
    documentPicker: createBrowserDocumentPicker(fakes.fileStore),
    errorLogFile: browserErrorLogFile,
    imageProcessor: browserImageProcessor,
    printer: browserPrinter,
    sharing: createBrowserSharing(fakes.fileStore),
    systemUi,
    viewCapture: browserViewCapture,
  };

  const options = loadDevOptions();
  if (options.scenario !== getSeededScenario()) {
    await deleteBrowserDatabases();
    await fakes.fileStore.deleteAllFiles();
    await seedScenario(services, options.scenario);
    setSeededScenario(options.scenario);
  }
  applyDevOptions(options, fakes);
  if (options.storage === 'damaged' || options.storage === 'damagedWithoutCopy') {
    await damageDatabase(services, { hasCopy: options.storage === 'damaged' });
  }
  services.openSqlConnection = async (fileName) => {
    if (loadDevOptions().storage === 'unreadable')
      throw new Error('The storage option is "unreadable"');
    return openBrowserSqlConnection(fileName);
  };

  const textScale = Number(options.textScale);
  freezeDocumentTitle();
  emulateTextScaling();
  limitHistoryUrls();
  emulatePhoneWindow(textScale);

  return function BrowserApp() {
    return (
      <PhoneFrame panel={<DevPanel fakes={fakes} />}>
        <TextScaleContext value={textScale}>
          <App services={services} Camera={BrowserCamera} DateTimePicker={BrowserDateTimePicker} />
          <ConfirmationDialog />
        </TextScaleContext>
      </PhoneFrame>
    );
  };
}
