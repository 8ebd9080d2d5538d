import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createSearchIndex } from './plantSearch';
import { createSearchIndexCache } from './searchIndexCache';

const aloe = createPlantFixture({ name: 'Aloe vera', tags: ['Gift'] });
const lithops = createPlantFixture({ name: 'Lithops julii', accessionNumber: '2' });

async function createPreparedCache() {
  const cache = createSearchIndexCache();
  await cache.prepareIndex([aloe, lithops], {});
  return cache;
}

it('keeps the index when no searchable field has changed', async () => {
  const cache = await createPreparedCache();
  const index = cache.getIndex([aloe, lithops]);
  const wateredAloe = { ...aloe, tags: ['Gift'], lastWateringDate: '2027-07-10' };

  expect(cache.getIndex([wateredAloe, lithops])).toBe(index);
});

it.each([
  ['a new name', [{ ...aloe, name: 'Aloe ferox' }, lithops]],
  ['a new tag', [{ ...aloe, tags: ['Gift', 'Swap'] }, lithops]],
  ['a deletion', [lithops]],
  ['an addition', [aloe, lithops, createPlantFixture()]],
])('returns the same as a new index after %s', async (_description, plants) => {
  const cache = await createPreparedCache();

  expect(cache.getIndex(plants)).toEqual(createSearchIndex(plants));
});

it('counts only the plants that it has never parsed', async () => {
  const cache = await createPreparedCache();

  expect(cache.countUnparsedPlants([aloe, createPlantFixture()])).toBe(1);
});
