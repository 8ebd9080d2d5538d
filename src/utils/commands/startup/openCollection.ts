import { reportError } from '../../common/reportError';
import { selectPendingFileDeletions } from '../../database/fileJournalQueries';
import { openDatabase } from '../../database/openDatabase';
import type { FileStore } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from '../photos/deleteJournaledFiles';

async function deleteTemporaryFiles(fileStore: FileStore): Promise<void> {
  for (const fileName of await fileStore.listFileNames('temporary')) {
    await fileStore.deleteFile(fileStore.getFileUri('temporary', fileName));
  }
}

/**
 * Opens the database and deletes the files that an earlier process left behind. No command can
 * run before this resolves, so no journal entry belongs to a write in progress.
 */
export async function openCollection(services: Services): Promise<CommandContext> {
  const database = await openDatabase(await services.openSqlConnection());
  const context = { ...services, database };
  await deleteJournaledFiles(context, await database.runRead(selectPendingFileDeletions));
  // A failed cleanup must not block access to the collection; the next launch retries.
  await deleteTemporaryFiles(services.fileStore).catch(reportError);
  return context;
}
