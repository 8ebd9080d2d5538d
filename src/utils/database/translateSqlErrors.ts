import { AppError, type ErrorCode } from '../domain/errors';
import type { SqlConnection } from '../services/SqlConnection';

/** Drivers report SQLite's result code only through the message. */
const ERROR_CODES_BY_MESSAGE: [string, ErrorCode][] = [
  ['database or disk is full', 'storageFull'],
  ['database disk image is malformed', 'databaseDamaged'],
  ['malformed database schema', 'databaseDamaged'],
  ['file is not a database', 'databaseDamaged'],
  ['unsupported file format', 'databaseDamaged'],
];

function throwTranslatedError(cause: unknown): never {
  for (const [message, code] of ERROR_CODES_BY_MESSAGE) {
    if (String(cause).includes(message)) throw new AppError(code, `SQLite: ${message}`, { cause });
  }
  throw cause;
}

/** Returns a connection that rejects with an `AppError` for a full disk or a damaged file. */
export function translateSqlErrors(connection: SqlConnection): SqlConnection {
  return {
    executeSql: (sql, params) => connection.executeSql(sql, params).catch(throwTranslatedError),
    writeCopy: (fileName) => connection.writeCopy(fileName).catch(throwTranslatedError),
    close: () => connection.close(),
  };
}
