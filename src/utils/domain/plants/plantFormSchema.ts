import { z } from 'zod';
import type { CalendarDate } from '../calendar/calendarDate';
import {
  allowInitialValue,
  createLogDateSchema,
  plantFieldsSchema,
  typedCurrencySchema,
  typedNameSchema,
} from '../validation';
import { isActiveStatus, type PlantFields, type WateringIntervals } from './plant';
import type { PlantEdit } from './plantEdit';
import type { PlantFormOutput, PlantFormValues } from './plantForm';
import { parsePriceAmount, type PriceFormatter, removePriceFormatting } from './price';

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

const BEFORE_PURCHASE_ISSUE = { path: ['statusChangedDate'], error: 'beforePurchase' };

/** A purchase date after `today` is an error of its own, and sets no limit. */
function isStatusDateBeforePurchase(
  { status, statusChangedDate, purchaseDate }: PlantFields,
  today: CalendarDate,
): boolean {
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
    .refine(hasValidStatusDate, BEFORE_PURCHASE_ISSUE);
  return z.transform(normalizePrice).pipe(fieldsSchema);
}

/** For a form that sets some of the fields on all of `plants`. */
export function createBulkEditSchema(
  plants: PlantFields[],
  today: CalendarDate,
): z.ZodType<PlantEdit, Partial<PlantFormValues>> {
  function hasValidStatusDate(edit: PlantEdit): boolean {
    return plants
      .filter(({ status }) => edit.status !== undefined && edit.status !== status)
      .every((plant) => !isStatusDateBeforePurchase({ ...plant, ...edit }, today));
  }

  return plantTextsSchema.partial().refine(hasValidStatusDate, BEFORE_PURCHASE_ISSUE);
}

/** Returns `null` while any interval is invalid. */
export function parseIntervalTexts(values: Partial<PlantFormValues>): WateringIntervals | null {
  return intervalTextsSchema.safeParse(values).data ?? null;
}
