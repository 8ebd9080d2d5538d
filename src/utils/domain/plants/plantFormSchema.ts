import { z } from 'zod';
import { parseIntegerText } from '../../common/text';
import type { CalendarDate } from '../calendar/calendarDate';
import { createQuantitySchema } from '../offspring/quantity';
import type { SeedBatchSummary } from '../seeds/seedBatch';
import { mergeTypedTags, typedTagsSchema } from '../tags/tagForm';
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

const intervalTextSchema = z
  .string()
  .transform(parseIntegerText)
  .pipe(plantFieldsSchema.shape.intervalSpring);

const intervalTextsSchema = z.object({
  intervalSpring: intervalTextSchema,
  intervalSummer: intervalTextSchema,
  intervalAutumn: intervalTextSchema,
  intervalWinter: intervalTextSchema,
});

const priceTextSchema = z
  .string()
  .transform(parsePriceText)
  .pipe(plantFieldsSchema.shape.priceAmount);

const plantTextsSchema = plantFieldsSchema.extend({
  ...intervalTextsSchema.shape,
  priceAmount: priceTextSchema,
  salePriceAmount: priceTextSchema,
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

interface FormContext {
  today: CalendarDate;
  initialCurrency: string;
  formatPrice: PriceFormatter;
}

interface PlantFormContext extends FormContext {
  /** The edited plant, whose values remain valid while they are unchanged. */
  plant: PlantFields | undefined;
  /** The batch whose seedlings are potted up. */
  seedBatch?: SeedBatchSummary;
}

/** Removes the formatting of each price in `values`, and the currency of an empty sale price. */
function normalizePrices<Values extends Partial<PlantFormValues>>(
  values: Values,
  { initialCurrency, formatPrice }: FormContext,
): Values {
  function normalizePriceText(text: string, typedCurrency: unknown): string {
    const currency = typedCurrencySchema.safeParse(typedCurrency).data ?? initialCurrency;
    return removePriceFormatting(text, currency, formatPrice);
  }

  const { priceAmount, currency, salePriceAmount, saleCurrency } = values;
  return {
    ...values,
    ...(priceAmount && { priceAmount: normalizePriceText(priceAmount, currency) }),
    ...(salePriceAmount && { salePriceAmount: normalizePriceText(salePriceAmount, saleCurrency) }),
    ...(salePriceAmount === '' && { saleCurrency: null }),
  };
}

export function createPlantFormSchema(
  context: PlantFormContext,
): z.ZodType<PlantFormOutput, PlantFormValues> {
  const { plant, seedBatch, today, initialCurrency } = context;

  function hasValidStatusDate(fields: PlantFields): boolean {
    const isUnchanged =
      fields.purchaseDate === plant?.purchaseDate &&
      fields.statusChangedDate === plant.statusChangedDate;
    return isUnchanged || !isStatusDateBeforePurchase(fields, today);
  }

  const fieldsSchema = plantTextsSchema
    .extend({
      name: allowInitialValue(typedNameSchema, plant?.name),
      typedTags: typedTagsSchema,
      currency: allowInitialValue(typedCurrencySchema, initialCurrency),
      saleCurrency: allowInitialValue(
        typedCurrencySchema,
        plant?.saleCurrency ?? initialCurrency,
      ).nullable(),
      purchaseDate: createLogDateSchema(today, plant?.purchaseDate ?? undefined).nullable(),
      statusChangedDate: createLogDateSchema(
        today,
        plant?.statusChangedDate ?? undefined,
      ).nullable(),
      lastWateringDate: createLogDateSchema(today).nullable(),
      quantity: z
        .string()
        .transform((text) => parseIntegerText(text) ?? NaN)
        .pipe(createQuantitySchema(seedBatch)),
      isLeaf: z.boolean(),
    })
    .refine(hasValidStatusDate, BEFORE_PURCHASE_ISSUE)
    .transform(mergeTypedTags);
  return z
    .transform((values: PlantFormValues) => normalizePrices(values, context))
    .pipe(fieldsSchema);
}

/** For a form that sets some of the fields on all of `plants`. */
export function createBulkEditSchema(
  plants: PlantFields[],
  context: FormContext,
): z.ZodType<PlantEdit, Partial<PlantFormValues>> {
  function hasValidStatusDate(edit: PlantEdit): boolean {
    return plants
      .filter(({ status }) => edit.status !== undefined && edit.status !== status)
      .every((plant) => !isStatusDateBeforePurchase({ ...plant, ...edit }, context.today));
  }

  const editSchema = plantTextsSchema
    .extend({
      saleCurrency: allowInitialValue(typedCurrencySchema, context.initialCurrency).nullable(),
    })
    .partial()
    .refine(hasValidStatusDate, BEFORE_PURCHASE_ISSUE);
  return z
    .transform((values: Partial<PlantFormValues>) => normalizePrices(values, context))
    .pipe(editSchema);
}

/** Returns `null` while any interval is invalid. */
export function parseIntervalTexts(values: Partial<PlantFormValues>): WateringIntervals | null {
  return intervalTextsSchema.safeParse(values).data ?? null;
}
