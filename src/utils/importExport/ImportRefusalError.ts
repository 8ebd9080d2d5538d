/** Each code has a message for users under `archive.refusals` in the locale files. */
export type RefusalCode =
  | 'notAnExport'
  | 'tableUnreadable'
  | 'columnMissing'
  | 'archiveTooNew'
  | 'tooManyPlants'
  | 'tooManyCareLogs'
  | 'tooManyFollowUps'
  | 'tooManySeedBatches'
  | 'tooManyWishes'
  | 'tooManyEntries'
  | 'entryTooLarge'
  | 'rowTooLarge'
  | 'spreadsheetTooLarge'
  | 'spreadsheetUnreadable'
  | 'workbookTooLarge'
  | 'tooManyRows'
  | 'tooManyCells'
  | 'noRows';

interface RefusalValues {
  /** The exceeded limit: a count, or a size in MiB. */
  limit?: number;
  fileName?: string;
  columnName?: string;
}

/** Rejects a whole file. `message` is for developers; `code` and `values` select the user's text. */
export class ImportRefusalError extends Error {
  readonly code: RefusalCode;
  readonly values: RefusalValues;

  constructor(code: RefusalCode, message: string, options: RefusalValues & ErrorOptions = {}) {
    const { cause, ...values } = options;
    super(message, { cause });
    this.name = 'ImportRefusalError';
    this.code = code;
    this.values = values;
  }
}
