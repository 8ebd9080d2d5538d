import fs from 'node:fs';

import { Platform } from 'react-native';

import {
  fakeDevice,
  readDeviceFiles,
  setUpFakeDevice,
  toDevicePath,
  writeDeviceFile,
} from '../../../../test/fakes/nativeModules/fakeDevice';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStore } from './nativeFileStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const FILE_NAME = 'Meine Pflanzen #2 (100%).csv';
const CONTENT = 'Aloe vera';

setUpFakeDevice();

beforeEach(() => {
  fakeDevice.pickedPath = writeDeviceFile('external', FILE_NAME, CONTENT);
});

function acceptSelection() {}

function refuseSelection() {
  throw new Error('Selection refused');
}

it('returns the name and the content of the picked file', async () => {
  const { uri, fileName } = await nativeDocumentPicker.pickDocument(acceptSelection);

  expect(fileName).toBe(FILE_NAME);
  expect(fs.readFileSync(toDevicePath(uri), 'utf8')).toBe(CONTENT);
});

it('keeps its only copy in the temporary directory', async () => {
  await nativeDocumentPicker.pickDocument(acceptSelection);

  expect(Object.keys(readDeviceFiles('cache'))).toEqual([expect.stringMatching(/^temporary\//)]);
});

it('keeps the original when the caller deletes the result', async () => {
  const { uri } = await nativeDocumentPicker.pickDocument(acceptSelection);

  await nativeFileStore.deleteFile(uri);

  expect(readDeviceFiles('external')).toEqual({ [FILE_NAME]: CONTENT });
});

it('resolves to null when the picker is cancelled', async () => {
  fakeDevice.pickedPath = null;

  expect(await nativeDocumentPicker.pickDocument(acceptSelection)).toBeNull();
});

it('passes the name and byte size to validateSelection', async () => {
  const validateSelection = jest.fn();

  await nativeDocumentPicker.pickDocument(validateSelection);

  expect(validateSelection).toHaveBeenCalledWith({ fileName: FILE_NAME, byteSize: 9 });
});

it('keeps the original and no copy of a refused file', async () => {
  await expect(nativeDocumentPicker.pickDocument(refuseSelection)).rejects.toThrow('refused');

  expect(readDeviceFiles('external')).toEqual({ [FILE_NAME]: CONTENT });
  expect(readDeviceFiles('cache')).toEqual({});
});

// On iOS the system makes the copy, before the picker resolves.
if (Platform.OS === 'android') {
  it('rejects and deletes a copy that the provider truncates without an error', async () => {
    fakeDevice.onCopy = (targetPath) => fs.truncateSync(targetPath, 4);

    await expect(nativeDocumentPicker.pickDocument(acceptSelection)).rejects.toThrow(
      'expected 9 bytes, actual 4',
    );

    expect(readDeviceFiles('cache')).toEqual({});
  });

  it('rejects with storageFull and deletes the partial copy when the disk fills', async () => {
    fakeDevice.availableByteCount = 4;

    await expect(nativeDocumentPicker.pickDocument(acceptSelection)).rejects.toMatchObject({
      code: 'storageFull',
    });

    expect(readDeviceFiles('cache')).toEqual({});
  });
}
