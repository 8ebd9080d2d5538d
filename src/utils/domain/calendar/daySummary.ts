import type { CareType } from '../care/careLog';
import type { CalendarDate } from './calendarDate';
import { type CalendarMonth, listDatesOfMonth } from './calendarMonth';
import { ENTRY_KINDS, type EntryKind, type PlannedCare } from './dayEntries';

/** A day with fewer due plants is never a peak, so a small collection has none. */
const MIN_PEAK_DUE_COUNT = 6;
const NO_CARE_TYPES: CareType[] = [];

export type CareTypesByDate = Partial<Record<CalendarDate, CareType[]>>;

/** What the month grid shows of one day. */
export interface DaySummary {
  loggedTypes: CareType[];
  dueCount: number;
  hasFollowUp: boolean;
  /** More plants are due than on the month's average watering day. */
  isPeak: boolean;
}

export function summarizeMonth(
  month: CalendarMonth,
  { duePlantsByDate, followUpsByDate }: PlannedCare,
  careTypesByDate: CareTypesByDate,
): Map<CalendarDate, DaySummary> {
  const dates = listDatesOfMonth(month);
  const countDuePlants = (date: CalendarDate): number => duePlantsByDate.get(date)?.length ?? 0;
  const dueCounts = dates.map(countDuePlants).filter((dueCount) => dueCount > 0);
  const meanDueCount = dueCounts.reduce((sum, dueCount) => sum + dueCount, 0) / dueCounts.length;

  function summarizeDay(date: CalendarDate): DaySummary {
    const dueCount = countDuePlants(date);
    return {
      loggedTypes: careTypesByDate[date] ?? NO_CARE_TYPES,
      dueCount,
      hasFollowUp: followUpsByDate.has(date),
      isPeak: dueCount >= MIN_PEAK_DUE_COUNT && dueCount > meanDueCount,
    };
  }

  return new Map(dates.map((date) => [date, summarizeDay(date)]));
}

function hasEntryKind(summary: DaySummary, kind: EntryKind): boolean {
  if (kind === 'followUp') return summary.hasFollowUp;
  if (kind === 'due') return summary.dueCount > 0;
  return summary.loggedTypes.includes(kind);
}

/** Returns the kinds that occur in any of `summaries`, in display order. */
export function listEntryKinds(summaries: DaySummary[]): EntryKind[] {
  return ENTRY_KINDS.filter((kind) => summaries.some((summary) => hasEntryKind(summary, kind)));
}
