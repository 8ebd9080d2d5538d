import fc from 'fast-check';
import { createCareLogFixture, createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { addCalendarDays } from '../calendar/calendarDate';
import { createCareLogSections, isWateringRun } from './careLogSections';

const plant = createPlantFixture();
const WATERING = {};
const WATERING_WITH_NOTE = { note: 'Rainwater' };
const REPOTTING = { type: 'repotting' };

/** Returns weekly logs, the latest first. */
function createLogs(fieldsList, latestDate = '2027-07-10') {
  return fieldsList.map((fields, index) =>
    createCareLogFixture(plant, { date: addCalendarDays(latestDate, -7 * index), ...fields }),
  );
}

function listEntryLogs(entry) {
  return isWateringRun(entry) ? entry.careLogs : [entry];
}

function listEntrySizes(careLogs) {
  return createCareLogSections(careLogs).map(({ entries }) =>
    entries.map((entry) => listEntryLogs(entry).length),
  );
}

it.each([
  ['collapses three waterings', [REPOTTING, WATERING, WATERING, WATERING], [1, 3]],
  ['does not collapse two waterings', [REPOTTING, WATERING, WATERING], [1, 1, 1]],
  ['does not collapse the newest log', [WATERING, WATERING, WATERING, WATERING], [1, 3]],
  ['ends a run at a note', [REPOTTING, WATERING, WATERING_WITH_NOTE, WATERING], [1, 1, 1, 1]],
])('%s', (_, fieldsList, expectedSizes) => {
  expect(listEntrySizes(createLogs(fieldsList))).toEqual([expectedSizes]);
});

it('ends a run at a year boundary', () => {
  expect(listEntrySizes(createLogs(Array(7).fill(WATERING), '2027-01-22'))).toEqual([[1, 3], [3]]);
});

it('keeps every log once and in order', () => {
  const fieldsArbitrary = fc.constantFrom(WATERING, WATERING, WATERING_WITH_NOTE, REPOTTING);
  fc.assert(
    fc.property(fc.array(fieldsArbitrary, { size: 'medium' }), (fieldsList) => {
      const careLogs = createLogs(fieldsList);

      const sections = createCareLogSections(careLogs);

      expect(sections.flatMap(({ entries }) => entries.flatMap(listEntryLogs))).toEqual(careLogs);
    }),
  );
});
