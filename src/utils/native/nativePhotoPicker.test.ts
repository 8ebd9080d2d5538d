import fs from 'node:fs';
import path from 'node:path';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import {
  DEVICE_DIRECTORIES,
  fakeDevice,
  setUpFakeDevice,
  toDeviceUri,
  writeDeviceFile,
} from '../../../test/fakes/nativeModules/fakeDevice';
import { subscribeToErrors } from '../common/reportError';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

setUpFakeDevice();

it('returns library photos with their EXIF dates', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { uri: 'a.heic', exif: { DateTimeOriginal: '2026:07:10 18:30:00' } },
      { uri: 'b.png', exif: null },
    ],
  });

  expect(await nativePhotoPicker.pickPhotos('library')).toEqual({
    status: 'picked',
    photos: [
      { uri: 'a.heic', takenAt: '2026-07-10', takenTime: '18:30:00' },
      { uri: 'b.png', takenAt: null },
    ],
  });
});

async function pickFileName(fileName) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a.jpg', fileName }] });
  return (await nativePhotoPicker.pickNamedPhotos(100)).photos[0].originalFileName;
}

it('returns the file name of a library photo', async () => {
  expect(await pickFileName('Lola 17.jpg')).toBe('Lola 17.jpg');
});

it('omits a file name that is an Android media id', async () => {
  expect(await pickFileName('17.jpg')).toBe(Platform.OS === 'android' ? undefined : '17.jpg');
});

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotoPicker.pickPhotos('camera')).toEqual({ status: 'denied' });
});

it('reports a permission error of the picker as denied', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await nativePhotoPicker.pickPhotos('library')).toEqual({ status: 'denied' });
});

it('rejects with storageFull when the picker cannot copy a photo', async () => {
  fakeDevice.availableByteCount = 0;
  ImagePicker.launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_FAILED_TO_WRITE_FILE' });

  await expect(nativePhotoPicker.pickPhotos('library')).rejects.toMatchObject({
    code: 'storageFull',
  });
});

it('reports the error of a pending result', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED', message: 'Failed' });
  const reportedErrors = [];
  const unsubscribe = subscribeToErrors((error) => reportedErrors.push(error));

  await nativePhotoPicker.takePendingPhotos();
  unsubscribe();

  expect(reportedErrors.map(({ code }) => code)).toEqual(['ERR_FAILED']);
});

it('lists the files in the cache directory of the picker', async () => {
  const modificationTime = new Date('2027-07-10T10:00:00Z');
  fs.mkdirSync(path.join(DEVICE_DIRECTORIES.cache, 'ImagePicker'));
  const filePath = writeDeviceFile('cache', 'ImagePicker/shot.jpg', 'JPEG');
  fs.utimesSync(filePath, modificationTime, modificationTime);

  expect(await nativePhotoPicker.listCachedFiles()).toEqual([
    { uri: toDeviceUri(filePath), byteSize: 4, modificationTime },
  ]);
});

it('lists no file before the first pick', async () => {
  expect(await nativePhotoPicker.listCachedFiles()).toEqual([]);
});
