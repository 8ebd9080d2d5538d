import fc from 'fast-check';
import {
  createPlantFixture,
  createPlantFixtures,
  seedCollection,
} from '../../../test/fixtures/recordFixtures';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { insertPlants, selectPlants } from './queries/plantQueries';

it('commits a transaction that overlaps a failing one', async () => {
  const { database } = await createTestContext();
  const [rejectedPlant, expectedPlant] = createPlantFixtures(2);

  await Promise.allSettled([
    database.runTransaction(async (session) => {
      await insertPlants(session, [rejectedPlant]);
      throw new Error('Injected failure');
    }),
    database.runTransaction((session) => insertPlants(session, [expectedPlant])),
  ]);

  expect(await database.runRead(selectPlants)).toEqual([expectedPlant]);
});

it('stores any text unchanged', async () => {
  const { database } = await createTestContext();
  const texts = [
    "'); DROP TABLE plants; --",
    '007',
    'null',
    '["a"]',
    '1e3',
    ...fc.sample(fc.string({ unit: 'grapheme' }), 200),
  ];
  const plants = texts.map((notes) => createPlantFixture({ notes }));

  await seedCollection(database, { plants, isUnlocked: true });

  expect(await database.runRead(selectPlants)).toEqual(plants);
});
