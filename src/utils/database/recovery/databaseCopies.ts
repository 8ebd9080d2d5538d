import { AppError } from '../../domain/errors';
import type { DatabaseFiles } from '../../services/DatabaseFiles';
import type { Services } from '../../services/Services';
import type { SqlConnection } from '../../services/SqlConnection';
import { deleteDatabase, moveDatabase, withStagingFile } from './databaseFileSet';

const MAX_COPY_COUNT = 2;

/** Captures the sequence number and the creation time in milliseconds. */
const COPY_FILE_NAME_PATTERN = /^copy-(\d+)-(\d+)\.db$/;

export interface DatabaseCopy {
  fileName: string;
  /** Orders the copies, because `creationTime` can come from a wrong clock. */
  sequenceNumber: number;
  creationTime: Date;
}

/** Returns the newest copy first. */
export async function listDatabaseCopies(files: DatabaseFiles): Promise<DatabaseCopy[]> {
  const copies: DatabaseCopy[] = [];
  for (const fileName of await files.listFileNames()) {
    const match = COPY_FILE_NAME_PATTERN.exec(fileName);
    if (match) {
      const creationTime = new Date(Number(match[2]));
      copies.push({ fileName, sequenceNumber: Number(match[1]), creationTime });
    }
  }
  return copies.sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

/** Reads every page, so it never runs during a normal launch. */
export async function assertIntegrity(connection: SqlConnection): Promise<void> {
  const [row] = await connection.executeSql('PRAGMA quick_check(1)');
  if (row?.[0] !== 'ok') {
    throw new AppError('databaseDamaged', `quick_check returned "${row?.[0]}"`);
  }
}

/** Copies an intact database. The oldest copy is deleted only once the new one is complete. */
export async function writeDatabaseCopy(
  { clock, databaseFiles }: Services,
  connection: SqlConnection,
): Promise<void> {
  await assertIntegrity(connection);
  const previousCopies = await listDatabaseCopies(databaseFiles);
  const sequenceNumber = (previousCopies[0]?.sequenceNumber ?? 0) + 1;
  const copyFileName = `copy-${sequenceNumber}-${clock.getNow().getTime()}.db`;
  await withStagingFile(databaseFiles, async (stagingFileName) => {
    await connection.writeCopy(stagingFileName);
    await moveDatabase(databaseFiles, stagingFileName, copyFileName);
  });
  for (const { fileName } of previousCopies.slice(MAX_COPY_COUNT - 1)) {
    await deleteDatabase(databaseFiles, fileName);
  }
}
