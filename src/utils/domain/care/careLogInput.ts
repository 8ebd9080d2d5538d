import type { CalendarDate } from '../calendar/calendarDate';
import { careLogDetailsSchema, createCareLogFieldsSchema } from '../validation';
import {
  type CareLog,
  type CareLogDetails,
  type CareLogFields,
  type CareType,
  EMPTY_CARE_LOG_DETAILS,
} from './careLog';

/** An omitted detail keeps its stored value, and is empty in a new log. */
export type CareLogInput = CareLogFields & Partial<CareLogDetails>;

function pickDetailsOfType(type: CareType, details: CareLogDetails): CareLogDetails {
  const { pollenPlantId, widthMillimeters, heightMillimeters } = details;
  return {
    ...EMPTY_CARE_LOG_DETAILS,
    ...(type === 'pollination' && { pollenPlantId }),
    ...(type === 'measurement' && { widthMillimeters, heightMillimeters }),
  };
}

function hasSize({ widthMillimeters, heightMillimeters }: CareLogDetails): boolean {
  return widthMillimeters !== null || heightMillimeters !== null;
}

/** An imported measurement can lack both sizes, and remains editable without one. */
export function isSizeRequired(type: CareType, storedLog: CareLog | undefined): boolean {
  return type === 'measurement' && (storedLog?.type !== 'measurement' || hasSize(storedLog));
}

/** Returns the values to store, without the details of other types. Throws for invalid input. */
export function parseCareLogInput(
  input: CareLogInput,
  today: CalendarDate,
  storedLog?: CareLog,
): CareLogFields & CareLogDetails {
  const fields = createCareLogFieldsSchema(today, storedLog?.date).parse(input);
  const details = careLogDetailsSchema
    .refine((value) => hasSize(value) || !isSizeRequired(fields.type, storedLog), 'sizeRequired')
    .parse(pickDetailsOfType(fields.type, { ...EMPTY_CARE_LOG_DETAILS, ...storedLog, ...input }));
  return { ...fields, ...details };
}
