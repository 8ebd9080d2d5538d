import { appendValue } from '../../common/multimap';
import { type CalendarDate, getDateParts } from '../calendar/calendarDate';
import type { CareLog } from './careLog';

const MIN_RUN_LENGTH = 3;

/** Consecutive waterings without a note, within one year. */
export interface WateringRun {
  /** Derived from the earliest log, so that it survives a new watering. */
  id: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  careLogs: CareLog[];
}

export type CareLogEntry = CareLog | WateringRun;

interface CareLogSection {
  year: number;
  entries: CareLogEntry[];
}

export function isWateringRun(entry: CareLogEntry): entry is WateringRun {
  return 'careLogs' in entry;
}

function collapseWaterings(careLogs: CareLog[]): CareLogEntry[] {
  const latestLog = careLogs.at(0);
  const earliestLog = careLogs.at(-1);
  if (!latestLog || !earliestLog || careLogs.length < MIN_RUN_LENGTH) return careLogs;
  return [
    { id: `run-${earliestLog.id}`, startDate: earliestLog.date, endDate: latestLog.date, careLogs },
  ];
}

function createEntries(careLogs: CareLog[], newestLog: CareLog | undefined): CareLogEntry[] {
  const entryGroups: CareLogEntry[][] = [];
  let waterings: CareLog[] = [];
  for (const careLog of careLogs) {
    if (careLog.type === 'watering' && careLog.note === null && careLog !== newestLog) {
      waterings.push(careLog);
    } else {
      entryGroups.push(collapseWaterings(waterings), [careLog]);
      waterings = [];
    }
  }
  return [...entryGroups, collapseWaterings(waterings)].flat();
}

/** Groups `careLogs`, ordered latest first, by year. The newest log is never part of a run. */
export function createCareLogSections(careLogs: CareLog[]): CareLogSection[] {
  const careLogsByYear = new Map<number, CareLog[]>();
  for (const careLog of careLogs) {
    appendValue(careLogsByYear, getDateParts(careLog.date).year, careLog);
  }
  return [...careLogsByYear].map(([year, yearLogs]) => ({
    year,
    entries: createEntries(yearLogs, careLogs[0]),
  }));
}
