import { forEachInBatches } from '../../common/forEachInBatches';
import type { TaskControl } from '../../common/taskControl';
import type { SeasonConfig } from '../../domain/care/seasons';
import { calculateAutoSchedule } from '../../domain/care/watering';
import { createPlantRecord } from '../../domain/plants/plant';
import type { ClockReading } from '../../services/Clock';
import type { ImportPlan, RowLocation } from '../importPlan';
import { completeRows } from './completeRows';
import { createRowConverter, type SheetImport } from './createRowConverter';
import type { SheetPlant } from './readPlant';
import { summarizeCells } from './spreadsheet';

export interface PlanningContext extends ClockReading {
  seasonConfig: SeasonConfig;
  generateId: () => string;
}

export interface SheetPreview {
  /** Before the plant limit is applied. */
  plan: ImportPlan;
  /** Those of `plan.plants` that look like plants in the collection. */
  ownedPlants: ImportPlan['plants'];
}

function appendPlant(
  plan: ImportPlan,
  location: RowLocation,
  { fields, lastWateringDate }: SheetPlant,
  context: PlanningContext,
): void {
  const { generateId, now, seasonConfig } = context;
  const plantId = generateId();
  const schedule =
    fields.nextWateringSource === 'auto'
      ? calculateAutoSchedule(lastWateringDate, fields, seasonConfig)
      : {};
  plan.plants.push({
    ...location,
    record: createPlantRecord(plantId, { ...fields, ...schedule }, now),
  });
  if (lastWateringDate === null) return;
  plan.careLogs.push({
    ...location,
    record: {
      id: generateId(),
      plantId,
      type: 'watering',
      date: lastWateringDate,
      note: null,
      createdAt: now,
    },
  });
}

export async function planSheetImport(
  context: PlanningContext,
  sheetImport: SheetImport,
  control: TaskControl,
): Promise<ImportPlan> {
  const rows = completeRows(sheetImport.sheet, sheetImport.mapping);
  const convertRow = createRowConverter(sheetImport, context.today);
  const plan: ImportPlan = { plants: [], careLogs: [], photos: [], skippedRecords: [] };

  await forEachInBatches(rows, control, (row) => {
    const location = { fileName: sheetImport.fileName, rowNumber: row.rowNumber };
    const result = convertRow(row);
    if (result === 'heading') return;
    if (typeof result === 'string') {
      plan.skippedRecords.push({
        ...location,
        reason: result,
        value: summarizeCells(row.cells),
      });
    } else {
      appendPlant(plan, location, result, context);
    }
  });
  return plan;
}
