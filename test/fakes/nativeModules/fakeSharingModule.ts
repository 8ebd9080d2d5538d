import fs from 'node:fs';
import path from 'node:path';

import { createNativeError, fakeDevice, toDevicePath } from './fakeDevice';

/** The native half of expo-sharing 57. */
export const fakeSharingModule = {
  async shareAsync(uri: string, { mimeType }) {
    if (!uri.startsWith('file://')) {
      throw createNativeError('ERR_SHARING_INVALID_ARGS', `"${uri}" is not a local file URI`);
    }
    const filePath = toDevicePath(uri);
    const content = fs.readFileSync(filePath, 'utf8');
    fakeDevice.sharedFiles.push({ fileName: path.basename(filePath), mimeType, content });
  },
};
