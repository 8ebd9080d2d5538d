import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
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

  expect(collectLineageIds(plants, 'plant')).toEqual(
    new Set(['grandparent', 'parent', 'sibling', 'plant', 'child']),
  );
});
