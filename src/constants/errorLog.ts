export const MAX_ERROR_LOG_ENTRY_COUNT = 50;

const PLAY_BILLING_ERROR_CODES = [-3, -2, -1, 2, 3, 4, 5, 6, 7, 8, 12];

/** The log holds no error message, only which of these phrases the message contains. */
export const LOGGED_ERROR_PHRASES = [
  // SQLite
  'attempt to write a readonly database',
  'cannot start a transaction within a transaction',
  'database disk image is malformed',
  'database is locked',
  'database or disk is full',
  'disk I/O error',
  'file is not a database',
  'malformed database schema',
  'malformed JSON',
  'no such column',
  'no such table',
  'no transaction is active',
  'out of memory',
  'string or blob too big',
  'syntax error',
  'too many SQL variables',
  'unable to open database file',
  'unsupported file format',
  'CHECK constraint failed',
  'FOREIGN KEY constraint failed',
  'NOT NULL constraint failed',
  'UNIQUE constraint failed',
  // Files
  'already exists',
  'does not exist',
  'byteSize mismatch',
  'CRC-32 mismatch',
  'MD5 mismatch',
  'EACCES',
  'EIO',
  'EMFILE',
  'ENOENT',
  'ENOSPC',
  // Android
  'FileNotFoundException',
  'IllegalArgumentException',
  'IllegalStateException',
  'NullPointerException',
  'OutOfMemoryError',
  'SecurityException',
  // Hermes, React and FlashList
  'index out of bounds',
  'is not a function',
  'of null',
  'of undefined',
  'Invalid time value',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Text strings must be rendered',
  'Too many re-renders',
  // Billing
  'has no one-time offer',
  'has no product',
  'is not linked',
  'timed out',
  ...PLAY_BILLING_ERROR_CODES.map((code) => `response code ${code}:`),
];
