import type {
  NEXT_WATERING_SOURCES,
  PLANT_SOURCES,
  PLANT_STATUSES,
} from '../../../constants/plants';
import type { CalendarDate, Timestamp } from '../calendar/calendarDate';

export type PlantStatus = (typeof PLANT_STATUSES)[number];
export type PlantSource = (typeof PLANT_SOURCES)[number];
type NextWateringSource = (typeof NEXT_WATERING_SOURCES)[number];

/** Days between waterings. `null` means no watering in that season. */
export interface WateringIntervals {
  intervalSpring: number | null;
  intervalSummer: number | null;
  intervalAutumn: number | null;
  intervalWinter: number | null;
}

/** The fields that a user enters or imports. */
export interface PlantFields extends WateringIntervals {
  name: string;
  variety: string | null;
  source: PlantSource | null;
  /** An integer count of hundredths of `currency`. */
  priceAmount: number | null;
  /** ISO 4217 code. */
  currency: string;
  purchaseDate: CalendarDate | null;
  location: string | null;
  status: PlantStatus;
  notes: string | null;
  nextWateringDate: CalendarDate | null;
  nextWateringSource: NextWateringSource;
  reminderEnabled: boolean;
  accessionNumber: string | null;
  fieldNumber: string | null;
  locality: string | null;
  seller: string | null;
  /** The date on which the plant died, was given away or was sold. */
  statusChangedDate: CalendarDate | null;
  /** For a sold plant, its buyer. */
  statusReason: string | null;
  /** An integer count of hundredths of `saleCurrency`. */
  salePriceAmount: number | null;
  /** ISO 4217 code. `null` exactly when `salePriceAmount` is. */
  saleCurrency: string | null;
  tags: string[];
}

/** A row of the `plants` table. */
export interface PlantRecord extends PlantFields {
  id: string;
  /** The first id that the plant had. Unlike `id`, it survives export and import. */
  originalPlantId: string;
  parentPlantId: string | null;
  seedBatchId: string | null;
  coverPhotoId: string | null;
  /** `location` before the last move: empty if there was none, `null` if the plant never moved. */
  previousLocation: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** A plant as queries return it: its row, and values derived from its logs and photos. */
export interface Plant extends PlantRecord {
  lastWateringDate: CalendarDate | null;
  coverFileName: string | null;
}

/** False for a plant that died, was given away or was sold. */
export function isActiveStatus(status: PlantStatus): boolean {
  return status !== 'dead' && status !== 'given_away' && status !== 'sold';
}

export function filterActivePlants<Fields extends Pick<PlantFields, 'status'>>(
  plants: Fields[],
): Fields[] {
  return plants.filter(({ status }) => isActiveStatus(status));
}

/** Otherwise keeps the order of `plants`. */
export function listActivePlantsFirst(plants: Plant[]): Plant[] {
  return filterActivePlants(plants).concat(plants.filter(({ status }) => !isActiveStatus(status)));
}

export function getFullName({ name, variety }: Pick<PlantFields, 'name' | 'variety'>): string {
  return variety ? `${name} ${variety}` : name;
}

export function getIntervals(plant: WateringIntervals): WateringIntervals {
  const { intervalSpring, intervalSummer, intervalAutumn, intervalWinter } = plant;
  return { intervalSpring, intervalSummer, intervalAutumn, intervalWinter };
}

/** Returns the fields of a plant about which nothing but `name` and `currency` is known. */
export function createPlantFields(name: string, currency: string): PlantFields {
  return {
    name,
    variety: null,
    source: null,
    priceAmount: null,
    currency,
    purchaseDate: null,
    location: null,
    status: 'growing',
    notes: null,
    intervalSpring: null,
    intervalSummer: null,
    intervalAutumn: null,
    intervalWinter: null,
    nextWateringDate: null,
    nextWateringSource: 'auto',
    reminderEnabled: false,
    accessionNumber: null,
    fieldNumber: null,
    locality: null,
    seller: null,
    statusChangedDate: null,
    statusReason: null,
    salePriceAmount: null,
    saleCurrency: null,
    tags: [],
  };
}

export function createPlantRecord(id: string, fields: PlantFields, now: Timestamp): PlantRecord {
  return {
    id,
    originalPlantId: id,
    parentPlantId: null,
    seedBatchId: null,
    coverPhotoId: null,
    previousLocation: null,
    createdAt: now,
    updatedAt: now,
    // Last, because adding properties to a copy of a large object is many times slower.
    ...applyStatusRules(fields),
  };
}

/** Clears the fields that do not apply to the plant's status. */
export function applyStatusRules<Fields extends PlantFields>(plant: Fields): Fields {
  const salePriceAmount = plant.status === 'sold' ? plant.salePriceAmount : null;
  const saleCurrency = salePriceAmount === null ? null : (plant.saleCurrency ?? plant.currency);
  return isActiveStatus(plant.status)
    ? { ...plant, salePriceAmount, saleCurrency, statusChangedDate: null, statusReason: null }
    : {
        ...plant,
        salePriceAmount,
        saleCurrency,
        nextWateringDate: null,
        nextWateringSource: 'auto',
      };
}
