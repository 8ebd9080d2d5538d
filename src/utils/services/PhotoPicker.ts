import type { PickedPhoto } from '../domain/photos/photo';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
}
