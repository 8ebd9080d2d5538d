import {
  createPlantFixture,
  createSeedBatchFixture,
} from '../../../../test/fixtures/recordFixtures';
import { collectLineageIds } from './lineage';

it('collects ancestors, siblings and descendants, and no unrelated plant', () => {
  const plants = [
    ['grandparent', null],
    ['parent', 'grandparent'],
    ['sibling', 'parent'],
    ['plant', 'parent'],
    ['child', 'plant'],
    ['unrelated', null],
  ].map(([id, parentPlantId]) => createPlantFixture({ id, parentPlantId }));

  expect(collectLineageIds(plants, [], 'plant')).toEqual(
    new Set(['grandparent', 'parent', 'sibling', 'plant', 'child']),
  );
});

it('connects a seedling to its batch, its siblings and both parents', () => {
  const batch = createSeedBatchFixture({ id: 'batch', seedParentId: 'a', pollenParentId: 'b' });
  const plants = ['seedling', 'sibling'].map((id) =>
    createPlantFixture({ id, seedBatchId: 'batch' }),
  );

  expect(collectLineageIds(plants, [batch], 'seedling')).toEqual(
    new Set(['seedling', 'sibling', 'batch', 'a', 'b']),
  );
});
