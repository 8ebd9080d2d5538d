export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeSql(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  /** Writes all committed data to the new file `fileName`. A failure can leave a partial file. */
  writeCopy(fileName: string): Promise<void>;
  close(): Promise<void>;
}
