import { z } from 'zod';
import type { CalendarDate } from '../calendar/calendarDate';
import type { SeasonConfig } from '../care/seasons';
import { calculateInitialSchedule } from '../care/watering';
import type { PickedPhoto } from '../photos/photo';
import {
  allowInitialValue,
  createLogDateSchema,
  plantFieldsSchema,
  typedCurrencySchema,
  typedNameSchema,
} from '../validation';
import {
  createPlantFields,
  getIntervals,
  isActiveStatus,
  type Plant,
  type PlantFields,
  type WateringIntervals,
} from './plant';
import { applyPlantEdit, type PlantEdit } from './plantEdit';
import {
  parsePriceAmount,
  type PriceFormatter,
  removePriceFormatting,
  serializePriceAmount,
} from './price';

type NumericField = keyof WateringIntervals | 'priceAmount';

/** Inputs that apply only when a plant is added. */
interface NewPlantOptions {
  lastWateringDate: CalendarDate | null;
  shouldLogPropagation: boolean;
}

/** The form's state. Numbers are held as typed text. */
export type PlantFormValues = Omit<PlantFields, NumericField> &
  Record<NumericField, string> &
  NewPlantOptions;

export type PlantFormOutput = PlantFields & NewPlantOptions;

/** What the plant form opens with. Without `plantId`, it adds a plant. */
export interface PlantDraft {
  plantId?: string;
  parentPlantId?: string;
  /** Unsaved input, applied over the stored or default values. */
  values?: Partial<PlantFormValues>;
  photos?: PickedPhoto[];
}

// For text that is not a number, the parsers return NaN, which the field's schema rejects.

function parsePriceText(text: string): number | null {
  return text.trim() === '' ? null : (parsePriceAmount(text) ?? NaN);
}

function parseIntervalText(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

const intervalTextSchema = z
  .string()
  .transform(parseIntervalText)
  .pipe(plantFieldsSchema.shape.intervalSpring);

const intervalTextsSchema = z.object({
  intervalSpring: intervalTextSchema,
  intervalSummer: intervalTextSchema,
  intervalAutumn: intervalTextSchema,
  intervalWinter: intervalTextSchema,
});

const plantTextsSchema = plantFieldsSchema.extend({
  ...intervalTextsSchema.shape,
  priceAmount: z.string().transform(parsePriceText).pipe(plantFieldsSchema.shape.priceAmount),
});

/** For a form that shows only some of the fields. */
export const partialPlantFormSchema = plantTextsSchema.partial();

/** A purchase date after `today` is an error of its own, and sets no limit. */
function isStatusDateBeforePurchase(
  fields: Pick<PlantFields, 'status' | 'statusChangedDate' | 'purchaseDate'>,
  today: CalendarDate,
): boolean {
  const { status, statusChangedDate, purchaseDate } = fields;
  if (isActiveStatus(status) || !statusChangedDate || !purchaseDate) return false;
  return statusChangedDate < purchaseDate && purchaseDate <= today;
}

interface PlantFormContext {
  /** The edited plant, whose values remain valid while they are unchanged. */
  plant: PlantFields | undefined;
  today: CalendarDate;
  initialCurrency: string;
  formatPrice: PriceFormatter;
}

export function createPlantFormSchema({
  plant,
  today,
  initialCurrency,
  formatPrice,
}: PlantFormContext): z.ZodType<PlantFormOutput, PlantFormValues> {
  function normalizePrice(values: PlantFormValues): PlantFormValues {
    const currency = typedCurrencySchema.safeParse(values.currency).data ?? initialCurrency;
    return {
      ...values,
      priceAmount: removePriceFormatting(values.priceAmount, currency, formatPrice),
    };
  }

  function hasValidStatusDate(fields: PlantFields): boolean {
    const isUnchanged =
      fields.purchaseDate === plant?.purchaseDate &&
      fields.statusChangedDate === plant.statusChangedDate;
    return isUnchanged || !isStatusDateBeforePurchase(fields, today);
  }

  const fieldsSchema = plantTextsSchema
    .extend({
      name: allowInitialValue(typedNameSchema, plant?.name),
      currency: allowInitialValue(typedCurrencySchema, initialCurrency),
      purchaseDate: createLogDateSchema(today, plant?.purchaseDate ?? undefined).nullable(),
      statusChangedDate: createLogDateSchema(
        today,
        plant?.statusChangedDate ?? undefined,
      ).nullable(),
      lastWateringDate: createLogDateSchema(today).nullable(),
      shouldLogPropagation: z.boolean(),
    })
    .refine(hasValidStatusDate, { path: ['statusChangedDate'], message: 'beforePurchase' });
  return z.transform(normalizePrice).pipe(fieldsSchema);
}

/** Returns `null` while any interval is invalid. */
export function parseIntervalTexts(values: Partial<PlantFormValues>): WateringIntervals | null {
  return intervalTextsSchema.safeParse(values).data ?? null;
}

export function toPlantFormValues(fields: PlantFields, decimalSeparator: string): PlantFormValues {
  const { priceAmount } = fields;
  return {
    ...fields,
    priceAmount:
      priceAmount === null
        ? ''
        : serializePriceAmount(priceAmount, decimalSeparator).replace(/\D00$/, ''),
    intervalSpring: String(fields.intervalSpring ?? ''),
    intervalSummer: String(fields.intervalSummer ?? ''),
    intervalAutumn: String(fields.intervalAutumn ?? ''),
    intervalWinter: String(fields.intervalWinter ?? ''),
    lastWateringDate: null,
    shouldLogPropagation: false,
  };
}

/** Returns the next watering date that saving `values` would store. */
export function previewNextWateringDate(
  values: PlantFormValues,
  plant: Plant | undefined,
  today: CalendarDate,
  seasonConfig: SeasonConfig,
): CalendarDate | null {
  if (values.nextWateringSource === 'manual') return values.nextWateringDate;
  const intervals = parseIntervalTexts(values);
  if (!intervals) return null;
  if (!plant) {
    const { lastWateringDate } = values;
    return calculateInitialSchedule(lastWateringDate, intervals, today, seasonConfig)
      .nextWateringDate;
  }
  const edit: PlantEdit = { ...intervals, status: values.status, nextWateringSource: 'auto' };
  return applyPlantEdit(plant, edit, today, seasonConfig).nextWateringDate;
}

/** A child inherits its parent's identity and care, but not its purchase. */
export function createChildFields(parent: PlantFields, currency: string): PlantFields {
  return {
    ...createPlantFields(parent.name, currency),
    variety: parent.variety,
    fieldNumber: parent.fieldNumber,
    locality: parent.locality,
    location: parent.location,
    ...getIntervals(parent),
    status: 'propagating',
  };
}
