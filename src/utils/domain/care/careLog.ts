import type { CARE_TYPES } from '../../../constants/careTypes';
import type { CalendarDate, Timestamp } from '../calendar/calendarDate';

export type CareType = (typeof CARE_TYPES)[number];

/** The fields that a user enters or imports. */
export interface CareLogFields {
  type: CareType;
  date: CalendarDate;
  note: string | null;
}

/** The fields that only a pollination or a measurement has. */
export interface CareLogDetails {
  pollenPlantId: string | null;
  widthMillimeters: number | null;
  heightMillimeters: number | null;
}

export const EMPTY_CARE_LOG_DETAILS: CareLogDetails = {
  pollenPlantId: null,
  widthMillimeters: null,
  heightMillimeters: null,
};

export interface CareLog extends CareLogFields, CareLogDetails {
  id: string;
  plantId: string;
  createdAt: Timestamp;
}

export const DIMENSIONS = ['width', 'height'] as const;

export type Dimension = (typeof DIMENSIONS)[number];

/** In millimetres. */
export function getSize(details: CareLogDetails, dimension: Dimension): number | null {
  return details[`${dimension}Millimeters`];
}
