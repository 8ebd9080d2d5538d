import {
  createPlantFixture,
  createPlantFixtures,
  createSeedBatchFixture,
  createWishlistItemFixture,
} from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { selectWishes } from '../../database/queries/wishlistQueries';
import { createPlantFields } from '../../domain/plants/plant';
import { addPlants } from '../plants/addPlants';
import { editPlants } from '../plants/editPlants';
import { undoChange } from '../undoChange';
import { removeWish, restoreWishes, saveWish } from './editWishlist';

const wish = createWishlistItemFixture({ name: 'Parodia magnifica', variety: null, note: 'Large' });
const input = { fields: createPlantFields('Parodia magnifica', 'EUR'), lastWateringDate: null };

async function createWishContext(seed = {}) {
  const context = await createSeededContext({ wishlistItems: [wish], ...seed });
  return { ...context, readWishes: () => context.database.runRead(selectWishes) };
}

it('restores a removed wish unchanged', async () => {
  const context = await createWishContext();

  await restoreWishes(context, await removeWish(context, wish.id));

  expect(await context.readWishes()).toEqual([wish]);
});

it('refuses to edit a wish that no longer exists', async () => {
  const context = await createWishContext();

  await expect(saveWish(context, { wishId: 'deleted', fields: wish })).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});

it('keeps the wish when the free limit refuses the plant', async () => {
  const context = await createWishContext({ plants: createPlantFixtures(10) });

  await expect(addPlants(context, input)).rejects.toMatchObject({ code: 'plantLimit' });

  expect(await context.readWishes()).toEqual([wish]);
});

it('keeps the wish when a dead plant of its name is recorded', async () => {
  const context = await createWishContext();

  await addPlants(context, { ...input, fields: { ...input.fields, status: 'dead' } });

  expect(await context.readWishes()).toEqual([wish]);
});

it('keeps the wish when an owned plant of its name is propagated', async () => {
  const context = await createWishContext({ plants: [createPlantFixture({ id: 'parent' })] });
  const origin = { type: 'propagation', parentPlantId: 'parent', isLeaf: false };

  await addPlants(context, { ...input, origin });

  expect(await context.readWishes()).toEqual([wish]);
});

it('restores the wish that Pot up removed when that is undone', async () => {
  const context = await createWishContext({
    seedBatches: [createSeedBatchFixture({ id: 'batch' })],
  });
  const origin = { type: 'potting', seedBatchId: 'batch' };
  const record = await addPlants(context, { ...input, origin });
  expect(await context.readWishes()).toEqual([]);

  await undoChange(context, record);

  expect(await context.readWishes()).toEqual([wish]);
});

it('removes the bought wish when the plant is saved under another name', async () => {
  const context = await createWishContext();
  const fields = { ...input.fields, name: 'Balloon cactus' };

  await addPlants(context, { ...input, fields, boughtWishId: wish.id });

  expect(await context.readWishes()).toEqual([]);
});

describe('renaming a plant to the wished name', () => {
  async function renamePlant(fields) {
    const plant = createPlantFixture({ variety: null, ...fields });
    const context = await createWishContext({ plants: [plant] });
    const result = await editPlants(context, { plantIds: [plant.id], edit: { name: wish.name } });
    return { removedWishes: result.removedWishes, storedWishes: await context.readWishes() };
  }

  it('removes the wish', async () => {
    expect(await renamePlant({ name: 'Parodia magnifca' })).toEqual({
      removedWishes: [wish],
      storedWishes: [],
    });
  });

  it.each([
    ['already had a synonym of that name', { name: 'Notocactus magnificus' }],
    ['is dead', { name: 'Unknown cactus', status: 'dead' }],
  ])('keeps the wish when the plant %s', async (_description, fields) => {
    expect(await renamePlant(fields)).toEqual({ removedWishes: [], storedWishes: [wish] });
  });
});
