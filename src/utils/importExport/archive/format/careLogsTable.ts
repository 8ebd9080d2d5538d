import { CARE_TYPES } from '../../../../constants/careTypes';
import { careLogs, plants } from '../../../database/schema';
import type { CareLog } from '../../../domain/care/careLog';
import { type ArchiveTable, rejectRow } from './archiveTable';
import {
  allowNull,
  createEnumColumn,
  createReferenceColumn,
  DATE,
  DECIMAL,
  TEXT,
  TIMESTAMP,
} from './columnTypes';

export const CARE_LOGS_TABLE: ArchiveTable<CareLog> = {
  fileName: 'care_logs.csv',
  databaseTable: careLogs,
  isRequired: true,
  columns: {
    id: TEXT,
    plantId: createReferenceColumn(plants),
    type: createEnumColumn(CARE_TYPES),
    date: DATE,
    note: allowNull(TEXT),
    createdAt: TIMESTAMP,
    pollenPlantId: allowNull(createReferenceColumn(plants)),
    widthMillimeters: allowNull(DECIMAL),
    heightMillimeters: allowNull(DECIMAL),
  },
  ownerSkipReasons: { unknown: 'logPlantUnknown', skipped: 'logPlantSkipped' },
  rejectCell(columnName, readCell) {
    if (columnName === 'id') return rejectRow('logIdInvalid');
    return rejectRow(
      columnName === 'type' ? 'logTypeInvalid' : 'logDateInvalid',
      readCell(columnName),
    );
  },
  validateRecord: (careLog, readCell, { maxLogDate }) =>
    careLog.date > maxLogDate ? rejectRow('logDateInFuture', readCell('date')) : careLog,
  typicalRowByteSize: 140,
  maxRowCount: 1_000_000,
  rowLimitCode: 'tooManyCareLogs',
  maxMebibytes: 256,
};
