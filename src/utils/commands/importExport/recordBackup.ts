import { selectLastChangeTime, upsertSettings } from '../../database/queries/settingsQueries';
import type { ExportedArchive } from '../../importExport/archive/writing/exportedArchive';
import type { CommandContext } from '../CommandContext';

/** Records that `archive` is stored outside the app. An export without photos is not a backup. */
export async function recordBackup(
  { database }: CommandContext,
  { exportedAt, includesPhotos }: ExportedArchive,
): Promise<void> {
  if (!includesPhotos) return;
  await database.runTransaction(async (session) => {
    const lastChangeAt = await selectLastChangeTime(session);
    const isArchiveStale = lastChangeAt !== null && lastChangeAt > exportedAt;
    await upsertSettings(session, {
      lastBackupAt: exportedAt,
      firstUnexportedChangeAt: isArchiveStale ? exportedAt : null,
      backupPromptDismissedAt: null,
    });
  });
}

/** Copies `archive` to a directory that the user picks. Returns false when the user cancels. */
export async function saveArchiveToDirectory(
  context: CommandContext,
  archive: ExportedArchive,
): Promise<boolean> {
  const isSaved = await context.sharing.saveToDirectory(archive.uri);
  if (isSaved) {
    await recordBackup(context, archive);
  }
  return isSaved;
}
