import { type CalendarDate, isCalendarDate, type Timestamp } from '../calendar/calendarDate';

/** The position of a photo in the frame that its plant's photos share. */
export interface PhotoAlignment {
  /** A fraction of the frame's width. */
  offsetX: number;
  /** A fraction of the frame's height. */
  offsetY: number;
  scale: number;
  /** In radians. */
  rotation: number;
}

export interface Photo {
  id: string;
  plantId: string;
  /** The name of both the stored JPEG and its thumbnail. A stored file never changes. */
  fileName: string;
  takenAt: CalendarDate;
  addedAt: Timestamp;
  byteSize: number;
  /** Unsigned CRC-32 of the file. */
  crc32: number;
  /** Lowercase hexadecimal MD5 of the file. */
  md5: string;
  caption: string | null;
  alignment: PhotoAlignment | null;
}

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** A photo from the camera or the library that is not stored yet. */
export interface PickedPhoto {
  /** The picker's copy of the photo, which the app deletes after use. */
  uri: string;
  takenAt: CalendarDate | null;
}

/** A picked photo that waits to be stored. */
export interface QueuedPhoto extends PickedPhoto {
  /** The id of its future row, so that a repeated attempt adds no duplicate. */
  photoId: string;
  /** The photo that is deleted in the transaction that adds this one. */
  replacedPhotoId?: string;
}

/** A queued picture of the in-app camera. */
export interface Shot extends QueuedPhoto {
  plantId: string;
}

export interface PhotoBatch {
  plantId: string;
  photos: (PickedPhoto & Partial<QueuedPhoto>)[];
}

export function countPhotos(batches: PhotoBatch[]): number {
  return batches.reduce((sum, { photos }) => sum + photos.length, 0);
}

const EXIF_DATE_TAGS = ['DateTimeOriginal', 'DateTimeDigitized', 'DateTime'];

/** EXIF dates look like `2026:07:10 18:30:00`, have no time zone, and can be blank or zero. */
export function readExifDate(exif: Record<string, unknown>): CalendarDate | null {
  const dates = EXIF_DATE_TAGS.map((tag) => String(exif[tag]).slice(0, 10).replace(/[:/.]/g, '-'));
  return dates.find(isCalendarDate) ?? null;
}
