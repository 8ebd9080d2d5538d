export const ARCHIVE_FORMAT_VERSION = 1;

export const MANIFEST_FILE_NAME = 'manifest.json';
export const PHOTO_DIRECTORY_PREFIX = 'photos/';

/** The ZIP compression method of an uncompressed entry. */
export const STORED_COMPRESSION_METHOD = 0;

export const BYTES_PER_MEBIBYTE = 1024 * 1024;

export const MAX_ENTRY_COUNT = 250_000;
export const MAX_CSV_MEBIBYTES = 512;
export const MAX_PHOTO_MEBIBYTES = 64;

export const PLANTS_TABLE = {
  fileName: 'plants.csv',
  columns: [
    'id',
    'name',
    'variety',
    'source',
    'priceAmount',
    'currency',
    'purchaseDate',
    'location',
    'status',
    'notes',
    'coverPhotoId',
    'intervalSpring',
    'intervalSummer',
    'intervalAutumn',
    'intervalWinter',
    'nextWateringDate',
    'reminderEnabled',
    'notificationId',
    'createdAt',
    'updatedAt',
    'originalPlantId',
    'nextWateringSource',
    'accessionNumber',
    'fieldNumber',
    'locality',
    'seller',
    'parentPlantId',
    'statusChangedDate',
    'statusReason',
  ],
  requiredColumns: ['id', 'name'],
  dateColumns: ['purchaseDate', 'nextWateringDate', 'statusChangedDate', 'createdAt', 'updatedAt'],
  maxRowCount: 100_000,
  rowLimitCode: 'tooManyPlants',
} as const;

export const CARE_LOGS_TABLE = {
  fileName: 'care_logs.csv',
  columns: ['id', 'plantId', 'type', 'date', 'note', 'createdAt'],
  requiredColumns: ['id', 'plantId', 'type', 'date'],
  dateColumns: ['date', 'createdAt'],
  maxRowCount: 2_000_000,
  rowLimitCode: 'tooManyCareLogs',
} as const;

export const PHOTOS_TABLE = {
  fileName: 'photos.csv',
  columns: ['id', 'plantId', 'fileName', 'takenAt', 'addedAt', 'byteSize', 'crc32', 'md5'],
  requiredColumns: ['id', 'plantId'],
  dateColumns: ['takenAt', 'addedAt'],
  maxRowCount: MAX_ENTRY_COUNT,
  rowLimitCode: 'tooManyEntries',
} as const;

/** The age, in days, of the oldest unexported change at which the backup prompt appears. */
export const BACKUP_PROMPT_DAY_COUNT = 30;
