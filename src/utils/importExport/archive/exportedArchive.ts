import type { CalendarDate, Timestamp } from '../../domain/calendar/calendarDate';

export interface MissingPhoto {
  photoId: string;
  plantName: string;
  takenAt: CalendarDate;
}

export interface ExportedArchive {
  /** In the `temporary` directory. A share target may read it later, so the next launch deletes it. */
  uri: string;
  fileName: string;
  byteSize: number;
  exportedAt: Timestamp;
  includesPhotos: boolean;
  missingPhotos: MissingPhoto[];
}

/** The suffix keeps an export without photos from replacing, or passing for, a full backup. */
export function getArchiveFileName(date: CalendarDate, includesPhotos: boolean): string {
  return `ledger-${date.replaceAll('-', '')}${includesPhotos ? '' : '-no-photos'}.zip`;
}
