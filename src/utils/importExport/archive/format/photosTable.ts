import { MAX_ENTRY_COUNT } from '../../../../constants/archive';
import { photos, plants } from '../../../database/schema';
import { getDateInTimeZone } from '../../../domain/calendar/timeZone';
import type { Photo, PhotoAlignment } from '../../../domain/photos/photo';
import { photoAlignmentSchema } from '../../../domain/validation';
import { type ArchiveTable, rejectRow } from './archiveTable';
import {
  allowNull,
  createReferenceColumn,
  DATE,
  INTEGER,
  readTimestamp,
  TEXT,
  TIMESTAMP,
  withDefault,
} from './columnTypes';

const MD5_PATTERN = /^[0-9a-f]{32}$/i;

/** Staging takes the true value from the photo's entry. */
const FILE_INTEGER = { ...INTEGER, getDefault: () => 0, ignoresInvalidCell: true };

const ALIGNMENT_PATTERN = /^x=(\S+) y=(\S+) scale=(\S+) rotation=(\S+)$/;

function serializeAlignment({ offsetX, offsetY, scale, rotation }: PhotoAlignment): string {
  return `x=${offsetX} y=${offsetY} scale=${scale} rotation=${rotation}`;
}

function parseAlignment(text: string): PhotoAlignment | null {
  const [offsetX, offsetY, scale, rotation] =
    ALIGNMENT_PATTERN.exec(text)?.slice(1).map(Number) ?? [];
  return photoAlignmentSchema.safeParse({ offsetX, offsetY, scale, rotation }).data ?? null;
}

export const PHOTOS_TABLE: ArchiveTable<Photo> = {
  fileName: 'photos.csv',
  databaseTable: photos,
  isRequired: false,
  columns: {
    id: TEXT,
    plantId: createReferenceColumn(plants),
    fileName: withDefault(TEXT, () => ''),
    takenAt: withDefault(DATE, (context, readCell) =>
      getDateInTimeZone(new Date(readTimestamp(readCell('addedAt'), context)), context.timeZone),
    ),
    addedAt: TIMESTAMP,
    byteSize: FILE_INTEGER,
    crc32: FILE_INTEGER,
    md5: {
      createParser: () => (text) => (MD5_PATTERN.test(text) ? text.toLowerCase() : null),
      getDefault: () => '',
      ignoresInvalidCell: true,
    },
    caption: allowNull(TEXT),
    alignment: allowNull({
      createParser: () => parseAlignment,
      serializeValue: serializeAlignment,
      ignoresInvalidCell: true,
    }),
  },
  ownerSkipReasons: { unknown: 'photoPlantUnknown', skipped: 'photoPlantSkipped' },
  rejectCell: (columnName, readCell) =>
    columnName === 'id'
      ? rejectRow('photoIdInvalid')
      : rejectRow('photoDateInvalid', readCell(columnName)),
  typicalRowByteSize: 420,
  maxRowCount: MAX_ENTRY_COUNT,
  rowLimitCode: 'tooManyEntries',
  maxMebibytes: 64,
};
