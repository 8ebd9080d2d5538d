import {
  createCareLogFixture,
  createPlantFixture,
  createPlantFixtures,
  createSeedBatchFixture,
} from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { isParentPlant, selectLineage } from './lineageQueries';

/** The plant `a` is the seed parent of a batch with 300 seedlings. */
async function readLineage(plantId, pollenParentId) {
  const { database } = await createSeededContext({
    isUnlocked: true,
    seedBatches: [createSeedBatchFixture({ id: 'batch', seedParentId: 'a', pollenParentId })],
    plants: [
      ...['a', 'b'].map((id) => createPlantFixture({ id })),
      ...createPlantFixtures(300, { seedBatchId: 'batch' }),
    ],
  });
  return database.runRead((session) => selectLineage(session, plantId));
}

it.each(['a', 'b'])('lists every seedling as offspring of the parent %s', async (plantId) => {
  expect((await readLineage(plantId, 'b')).offspring).toHaveLength(300);
});

it('lists the batch of a selfed plant once', async () => {
  expect((await readLineage('a', 'a')).seedBatches).toHaveLength(1);
});

it('lists no offspring for an unrelated plant', async () => {
  expect((await readLineage('b', null)).offspring).toEqual([]);
});

describe('isParentPlant', () => {
  const [plant, otherPlant] = createPlantFixtures(2);
  const pollination = { type: 'pollination', pollenPlantId: plant.id };

  async function readIsParent(records) {
    const { database } = await createSeededContext({ plants: [plant, otherPlant], ...records });
    return database.runRead((session) => isParentPlant(session, plant.id));
  }

  it.each([
    ['an offset', { plants: [plant, { ...otherPlant, parentPlantId: plant.id }] }],
    ['a seed batch', { seedBatches: [createSeedBatchFixture({ pollenParentId: plant.id })] }],
    ['a pollination', { careLogs: [createCareLogFixture(otherPlant, pollination)] }],
  ])('is true for the parent of %s', async (_, records) => {
    expect(await readIsParent(records)).toBe(true);
  });

  it('is false for a plant that only its own log names', async () => {
    const careLogs = [createCareLogFixture(plant, pollination)];

    expect(await readIsParent({ careLogs })).toBe(false);
  });
});
