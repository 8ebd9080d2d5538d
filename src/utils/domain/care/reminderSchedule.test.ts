import { createPlantFixture, createPlantFixtures } from '../../../../test/fixtures/recordFixtures';
import { createI18n } from '../../localization/createI18n';
import { createReminderTexts } from '../../localization/reminderTexts';
import { addCalendarDays } from '../calendar/calendarDate';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { calculateReminderSchedule } from './reminderSchedule';

function calculateSchedule(plants, now = '2027-07-10T07:00:00Z') {
  return calculateReminderSchedule({
    plants,
    settings: DEFAULT_SETTINGS,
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
