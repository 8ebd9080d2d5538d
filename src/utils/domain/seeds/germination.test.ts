import { createSeedBatchFixture } from '../../../../test/fixtures/recordFixtures';
import {
  calculateGerminationPercentage,
  countDaysAfterSowing,
  getSeedStage,
  wasSown,
} from './germination';

it.each([
  [{}, 'stored'],
  [{ harvestDate: '2027-03-01' }, 'stored'],
  [{ sowingDate: '2027-03-06', germinatedCount: 0 }, 'sown'],
  [{ sowingDate: '2027-03-06', firstGerminationDate: '2027-03-15' }, 'germinating'],
  [{ firstGerminationDate: '2027-03-15' }, 'germinating'],
  [{ finishedDate: '2027-03-15' }, 'finished'],
])('derives from %j the stage %s', (fields, expectedStage) => {
  expect(getSeedStage(createSeedBatchFixture(fields))).toBe(expectedStage);
});

it.each([
  [{}, false],
  [{ sowingDate: '2027-03-06' }, true],
  [{ firstGerminationDate: '2027-03-15' }, true],
  [{ germinatedCount: 4 }, true],
])('derives from %j whether a finished batch was sown: %s', (fields, isExpected) => {
  const batch = createSeedBatchFixture({ seedCount: 30, finishedDate: '2027-04-01', ...fields });

  expect(wasSown({ ...batch, plantCount: 0 })).toBe(isExpected);
});

describe('calculateGerminationPercentage', () => {
  function calculatePercentage(germinatedCount, seedCount) {
    return calculateGerminationPercentage(createSeedBatchFixture({ germinatedCount, seedCount }));
  }

  it.each([
    [41, 60, 68],
    [0, 60, 0],
    [60, 60, 100],
    [999, 1000, 99],
    [1, 1000, 1],
  ])('gives %d seedlings from %d seeds %d percent', (germinatedCount, seedCount, expected) => {
    expect(calculatePercentage(germinatedCount, seedCount)).toBe(expected);
  });

  it.each([
    [41, null],
    [null, 60],
    [0, 0],
    [61, 60],
  ])('returns null for %s seedlings from %s seeds', (germinatedCount, seedCount) => {
    expect(calculatePercentage(germinatedCount, seedCount)).toBeNull();
  });
});

it.each([
  ['2027-03-06', '2027-03-15', 9],
  ['2027-03-06', '2027-03-06', 0],
  ['2028-02-25', '2028-03-01', 5],
  ['2027-03-06', '2027-03-05', null],
  ['2027-03-06', null, null],
  [null, '2027-03-15', null],
])('counts the days from a sowing on %s to %s as %s', (sowingDate, date, expectedCount) => {
  expect(countDaysAfterSowing(createSeedBatchFixture({ sowingDate }), date)).toBe(expectedCount);
});
