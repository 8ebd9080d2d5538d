import { desc, eq, sql } from 'drizzle-orm';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { AppError } from '../../domain/errors';
import type { Photo } from '../../domain/photos/photo';
import { insertRows, isInList } from '../bulkSql';
import type { Session } from '../Database';
import { photos } from '../schema';
import { deletePendingFileDeletions, insertPendingFileDeletions } from './fileJournalQueries';

/** Returns the plant's photos, the newest first. */
export function selectPhotos(session: Session, plantId: string): Promise<Photo[]> {
  return session
    .select()
    .from(photos)
    .where(eq(photos.plantId, plantId))
    .orderBy(desc(photos.takenAt), desc(photos.addedAt), desc(sql`rowid`));
}

export function selectPhotosByIds(session: Session, photoIds: string[]): Promise<Photo[]> {
  return session.select().from(photos).where(isInList(photos.id, photoIds));
}

/** Returns the date of the newest photo by plant id. */
export async function selectLastPhotoDates(session: Session): Promise<Map<string, CalendarDate>> {
  const rows = await session
    .select({ plantId: photos.plantId, date: sql<CalendarDate>`max(${photos.takenAt})` })
    .from(photos)
    .groupBy(photos.plantId);
  return new Map(rows.map(({ plantId, date }) => [plantId, date]));
}

export async function requirePhoto(session: Session, photoId: string): Promise<Photo> {
  const [photo] = await session.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) {
    throw new AppError('recordNotFound', `No photo has id "${photoId}"`);
  }
  return photo;
}

/** Inserts the rows and removes their files from the deletion journal. */
export async function insertPhotos(session: Session, records: Photo[]): Promise<void> {
  const fileNames = records.map(({ fileName }) => fileName);
  await insertRows(session, photos, records);
  await deletePendingFileDeletions(session, fileNames);
}

export async function updatePhoto(
  session: Session,
  photoId: string,
  changes: Partial<Pick<Photo, 'takenAt' | 'caption' | 'alignment'>>,
): Promise<void> {
  await session.update(photos).set(changes).where(eq(photos.id, photoId));
}

/** Deletes the row and lists its file in the deletion journal. */
export async function deletePhotoRow(session: Session, photo: Photo): Promise<void> {
  await insertPendingFileDeletions(session, [photo.fileName]);
  await session.delete(photos).where(eq(photos.id, photo.id));
}
