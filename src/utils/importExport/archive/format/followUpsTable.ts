import { CARE_TYPES } from '../../../../constants/careTypes';
import { MAX_FOLLOW_UP_DAY_COUNT } from '../../../../constants/followUps';
import { followUps, plants } from '../../../database/schema';
import type { FollowUp } from '../../../domain/followUps/followUp';
import { type ArchiveTable, type CellReader, rejectRow, type RowRejection } from './archiveTable';
import {
  allowNull,
  createEnumColumn,
  createReferenceColumn,
  DATE,
  INTEGER,
  TEXT,
} from './columnTypes';

function rejectCell(columnName: string, readCell: CellReader): RowRejection {
  return rejectRow('followUpValueInvalid', `${columnName}: ${readCell(columnName)}`);
}

function validateRecord(followUp: FollowUp, readCell: CellReader): FollowUp | RowRejection {
  const { repeatDayCount } = followUp;
  const isValid =
    repeatDayCount === null || (repeatDayCount >= 1 && repeatDayCount <= MAX_FOLLOW_UP_DAY_COUNT);
  return isValid ? followUp : rejectCell('repeatDayCount', readCell);
}

export const FOLLOW_UPS_TABLE: ArchiveTable<FollowUp> = {
  fileName: 'follow_ups.csv',
  databaseTable: followUps,
  isRequired: false,
  columns: {
    id: TEXT,
    plantId: createReferenceColumn(plants),
    type: createEnumColumn(CARE_TYPES),
    dueDate: DATE,
    note: allowNull(TEXT),
    repeatDayCount: allowNull(INTEGER),
  },
  ownerSkipReasons: { unknown: 'followUpPlantUnknown', skipped: 'followUpPlantSkipped' },
  rejectCell,
  validateRecord,
  typicalRowByteSize: 130,
  maxRowCount: 200_000,
  rowLimitCode: 'tooManyFollowUps',
  maxMebibytes: 64,
};
