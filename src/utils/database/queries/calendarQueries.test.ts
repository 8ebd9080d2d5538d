import {
  createCareLogFixture,
  createPlantFixture,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectCareLogsOnDate } from './calendarQueries';

const DATE = '2027-07-01';
const plants = ['Étagère', 'étagère', null].map((location) => createPlantFixture({ location }));
const careLogs = [
  createCareLogFixture(plants[0], { date: DATE, type: 'watering', note: 'first' }),
  createCareLogFixture(plants[1], { date: DATE, type: 'repotting', note: 'second' }),
  createCareLogFixture(plants[2], { date: DATE, type: 'watering', note: 'third' }),
];

it.each([
  ['a type', { type: 'watering' }, ['first', 'third']],
  ['a plant', { plantId: plants[1].id }, ['second']],
  ['each spelling of a location', { locations: ['Étagère', 'étagère'] }, ['first', 'second']],
  ['the null location', { locations: [null] }, ['third']],
  ['a type within a location', { type: 'watering', locations: ['Étagère', 'étagère'] }, ['first']],
])("selects a day's logs by %s", async (_description, criteria, expectedNotes) => {
  const { database } = await createTestContext();
  await seedCollection(database, { plants, careLogs });

  const dayLogs = await database.runRead((session) =>
    selectCareLogsOnDate(session, DATE, criteria),
  );

  expect(dayLogs.map(({ note }) => note)).toEqual(expectedNotes);
});
