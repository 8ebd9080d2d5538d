import { selectPlants } from '../../src/utils/database/queries/plantQueries';
import { type CollectionSeed, seedCollection } from '../fixtures/recordFixtures';
import { createTestContext } from './createTestContext';

/** Returns a command context whose collection holds `seed`. */
export async function createSeededContext(seed: CollectionSeed) {
  const context = await createTestContext();
  await seedCollection(context.database, seed);
  return { ...context, readPlants: () => context.database.runRead(selectPlants) };
}
