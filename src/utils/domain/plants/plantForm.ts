import type { CalendarDate } from '../calendar/calendarDate';
import type { PickedPhoto } from '../photos/photo';
import type { TagFormValues } from '../tags/tagForm';
import { type PlantFields, type WateringIntervals } from './plant';
import { serializePriceAmount } from './price';

type NumericField = keyof WateringIntervals | 'priceAmount' | 'salePriceAmount';

/** Inputs that apply only when a plant is added. */
interface NewPlantOptions {
  lastWateringDate: CalendarDate | null;
  /** True if the plants are propagated from leaves. */
  isLeaf: boolean;
}

/** The form's state. Numbers are held as typed text. */
export type PlantFormValues = Omit<PlantFields, NumericField> &
  Record<NumericField | 'quantity', string> &
  Pick<TagFormValues, 'typedTags'> &
  NewPlantOptions;

export type PlantFormOutput = PlantFields & NewPlantOptions & { quantity: number };

/** What the plant form opens with. Without `plantId`, it adds a plant. */
export interface PlantDraft {
  plantId?: string;
  /** The plant to propagate. */
  parentPlantId?: string;
  /** The batch to pot up. */
  seedBatchId?: string;
  /** The wish on which the user pressed "Bought it". */
  boughtWishId?: string;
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
    typedTags: '',
    priceAmount: formatPriceText(fields.priceAmount, decimalSeparator),
    salePriceAmount: formatPriceText(fields.salePriceAmount, decimalSeparator),
    intervalSpring: String(fields.intervalSpring ?? ''),
    intervalSummer: String(fields.intervalSummer ?? ''),
    intervalAutumn: String(fields.intervalAutumn ?? ''),
    intervalWinter: String(fields.intervalWinter ?? ''),
    lastWateringDate: null,
    quantity: '1',
    isLeaf: false,
  };
}
