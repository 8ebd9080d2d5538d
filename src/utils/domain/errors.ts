/** Each code has a message for users under `errors` in the locale files. */
export type ErrorCode =
  | 'databaseDamaged'
  | 'databaseEmpty'
  | 'databaseTooNew'
  | 'listTooLong'
  | 'plantLimit'
  | 'recordNotFound'
  | 'sheetTooLarge'
  | 'storageFull'
  | 'storeUnreachable';

/** A failure with a specific message for users. `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
