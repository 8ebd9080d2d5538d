import { z } from 'zod';

import { CARE_TYPES } from '../../constants/careTypes';
import { CURRENCY_CODES } from '../../constants/currencies';
import {
  MAX_INTERVAL_DAYS,
  MAX_NAME_LENGTH,
  MAX_PRICE_AMOUNT,
  MIN_INTERVAL_DAYS,
} from '../../constants/limits';
import { NEXT_WATERING_SOURCES, PLANT_SOURCES, PLANT_STATUSES } from '../../constants/plants';
import { hasVisibleCharacter, replaceLoneSurrogates } from '../common/text';
import { type CalendarDate, isCalendarDate } from './calendar/calendarDate';
import type { CareLogFields } from './care/careLog';
import type { PlantFields } from './plants/plant';

// Forms and importers share these schemas. Each issue message is a key under `validation` in
// the locale files.

export const calendarDateSchema = z.string('invalidDate').refine(isCalendarDate, 'invalidDate');

/** Trims, and converts empty text to `null`. */
const optionalTextSchema = z
  .string()
  .trim()
  .overwrite(replaceLoneSurrogates)
  .nullable()
  .transform((text) => text || null);

const intervalSchema = z
  .int('invalidInterval')
  .min(MIN_INTERVAL_DAYS, 'invalidInterval')
  .max(MAX_INTERVAL_DAYS, 'invalidInterval')
  .nullable();

export const plantFieldsSchema = z.object({
  name: z
    .string('nameRequired')
    .trim()
    .overwrite(replaceLoneSurrogates)
    .min(1, 'nameRequired')
    .refine((name) => [...name].length <= MAX_NAME_LENGTH, 'nameTooLong'),
  variety: optionalTextSchema,
  source: z.enum(PLANT_SOURCES).nullable(),
  priceAmount: z
    .int('invalidPrice')
    .min(0, 'invalidPrice')
    .max(MAX_PRICE_AMOUNT, 'priceTooHigh')
    .nullable(),
  currency: z
    .string('invalidCurrency')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'invalidCurrency'),
  purchaseDate: calendarDateSchema.nullable(),
  location: optionalTextSchema,
  status: z.enum(PLANT_STATUSES),
  notes: optionalTextSchema,
  intervalSpring: intervalSchema,
  intervalSummer: intervalSchema,
  intervalAutumn: intervalSchema,
  intervalWinter: intervalSchema,
  nextWateringDate: calendarDateSchema.nullable(),
  nextWateringSource: z.enum(NEXT_WATERING_SOURCES),
  reminderEnabled: z.boolean(),
  accessionNumber: optionalTextSchema,
  fieldNumber: optionalTextSchema,
  locality: optionalTextSchema,
  seller: optionalTextSchema,
  statusChangedDate: calendarDateSchema.nullable(),
  statusReason: optionalTextSchema,
}) satisfies z.ZodType<PlantFields>;

// Typed input has stricter rules than stored records and archives, which may predate those rules.

export const typedNameSchema = plantFieldsSchema.shape.name.refine(
  hasVisibleCharacter,
  'nameRequired',
);

export const locationNameSchema = z
  .string()
  .trim()
  .overwrite(replaceLoneSurrogates)
  .refine(hasVisibleCharacter, 'nameRequired');

export const typedCurrencySchema = plantFieldsSchema.shape.currency.refine(
  (code) => CURRENCY_CODES.has(code),
  'invalidCurrency',
);

/** Returns a schema that accepts `initialValue` unchanged, and applies `schema` to other text. */
export function allowInitialValue(
  schema: z.ZodType<string, string>,
  initialValue: string | undefined,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    if (text === initialValue) return text;
    const { data, error } = schema.safeParse(text);
    error?.issues.forEach(({ message }) => context.addIssue(message));
    return data ?? text;
  });
}

/** Also accepts `storedDate`, which is after `today` if the log was saved under a wrong clock. */
export function createLogDateSchema(
  today: CalendarDate,
  storedDate?: CalendarDate,
): z.ZodType<CalendarDate, string> {
  return calendarDateSchema.refine((date) => date <= today || date === storedDate, 'futureDate');
}

export function createCareLogFieldsSchema(
  today: CalendarDate,
  storedDate?: CalendarDate,
): z.ZodType<CareLogFields, CareLogFields> {
  return z.object({
    type: z.enum(CARE_TYPES),
    date: createLogDateSchema(today, storedDate),
    note: optionalTextSchema,
  });
}
