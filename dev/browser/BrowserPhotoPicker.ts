import type { PickedPhoto } from '../../src/utils/domain/photos/photo';
import { nativePhotoPicker } from '../../src/utils/native/nativePhotoPicker';
import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
  PickerFile,
} from '../../src/utils/services/PhotoPicker';

/** Uses the file chooser for both sources, and can simulate a denied permission. */
export class BrowserPhotoPicker implements PhotoPicker {
  deniedSource: PhotoSource | null = null;

  async pickPhotos(source: PhotoSource): Promise<PhotoPickResult> {
    return source === this.deniedSource
      ? { status: 'denied' }
      : nativePhotoPicker.pickPhotos('library');
  }

  async takePendingPhotos(): Promise<PickedPhoto[]> {
    return [];
  }

  async listCachedFiles(): Promise<PickerFile[]> {
    return [];
  }
}
