import type { PickedPhoto } from '../domain/photos/photo';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PickerFile {
  uri: string;
  byteSize: number;
  modificationTime: Date;
}

export interface PhotoPicker {
  pickPhotos(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
  /**
   * Lists the picker's cache directory. Android creates an empty file there when the camera opens,
   * and the camera writes its photo to that file even after the app's process has been killed.
   */
  listCachedFiles(): Promise<PickerFile[]>;
}
