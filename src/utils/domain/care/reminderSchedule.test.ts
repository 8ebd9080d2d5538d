import fc from 'fast-check';
import { intervalsArbitrary, seasonConfigArbitrary } from '../../../../test/fixtures/arbitraries';
import {
  createFollowUpFixture,
  createPlantFixture,
  createPlantFixtures,
} from '../../../../test/fixtures/recordFixtures';
import { createI18n } from '../../localization/createI18n';
import { createReminderTexts } from '../../localization/reminderTexts';
import { addCalendarDays } from '../calendar/calendarDate';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { calculateReminderSchedule, getReminderStatus } from './reminderSchedule';
import { calculateAutoSchedule } from './watering';

function calculateSchedule(
  plants,
  now = '2027-07-10T07:00:00Z',
  settings = DEFAULT_SETTINGS,
  followUps = [],
) {
  return calculateReminderSchedule({
    plants,
    followUps,
    settings,
    now: new Date(now),
    timeZone: 'UTC',
    texts: createReminderTexts(createI18n('en').t),
  });
}

function createPlantsDueOn(nextWateringDate, plantCount = 1) {
  return createPlantFixtures(plantCount, { reminderEnabled: true, nextWateringDate });
}

it.each([
  ['07:59', 1],
  ['08:00', 0],
])('at %s schedules %i reminders for today', (time, expectedCount) => {
  expect(calculateSchedule(createPlantsDueOn('2027-07-10'), `2027-07-10T${time}Z`)).toHaveLength(
    expectedCount,
  );
});

it('schedules nothing for an overdue plant', () => {
  expect(calculateSchedule(createPlantsDueOn('2027-07-09'))).toEqual([]);
});

it('schedules one reminder per plant for 60 plants', () => {
  expect(calculateSchedule(createPlantsDueOn('2027-07-11', 60))).toHaveLength(60);
});

it('schedules a summary with the first names for 61 plants', () => {
  expect(calculateSchedule(createPlantsDueOn('2027-07-11', 61))).toMatchObject([
    { title: 'Water 61 plants', body: 'Plant 1, Plant 2, Plant 3 and 58 more' },
  ]);
});

it('limits summaries to the soonest 60 dates', () => {
  const plants = Array.from({ length: 90 }, (_, index) =>
    createPlantsDueOn(addCalendarDays('2027-10-08', -index)),
  ).flat();

  expect(calculateSchedule(plants).at(-1).id).toBe('summary-2027-09-08');
});

it('reminds on the first day of the season in which a plant resumes', () => {
  const plant = createPlantFixture({
    reminderEnabled: true,
    intervalAutumn: 10,
    lastWateringDate: '2027-06-05',
  });

  expect(calculateSchedule([plant])[0].fireAt).toEqual(new Date('2027-09-01T08:00Z'));
});

describe('the daily summary', () => {
  function calculateSummaries(...plantOverrides) {
    const settings = { ...DEFAULT_SETTINGS, dailySummaryEnabled: true };
    return calculateSchedule(plantOverrides.map(createPlantFixture), '2027-07-10T12:00Z', settings);
  }

  it('includes an overdue plant whose own reminder is disabled', () => {
    expect(calculateSummaries({ name: 'Agave', nextWateringDate: '2027-07-01' })[0]).toMatchObject({
      body: 'Agave',
      fireAt: new Date('2027-07-11T08:00Z'),
    });
  });

  it('counts each plant from its date on', () => {
    const summaries = calculateSummaries(
      { nextWateringDate: '2027-07-31' },
      { nextWateringDate: '2027-08-02' },
    );

    expect(summaries.map(({ title }) => title)).toEqual([
      ...Array(2).fill('Water 1 plant'),
      ...Array(58).fill('Water 2 plants'),
    ]);
  });

  it('omits the days on which a plant without a date rests', () => {
    const ids = calculateSummaries({ intervalSummer: 7 }).map(({ id }) => id);

    expect(ids[ids.indexOf('summary-2027-08-31') + 1]).toBe('summary-2028-06-01');
  });

  it('omits a dead plant', () => {
    expect(calculateSummaries({ intervalSummer: 7, status: 'dead' })).toEqual([]);
  });
});

it('reports a reminder date in the status exactly when one is scheduled for it', () => {
  const pastDateArbitrary = fc.nat(400).map((dayCount) => addCalendarDays('2027-07-10', -dayCount));
  fc.assert(
    fc.property(
      intervalsArbitrary,
      fc.record({ lastWateringDate: fc.option(pastDateArbitrary), reminderEnabled: fc.boolean() }),
      seasonConfigArbitrary,
      fc.boolean(),
      fc.constantFrom('2027-07-10T07:00Z', '2027-07-10T09:00Z'),
      (intervals, fields, seasonConfig, dailySummaryEnabled, now) => {
        const settings = { ...DEFAULT_SETTINGS, ...seasonConfig, dailySummaryEnabled };
        const schedule = calculateAutoSchedule(fields.lastWateringDate, intervals, settings);
        const plant = createPlantFixture({ ...intervals, ...fields, ...schedule });

        const status = getReminderStatus(plant, { settings, now: new Date(now), timeZone: 'UTC' });

        const [firstReminder] = calculateSchedule([plant], now, settings);
        expect(status.date).toBe(firstReminder?.fireAt.toISOString().slice(0, 10));
      },
    ),
  );
});

describe('follow-ups', () => {
  const agave = createPlantFixture({ name: 'Agave' });
  const aloe = createPlantFixture({ name: 'Aloe' });
  const treatment = createFollowUpFixture(agave, { dueDate: '2027-07-12', note: 'Mites' });

  function scheduleFollowUps(followUps, otherPlants = [], settings = DEFAULT_SETTINGS) {
    return calculateSchedule(
      [agave, aloe, ...otherPlants],
      '2027-07-10T12:00Z',
      settings,
      followUps,
    );
  }

  it('names the care, the plants and the note of a single row', () => {
    expect(scheduleFollowUps([treatment, { ...treatment, plantId: aloe.id }])).toMatchObject([
      { title: 'Treat again', body: 'Agave, Aloe · Mites', fireAt: new Date('2027-07-12T08:00Z') },
    ]);
  });

  it('schedules one notification for several rows on one date', () => {
    expect(scheduleFollowUps([treatment, { ...treatment, type: 'fertilizing' }])).toMatchObject([
      { title: '2 follow-ups', body: 'Agave' },
    ]);
  });

  it('schedules nothing once the reminder time has passed', () => {
    expect(scheduleFollowUps([{ ...treatment, dueDate: '2027-07-10' }])).toEqual([]);
  });

  it.each([
    [59, 60],
    [60, 2],
  ])('beside %i plant reminders, schedules %i notifications', (plantCount, expectedCount) => {
    expect(
      scheduleFollowUps([treatment], createPlantsDueOn('2027-07-11', plantCount)),
    ).toHaveLength(expectedCount);
  });

  it('replaces the last of 60 daily summaries', () => {
    const settings = { ...DEFAULT_SETTINGS, dailySummaryEnabled: true };

    const schedule = scheduleFollowUps([treatment], createPlantsDueOn('2027-07-11'), settings);

    expect(schedule).toHaveLength(60);
    expect(schedule[2].id).toBe('follow-ups-2027-07-12');
  });

  it('keeps the soonest 60 of 70 dates', () => {
    const followUps = Array.from({ length: 70 }, (_, index) =>
      createFollowUpFixture(agave, { dueDate: addCalendarDays('2027-09-18', -index) }),
    );

    expect(scheduleFollowUps(followUps).at(-1).id).toBe('follow-ups-2027-09-08');
  });
});
