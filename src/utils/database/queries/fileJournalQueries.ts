import { eq, sql } from 'drizzle-orm';

import { isInList } from '../bulkSql';
import type { Session } from '../Database';
import { pendingFileDeletions, photos } from '../schema';

export async function selectPendingFileDeletions(session: Session): Promise<string[]> {
  const rows = await session.select().from(pendingFileDeletions);
  return rows.map(({ fileName }) => fileName);
}

/** Accepts a name that is already listed: on a full disk, removing it from the journal can fail. */
export async function insertPendingFileDeletions(
  session: Session,
  fileNames: string[],
): Promise<void> {
  await session.run(sql`
    insert or ignore into ${pendingFileDeletions} (file_name)
    select value from json_each(${JSON.stringify(fileNames)})`);
}

/** Lists every photo file of the plant in the journal, and returns the file names. */
export async function journalPlantFiles(session: Session, plantId: string): Promise<string[]> {
  const rows = await session
    .select({ fileName: photos.fileName })
    .from(photos)
    .where(eq(photos.plantId, plantId));
  const fileNames = rows.map(({ fileName }) => fileName);
  await insertPendingFileDeletions(session, fileNames);
  return fileNames;
}

export async function deletePendingFileDeletions(
  session: Session,
  fileNames: string[],
): Promise<void> {
  await session
    .delete(pendingFileDeletions)
    .where(isInList(pendingFileDeletions.fileName, fileNames));
}
