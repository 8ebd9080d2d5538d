import { readDeviceFiles, setUpFakeDevice } from '../../../test/fakes/nativeModules/fakeDevice';
import { createErrorLog } from '../commands/errorLog/createErrorLog';
import { subscribeToErrors } from '../common/reportError';
import { nativeErrorLogFile } from './files/nativeErrorLogFile';
import { nativeClock } from './nativeClock';
import { reportUncaughtErrors } from './reportUncaughtErrors';

setUpFakeDevice();

const defaultHandler = jest.fn(() => readDeviceFiles('document'));
let trackerOptions;
let unsubscribe;

beforeEach(() => {
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (trackerOptions = options),
  };
  ErrorUtils.setGlobalHandler(defaultHandler);
  const errorLog = createErrorLog({ clock: nativeClock, errorLogFile: nativeErrorLogFile }, '1.0');
  unsubscribe = subscribeToErrors(errorLog.recordError);
  reportUncaughtErrors();
});

afterEach(() => unsubscribe());

it('writes a fatal error to the file before the default handler ends the process', () => {
  ErrorUtils.reportFatalError(new RangeError('Uncaught'));

  expect(defaultHandler).toHaveLastReturnedWith({
    'areole-errors.txt': expect.stringContaining('RangeError'),
  });
});

it('writes an unhandled rejection to the file', () => {
  trackerOptions.onUnhandled(1, new SyntaxError('Unhandled'));

  expect(nativeErrorLogFile.readText()).toContain('SyntaxError');
});
