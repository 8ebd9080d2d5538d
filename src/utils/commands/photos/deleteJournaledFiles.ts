import { reportError } from '../../common/reportError';
import { deletePendingFileDeletions } from '../../database/queries/fileJournalQueries';
import type { CommandContext } from '../CommandContext';

/**
 * Deletes the photos and thumbnails named in `fileNames`, which the journal lists, and removes
 * them from the journal. Other journal entries may belong to a write in progress and are left.
 * Never rejects: after a failure the entries remain, and the next launch retries.
 */
export async function deleteJournaledFiles(
  { database, fileStore }: CommandContext,
  fileNames: string[],
): Promise<void> {
  const deletedFileNames: string[] = [];
  for (const fileName of fileNames) {
    try {
      await fileStore.deleteFile(fileStore.getFileUri('photos', fileName));
      await fileStore.deleteFile(fileStore.getFileUri('thumbnails', fileName));
      deletedFileNames.push(fileName);
    } catch (error) {
      reportError(error);
    }
  }
  if (deletedFileNames.length > 0) {
    await database
      .runTransaction((session) => deletePendingFileDeletions(session, deletedFileNames))
      .catch(reportError);
  }
}
