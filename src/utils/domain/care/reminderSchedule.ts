import { MAX_PENDING_REMINDERS } from '../../../constants/limits';
import { appendValue } from '../../common/multimap';
import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { getMonthOfDate } from '../calendar/calendarMonth';
import { getDateInTimeZone, getInstantInTimeZone } from '../calendar/timeZone';
import type { FollowUp } from '../followUps/followUp';
import { type FollowUpGroup, groupFollowUpsByDate } from '../followUps/followUpGroups';
import { getFullName, type Plant } from '../plants/plant';
import type { Settings } from '../settings/settings';
import { createPlantReminder, type Reminder } from './reminder';
import { getPlannedWateringDate, groupPlantsByWateringDate } from './watering';

const FOLLOW_UP_ID_PREFIX = 'follow-ups-';

export interface ReminderTexts {
  getPlantTitle: (name: string) => string;
  getSummaryTitle: (plantCount: number) => string;
  getSummaryBody: (plants: Plant[]) => string;
  getFollowUpContent: (
    groups: FollowUpGroup[],
    plants: Plant[],
  ) => Pick<Reminder, 'title' | 'body'>;
}

interface ReminderContext {
  settings: Settings;
  now: Date;
  timeZone: string;
}

interface ScheduleInput extends ReminderContext {
  plants: Plant[];
  followUps: FollowUp[];
  texts: ReminderTexts;
}

/** Each kind has a text under `reminders.status` in the locale files. */
type ReminderStatus =
  | { kind: 'disabled' | 'noDate' | 'timePassed' }
  | { kind: 'scheduled' | 'inSummary'; date: CalendarDate };

interface ReminderDay {
  date: CalendarDate;
  plants: Plant[];
}

function getFireTime(date: CalendarDate, { settings, timeZone }: ReminderContext): Date {
  const time = { hour: settings.reminderHour, minute: settings.reminderMinute };
  return getInstantInTimeZone(date, time, timeZone);
}

/** `firstDate` is the first day whose reminder time has not passed. */
function getReminderDates(context: ReminderContext): {
  today: CalendarDate;
  firstDate: CalendarDate;
} {
  const today = getDateInTimeZone(context.now, context.timeZone);
  const hasTimePassed = getFireTime(today, context) <= context.now;
  return { today, firstDate: hasTimePassed ? addCalendarDays(today, 1) : today };
}

/** Returns the next notification that covers `plant`, or why there is none. Ignores permission. */
export function getReminderStatus(plant: Plant, context: ReminderContext): ReminderStatus {
  const { settings } = context;
  const { today, firstDate } = getReminderDates(context);
  if (settings.dailySummaryEnabled) {
    const [date] = groupPlantsByWateringDate([plant], firstDate, settings).keys();
    return date === undefined ? { kind: 'noDate' } : { kind: 'inSummary', date };
  }
  if (!plant.reminderEnabled) return { kind: 'disabled' };
  const date = getPlannedWateringDate(plant, today, settings);
  if (date === null) return { kind: 'noDate' };
  if (date >= firstDate) return { kind: 'scheduled', date };
  return { kind: plant.nextWateringDate === null ? 'noDate' : 'timePassed' };
}

/** Lists each plant whose reminder is enabled once, on its planned date. */
function listPlantReminderDays(plants: Plant[], context: ReminderContext): ReminderDay[] {
  const { today, firstDate } = getReminderDates(context);
  const plantsByDate = new Map<CalendarDate, Plant[]>();
  for (const plant of plants) {
    const date = plant.reminderEnabled
      ? getPlannedWateringDate(plant, today, context.settings)
      : null;
    if (date !== null && date >= firstDate) appendValue(plantsByDate, date, plant);
  }
  return [...plantsByDate.keys()]
    .sort()
    .map((date) => ({ date, plants: plantsByDate.get(date) ?? [] }));
}

/** Lists every plant on each day on which it will be due or overdue if it is not watered. */
function listDailySummaryDays(plants: Plant[], context: ReminderContext): ReminderDay[] {
  const days: ReminderDay[] = [];
  let date = getReminderDates(context).firstDate;
  // One pass per month, because a plant without a date stops being due when its rest begins.
  while (days.length < MAX_PENDING_REMINDERS) {
    const plantsByDate = groupPlantsByWateringDate(plants, date, context.settings);
    const [firstDueDate] = [...plantsByDate.keys()].sort();
    if (firstDueDate === undefined) break;

    let duePlants: Plant[] = [];
    date = firstDueDate;
    while (getMonthOfDate(date) === getMonthOfDate(firstDueDate)) {
      duePlants = (plantsByDate.get(date) ?? []).concat(duePlants);
      days.push({ date, plants: duePlants });
      date = addCalendarDays(date, 1);
    }
  }
  return days;
}

/** Switches to one summary per date when one reminder per plant would exceed `maxCount`. */
function listWateringReminders(input: ScheduleInput, maxCount: number): Reminder[] {
  const { settings, texts } = input;
  const days = settings.dailySummaryEnabled
    ? listDailySummaryDays(input.plants, input)
    : listPlantReminderDays(input.plants, input);
  const plantCount = days.reduce((sum, { plants }) => sum + plants.length, 0);
  const usesSummaries = settings.dailySummaryEnabled || plantCount > maxCount;

  return days.slice(0, MAX_PENDING_REMINDERS).flatMap(({ date, plants }) => {
    const fireAt = getFireTime(date, input);
    if (!usesSummaries) {
      return plants.map((plant) =>
        createPlantReminder(plant.id, texts.getPlantTitle(getFullName(plant)), fireAt),
      );
    }
    const title = texts.getSummaryTitle(plants.length);
    return {
      id: `summary-${date}`,
      plantId: null,
      title,
      body: texts.getSummaryBody(plants),
      fireAt,
    };
  });
}

/** One notification per date, whatever the number of follow-ups and the watering settings. */
function listFollowUpReminders(input: ScheduleInput): Reminder[] {
  const { firstDate } = getReminderDates(input);
  const followUps = input.followUps.filter(({ dueDate }) => dueDate >= firstDate);
  if (followUps.length === 0) return [];

  const plantsById = new Map(input.plants.map((plant) => [plant.id, plant]));
  const days = [...groupFollowUpsByDate(followUps, firstDate)].slice(0, MAX_PENDING_REMINDERS);
  return days.map(([date, groups]) => {
    const plantIds = new Set(groups.flatMap((group) => group.plantIds));
    const plants = [...plantIds].flatMap((plantId) => plantsById.get(plantId) ?? []);
    return {
      id: FOLLOW_UP_ID_PREFIX + date,
      plantId: null,
      ...input.texts.getFollowUpContent(groups, plants),
      fireAt: getFireTime(date, input),
    };
  });
}

export function isFollowUpReminder({ id }: Reminder): boolean {
  return id.startsWith(FOLLOW_UP_ID_PREFIX);
}

/** Returns the notifications that should be pending, the soonest first. */
export function calculateReminderSchedule(
  input: ScheduleInput,
  followUpReminders = listFollowUpReminders(input),
): Reminder[] {
  return listWateringReminders(input, MAX_PENDING_REMINDERS - followUpReminders.length)
    .concat(followUpReminders)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_PENDING_REMINDERS);
}
