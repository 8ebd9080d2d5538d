import {
  createCareLogFixture,
  createFollowUpFixture,
  createPlantFixture,
} from '../../../../test/fixtures/recordFixtures';
import { groupFollowUpsByDate } from '../followUps/followUpGroups';
import { expandGroups, groupDayEntries, listDayEntries } from './dayEntries';

const TODAY = '2027-07-10';
const plant = createPlantFixture();

function createEntries({ logTypes = [], duePlants = [], followUpCount = 0 }) {
  const followUps = Array.from({ length: followUpCount }, (_, index) =>
    createFollowUpFixture(plant, { dueDate: TODAY, note: `Note ${index}` }),
  );
  const plannedCare = {
    duePlantsByDate: new Map([[TODAY, duePlants]]),
    followUpsByDate: groupFollowUpsByDate(followUps, TODAY),
  };
  const careLogs = logTypes.map((type) => createCareLogFixture(plant, { type }));
  return listDayEntries(TODAY, plannedCare, careLogs, new Map([[plant.id, plant]]));
}

function describeRows(rows) {
  return rows.map(({ rowType, kind }) => `${rowType}: ${kind}`);
}

const SIX_LOG_TYPES = [
  'fertilizing',
  'watering',
  'repotting',
  'watering',
  'fertilizing',
  'watering',
];

it('lists the most overdue plant first', () => {
  const duePlants = [TODAY, '2027-07-01'].map((nextWateringDate) =>
    createPlantFixture({ nextWateringDate }),
  );

  expect(createEntries({ duePlants })[0].plant).toBe(duePlants[1]);
});

it('does not group five entries', () => {
  const entries = createEntries({ logTypes: Array(5).fill('watering') });

  expect(groupDayEntries(entries)).toEqual(entries);
});

it('returns one row per kind for six entries', () => {
  const rows = groupDayEntries(createEntries({ logTypes: SIX_LOG_TYPES }));

  expect(describeRows(rows)).toEqual([
    'group: watering',
    'single: repotting',
    'group: fertilizing',
  ]);
});

it('keeps five follow-ups ungrouped, above the groups', () => {
  const rows = groupDayEntries(
    createEntries({ logTypes: ['watering', 'watering'], followUpCount: 5 }),
  );

  expect(describeRows(rows)).toEqual([...Array(5).fill('followUp: followUp'), 'group: watering']);
});

it('groups six follow-ups', () => {
  const rows = groupDayEntries(createEntries({ followUpCount: 6 }));

  expect(describeRows(rows)).toEqual(['group: followUp']);
});

it('expands only the groups of the given kinds', () => {
  const rows = groupDayEntries(createEntries({ logTypes: SIX_LOG_TYPES }));

  expect(describeRows(expandGroups(rows, ['watering', 'repotting']))).toEqual([
    'group: watering',
    ...Array(3).fill('plant: watering'),
    'single: repotting',
    'group: fertilizing',
  ]);
});
