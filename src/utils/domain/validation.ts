import { z } from 'zod';

import { CARE_TYPES } from '../../constants/careTypes';
import { CURRENCY_CODES } from '../../constants/currencies';
import {
  MAX_ALIGNMENT_OFFSET,
  MAX_ALIGNMENT_SCALE,
  MAX_INTERVAL_DAYS,
  MAX_NAME_LENGTH,
  MAX_PRICE_AMOUNT,
  MAX_SEED_COUNT,
  MAX_SIZE_MILLIMETERS,
  MIN_ALIGNMENT_SCALE,
  MIN_INTERVAL_DAYS,
} from '../../constants/limits';
import { MAX_CAPTION_LENGTH } from '../../constants/photos';
import { NEXT_WATERING_SOURCES, PLANT_SOURCES, PLANT_STATUSES } from '../../constants/plants';
import { hasVisibleCharacter, replaceLoneSurrogates } from '../common/text';
import { type CalendarDate, isCalendarDate } from './calendar/calendarDate';
import type { CareLogDetails, CareLogFields } from './care/careLog';
import type { PhotoAlignment } from './photos/photo';
import type { PlantFields } from './plants/plant';
import type { SeedBatchFields } from './seeds/seedBatch';
import { tagsSchema } from './tags/tagSchema';
import type { WishlistItemFields } from './wishlist/wishlistItem';

// Forms and importers share these schemas. Each issue message is a key under `validation` in
// the locale files.

export const calendarDateSchema = z.string('invalidDate').refine(isCalendarDate, 'invalidDate');

/** Trims, and converts empty text to `null`. */
export const optionalTextSchema = z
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

const nameSchema = z
  .string('nameRequired')
  .trim()
  .overwrite(replaceLoneSurrogates)
  .min(1, 'nameRequired')
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, 'nameTooLong');

const priceSchema = z
  .int('invalidPrice')
  .min(0, 'invalidPrice')
  .max(MAX_PRICE_AMOUNT, 'priceTooHigh')
  .nullable();

const currencySchema = z
  .string('invalidCurrency')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'invalidCurrency');

export const plantFieldsSchema = z.object({
  name: nameSchema,
  variety: optionalTextSchema,
  source: z.enum(PLANT_SOURCES).nullable(),
  priceAmount: priceSchema,
  currency: currencySchema,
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
  salePriceAmount: priceSchema,
  saleCurrency: currencySchema.nullable(),
  tags: tagsSchema,
}) satisfies z.ZodType<PlantFields>;

const sizeSchema = z
  .number('invalidSize')
  .positive('invalidSize')
  .max(MAX_SIZE_MILLIMETERS, 'sizeTooLarge')
  .nullable();

export const careLogDetailsSchema = z.object({
  pollenPlantId: z.string().nullable(),
  widthMillimeters: sizeSchema,
  heightMillimeters: sizeSchema,
}) satisfies z.ZodType<CareLogDetails>;

const offsetSchema = z.number().min(-MAX_ALIGNMENT_OFFSET).max(MAX_ALIGNMENT_OFFSET);

export const photoAlignmentSchema = z.object({
  offsetX: offsetSchema,
  offsetY: offsetSchema,
  scale: z.number().min(MIN_ALIGNMENT_SCALE).max(MAX_ALIGNMENT_SCALE),
  rotation: z.number(),
}) satisfies z.ZodType<PhotoAlignment>;

const seedCountSchema = z
  .int('invalidSeedCount')
  .min(0, 'invalidSeedCount')
  .max(MAX_SEED_COUNT, 'invalidSeedCount')
  .nullable();

export const seedBatchFieldsSchema = z.object({
  name: nameSchema,
  seedParentId: z.string().nullable(),
  pollenParentId: z.string().nullable(),
  seller: optionalTextSchema,
  fieldNumber: optionalTextSchema,
  location: optionalTextSchema,
  notes: optionalTextSchema,
  harvestDate: calendarDateSchema.nullable(),
  sowingDate: calendarDateSchema.nullable(),
  seedCount: seedCountSchema,
  firstGerminationDate: calendarDateSchema.nullable(),
  germinatedCount: seedCountSchema,
  finishedDate: calendarDateSchema.nullable(),
}) satisfies z.ZodType<SeedBatchFields>;

export const wishlistItemFieldsSchema = z.object({
  name: nameSchema,
  variety: optionalTextSchema,
  note: optionalTextSchema,
}) satisfies z.ZodType<WishlistItemFields>;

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

export const typedCaptionSchema = z
  .string()
  .trim()
  .refine((caption) => [...caption].length <= MAX_CAPTION_LENGTH, 'captionTooLong');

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
