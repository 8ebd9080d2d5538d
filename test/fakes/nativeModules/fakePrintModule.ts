import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import {
  createNativeError,
  DEVICE_DIRECTORIES,
  fakeDevice,
  toDevicePath,
  toDeviceUri,
  writeWithinFreeSpace,
} from './fakeDevice';

const IOS_ERROR_CODES = { cancelled: 'ERR_PRINT_INCOMPLETE', failed: 'ERR_PRINTING_JOB_FAILED' };

/** The native half of expo-print 57. The content of its "PDF" is the options as JSON. */
export const fakePrintModule = {
  async printToFileAsync(options) {
    const filePath = path.join(DEVICE_DIRECTORIES.cache, 'Print', `${randomUUID()}.pdf`);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    try {
      writeWithinFreeSpace(Buffer.from(JSON.stringify(options)), (bytes) =>
        fs.writeFileSync(filePath, bytes),
      );
    } catch {
      // Both platforms discard the cause.
      const code = Platform.OS === 'ios' ? 'ERR_PDF_SAVING' : 'ERR_PDF_WRITE';
      throw createNativeError(code, 'Cannot write the PDF');
    }
    return { uri: toDeviceUri(filePath), numberOfPages: 1 };
  },

  async print({ uri }) {
    fakeDevice.printedContents.push(fs.readFileSync(toDevicePath(uri), 'utf8'));
    const { printOutcome } = fakeDevice;
    if (Platform.OS === 'ios' && printOutcome !== 'printed') {
      throw createNativeError(IOS_ERROR_CODES[printOutcome], `Print job ${printOutcome}`);
    }
  },
};
