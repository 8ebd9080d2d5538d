import { createTestServices } from '../../../../test/helpers/createTestContext';
import { TaskCancelledError } from '../../common/taskControl';
import { createErrorLog } from './createErrorLog';

let services;
let errorLog;

beforeEach(() => {
  services = createTestServices();
  errorLog = createErrorLog(services, 'Areole 1.0');
});

function createCodedError(code) {
  return Object.assign(new Error('Failed'), { code, stack: undefined });
}

function readLoggedCodes() {
  return services.errorLogFile.readText().match(/ERR_\w+/g);
}

function throwFileError() {
  throw new Error('Injected file error');
}

it('writes the time, the version and the description', () => {
  errorLog.recordError(createCodedError('ERR_A'));

  expect(services.errorLogFile.readText()).toBe('2027-07-10T1000Z Areole 1.0\nError, ERR_A');
});

it('keeps the entries of an earlier launch', () => {
  errorLog.recordError(createCodedError('ERR_A'));

  createErrorLog(services, 'Areole 1.1').recordError(createCodedError('ERR_B'));

  expect(readLoggedCodes()).toEqual(['ERR_B', 'ERR_A']);
});

it('keeps the latest 50 entries', () => {
  const codes = Array.from({ length: 51 }, (_, index) => `ERR_${index}`);

  codes.map(createCodedError).forEach(errorLog.recordError);

  expect(readLoggedCodes()).toEqual(codes.slice(1).reverse());
});

it('replaces the earlier entry of a repeated error', () => {
  ['ERR_A', 'ERR_B'].map(createCodedError).forEach(errorLog.recordError);
  jest.spyOn(services.clock, 'getNow').mockReturnValue(new Date('2027-07-11T10:00Z'));

  errorLog.recordError(createCodedError('ERR_A'));

  expect(readLoggedCodes()).toEqual(['ERR_A', 'ERR_B']);
});

it('writes an error that repeats within a minute once', () => {
  const writeText = jest.spyOn(services.errorLogFile, 'writeText');

  Array(100).fill('ERR_A').map(createCodedError).forEach(errorLog.recordError);

  expect(writeText).toHaveBeenCalledTimes(1);
});

it('ignores a cancellation', () => {
  errorLog.recordError(new TaskCancelledError());

  expect(errorLog.countEntries()).toBe(0);
});

it('starts empty when the file is unreadable', () => {
  jest.spyOn(services.errorLogFile, 'readText').mockImplementation(throwFileError);

  expect(createErrorLog(services, 'Areole 1.0').countEntries()).toBe(0);
});

it('shares an entry whose first write failed', async () => {
  jest.spyOn(services.errorLogFile, 'writeText').mockImplementationOnce(throwFileError);
  errorLog.recordError(createCodedError('ERR_A'));

  await errorLog.shareLog();

  expect(services.sharing.sharedUris).toEqual([services.errorLogFile.uri]);
  expect(readLoggedCodes()).toEqual(['ERR_A']);
});
