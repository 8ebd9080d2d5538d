import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PickedPhoto } from '../../src/utils/domain/photos/photo';
import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
  PickerFile,
} from '../../src/utils/services/PhotoPicker';
import { toFileUri } from './NodeFileStore';

export class FakePhotoPicker implements PhotoPicker {
  /** Returned by the next `pickPhotos` call. Empty means that the user cancels. */
  nextPhotos: PickedPhoto[] = [];
  pendingPhotos: PickedPhoto[] = [];
  deniedSources: PhotoSource[] = [];

  constructor(private readonly cacheDirectory: string) {}

  /** Copies `sourcePath` into the cache, as the system picker does. */
  createPickedPhoto(sourcePath: string, takenAt: PickedPhoto['takenAt'] = null): PickedPhoto {
    const copyPath = path.join(this.cacheDirectory, `${randomUUID()}.jpg`);
    writeFileSync(copyPath, readFileSync(sourcePath));
    return { uri: toFileUri(copyPath), takenAt };
  }

  async pickPhotos(source: PhotoSource): Promise<PhotoPickResult> {
    if (this.deniedSources.includes(source)) return { status: 'denied' };
    const photos = this.nextPhotos.splice(0);
    return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
  }

  pickNamedPhotos(): Promise<PhotoPickResult> {
    return this.pickPhotos('library');
  }

  async takePendingPhotos(): Promise<PickedPhoto[]> {
    return this.pendingPhotos.splice(0);
  }

  async listCachedFiles(): Promise<PickerFile[]> {
    return readdirSync(this.cacheDirectory).map((fileName) => {
      const filePath = path.join(this.cacheDirectory, fileName);
      const { size, mtime } = statSync(filePath);
      return { uri: toFileUri(filePath), byteSize: size, modificationTime: mtime };
    });
  }
}
