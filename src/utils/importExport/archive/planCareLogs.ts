import { CARE_TYPES } from '../../../constants/careTypes';
import type { CareLog } from '../../domain/care/careLog';
import type { PlannedRecord } from '../importPlan';
import { createEnumParser } from '../tables/cellParsers';
import type { PlantsByArchiveId } from './planPlants';
import { type PlanningContext, planRows, rejectRow } from './planRows';
import type { ArchiveTable } from './readTable';
import type { CareLogColumn } from './tableFormat';

const parseCareType = createEnumParser(CARE_TYPES);

/** Nothing refers to a log, so a row that was copied in a spreadsheet app may repeat an id. */
export function planCareLogs(
  table: ArchiveTable<CareLogColumn>,
  plantsByArchiveId: PlantsByArchiveId,
  context: PlanningContext,
): Promise<PlannedRecord<CareLog>[]> {
  return planRows<CareLogColumn, CareLog>(table, context, (readCell) => {
    const plant = plantsByArchiveId.get(readCell('plantId'));
    const type = parseCareType(readCell('type'));
    const date = context.parseDate(readCell('date'));

    if (plant === undefined) return rejectRow('logPlantUnknown', readCell('plantId'));
    if (plant === null) return rejectRow('logPlantSkipped');
    if (readCell('id') === '') return rejectRow('logIdInvalid');
    if (type === null) return rejectRow('logTypeInvalid', readCell('type'));
    if (date === null) return rejectRow('logDateInvalid', readCell('date'));
    if (date > context.maxLogDate) return rejectRow('logDateInFuture', readCell('date'));
    return {
      id: context.generateId(),
      plantId: plant.id,
      type,
      date,
      note: readCell('note') || null,
      createdAt: context.parseTimestamp(readCell('createdAt')) ?? context.now,
    };
  });
}
