import type { LibraryPhoto } from '../domain/photoSorting/libraryPhoto';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; photos: LibraryPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PickerFile {
  uri: string;
  byteSize: number;
  modificationTime: Date;
}

export interface PhotoPicker {
  pickPhotos(source: PhotoSource): Promise<PhotoPickResult>;
  /**
   * Opens the library in a system picker that reveals file names. Not every such picker enforces
   * `maxCount`, so the result can hold more photos.
   */
  pickNamedPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  takePendingPhotos(): Promise<LibraryPhoto[]>;
  /**
   * Lists the picker's cache directory. Android creates an empty file there when the camera opens,
   * and the camera writes its photo to that file even after the app's process has been killed.
   */
  listCachedFiles(): Promise<PickerFile[]>;
}
