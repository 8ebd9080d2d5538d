/** The text file of the error log. Synchronous, because an uncaught error ends the process. */
export interface ErrorLogFile {
  readonly uri: string;
  /** Returns an empty string for a missing file. */
  readText(): string;
  writeText(text: string): void;
}

export const ERROR_LOG_FILE_NAME = 'areole-errors.txt';
