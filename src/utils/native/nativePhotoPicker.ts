import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { reportError } from '../common/reportError';
import { type PickedPhoto, readExifDate } from '../domain/photos/photo';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../services/PhotoPicker';
import { getNativeErrorCode } from './getNativeErrorCode';
import { runFileWrite } from './runFileWrite';

const CACHE_DIRECTORY_NAME = 'ImagePicker';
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

async function pickPhotos(source: PhotoSource): Promise<PhotoPickResult> {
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
}

export const nativePhotoPicker: PhotoPicker = {
  // The picker copies each photo into the cache.
  pickPhotos: (source) => runFileWrite(() => pickPhotos(source)),

  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result) return [];
    if ('assets' in result) return toPickedPhotos(result);
    reportError(Object.assign(new Error(result.message), { code: result.code }));
    return [];
  },

  async listCachedFiles() {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    return files.map((file) => ({
      uri: file.uri,
      byteSize: file.size,
      modificationTime: new Date(file.lastModified ?? 0),
    }));
  },
};
