import { BASIC_CARE_TYPES } from '../../src/constants/careTypes';
import { PLANT_SOURCES, PLANT_STATUSES } from '../../src/constants/plants';
import { PRO_PRODUCT_ID } from '../../src/constants/products';
import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { insertCareLogs } from '../../src/utils/database/queries/careLogQueries';
import { replaceEntitlement } from '../../src/utils/database/queries/entitlementQueries';
import { insertPlants } from '../../src/utils/database/queries/plantQueries';
import { addCalendarDays, type CalendarDate } from '../../src/utils/domain/calendar/calendarDate';
import { EMPTY_CARE_LOG_DETAILS } from '../../src/utils/domain/care/careLog';
import type { CareLog, CareType } from '../../src/utils/domain/care/careLog';
import {
  createPlantFields,
  createPlantRecord,
  type PlantFields,
  type PlantRecord,
  type PlantStatus,
} from '../../src/utils/domain/plants/plant';
import { type ClockReading, readClock } from '../../src/utils/services/Clock';

interface GenerationOptions {
  plantCount: number;
  logsPerPlant: number;
  locations?: string[];
  firstAccessionNumber?: number;
}

const SPECIES_BY_GENUS = {
  Agave: 'parryi potatorum utahensis victoriae-reginae',
  Aloe: 'humilis juvenna polyphylla',
  Ariocarpus: 'fissuratus retusus',
  Conophytum: 'bilobum calculus minimum obcordellum pellucidum',
  Copiapoa: 'cinerea humilis hypogaea',
  Crassula: 'deceptor ovata perforata rupestris',
  Echeveria: 'agavoides chihuahuaensis colorata elegans laui lilacina pulidonis',
  Euphorbia: 'meloformis obesa',
  Gymnocalycium: 'baldianum mihanovichii saglionis spegazzinii',
  Haworthia: 'bayeri cooperi cymbiformis retusa truncata',
  Lithops: 'aucampiae dorotheae hookeri julii karasmontana salicola',
  Mammillaria: 'bocasana bombycina elongata herrerae luethyi plumosa',
};
const NAMES = Object.entries(SPECIES_BY_GENUS).flatMap(([genus, epithets]) =>
  epithets.split(' ').map((epithet) => `${genus} ${epithet}`),
);
const VARIETIES = [null, null, null, null, 'f. cristata', 'f. variegata', "'Compacta'"];
const STATUSES: PlantStatus[] = [
  ...Array<PlantStatus>(15).fill('growing'),
  ...PLANT_STATUSES.filter((status) => status !== 'sold'),
];
const LOG_TYPES: CareType[] = [...Array<CareType>(20).fill('watering'), ...BASIC_CARE_TYPES];

export function listShelfNames(shelfCount: number): string[] {
  return Array.from({ length: shelfCount }, (_, index) => `Shelf ${index + 1}`);
}

/** Returns a seeded Lehmer generator of integers below `limit`. */
function createRandomInteger(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

/** The same options give the same records, and a smaller `plantCount` gives a prefix of them. */
function generateCollection(
  {
    plantCount,
    logsPerPlant,
    locations = listShelfNames(14),
    firstAccessionNumber = 1,
  }: GenerationOptions,
  { now, today }: ClockReading,
  generateId: () => string,
): { plants: PlantRecord[]; careLogs: CareLog[] } {
  const getRandomInteger = createRandomInteger(20270109);
  const getRandomItem = <Item>(items: readonly Item[]): Item =>
    items[getRandomInteger(items.length)] as Item;
  const datesByAge: CalendarDate[] = [];
  const getPastDate = (ageDays: number): CalendarDate =>
    (datesByAge[ageDays] ??= addCalendarDays(today, -ageDays));

  const careLogs: CareLog[] = [];
  const plants = Array.from({ length: plantCount }, (_, plantIndex) => {
    const plantId = generateId();
    const interval = 10 + getRandomInteger(25);
    const lastWateringAge = 1 + getRandomInteger(interval + 1);
    for (let logIndex = 0; logIndex < logsPerPlant; logIndex += 1) {
      careLogs.push({
        ...EMPTY_CARE_LOG_DETAILS,
        id: generateId(),
        plantId,
        type: logIndex === 0 ? 'watering' : getRandomItem(LOG_TYPES),
        date: getPastDate(lastWateringAge + logIndex * interval),
        note: null,
        createdAt: now,
      });
    }
    const fields: PlantFields = {
      ...createPlantFields(getRandomItem(NAMES), 'EUR'),
      variety: getRandomItem(VARIETIES),
      source: getRandomItem(PLANT_SOURCES),
      status: getRandomItem(STATUSES),
      priceAmount: 200 + 50 * getRandomInteger(60),
      // The status date must not precede the purchase.
      purchaseDate: getPastDate(Math.max(lastWateringAge, getRandomInteger(3650))),
      location: getRandomItem(locations),
      accessionNumber: String(firstAccessionNumber + plantIndex),
      fieldNumber: getRandomInteger(3) === 0 ? `SB ${getRandomInteger(2000)}` : null,
      intervalSpring: interval,
      intervalSummer: interval,
      intervalAutumn: interval,
      intervalWinter: interval,
      nextWateringDate: addCalendarDays(today, interval - lastWateringAge),
      reminderEnabled: getRandomInteger(4) === 0,
      statusChangedDate: getPastDate(lastWateringAge),
    };
    return createPlantRecord(plantId, fields, now);
  });
  return { plants, careLogs };
}

/** Unlocks the collection, adds generated plants with their logs, and returns the plants. */
export function insertGeneratedCollection(
  { database, clock, generateId }: CommandContext,
  options: GenerationOptions,
): Promise<PlantRecord[]> {
  const { plants, careLogs } = generateCollection(options, readClock(clock), generateId);
  return database.runTransaction(async (session) => {
    await replaceEntitlement(session, {
      proUnlocked: true,
      productId: PRO_PRODUCT_ID,
      lastVerifiedAt: null,
    });
    await insertPlants(session, plants);
    await insertCareLogs(session, careLogs);
    return plants;
  });
}
