import type { CalendarDate } from '../calendar/calendarDate';
import type { CareType } from '../care/careLog';
import type { Photo } from '../photos/photo';

export type Activity = 'repotting' | 'photo';

/** The number of matching logs or photos and the latest date, for each plant that has any. */
export type ActivityByPlantId = ReadonlyMap<string, { count: number; lastDate: CalendarDate }>;

export interface MonthlyCareCount {
  /** 1 (January) to 12. */
  month: number;
  type: CareType;
  logCount: number;
}

/** `null` matches every value. */
export interface CareCriteria {
  month: number | null;
  type: CareType | null;
}

export interface Flowering {
  plantId: string;
  date: CalendarDate;
  /** The plant's photo of that day. */
  fileName: string | null;
}

/** What the logs and photos say about one period. */
export interface History {
  /** Every year with a log or a photo, also outside the period. */
  years: number[];
  careCounts: MonthlyCareCount[];
  /** One per plant. Those with a photo are first, and then the latest. */
  flowerings: Flowering[];
  /** The first and the last photo of the plant that was photographed over the longest span. */
  photoPair: [older: Photo, newer: Photo] | null;
  /** Up to the period's `referenceDate`. */
  activities: Record<Activity, ActivityByPlantId>;
}

export function countLogs(careCounts: MonthlyCareCount[], { month, type }: CareCriteria): number {
  return careCounts
    .filter(
      (count) =>
        (month === null || count.month === month) && (type === null || count.type === type),
    )
    .reduce((total, { logCount }) => total + logCount, 0);
}
