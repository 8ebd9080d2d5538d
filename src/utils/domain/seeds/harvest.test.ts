import {
  createCareLogFixture,
  createPlantFixture,
  createSeedBatchFixture,
} from '../../../../test/fixtures/recordFixtures';
import { createHarvestFields, findHarvestedBatch } from './harvest';

const seedParent = createPlantFixture({ fieldNumber: 'C 036' });

it.each([
  ['C 036', 'C 036'],
  ['C 005', null],
  [null, null],
])('gives C 036 × %s the field number %s', (fieldNumber, expectedNumber) => {
  const fields = createHarvestFields(seedParent, createPlantFixture({ fieldNumber }), '2027-07-10');

  expect(fields.fieldNumber).toBe(expectedNumber);
});

describe('findHarvestedBatch', () => {
  const pollination = createCareLogFixture(seedParent, { date: '2026-05-01', pollenPlantId: 'b' });

  function createBatch(overrides) {
    const fields = { seedParentId: seedParent.id, pollenParentId: 'b', harvestDate: '2026-06-01' };
    return createSeedBatchFixture({ ...fields, ...overrides });
  }

  it('returns the first harvest of the cross after the pollination', () => {
    const batches = [createBatch({ harvestDate: '2026-07-01' }), createBatch({})];

    expect(findHarvestedBatch(batches, pollination)).toBe(batches[1]);
  });

  it.each([
    { harvestDate: '2026-04-30' },
    { harvestDate: '2027-06-01' },
    { harvestDate: null },
    { pollenParentId: null },
  ])('ignores a batch with %j', (overrides) => {
    expect(findHarvestedBatch([createBatch(overrides)], pollination)).toBeUndefined();
  });
});
