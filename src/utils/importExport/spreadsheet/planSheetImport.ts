import { createPlantRecord } from '../../domain/plant';
import type { SeasonConfig } from '../../domain/seasons';
import { calculateAutoSchedule } from '../../domain/watering';
import type { ClockReading } from '../../services/Clock';
import type { ImportPlan, RowLocation } from '../importPlan';
import { createProgressCounter, type TaskControl } from '../taskControl';
import { createRowConverter, type SheetImport } from './createRowConverter';
import type { SheetPlant } from './readPlant';
import { getDataRows } from './spreadsheet';

export interface PlanningContext extends ClockReading {
  seasonConfig: SeasonConfig;
  generateId: () => string;
}

const ROWS_PER_YIELD = 500;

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

/** Converts every data row, yielding to the event loop so that progress and Cancel work. */
export async function planSheetImport(
  context: PlanningContext,
  sheetImport: SheetImport,
  control: TaskControl,
): Promise<ImportPlan> {
  const rows = getDataRows(sheetImport.sheet, sheetImport.mapping.headerIndex);
  const convertRow = createRowConverter(sheetImport, context.today);
  const countProgress = createProgressCounter(control, rows.length);
  const plan: ImportPlan = { plants: [], careLogs: [], photos: [], skippedRecords: [] };

  for (const [rowIndex, row] of rows.entries()) {
    if (rowIndex % ROWS_PER_YIELD === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const location = { fileName: sheetImport.fileName, rowNumber: row.rowNumber };
    const result = convertRow(row);
    if (typeof result === 'string') {
      plan.skippedRecords.push({
        ...location,
        reason: result,
        value: row.cells.filter(Boolean).join(', '),
      });
    } else {
      appendPlant(plan, location, result, context);
    }
    countProgress(1);
  }
  return plan;
}
