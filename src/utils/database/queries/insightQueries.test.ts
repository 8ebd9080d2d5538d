import {
  createCareLogFixture,
  createPhotoFixture,
  createPlantFixture,
} from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { createTestContext, createTestServices } from '../../../../test/helpers/createTestContext';
import { interceptSql } from '../../../../test/helpers/interceptSql';
import { createPeriod } from '../../domain/insights/period';
import { selectFigureActivity, selectHistory } from './insightQueries';

const TODAY = '2027-07-10';
const agave = createPlantFixture({ id: 'agave' });
const lithops = createPlantFixture({ id: 'lithops' });
const plants = [agave, lithops];

function createLogs(plant, type, dates) {
  return dates.map((date) => createCareLogFixture(plant, { type, date }));
}

function createPhotos(plant, dates) {
  return dates.map((takenAt) => createPhotoFixture(plant, { takenAt }));
}

async function readHistory(year, seed) {
  const { database } = await createSeededContext({ plants, ...seed });
  return database.runRead((session) => selectHistory(session, createPeriod(year, TODAY)));
}

it('lists the years of logs and photos', async () => {
  const careLogs = createLogs(agave, 'watering', [
    '2019-12-31',
    '2020-01-01',
    '2020-06-01',
    '2026-01-01',
  ]);

  const { years } = await readHistory(2027, {
    careLogs,
    photos: createPhotos(agave, ['2023-05-01']),
  });

  expect(years.sort()).toEqual([2019, 2020, 2023, 2026]);
});

describe('care', () => {
  const careLogs = [
    ...createLogs(agave, 'watering', ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01']),
    ...createLogs(lithops, 'repotting', ['2026-01-31']),
  ];

  it.each([
    [2026, 1],
    [null, 2],
  ])('of the year %s has %i waterings a month', async (year, logCount) => {
    expect((await readHistory(year, { careLogs })).careCounts).toEqual([
      { month: 1, type: 'repotting', logCount: 1 },
      { month: 1, type: 'watering', logCount },
      { month: 12, type: 'watering', logCount },
    ]);
  });

  it.each([
    [2026, null, 'watering', { agave: { count: 2, lastDate: '2026-12-31' } }],
    [null, 1, 'watering', { agave: { count: 2, lastDate: '2027-01-01' } }],
    [
      2026,
      1,
      null,
      {
        agave: { count: 1, lastDate: '2026-01-01' },
        lithops: { count: 1, lastDate: '2026-01-31' },
      },
    ],
    [2026, 2, null, {}],
  ])('of year %s, month %s and type %s is %j', async (year, month, type, expected) => {
    const { database } = await createSeededContext({ plants, careLogs });

    const activities = await database.runRead((session) =>
      selectFigureActivity(session, { kind: 'care', month, type }, createPeriod(year, TODAY)),
    );

    expect(Object.fromEntries(activities)).toEqual(expected);
  });
});

it('shows each flowering plant once, preferring a day with a photo', async () => {
  const careLogs = [
    ...createLogs(agave, 'flowering', ['2026-08-01', '2026-09-01', '2027-01-01']),
    ...createLogs(lithops, 'flowering', ['2026-03-01', '2026-04-01']),
  ];
  const photos = [...createPhotos(lithops, ['2026-03-01']), ...createPhotos(agave, ['2026-04-01'])];

  expect((await readHistory(2026, { careLogs, photos })).flowerings).toEqual([
    { plantId: 'lithops', date: '2026-03-01', fileName: photos[0].fileName },
    { plantId: 'agave', date: '2026-09-01', fileName: null },
  ]);
});

it.each([
  [2026, ['2026-02-01', '2026-11-01']],
  [null, ['2024-01-01', '2027-03-01']],
  [2027, undefined],
])('finds as the longest photo span of the year %s %j', async (year, expectedDates) => {
  const photos = [
    ...createPhotos(agave, ['2024-01-01', '2026-01-01', '2026-06-01', '2027-03-01', '2027-03-01']),
    ...createPhotos(lithops, ['2025-12-31', '2026-02-01', '2026-05-01', '2026-11-01']),
  ];

  const { photoPair } = await readHistory(year, { photos });

  expect(photoPair?.map(({ takenAt }) => takenAt)).toEqual(expectedDates);
});

it.each(['repotting', 'photo'])(
  'finds the last %s up to the end of a past year',
  async (activity) => {
    const dates = ['2024-05-01', '2027-01-01'];
    const seed = {
      careLogs: createLogs(agave, 'repotting', dates),
      photos: createPhotos(agave, dates),
    };

    const { activities } = await readHistory(2026, seed);

    expect(activities[activity].get('agave').lastDate).toBe('2024-05-01');
  },
);

it('reads logs only by seeking in a covering index', async () => {
  const beforeStatement = jest.fn();
  const { database } = await createTestContext(interceptSql(createTestServices(), beforeStatement));
  beforeStatement.mockClear();
  await database.runRead((session) => selectHistory(session, createPeriod(2026, TODAY)));

  const plans = await Promise.all(
    beforeStatement.mock.calls.map(([sql, params]) =>
      database.runOnConnection((connection) =>
        connection.executeSql(`EXPLAIN QUERY PLAN ${sql}`, params),
      ),
    ),
  );

  const logAccesses = plans.join().match(/\w+ care_logs\b[A-Z ]*/g);
  expect(new Set(logAccesses)).toEqual(new Set(['SEARCH care_logs USING COVERING INDEX ']));
});
