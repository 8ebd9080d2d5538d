import {
  createPlantFixture,
  createSeedBatchFixture,
} from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { selectSeedBatches } from '../../database/queries/seedBatchQueries';
import { createSeedBatchFields } from '../../domain/seeds/seedBatch';
import { renameLocation } from '../locations/renameLocation';
import { deletePlant } from '../plants/deletePlant';
import { undoChange } from '../undoChange';
import { addSeedBatch, deleteSeedBatch, editSeedBatch } from './editSeedBatches';

const batch = createSeedBatchFixture({ seedParentId: 'a', pollenParentId: 'b', location: 'Tent' });

async function createContext() {
  const plants = [
    createPlantFixture({ id: 'a', location: 'Balcony' }),
    createPlantFixture({ id: 'b' }),
    createPlantFixture({ id: 'seedling', seedBatchId: batch.id }),
  ];
  const context = await createSeededContext({ plants, seedBatches: [batch] });
  return { ...context, readBatches: () => context.database.runRead(selectSeedBatches) };
}

it('spells the location of a new batch as the plants there do', async () => {
  const context = await createContext();

  await addSeedBatch(context, { ...createSeedBatchFields('Aloe'), location: 'BALCONY' });

  expect((await context.readBatches())[0].location).toBe('Balcony');
});

it('saves a batch whose parent was deleted while its form was open', async () => {
  const context = await createContext();

  await addSeedBatch(context, { ...createSeedBatchFields('Aloe'), seedParentId: 'deleted' });

  expect((await context.readBatches())[0]).toMatchObject({ name: 'Aloe', seedParentId: null });
});

it('undoes an edit', async () => {
  const context = await createContext();
  const edit = { finishedDate: '2027-07-10' };

  await undoChange(context, await editSeedBatch(context, { seedBatchId: batch.id, edit }));

  expect(await context.readBatches()).toMatchObject([batch]);
});

it('rejects an edit to a deleted batch', async () => {
  const edit = editSeedBatch(await createContext(), { seedBatchId: 'deleted', edit: {} });

  await expect(edit).rejects.toMatchObject({ code: 'recordNotFound' });
});

it.each([
  ['a', { seedParentId: null, pollenParentId: 'b' }],
  ['b', { seedParentId: 'a', pollenParentId: null }],
])('keeps the batch when its parent %s is deleted', async (plantId, expectedLinks) => {
  const context = await createContext();

  await deletePlant(context, plantId);

  expect(await context.readBatches()).toMatchObject([{ ...expectedLinks, plantCount: 1 }]);
});

it('keeps the plants of a deleted batch', async () => {
  const context = await createContext();

  await deleteSeedBatch(context, batch.id);

  expect(await context.readPlants()).toMatchObject([
    { id: 'a' },
    { id: 'b' },
    { id: 'seedling', seedBatchId: null },
  ]);
});

it('renames the location of a batch', async () => {
  const context = await createContext();

  await renameLocation(context, { location: 'tent', newName: 'Grow tent' });

  expect(await context.readBatches()).toMatchObject([{ location: 'Grow tent' }]);
});

it('undoes the renaming of the location of a batch', async () => {
  const context = await createContext();

  await undoChange(context, await renameLocation(context, { location: 'Tent', newName: 'Shed' }));

  expect(await context.readBatches()).toMatchObject([{ location: 'Tent' }]);
});
