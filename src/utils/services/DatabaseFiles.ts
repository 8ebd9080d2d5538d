export const DATABASE_FILE_NAME = 'areole.db';

/** The files in the directory that `openSqlConnection` uses, addressed by name. */
export interface DatabaseFiles {
  listFileNames(): Promise<string[]>;
  /** Returns `null` for a missing file. */
  getByteSize(fileName: string): Promise<number | null>;
  /** The file must have no open connection, and `targetFileName` must not exist. */
  moveFile(sourceFileName: string, targetFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
