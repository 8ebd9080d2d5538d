import type { CalendarDate, Timestamp } from './calendarDate';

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
}

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}
