import { forEachInBatches } from '../../common/forEachInBatches';
import { memoizeByText } from '../../common/memoizeByText';
import type { TaskControl } from '../../common/taskControl';
import type { SeasonConfig } from '../../domain/care/seasons';
import { createAutoScheduler } from '../../domain/care/watering';
import { createPlantRecord } from '../../domain/plants/plant';
import { createTagSpeller } from '../../domain/tags/tag';
import type { WishlistItemFields } from '../../domain/wishlist/wishlistItem';
import type { ClockReading } from '../../services/Clock';
import type { ImportPlan, ImportSkipReason } from '../importPlan';
import { createRowCompleter } from './rows/createRowCompleter';
import { createRowConverter, type SheetImport } from './rows/createRowConverter';
import type { SheetPlant } from './rows/readPlant';
import { getDataRows, type SheetRow, summarizeCells } from './spreadsheet';

interface PlanningContext extends ClockReading {
  seasonConfig: SeasonConfig;
  tagsInUse: string[];
  generateId: () => string;
}

/** Each row of the sheet but its header becomes a plant, a wish or a skipped record. */
export async function planSheetImport(
  { generateId, now, today, seasonConfig, tagsInUse }: PlanningContext,
  sheetImport: SheetImport,
  control: TaskControl,
): Promise<ImportPlan> {
  const { fileName, sheet, mapping } = sheetImport;
  const completeRow = createRowCompleter(sheet, mapping);
  const convertRow = createRowConverter(sheetImport, today);
  const spellTags = createTagSpeller(tagsInUse);
  const getScheduler = memoizeByText((date) => createAutoScheduler(date, seasonConfig));
  const plan: ImportPlan = {
    plants: [],
    careLogs: [],
    photos: [],
    seedBatches: [],
    wishlistItems: [],
    skippedRecords: [],
  };

  function skipRow({ rowNumber, cells }: SheetRow, reason: ImportSkipReason): void {
    plan.skippedRecords.push({ fileName, rowNumber, reason, value: summarizeCells(cells) });
  }

  function addPlant({ rowNumber }: SheetRow, { fields, careLogs }: SheetPlant): void {
    const plantId = generateId();
    fields.tags = spellTags(fields.tags);
    if (fields.nextWateringSource === 'auto') {
      const wateringDate = careLogs.find(({ type }) => type === 'watering')?.date ?? today;
      Object.assign(fields, getScheduler(wateringDate)(fields));
    }
    plan.plants.push({ fileName, rowNumber, record: createPlantRecord(plantId, fields, now) });
    for (const { type, date } of careLogs) {
      const record = {
        id: generateId(),
        plantId,
        type,
        date,
        note: null,
        pollenPlantId: null,
        widthMillimeters: null,
        heightMillimeters: null,
        createdAt: now,
      };
      plan.careLogs.push({ fileName, rowNumber, record });
    }
  }

  function addWish({ rowNumber }: SheetRow, fields: WishlistItemFields): void {
    const record = { ...fields, id: generateId(), createdAt: now };
    plan.wishlistItems.push({ fileName, rowNumber, record });
  }

  sheet.rows.slice(0, mapping.headerIndex ?? 0).forEach((row) => skipRow(row, 'aboveHeader'));
  await forEachInBatches(getDataRows(sheet, mapping.headerIndex), control, (row) => {
    const result = convertRow(completeRow(row));
    if ('plant' in result) addPlant(row, result.plant);
    else if ('wish' in result) addWish(row, result.wish);
    else skipRow(row, result.skipReason);
  });
  return plan;
}
