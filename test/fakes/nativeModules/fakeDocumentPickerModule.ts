import fs from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { DEVICE_DIRECTORIES, fakeDevice, toDeviceUri } from './fakeDevice';

/** The native half of expo-document-picker 57. */
export const fakeDocumentPickerModule = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    const { pickedPath } = fakeDevice;
    if (pickedPath === null) return { canceled: true, assets: null };

    const name = path.basename(pickedPath);
    // The iOS picker always passes the app a copy.
    const isCopied = copyToCacheDirectory || Platform.OS === 'ios';
    const assetPath = isCopied ? path.join(DEVICE_DIRECTORIES.cache, name) : pickedPath;
    if (isCopied) fs.copyFileSync(pickedPath, assetPath);
    const { size } = fs.statSync(assetPath);
    return { canceled: false, assets: [{ uri: toDeviceUri(assetPath), name, size }] };
  },
};
