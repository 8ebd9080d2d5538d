import * as ImagePicker from 'expo-image-picker';
import { type PickedPhoto, readExifDate } from '../domain/photos/photo';
import type { PhotoPicker, PhotoSource } from '../services/PhotoPicker';
import { getNativeErrorCode } from './getNativeErrorCode';

const PERMISSION_ERROR_CODE_PATTERN = /PERMISSION/;

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: readExifDate(exif ?? {}) }));
}

/** The system library picker runs outside the app and needs no permission. */
function launchPicker(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  const options: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };
  return source === 'camera'
    ? ImagePicker.launchCameraAsync(options)
    : ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: true,
        orderedSelection: true,
      });
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(source) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    try {
      const result = await launchPicker(source);
      return result.canceled
        ? { status: 'cancelled' }
        : { status: 'picked', photos: toPickedPhotos(result) };
    } catch (error) {
      // Android 7 to 9 also ask for storage permission, and reject when it is refused.
      if (PERMISSION_ERROR_CODE_PATTERN.test(getNativeErrorCode(error))) {
        return { status: 'denied' };
      }
      throw error;
    }
  },

  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhotos(result) : [];
  },
};
