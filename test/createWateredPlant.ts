import { selectCareLogs } from '../src/utils/database/careLogQueries';
import { requirePlant } from '../src/utils/database/plantQueries';
import { createTestContext } from './createTestContext';
import { createCareLogFixture, createPlantFixture, seedCollection } from './recordFixtures';

/** Stores a plant with a summer interval of 7 days, a manual date and watering logs. */
export async function createWateredPlant(
  overrides = {},
  wateringDates = ['2027-06-20', '2027-07-01'],
) {
  const context = await createTestContext();
  const plant = createPlantFixture({
    intervalSummer: 7,
    nextWateringDate: '2027-07-05',
    nextWateringSource: 'manual',
    ...overrides,
  });
  const careLogs = wateringDates.map((date) => createCareLogFixture(plant, { date }));
  await seedCollection(context.database, { plants: [plant], careLogs });
  return {
    context,
    plantIds: [plant.id],
    careLogs,
    readPlant: () => context.database.read((session) => requirePlant(session, plant.id)),
    readLogs: () => context.database.read((session) => selectCareLogs(session, plant.id)),
  };
}
