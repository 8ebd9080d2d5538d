import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { reportError } from '../common/reportError';
import { readExifDate } from '../domain/photos/photo';
import { type LibraryPhoto, readExifTime } from '../domain/photoSorting/libraryPhoto';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../services/PhotoPicker';
import { getNativeErrorCode } from './getNativeErrorCode';
import { runFileWrite } from './runFileWrite';

const CACHE_DIRECTORY_NAME = 'ImagePicker';
const PERMISSION_ERROR_CODE_PATTERN = /PERMISSION/;

const CAMERA_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };
const LIBRARY_OPTIONS = {
  ...CAMERA_OPTIONS,
  allowsMultipleSelection: true,
  orderedSelection: true,
};

/** Android's photo picker reports a photo's media id, as in "18.jpg", in place of its name. */
function isMediaId(fileName: string): boolean {
  return Platform.OS === 'android' && /^[1-9]\d*\.\w+$/.test(fileName);
}

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): LibraryPhoto[] {
  return (assets ?? []).map(({ uri, exif, fileName }) => ({
    uri,
    takenAt: readExifDate(exif ?? {}),
    takenTime: readExifTime(exif ?? {}),
    originalFileName: fileName && !isMediaId(fileName) ? fileName : undefined,
  }));
}

async function readPickResult(
  launch: Promise<ImagePicker.ImagePickerResult>,
): Promise<PhotoPickResult> {
  try {
    const result = await launch;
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

/** The system library picker runs outside the app and needs no permission. */
async function pickPhotos(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === 'library') {
    return readPickResult(ImagePicker.launchImageLibraryAsync(LIBRARY_OPTIONS));
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted
    ? readPickResult(ImagePicker.launchCameraAsync(CAMERA_OPTIONS))
    : { status: 'denied' };
}

function pickNamedPhotos(maxCount: number): Promise<PhotoPickResult> {
  // On Android only the file browser, which `legacy` offers, reveals names. It enforces no limit
  // and expo-image-picker drops the excess silently, so one more photo lets the caller notice.
  const selectionLimit = Platform.OS === 'android' ? maxCount + 1 : maxCount;
  return readPickResult(
    ImagePicker.launchImageLibraryAsync({ ...LIBRARY_OPTIONS, legacy: true, selectionLimit }),
  );
}

export const nativePhotoPicker: PhotoPicker = {
  // The picker copies each photo into the cache.
  pickPhotos: (source) => runFileWrite(() => pickPhotos(source)),
  pickNamedPhotos: (maxCount) => runFileWrite(() => pickNamedPhotos(maxCount)),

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
