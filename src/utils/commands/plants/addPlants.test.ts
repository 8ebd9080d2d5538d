import {
  createFollowUpFixture,
  createPlantFixture,
  createPlantFixtures,
  createSeedBatchFixture,
} from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectPlants } from '../../database/queries/plantQueries';
import * as schema from '../../database/schema';
import { createPlantFields } from '../../domain/plants/plant';
import { undoChange } from '../undoChange';
import { addPlants } from './addPlants';

it.each(['name', 'notes'])(
  'stores a lone surrogate in %s as one replacement character',
  async (field) => {
    const context = await createTestContext();
    const prefix = '🌵'.repeat(79);
    const fields = { ...createPlantFields('Agave', 'EUR'), [field]: `${prefix}\ud83c` };

    await addPlants(context, { fields, lastWateringDate: null });

    const [plant] = await context.database.runRead(selectPlants);
    expect(plant[field]).toBe(`${prefix}\ufffd`);
  },
);

function readTables({ database }) {
  return database.runRead(async (session) => ({
    plants: await selectPlants(session),
    careLogs: await session.select().from(schema.careLogs),
    followUps: await session.select().from(schema.followUps),
    seedBatches: await session.select().from(schema.seedBatches),
  }));
}

function addOffspring(context, origin, quantity, lastWateringDate = null) {
  const fields = { ...createPlantFields('Agave', 'EUR'), accessionNumber: '7', intervalSummer: 5 };
  return addPlants(context, { fields, lastWateringDate, quantity, origin });
}

describe('Propagate', () => {
  const parent = createPlantFixture({ accessionNumber: '8' });
  const origin = { type: 'propagation', parentPlantId: parent.id, isLeaf: false };

  it('skips the accession numbers of existing and deleted plants', async () => {
    const settings = { deletedAccessionNumbers: ['10'] };
    const context = await createSeededContext({ plants: [parent], settings });

    await addOffspring(context, origin, 3);

    const [, ...children] = await context.readPlants();
    expect(children.map(({ accessionNumber }) => accessionNumber)).toEqual(['7', '9', '11']);
  });

  it.each([
    [false, 'propagation'],
    [true, 'leaf_propagation'],
  ])('with isLeaf %s, adds one %s log to the parent', async (isLeaf, type) => {
    const context = await createSeededContext({ plants: [parent] });

    await addOffspring(context, { ...origin, isLeaf }, 3);

    const { careLogs } = await readTables(context);
    expect(careLogs).toMatchObject([{ plantId: parent.id, type, date: '2027-07-10' }]);
  });

  it('gives each plant its first watering and the date after it', async () => {
    const context = await createSeededContext({ plants: [parent] });

    await addOffspring(context, origin, 2, '2027-07-09');

    const [, ...children] = await context.readPlants();
    const expectedDates = { lastWateringDate: '2027-07-09', nextWateringDate: '2027-07-14' };
    expect(children).toMatchObject([expectedDates, expectedDates]);
  });

  it('adds the largest quantity', async () => {
    const context = await createSeededContext({ plants: [parent], isUnlocked: true });

    await addOffspring(context, origin, 500);

    expect(await context.readPlants()).toHaveLength(501);
  });

  it.each([0, -1, 1.5, 501, 1e9, NaN])('rejects the quantity %d', async (quantity) => {
    const context = await createSeededContext({ plants: [parent], isUnlocked: true });

    await expect(addOffspring(context, origin, quantity)).rejects.toThrow('invalidQuantity');
  });

  it('changes nothing past the free limit', async () => {
    const context = await createSeededContext({ plants: [parent] });
    const expectedTables = await readTables(context);

    await expect(addOffspring(context, origin, 10)).rejects.toMatchObject({ code: 'plantLimit' });

    expect(await readTables(context)).toEqual(expectedTables);
  });

  it('is undone with its logs and the follow-up that it completed', async () => {
    const followUps = [createFollowUpFixture(parent, { type: 'propagation' })];
    const context = await createSeededContext({ plants: [parent], followUps });
    const expectedTables = await readTables(context);

    await undoChange(context, await addOffspring(context, origin, 3, '2027-07-09'));

    expect(await readTables(context)).toEqual(expectedTables);
  });
});

describe('Pot up', () => {
  const origin = { type: 'potting', seedBatchId: 'batch' };

  /** The batch already has two plants. */
  function createBatchContext(counts) {
    return createSeededContext({
      seedBatches: [createSeedBatchFixture({ id: 'batch', ...counts })],
      plants: createPlantFixtures(2, { seedBatchId: 'batch' }),
    });
  }

  it.each([
    [8, 8],
    [4, 5],
    [null, null],
  ])(
    'turns a germinatedCount of %s into %s when 5 are potted in all',
    async (germinatedCount, expectedCount) => {
      const context = await createBatchContext({ seedCount: 9, germinatedCount });

      await addOffspring(context, origin, 3);

      const { seedBatches } = await readTables(context);
      expect(seedBatches[0].germinatedCount).toBe(expectedCount);
    },
  );

  it('rejects more plants than seeds, counting those potted up earlier', async () => {
    const context = await createBatchContext({ seedCount: 4 });

    await expect(addOffspring(context, origin, 3)).rejects.toThrow('moreSeedlingsThanSeeds');
  });

  it('pots up every counted seedling of a batch that has more seedlings than seeds', async () => {
    const context = await createBatchContext({ seedCount: 1, germinatedCount: 5 });

    await addOffspring(context, origin, 3);

    expect(await context.readPlants()).toHaveLength(5);
  });

  it('changes nothing past the free limit', async () => {
    const context = await createBatchContext({ germinatedCount: 4 });
    const expectedTables = await readTables(context);

    await expect(addOffspring(context, origin, 9)).rejects.toMatchObject({ code: 'plantLimit' });

    expect(await readTables(context)).toEqual(expectedTables);
  });

  it('is undone with the germinatedCount that it raised', async () => {
    const context = await createBatchContext({ germinatedCount: 4 });
    const expectedTables = await readTables(context);

    await undoChange(context, await addOffspring(context, origin, 3));

    expect(await readTables(context)).toEqual(expectedTables);
  });

  it('rejects a batch that no longer exists', async () => {
    const context = await createTestContext();

    await expect(addOffspring(context, origin, 1)).rejects.toMatchObject({
      code: 'recordNotFound',
    });
  });
});
