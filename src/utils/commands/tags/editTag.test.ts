import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { selectSettings } from '../../database/queries/settingsQueries';
import { undoChange } from '../undoChange';
import { removeTag, renameTag } from './editTag';

const plants = [
  { tags: ['Sale', 'Swap'] },
  { tags: ['SALE'], status: 'dead' },
  { tags: ['Swap'] },
].map((overrides) => createPlantFixture(overrides));

async function createContext(tagFilter = 'sale') {
  const context = await createSeededContext({ plants, settings: { tagFilter } });
  return {
    ...context,
    readTagLists: async () => (await context.readPlants()).map(({ tags }) => tags),
    readFilter: async () => (await context.database.runRead(selectSettings)).tagFilter,
  };
}

describe('renameTag', () => {
  it.each([
    ['replaces every spelling', ' For  sale ', [['For sale', 'Swap'], ['For sale'], ['Swap']]],
    ['merges under the spelling of the other tag', 'swap', [['Swap'], ['Swap'], ['Swap']]],
    ['applies a change of letter case', 'sale', [['sale', 'Swap'], ['sale'], ['Swap']]],
  ])('%s', async (_description, newName, expectedTagLists) => {
    const context = await createContext();

    await renameTag(context, { tag: 'Sale', newName });

    expect(await context.readTagLists()).toEqual(expectedTagLists);
  });

  it.each([
    ['sale', 'Market'],
    ['Swap', 'Swap'],
    [null, null],
  ])('updates the tag filter %p to %p', async (tagFilter, expectedFilter) => {
    const context = await createContext(tagFilter);

    await renameTag(context, { tag: 'Sale', newName: 'Market' });

    expect(await context.readFilter()).toBe(expectedFilter);
  });

  it('rejects a name that would read as two tags', async () => {
    const result = renameTag(await createContext(), { tag: 'Sale', newName: 'a, b' });

    await expect(result).rejects.toThrow('tagHasSeparator');
  });
});

describe('removeTag', () => {
  it('removes every spelling, from former plants too', async () => {
    const context = await createContext();

    await removeTag(context, 'Sale');

    expect(await context.readTagLists()).toEqual([['Swap'], [], ['Swap']]);
  });

  it('clears a filter on the tag', async () => {
    const context = await createContext();

    await removeTag(context, 'Sale');

    expect(await context.readFilter()).toBeNull();
  });
});

it.each([
  ['merge', (context) => renameTag(context, { tag: 'Sale', newName: 'Swap' })],
  ['removal', (context) => removeTag(context, 'Sale')],
])('restores the plants and the filter when a %s is undone', async (_description, runCommand) => {
  const context = await createContext();

  await undoChange(context, await runCommand(context));

  expect(await context.readPlants()).toEqual(plants);
  expect(await context.readFilter()).toBe('sale');
});
