export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** The picker's copy of the photo, which the caller deletes. */
  uri: string;
  exif: Record<string, unknown> | null;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
}
