import { reportError } from '../../common/reportError';
import { openDatabase } from '../../database/openDatabase';
import { assertIntegrity, listDatabaseCopies } from '../../database/recovery/databaseCopies';
import { moveDatabase, withStagingFile } from '../../database/recovery/databaseFileSet';
import { translateSqlErrors } from '../../database/translateSqlErrors';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getDateInTimeZone } from '../../domain/calendar/timeZone';
import { DATABASE_FILE_NAME } from '../../services/DatabaseFiles';
import type { Services } from '../../services/Services';
import type { SqlConnection } from '../../services/SqlConnection';

// A copy can have an older schema, so it is read with SQL that is valid since version 1.

interface CopyCounts {
  plantCount: number;
  seedBatchCount: number;
  wishCount: number;
}

export interface RestorableCopy extends CopyCounts {
  fileName: string;
  creationDate: CalendarDate;
}

async function withConnection<Result>(
  services: Services,
  fileName: string,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = translateSqlErrors(await services.openSqlConnection(fileName));
  return task(connection).finally(() => connection.close());
}

/** Returns 0 for a table that the copy's schema lacks. */
async function countRows(connection: SqlConnection, tableName: string): Promise<number> {
  const tables = await connection.executeSql('SELECT 1 FROM sqlite_schema WHERE name = ?', [
    tableName,
  ]);
  if (tables.length === 0) return 0;
  const [row] = await connection.executeSql(`SELECT count(*) FROM ${tableName}`);
  return Number(row?.[0]);
}

async function countRecordsInIntactCopy(connection: SqlConnection): Promise<CopyCounts> {
  await assertIntegrity(connection);
  // Throws for an empty file, which passes the integrity check.
  const [plantRow] = await connection.executeSql('SELECT count(*) FROM plants');
  return {
    plantCount: Number(plantRow?.[0]),
    seedBatchCount: await countRows(connection, 'seed_batches'),
    wishCount: await countRows(connection, 'wishlist_items'),
  };
}

/** Returns the newest copy that passes the integrity check. */
export async function findRestorableCopy(services: Services): Promise<RestorableCopy | null> {
  for (const { fileName, creationTime } of await listDatabaseCopies(services.databaseFiles)) {
    try {
      const counts = await withConnection(services, fileName, countRecordsInIntactCopy);
      const creationDate = getDateInTimeZone(creationTime, services.clock.getTimeZone());
      return { fileName, creationDate, ...counts };
    } catch (error) {
      reportError(error);
    }
  }
  return null;
}

/**
 * The operations that were running when the copy was written have ended. A file in its journal
 * may have become a saved photo, which the next launch would delete.
 */
async function clearPendingOperations(connection: SqlConnection): Promise<void> {
  await connection.executeSql('DELETE FROM pending_file_deletions');
  await connection.executeSql("DELETE FROM settings WHERE key = 'photoPickerTarget'");
}

function renameDamagedDatabase({ databaseFiles, generateId }: Services): Promise<void> {
  return moveDatabase(databaseFiles, DATABASE_FILE_NAME, `damaged-${generateId()}.db`);
}

/**
 * Replaces the closed database with a duplicate of `copyFileName`. The duplicate is written first,
 * so a full disk changes nothing.
 */
export function restoreDatabaseCopy(services: Services, copyFileName: string): Promise<void> {
  return withStagingFile(services.databaseFiles, async (stagingFileName) => {
    await withConnection(services, copyFileName, (copy) => copy.writeCopy(stagingFileName));
    await withConnection(services, stagingFileName, clearPendingOperations);
    await renameDamagedDatabase(services);
    await moveDatabase(services.databaseFiles, stagingFileName, DATABASE_FILE_NAME);
  });
}

/** Replaces the closed database with one that has a schema, which `openCollection` accepts. */
export async function resetDatabase(services: Services): Promise<void> {
  await renameDamagedDatabase(services);
  const database = await openDatabase(await services.openSqlConnection());
  await database.close();
}
