import type { CARE_TYPES } from '../../../constants/careTypes';
import type { CalendarDate, Timestamp } from '../calendar/calendarDate';

export type CareType = (typeof CARE_TYPES)[number];

/** The fields that a user enters or imports. */
export interface CareLogFields {
  type: CareType;
  date: CalendarDate;
  note: string | null;
}

export interface CareLog extends CareLogFields {
  id: string;
  plantId: string;
  createdAt: Timestamp;
}
