import { createPlantFixtures } from '../../../../test/fixtures/recordFixtures';
import { summarizeMonth } from './daySummary';

function listPeakDates(dueCountsByDate) {
  const duePlantsByDate = new Map(
    Object.entries(dueCountsByDate).map(([date, dueCount]) => [
      date,
      createPlantFixtures(dueCount),
    ]),
  );
  const summaries = summarizeMonth('2028-02', { duePlantsByDate, followUpsByDate: new Map() }, {});
  return [...summaries.keys()].filter((date) => summaries.get(date).isPeak);
}

it('marks a day with more due plants than the average of its month as a peak', () => {
  expect(listPeakDates({ '2028-02-01': 10, '2028-02-29': 30, '2028-03-01': 90 })).toEqual([
    '2028-02-29',
  ]);
});

it('marks no peak below six due plants', () => {
  expect(listPeakDates({ '2028-02-01': 1, '2028-02-29': 5 })).toEqual([]);
});
