import { createSeedBatchFixture } from '../../../../test/fixtures/recordFixtures';
import { createBatchSearch, groupBatchesByStage } from './seedBatchList';

it('lists the stages in order, and in each the batch that entered it last first', () => {
  const [older, newer, stored] = ['2027-01-01', '2027-02-01', null].map((sowingDate) =>
    createSeedBatchFixture({ sowingDate }),
  );

  expect(groupBatchesByStage([older, newer, stored])).toEqual([
    { stage: 'stored', batches: [stored] },
    { stage: 'sown', batches: [newer, older] },
  ]);
});

it.each([
  'puli',
  'pulidonis x elegans',
  'E. elegans',
  'sb264',
  'SB 264',
  'borse',
  'tent',
  'pumice',
  '2026',
])('finds a batch by %j', (query) => {
  const batch = createSeedBatchFixture({
    name: 'Echeveria pulidonis × elegans',
    fieldNumber: 'SB 264',
    seller: 'Börse',
    location: 'Grow tent',
    notes: 'On pumice',
    sowingDate: '2026-03-06',
  });

  expect(createBatchSearch([createSeedBatchFixture(), batch])(query)).toEqual([batch]);
});
