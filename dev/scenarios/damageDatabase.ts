import { reportError } from '../../src/utils/common/reportError';
import {
  listDatabaseCopies,
  writeDatabaseCopy,
} from '../../src/utils/database/recovery/databaseCopies';
import type { Services } from '../../src/utils/services/Services';

/** Points the `plants` table at an index's page, so that SQLite reports real corruption. */
export async function damageDatabase(
  services: Services,
  { hasCopy }: { hasCopy: boolean },
): Promise<void> {
  const connection = await services.openSqlConnection();
  if (hasCopy) {
    // Fails when the database is still damaged from the previous launch.
    await writeDatabaseCopy(services, connection).catch(reportError);
  } else {
    for (const { fileName } of await listDatabaseCopies(services.databaseFiles)) {
      await services.databaseFiles.deleteFile(fileName);
    }
  }
  await connection.executeSql('PRAGMA writable_schema = ON');
  await connection.executeSql(`
    UPDATE sqlite_schema
    SET rootpage = (SELECT rootpage FROM sqlite_schema WHERE name = 'photos_by_plant')
    WHERE name = 'plants'`);
  await connection.close();
}
