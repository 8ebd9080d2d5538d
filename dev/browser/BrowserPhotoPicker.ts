import { type PickedPhoto, readExifDate } from '../../src/utils/domain/photos/photo';
import { type LibraryPhoto, readExifTime } from '../../src/utils/domain/photoSorting/libraryPhoto';
import { nativePhotoPicker } from '../../src/utils/native/nativePhotoPicker';
import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
  PickerFile,
} from '../../src/utils/services/PhotoPicker';

const EXIF_BYTE_SIZE = 65_536;
const EXIF_TIMESTAMP_PATTERN = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/g;

/** The picker's web build reads no EXIF. The earliest timestamp in the header is the capture's. */
async function addCaptureTime(photo: LibraryPhoto): Promise<LibraryPhoto> {
  const blob = await (await fetch(photo.uri)).blob();
  const header = await blob.slice(0, EXIF_BYTE_SIZE).text();
  const exif = { DateTimeOriginal: header.match(EXIF_TIMESTAMP_PATTERN)?.sort()[0] };
  return { ...photo, takenAt: readExifDate(exif), takenTime: readExifTime(exif) };
}

/** Uses the file chooser for both sources, and can simulate a denied permission. */
export class BrowserPhotoPicker implements PhotoPicker {
  deniedSource: PhotoSource | null = null;

  async pickPhotos(source: PhotoSource): Promise<PhotoPickResult> {
    if (source === this.deniedSource) return { status: 'denied' };
    const result = await nativePhotoPicker.pickPhotos('library');
    if (result.status !== 'picked') return result;
    return { ...result, photos: await Promise.all(result.photos.map(addCaptureTime)) };
  }

  pickNamedPhotos(): Promise<PhotoPickResult> {
    return this.pickPhotos('library');
  }

  async takePendingPhotos(): Promise<PickedPhoto[]> {
    return [];
  }

  async listCachedFiles(): Promise<PickerFile[]> {
    return [];
  }
}
