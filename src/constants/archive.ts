export const ARCHIVE_FORMAT_VERSION = 3;

export const MANIFEST_FILE_NAME = 'manifest.json';
export const PHOTO_DIRECTORY_PREFIX = 'photos/';

/** The ZIP compression method of an uncompressed entry. */
export const STORED_COMPRESSION_METHOD = 0;

export const BYTES_PER_MEBIBYTE = 1024 * 1024;

// Each table's description has its own limits.
export const MAX_ENTRY_COUNT = 100_000;
export const MAX_PHOTO_MEBIBYTES = 64;
/** In UTF-16 code units, with the row's quotes and line break. */
export const MAX_ROW_LENGTH = 10_000_000;

/** A table is read and written in chunks of about this size, which is 900 care logs. */
export const TABLE_CHUNK_BYTE_SIZE = 128 * 1024;

/** The age, in days, of the oldest unexported change at which the backup prompt appears. */
export const BACKUP_PROMPT_DAY_COUNT = 30;
