import fc from 'fast-check';

import {
  describeCollection,
  exportToBytes,
  importFromBytes,
  readSnapshot,
} from '../../../../test/fixtures/archiveFixtures';
import { arbitraryCollection } from '../../../../test/fixtures/collectionArbitraries';
import {
  createCareLogFixture,
  createPlantFixture,
  createPlantFixtures,
  createSeedBatchFixture,
  createWishlistItemFixture,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { createArchive } from '../../../../test/fixtures/zipFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { FREE_PLANT_LIMIT } from '../../../constants/limits';
import { deletePlant } from '../plants/deletePlant';

const ONLY_NEW = { mode: 'onlyNew' };

const mother = createPlantFixture({ name: 'Mother' });
const father = createPlantFixture({ name: 'Father' });
const batch = createSeedBatchFixture({ seedParentId: mother.id, pollenParentId: father.id });
const seedling = createPlantFixture({ name: 'Seedling', seedBatchId: batch.id });
const pollination = createCareLogFixture(mother, { type: 'pollination', pollenPlantId: father.id });
const CROSS = { plants: [mother, father, seedling], careLogs: [pollination], seedBatches: [batch] };

async function exportSeed(seed) {
  return exportToBytes(await createSeededContext(seed));
}

function createContextWithCapacity(remainingCapacity) {
  return createSeededContext({ plants: createPlantFixtures(FREE_PLANT_LIMIT - remainingCapacity) });
}

it('gives the same collection whether or not the free limit splits the import', async () => {
  await fc.assert(
    fc.asyncProperty(
      arbitraryCollection,
      fc.nat(3),
      async ({ photos, ...seed }, remainingCapacity) => {
        const archive = await exportSeed(seed);
        const plants = createPlantFixtures(FREE_PLANT_LIMIT - remainingCapacity);
        const [split, whole] = [
          await createSeededContext({ plants }),
          await createSeededContext({ plants, isUnlocked: true }),
        ];
        await importFromBytes(whole, archive);

        await importFromBytes(split, archive);
        await seedCollection(split.database, { isUnlocked: true });
        await importFromBytes(split, archive, ONLY_NEW);

        expect(await describeCollection(split)).toEqual(await describeCollection(whole));
      },
    ),
    { numRuns: 25 },
  );
});

it('links the copies of "Add all" to each other', async () => {
  const context = await createSeededContext(CROSS);

  await importFromBytes(context, await exportSeed(CROSS));

  expect(await describeCollection(context)).toMatchObject({
    plants: [{}, {}, { seedBatchIndex: 0 }, {}, {}, { seedBatchIndex: 1 }],
    careLogs: [{ pollenPlantIndex: 1 }, { pollenPlantIndex: 4 }],
    seedBatches: [
      { seedParentIndex: 0, pollenParentIndex: 1 },
      { seedParentIndex: 3, pollenParentIndex: 4 },
    ],
  });
});

describe('"Add only new"', () => {
  it('links new records to a present pollen parent', async () => {
    const context = await createSeededContext({ plants: [{ ...father, id: 'restored' }] });

    await importFromBytes(context, await exportSeed(CROSS), ONLY_NEW);

    expect(await readSnapshot(context)).toMatchObject({
      careLogs: [{ pollenPlantId: 'restored' }],
      seedBatches: [{ pollenParentId: 'restored' }],
    });
  });

  it('links a new seedling to its present batch', async () => {
    const context = await createSeededContext({
      plants: [mother, father],
      seedBatches: [{ ...batch, id: 'restored' }],
    });

    const { plants } = await importFromBytes(context, await exportSeed(CROSS), ONLY_NEW);

    expect(plants).toMatchObject([{ name: 'Seedling', seedBatchId: 'restored' }]);
  });

  it('links a present seedling to its new batch', async () => {
    const context = await createSeededContext({ plants: [{ ...seedling, seedBatchId: null }] });

    await importFromBytes(context, await exportSeed(CROSS), ONLY_NEW);

    expect((await describeCollection(context)).plants[0].seedBatchIndex).toBe(0);
  });

  it('counts the links that come back with a deleted pollen parent', async () => {
    const context = await createSeededContext(CROSS);
    await deletePlant(context, father.id);

    const result = await importFromBytes(context, await exportSeed(CROSS), ONLY_NEW);

    expect(result.restoredBreedingLinkCount).toBe(2);
  });

  it('keeps the pollen parents that the user has since chosen', async () => {
    const context = await createSeededContext({
      plants: [mother],
      careLogs: [{ ...pollination, pollenPlantId: mother.id }],
      seedBatches: [{ ...batch, pollenParentId: mother.id }],
    });

    await importFromBytes(context, await exportSeed(CROSS), ONLY_NEW);

    expect(await readSnapshot(context)).toMatchObject({
      careLogs: [{ pollenPlantId: mother.id }],
      seedBatches: [{ pollenParentId: mother.id }],
    });
  });

  it('recognises seed batches that were typed into the file', async () => {
    const context = await createSeededContext({});
    const archive = createArchive({ 'seed_batches.csv': 'id,name\n1,Lithops\n2,Lithops' });
    await importFromBytes(context, archive);

    await importFromBytes(context, archive, ONLY_NEW);

    expect((await readSnapshot(context)).seedBatches).toHaveLength(2);
  });
});

describe('over the free limit', () => {
  it('counts the links to a skipped pollen parent', async () => {
    const result = await importFromBytes(
      await createContextWithCapacity(1),
      await exportSeed(CROSS),
    );

    expect(result.missingBreedingLinkCount).toBe(2);
  });

  it('still adds seed batches and wishes', async () => {
    const archive = await exportSeed({ ...CROSS, wishlistItems: [createWishlistItemFixture()] });

    const { addedCounts } = await importFromBytes(await createContextWithCapacity(0), archive);

    expect(addedCounts).toMatchObject({ plants: 0, seedBatches: 1, wishlistItems: 1 });
  });
});

describe('a wish', () => {
  it.each(['all', 'onlyNew'])('is not repeated in mode %s', async (mode) => {
    const context = await createSeededContext({
      wishlistItems: [createWishlistItemFixture({ name: 'aloe vera' })],
    });
    const archive = await exportSeed({
      wishlistItems: [createWishlistItemFixture({ name: 'Aloe vera' })],
    });

    expect(await importFromBytes(context, archive, { mode })).toMatchObject({
      addedCounts: { wishlistItems: 0 },
      skippedRecords: [{ reason: 'wishAlreadyPresent', rowNumber: 2, value: 'Aloe vera' }],
    });
  });

  it('is not repeated after it was renamed', async () => {
    const wish = createWishlistItemFixture();
    const context = await createSeededContext({ wishlistItems: [{ ...wish, name: 'Renamed' }] });

    await importFromBytes(context, await exportSeed({ wishlistItems: [wish] }));

    expect((await readSnapshot(context)).wishlistItems).toMatchObject([{ name: 'Renamed' }]);
  });
});
