import { SEED_DATE_FIELDS } from '../../src/constants/seeds';
import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { updatePlant, updatePlants } from '../../src/utils/database/queries/plantQueries';
import { insertSeedBatches } from '../../src/utils/database/queries/seedBatchQueries';
import { addCalendarDays, type CalendarDate } from '../../src/utils/domain/calendar/calendarDate';
import { getGenusName } from '../../src/utils/domain/names/getGenusName';
import type { PlantRecord } from '../../src/utils/domain/plants/plant';
import { createCrossName } from '../../src/utils/domain/seeds/crossName';
import {
  createSeedBatchFields,
  createSeedBatchRecord,
  type SeedBatchFields,
} from '../../src/utils/domain/seeds/seedBatch';
import { readClock } from '../../src/utils/services/Clock';

type DemoSeedBatch = Partial<SeedBatchFields> & {
  name: string;
  /** The days since each date of `SEED_DATE_FIELDS`. */
  ageDays: (number | null)[];
  /** A demo plant that was potted up from the batch. */
  plantId?: string;
};

const DEMO_SEED_BATCHES: DemoSeedBatch[] = [
  {
    name: 'Lithops lesliei',
    fieldNumber: 'C 036',
    seller: 'Society seed list',
    seedCount: 20,
    germinatedCount: 7,
    ageDays: [null, 368, 362, 200],
    plantId: 'demo-5',
  },
  {
    name: 'Echeveria ‘Lola’ × Pachyphytum oviferum',
    seedParentId: 'demo-3',
    pollenParentId: 'demo-8',
    location: 'Tray 2',
    notes: 'Pumice and loam, covered',
    seedCount: 60,
    germinatedCount: 41,
    ageDays: [60, 52, 43],
  },
  {
    name: 'Astrophytum myriostigma',
    fieldNumber: 'SB 264',
    seller: 'Society seed list',
    location: 'Tray 2',
    seedCount: 25,
    ageDays: [null, 4],
  },
  { name: 'Agave utahensis', seller: 'Seed swap', seedCount: 30, ageDays: [] },
];

const PLANTS_PER_BATCH = 10;
/** The share of the generated plants that are seedlings of the first batch. */
const LARGE_BATCH_FRACTION = 0.06;
const LARGE_BATCH_GENUS = 'Echeveria';

function createDates(ageDays: (number | null)[], today: CalendarDate): Partial<SeedBatchFields> {
  return Object.fromEntries(
    ageDays.map((age, index) => [
      SEED_DATE_FIELDS[index],
      age === null ? null : addCalendarDays(today, -age),
    ]),
  );
}

export function insertDemoSeedBatches({ database, clock }: CommandContext): Promise<void> {
  const { now, today } = readClock(clock);
  return database.runTransaction(async (session) => {
    for (const [index, { ageDays, plantId, ...values }] of DEMO_SEED_BATCHES.entries()) {
      const seedBatchId = `demo-batch-${index + 1}`;
      const fields = {
        ...createSeedBatchFields(values.name),
        ...values,
        ...createDates(ageDays, today),
      };
      await insertSeedBatches(session, [createSeedBatchRecord(seedBatchId, fields, now)]);
      if (plantId) await updatePlant(session, { id: plantId, seedBatchId });
    }
  });
}

/** Every third batch is a cross within the genus of `plant`. The stages alternate. */
function generateFields(
  plant: PlantRecord,
  index: number,
  plants: PlantRecord[],
  today: CalendarDate,
): SeedBatchFields {
  const genus = getGenusName(plant.name);
  const pollenParent = plants.find(
    ({ name }) => getGenusName(name) === genus && name !== plant.name,
  );
  const cross = pollenParent &&
    index % 3 === 0 && {
      name: createCrossName(plant, pollenParent),
      seedParentId: plant.id,
      pollenParentId: pollenParent.id,
    };
  const dateCount = 1 + ((index + 2) % SEED_DATE_FIELDS.length);
  const sowingAge = 40 + 2 * index;
  const ageDays = [cross ? sowingAge + 20 : null, sowingAge, sowingAge - 5 - (index % 9), index];
  const seedCount = index === 0 ? 400 : 10 * (1 + (index % 7));
  return {
    ...createSeedBatchFields(plant.name),
    ...(cross || { fieldNumber: plant.fieldNumber, seller: 'Society seed list' }),
    ...createDates(ageDays.slice(0, dateCount), today),
    location: dateCount > 1 ? plant.location : null,
    notes: index === 0 ? 'Main sowing' : null,
    seedCount,
    germinatedCount: dateCount > 2 ? (seedCount * (9 - (index % 9))) / 10 : null,
  };
}

export function insertGeneratedSeedBatches(
  { database, clock, generateId }: CommandContext,
  plants: PlantRecord[],
): Promise<void> {
  const { now, today } = readClock(clock);
  const genusPlants = plants.filter(({ name }) => getGenusName(name) === LARGE_BATCH_GENUS);
  const batches = [...genusPlants.slice(0, 1), ...plants]
    .slice(0, Math.ceil(plants.length / PLANTS_PER_BATCH))
    .map((plant, index) =>
      createSeedBatchRecord(generateId(), generateFields(plant, index, plants, today), now),
    );
  const seedBatchId = batches[0]?.id ?? null;
  const seedlings = genusPlants.slice(-Math.ceil(plants.length * LARGE_BATCH_FRACTION));
  return database.runTransaction(async (session) => {
    await insertSeedBatches(session, batches);
    await updatePlants(
      session,
      seedlings.map(({ id }) => ({ id, seedBatchId })),
    );
  });
}
