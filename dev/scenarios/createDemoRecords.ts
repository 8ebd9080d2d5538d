import type { CollectionTransaction } from '../../src/utils/commands/changeCollection';
import { addCalendarDays, type CalendarDate } from '../../src/utils/domain/calendar/calendarDate';
import { EMPTY_CARE_LOG_DETAILS } from '../../src/utils/domain/care/careLog';
import type { CareLog, CareLogFields } from '../../src/utils/domain/care/careLog';
import { calculateNextWateringDate, getIntervalOnDate } from '../../src/utils/domain/care/watering';
import {
  createPlantFields,
  createPlantRecord,
  type PlantFields,
  type PlantRecord,
} from '../../src/utils/domain/plants/plant';
import type { DemoPlant } from './demoPlants';

const HISTORY_DAY_COUNT = 365;
const DEFAULT_INTERVAL_DAYS = 14;

/** Returns a year of waterings at the plant's intervals, the latest first. */
function listWateringDates(
  fields: PlantFields,
  dueInDays: number,
  firstDate: CalendarDate,
  { today, settings }: CollectionTransaction,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  const currentInterval = getIntervalOnDate(today, fields, settings) ?? DEFAULT_INTERVAL_DAYS;
  let date = addCalendarDays(today, Math.min(-1, dueInDays - currentInterval));
  while (date >= firstDate) {
    const interval = getIntervalOnDate(date, fields, settings);
    if (interval !== null) dates.push(date);
    date = addCalendarDays(date, -(interval ?? DEFAULT_INTERVAL_DAYS));
  }
  return dates;
}

export function createDemoRecords(
  demoPlant: DemoPlant,
  plantId: string,
  transaction: CollectionTransaction,
): { plant: PlantRecord; careLogs: CareLog[] } {
  const { now, today, settings } = transaction;
  const { ownedDayCount, statusAgeDays = 60, dueInDays, otherCare } = demoPlant;
  const [intervalSpring, intervalSummer, intervalAutumn, intervalWinter] = demoPlant.intervals;
  const fields: PlantFields = {
    ...createPlantFields(demoPlant.name, 'EUR'),
    intervalSpring,
    intervalSummer,
    intervalAutumn,
    intervalWinter,
    purchaseDate: addCalendarDays(today, -ownedDayCount),
    statusChangedDate: addCalendarDays(today, -statusAgeDays),
    ...demoPlant.fields,
  };

  const firstDate = addCalendarDays(today, -Math.min(ownedDayCount, HISTORY_DAY_COUNT));
  const wateringDates = listWateringDates(fields, dueInDays, firstDate, transaction);
  const logs: CareLogFields[] = [
    ...wateringDates.map((date) => ({ type: 'watering' as const, date, note: null })),
    ...otherCare.map(([type, ageDays, note]) => ({
      type,
      date: addCalendarDays(today, -ageDays),
      note,
    })),
  ];

  const isResting = getIntervalOnDate(today, fields, settings) === null;
  const nextWateringDate = isResting ? null : addCalendarDays(today, dueInDays);
  const calculatedDate = calculateNextWateringDate(wateringDates[0] ?? null, fields, settings);
  const nextWateringSource = isResting || nextWateringDate === calculatedDate ? 'auto' : 'manual';
  return {
    plant: createPlantRecord(plantId, { ...fields, nextWateringDate, nextWateringSource }, now),
    careLogs: logs.map((log, index) => ({
      ...EMPTY_CARE_LOG_DETAILS,
      ...log,
      id: `${plantId}-${index}`,
      plantId,
      createdAt: now,
    })),
  };
}
