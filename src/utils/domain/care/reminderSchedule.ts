import { MAX_PENDING_REMINDERS } from '../../../constants/limits';
import { getDateInTimeZone, getInstantInTimeZone } from '../calendar/timeZone';
import { getFullName, type Plant } from '../plants/plant';
import type { Settings } from '../settings/settings';
import { createPlantReminder, type Reminder } from './reminder';
import { getPlannedWateringDate, groupPlantsByWateringDate } from './watering';

export interface ReminderTexts {
  getPlantTitle: (name: string) => string;
  getSummaryTitle: (plantCount: number) => string;
  getSummaryBody: (names: string[]) => string;
}

export interface ScheduleInput {
  plants: Plant[];
  settings: Settings;
  now: Date;
  timeZone: string;
  texts: ReminderTexts;
}

/** Returns the notifications that should be pending, the soonest first. */
export function calculateReminderSchedule({
  plants,
  settings,
  now,
  timeZone,
  texts,
}: ScheduleInput): Reminder[] {
  const today = getDateInTimeZone(now, timeZone);
  const time = { hour: settings.reminderHour, minute: settings.reminderMinute };
  const hasTimePassedToday = getInstantInTimeZone(today, time, timeZone) <= now;

  const upcomingPlants = plants.filter((plant) => {
    const date = plant.reminderEnabled ? getPlannedWateringDate(plant, today, settings) : null;
    return date !== null && (hasTimePassedToday ? date > today : date >= today);
  });
  const plantsByDate = groupPlantsByWateringDate(upcomingPlants, today, settings);

  const usesSummaries =
    settings.dailySummaryEnabled || upcomingPlants.length > MAX_PENDING_REMINDERS;
  const dates = [...plantsByDate.keys()].sort().slice(0, MAX_PENDING_REMINDERS);
  return dates.flatMap((date) => {
    const datePlants = plantsByDate.get(date) ?? [];
    const fireAt = getInstantInTimeZone(date, time, timeZone);
    if (!usesSummaries) {
      return datePlants.map((plant) =>
        createPlantReminder(plant.id, texts.getPlantTitle(getFullName(plant)), fireAt),
      );
    }
    const title = texts.getSummaryTitle(datePlants.length);
    const body = texts.getSummaryBody(datePlants.map(getFullName));
    return { id: `summary-${date}`, plantId: null, title, body, fireAt };
  });
}
