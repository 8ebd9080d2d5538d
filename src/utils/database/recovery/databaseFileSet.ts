import { reportError } from '../../common/reportError';
import type { DatabaseFiles } from '../../services/DatabaseFiles';

// SQLite keeps a database in up to four files. It applies a journal to whichever database has the
// matching name, so they are always moved or deleted together. The main file goes first: without
// its WAL it would open as an older state.
const FILE_NAME_SUFFIXES = ['', '-wal', '-shm', '-journal'];
const STAGING_FILE_NAME = 'staging.db';

async function listExistingSuffixes(files: DatabaseFiles, fileName: string): Promise<string[]> {
  const fileNames = await files.listFileNames();
  return FILE_NAME_SUFFIXES.filter((suffix) => fileNames.includes(fileName + suffix));
}

export async function moveDatabase(
  files: DatabaseFiles,
  sourceFileName: string,
  targetFileName: string,
): Promise<void> {
  for (const suffix of await listExistingSuffixes(files, sourceFileName)) {
    await files.moveFile(sourceFileName + suffix, targetFileName + suffix);
  }
}

export async function deleteDatabase(files: DatabaseFiles, fileName: string): Promise<void> {
  for (const suffix of await listExistingSuffixes(files, fileName)) {
    await files.deleteFile(fileName + suffix);
  }
}

/** Runs `task` with the name of a file that exists neither before nor afterwards. */
export async function withStagingFile(
  files: DatabaseFiles,
  task: (stagingFileName: string) => Promise<void>,
): Promise<void> {
  // A killed process can have left a partial file.
  await deleteDatabase(files, STAGING_FILE_NAME);
  try {
    await task(STAGING_FILE_NAME);
  } finally {
    await deleteDatabase(files, STAGING_FILE_NAME).catch(reportError);
  }
}
