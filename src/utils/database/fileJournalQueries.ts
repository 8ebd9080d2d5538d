import { eq } from 'drizzle-orm';

import { insertRows, isInList } from './bulkSql';
import type { Session } from './Database';
import { pendingFileDeletions, photos } from './schema';

export async function selectPendingFileDeletions(session: Session): Promise<string[]> {
  const rows = await session.select().from(pendingFileDeletions);
  return rows.map(({ fileName }) => fileName);
}

export function insertPendingFileDeletions(session: Session, fileNames: string[]): Promise<void> {
  const rows = fileNames.map((fileName) => ({ fileName }));
  return insertRows(session, pendingFileDeletions, rows);
}

/** Lists every photo file of the plant in the journal, and returns the file names. */
export async function journalPlantFiles(session: Session, plantId: string): Promise<string[]> {
  const rows = await session
    .select({ fileName: photos.fileName })
    .from(photos)
    .where(eq(photos.plantId, plantId));
  await insertRows(session, pendingFileDeletions, rows);
  return rows.map(({ fileName }) => fileName);
}

export async function deletePendingFileDeletions(
  session: Session,
  fileNames: string[],
): Promise<void> {
  await session
    .delete(pendingFileDeletions)
    .where(isInList(pendingFileDeletions.fileName, fileNames));
}
