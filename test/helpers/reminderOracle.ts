// Restates the reminder rules by walking the calendar one day at a time. It imports nothing from
// `src`, so a fault in the production schedule cannot appear on both sides of a comparison.

const MAX_REMINDER_COUNT = 60;
const MAX_DAY_COUNT = 2500;
const FOLLOW_UP_TITLES = { watering: 'Water again', repotting: 'Repot again' };
const START_MONTHS = {
  north: { spring: 3, summer: 6, autumn: 9, winter: 12 },
  south: { spring: 9, summer: 12, autumn: 3, winter: 6 },
};

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

export function getInterval(plant, date, { seasonMode, customSeasonStartMonths }) {
  const { spring, summer, autumn, winter } = START_MONTHS[seasonMode] ?? customSeasonStartMonths;
  for (let month = Number(date.slice(5, 7)); ; month = month === 1 ? 12 : month - 1) {
    if (month === spring) return plant.intervalSpring;
    if (month === summer) return plant.intervalSummer;
    if (month === autumn) return plant.intervalAutumn;
    if (month === winter) return plant.intervalWinter;
  }
}

/** A plant without a date is due on every day that has an interval. */
function isDue(plant, date, settings) {
  return plant.nextWateringDate === null
    ? getInterval(plant, date, settings) !== null
    : plant.nextWateringDate <= date;
}

function* iterateDates(firstDate) {
  for (let dayCount = 0; dayCount < MAX_DAY_COUNT; dayCount += 1)
    yield addDays(firstDate, dayCount);
}

function findFirstDueDate(plant, today, settings) {
  if (plant.nextWateringDate !== null) return plant.nextWateringDate;
  const startDate = isDue(plant, today, settings) ? (plant.lastWateringDate ?? today) : today;
  for (const date of iterateDates(startDate)) {
    if (isDue(plant, date, settings)) return date;
  }
}

function listSummaries(plants, firstDate, settings) {
  const summaries = [];
  for (const date of iterateDates(firstDate)) {
    const dueCount = plants.filter((plant) => isDue(plant, date, settings)).length;
    const title = dueCount === 1 ? 'Water 1 plant' : `Water ${dueCount} plants`;
    if (dueCount > 0) summaries.push({ plantId: null, title, localTime: `${date} 08:00` });
    if (summaries.length === MAX_REMINDER_COUNT) break;
  }
  return summaries;
}

function listWateringReminders(allPlants, settings, today, firstDate) {
  const plants = allPlants.filter(({ status }) => status !== 'dead' && status !== 'given_away');
  if (settings.dailySummaryEnabled) return listSummaries(plants, firstDate, settings);
  return plants
    .filter(({ reminderEnabled }) => reminderEnabled)
    .flatMap((plant) => {
      const date = findFirstDueDate(plant, today, settings);
      const reminder = {
        plantId: plant.id,
        title: `Water ${plant.name}`,
        localTime: `${date} 08:00`,
      };
      return date >= firstDate ? reminder : [];
    });
}

/** For follow-ups without a note, so that each type is one row. */
function listFollowUpReminders(followUps, firstDate) {
  const dates = new Set(
    followUps.map(({ dueDate }) => dueDate).filter((date) => date >= firstDate),
  );
  return [...dates].map((date) => {
    const types = [
      ...new Set(followUps.filter(({ dueDate }) => dueDate === date).map(({ type }) => type)),
    ];
    const title = types.length === 1 ? FOLLOW_UP_TITLES[types[0]] : `${types.length} follow-ups`;
    return { plantId: null, title, localTime: `${date} 08:00` };
  });
}

/**
 * For reminders at 08:00, and at most 60 plants and follow-up dates together. Local times have the
 * form `YYYY-MM-DD HH:mm`.
 */
export function listExpectedReminders(plants, followUps, settings, localNow) {
  const [today, time] = localNow.split(' ');
  const firstDate = time < '08:00' ? today : addDays(today, 1);
  return [
    ...listWateringReminders(plants, settings, today, firstDate),
    ...listFollowUpReminders(followUps, firstDate),
  ]
    .sort((first, second) => first.localTime.localeCompare(second.localTime))
    .slice(0, MAX_REMINDER_COUNT);
}
