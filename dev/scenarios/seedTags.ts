import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { updatePlants } from '../../src/utils/database/queries/plantQueries';
import type { PlantRecord } from '../../src/utils/domain/plants/plant';

const DEMO_TAGS = [
  { id: 'demo-1', tags: ['Show plant'] },
  { id: 'demo-2', tags: ['Quarantine'] },
  { id: 'demo-3', tags: ['Show plant'] },
  { id: 'demo-4', tags: ['Show plant', 'Indoors in winter'] },
  { id: 'demo-6', tags: ['For sale', 'Indoors in winter'] },
  { id: 'demo-8', tags: ['Quarantine'] },
];

/** One plant in so many has the tag. */
const PLANT_INTERVALS_BY_TAG = {
  'Seed-grown': 5,
  'For sale': 11,
  'Indoors in winter': 13,
  'Needs repotting': 17,
  'Show plant': 29,
  Grafted: 37,
  Quarantine: 83,
};

/** Consecutive plants share an order, which gives 5,000 plants 200 further tags. */
const PLANTS_PER_ORDER = 5;
const PLANTS_BETWEEN_ORDERS = 25;

export function seedDemoTags({ database }: CommandContext): Promise<void> {
  return database.runTransaction((session) => updatePlants(session, DEMO_TAGS));
}

function generateTags(plantIndex: number): string[] {
  const tags = Object.entries(PLANT_INTERVALS_BY_TAG)
    .filter(([, interval]) => (plantIndex + 1) % interval === 0)
    .map(([tag]) => tag);
  const orderNumber = 1 + Math.floor(plantIndex / PLANTS_BETWEEN_ORDERS);
  const isInOrder = plantIndex % PLANTS_BETWEEN_ORDERS < PLANTS_PER_ORDER;
  return isInOrder ? [...tags, `Order ${orderNumber}`] : tags;
}

export function seedGeneratedTags(
  { database }: CommandContext,
  plants: PlantRecord[],
): Promise<void> {
  const patches = plants.map(({ id }, plantIndex) => ({ id, tags: generateTags(plantIndex) }));
  return database.runTransaction((session) => updatePlants(session, patches));
}
