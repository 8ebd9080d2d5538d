import { reportError } from '../../common/reportError';
import { type DatabaseOptions, openDatabase } from '../../database/openDatabase';
import { selectPendingFileDeletions } from '../../database/queries/fileJournalQueries';
import { listDatabaseCopies, writeDatabaseCopy } from '../../database/recovery/databaseCopies';
import { AppError } from '../../domain/errors';
import { DATABASE_FILE_NAME, type DatabaseFiles } from '../../services/DatabaseFiles';
import type { FileStore } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from '../photos/deleteJournaledFiles';

async function deleteTemporaryFiles(fileStore: FileStore): Promise<void> {
  for (const fileName of await fileStore.listFileNames('temporary')) {
    await fileStore.deleteFile(fileStore.getFileUri('temporary', fileName));
  }
}

/** Must run before the database opens, because SQLite deletes the WAL of an empty file. */
async function assertNoOrphanedWal(databaseFiles: DatabaseFiles): Promise<void> {
  const walByteSize = await databaseFiles.getByteSize(`${DATABASE_FILE_NAME}-wal`);
  if (walByteSize && !(await databaseFiles.getByteSize(DATABASE_FILE_NAME))) {
    throw new AppError(
      'databaseEmpty',
      `The database is empty, but its WAL has ${walByteSize} bytes`,
    );
  }
}

/** A database without a schema is new only when no earlier collection has left files. */
async function assertFirstLaunch({ databaseFiles, fileStore }: Services): Promise<void> {
  const copyCount = (await listDatabaseCopies(databaseFiles)).length;
  const photoCount = (await fileStore.listFileNames('photos')).length;
  if (copyCount + photoCount > 0) {
    throw new AppError(
      'databaseEmpty',
      `The database has no schema, but ${copyCount} copies and ${photoCount} photos exist`,
    );
  }
}

/**
 * Opens the database and deletes the files that an earlier process left behind. No command can
 * run before this resolves, so no journal entry belongs to a write in progress.
 */
export async function openCollection(
  services: Services,
  onDamage?: DatabaseOptions['onDamage'],
): Promise<CommandContext> {
  await assertNoOrphanedWal(services.databaseFiles);
  const database = await openDatabase(await services.openSqlConnection(), {
    beforeMigration: (connection, storedVersion) =>
      storedVersion === 0 ? assertFirstLaunch(services) : writeDatabaseCopy(services, connection),
    onDamage,
  });
  const context = { ...services, database };
  try {
    await deleteJournaledFiles(context, await database.runRead(selectPendingFileDeletions));
  } catch (error) {
    await database.close().catch(reportError);
    throw error;
  }
  // A failed cleanup must not block access to the collection; the next launch retries.
  await deleteTemporaryFiles(services.fileStore).catch(reportError);
  return context;
}
