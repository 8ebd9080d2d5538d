import { CARE_TYPES } from '../../../../constants/careTypes';
import { careLogs, plants } from '../../../database/schema';
import type { CareLog } from '../../../domain/care/careLog';
import { careLogDetailsSchema } from '../../../domain/validation';
import { type ArchiveTable, createCellRejecter, rejectRow } from './archiveTable';
import {
  allowNull,
  createEnumColumn,
  createReferenceColumn,
  DATE,
  DECIMAL,
  TEXT,
  TIMESTAMP,
  withSchema,
} from './columnTypes';

const SIZE = allowNull(withSchema(DECIMAL, careLogDetailsSchema.shape.widthMillimeters));

const rejectValue = createCellRejecter('logValueInvalid');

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
    widthMillimeters: SIZE,
    heightMillimeters: SIZE,
  },
  ownerSkipReasons: { unknown: 'logPlantUnknown', skipped: 'logPlantSkipped' },
  rejectCell(columnName, readCell) {
    if (columnName === 'id') return rejectRow('logIdInvalid');
    if (columnName === 'type') return rejectRow('logTypeInvalid', readCell('type'));
    if (columnName === 'date') return rejectRow('logDateInvalid', readCell('date'));
    return rejectValue(columnName, readCell);
  },
  validateRecord: (careLog, readCell, { maxLogDate }) =>
    careLog.date > maxLogDate ? rejectRow('logDateInFuture', readCell('date')) : careLog,
  typicalRowByteSize: 150,
  maxRowCount: 1_000_000,
  rowLimitCode: 'tooManyCareLogs',
  maxMebibytes: 256,
};
