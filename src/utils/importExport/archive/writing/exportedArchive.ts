import type { CalendarDate, Timestamp } from '../../../domain/calendar/calendarDate';

export interface PhotoDescription {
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
  /** Left out, because their files are missing or unreadable. */
  missingPhotos: PhotoDescription[];
  /** Included, although their files have changed since they were stored. */
  damagedPhotos: PhotoDescription[];
}

/** The suffix distinguishes an export without photos, so that it cannot overwrite a full backup. */
export function getArchiveFileName(date: CalendarDate, includesPhotos: boolean): string {
  return `ledger-${date.replaceAll('-', '')}${includesPhotos ? '' : '-no-photos'}.zip`;
}
