import type { CalendarDate } from '../calendar/calendarDate';
import type { PickedPhoto } from '../photos/photo';
import { createPlantFields, getIntervals, type PlantFields, type WateringIntervals } from './plant';
import { serializePriceAmount } from './price';

type NumericField = keyof WateringIntervals | 'priceAmount' | 'salePriceAmount';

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
  /** The plant that "Save and add another" has just added. */
  previousPlantName?: string;
  /** Unsaved input, applied over the stored or default values. */
  values?: Partial<PlantFormValues>;
  photos?: PickedPhoto[];
}

function formatPriceText(priceAmount: number | null, decimalSeparator: string): string {
  if (priceAmount === null) return '';
  return serializePriceAmount(priceAmount, decimalSeparator).replace(/\D00$/, '');
}

export function toPlantFormValues(fields: PlantFields, decimalSeparator: string): PlantFormValues {
  return {
    ...fields,
    priceAmount: formatPriceText(fields.priceAmount, decimalSeparator),
    salePriceAmount: formatPriceText(fields.salePriceAmount, decimalSeparator),
    intervalSpring: String(fields.intervalSpring ?? ''),
    intervalSummer: String(fields.intervalSummer ?? ''),
    intervalAutumn: String(fields.intervalAutumn ?? ''),
    intervalWinter: String(fields.intervalWinter ?? ''),
    lastWateringDate: null,
    shouldLogPropagation: false,
  };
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
