import * as ImagePicker from 'expo-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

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
      { uri: 'a.heic', takenAt: '2026-07-10' },
      { uri: 'b.png', takenAt: null },
    ],
  });
});

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotoPicker.pickPhotos('camera')).toEqual({ status: 'denied' });
});

it('reports a permission error of the picker as denied', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await nativePhotoPicker.pickPhotos('library')).toEqual({ status: 'denied' });
});
