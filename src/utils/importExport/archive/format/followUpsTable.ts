import { z } from 'zod';

import { CARE_TYPES } from '../../../../constants/careTypes';
import { MAX_FOLLOW_UP_DAY_COUNT } from '../../../../constants/followUps';
import { followUps, plants } from '../../../database/schema';
import type { FollowUp } from '../../../domain/followUps/followUp';
import { type ArchiveTable, createCellRejecter } from './archiveTable';
import {
  allowNull,
  createEnumColumn,
  createReferenceColumn,
  DATE,
  INTEGER,
  TEXT,
  withSchema,
} from './columnTypes';

const repeatDayCountSchema = z.int().min(1).max(MAX_FOLLOW_UP_DAY_COUNT);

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
    repeatDayCount: allowNull(withSchema(INTEGER, repeatDayCountSchema)),
  },
  ownerSkipReasons: { unknown: 'followUpPlantUnknown', skipped: 'followUpPlantSkipped' },
  rejectCell: createCellRejecter('followUpValueInvalid'),
  typicalRowByteSize: 130,
  maxRowCount: 200_000,
  rowLimitCode: 'tooManyFollowUps',
  maxMebibytes: 64,
};
