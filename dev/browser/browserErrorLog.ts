import { reportError } from '../../src/utils/common/reportError';
import { ERROR_LOG_FILE_NAME, type ErrorLogFile } from '../../src/utils/services/ErrorLogFile';

export const browserErrorLogFile: ErrorLogFile = {
  // The sharing stand-in names its download after the last segment.
  get uri() {
    return `${URL.createObjectURL(new Blob([this.readText()]))}#/${ERROR_LOG_FILE_NAME}`;
  },
  readText: () => localStorage.getItem(ERROR_LOG_FILE_NAME) ?? '',
  writeText: (text) => localStorage.setItem(ERROR_LOG_FILE_NAME, text),
};

export function reportUncaughtBrowserErrors(): void {
  addEventListener('error', ({ error }) => reportError(error));
  addEventListener('unhandledrejection', ({ reason }) => reportError(reason));
}
