import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { editPlants } from '../plants/editPlants';
import { undoChange } from '../undoChange';
import { changePlantTags } from './changePlantTags';

const plants = [['Übertopf', 'gift'], ['gift'], []].map((tags) => createPlantFixture({ tags }));
const plantIds = plants.map(({ id }) => id);

async function changeTags(input) {
  const context = await createSeededContext({ plants });
  const result = await changePlantTags(context, {
    plantIds,
    addedTags: [],
    removedTags: [],
    ...input,
  });
  return { context, result, tagLists: (await context.readPlants()).map(({ tags }) => tags) };
}

it('adds and removes tags, and keeps the others of each plant', async () => {
  const { tagLists } = await changeTags({ addedTags: ['for sale'], removedTags: ['GIFT'] });

  expect(tagLists).toEqual([['Übertopf', 'for sale'], ['for sale'], ['for sale']]);
});

it('adds a tag in the spelling of a plant outside the selection', async () => {
  const { tagLists } = await changeTags({ plantIds: [plantIds[2]], addedTags: ['übertopf'] });

  expect(tagLists[2]).toEqual(['Übertopf']);
});

it('counts the plants that already have the tag as skipped', async () => {
  const { result } = await changeTags({ addedTags: ['Gift'] });

  expect(result.skippedCounts).toEqual(new Map([['unchanged', 2]]));
});

it('stores JSON and SQL syntax as text', async () => {
  const addedTags = ['["a"]', `it's "\\`, '7', 'null'];

  const { tagLists } = await changeTags({ addedTags });

  expect(tagLists[2]).toEqual(addedTags);
});

it('restores every plant on undo', async () => {
  const { context, result } = await changeTags({ addedTags: ['new'], removedTags: ['Übertopf'] });

  await undoChange(context, result);

  expect(await context.readPlants()).toEqual(plants);
});

it('rejects a tag that is too long', async () => {
  await expect(changeTags({ addedTags: ['x'.repeat(41)] })).rejects.toThrow('tagTooLong');
});

it('rejects a selection whose plants no longer exist', async () => {
  await expect(changeTags({ plantIds: ['deleted'] })).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});

it('keeps the spelling in use when the plant form saves tags', async () => {
  const context = await createSeededContext({ plants });

  await editPlants(context, { plantIds: [plantIds[2]], edit: { tags: ['ÜBERTOPF'] } });

  expect((await context.readPlants())[2].tags).toEqual(['Übertopf']);
});
