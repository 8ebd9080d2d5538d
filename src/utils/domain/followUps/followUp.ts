import { MAX_FOLLOW_UP_DAY_COUNT } from '../../../constants/followUps';
import { addCalendarDays, type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import type { CareType } from '../care/careLog';

/** Care that is planned for a plant. A former plant has none. */
export interface FollowUp {
  id: string;
  plantId: string;
  type: CareType;
  dueDate: CalendarDate;
  note: string | null;
  /** `null` for a follow-up that happens once. */
  repeatDayCount: number | null;
}

/** The follow-up of a new log. It repeats at its distance from the log's date. */
export interface FollowUpRequest {
  dueDate: CalendarDate;
  isRepeating: boolean;
}

/** A flowering is observed, and cannot be planned. */
export function canHaveFollowUp(type: CareType): boolean {
  return type !== 'flowering';
}

/** True if a log of `type` states what only the user knows: a size, a pollen parent, a flower. */
export function requiresLogForm(type: CareType): boolean {
  return type === 'measurement' || type === 'pollination' || type === 'flowering';
}

export function isFollowUpDateValid(dueDate: CalendarDate, logDate: CalendarDate): boolean {
  const dayCount = countDaysBetween(logDate, dueDate);
  return dayCount >= 1 && dayCount <= MAX_FOLLOW_UP_DAY_COUNT;
}

/** Returns what remains of `followUps` after they are completed on `completionDate`. */
export function listNextRepetitions(
  followUps: FollowUp[],
  completionDate: CalendarDate,
): FollowUp[] {
  return followUps.flatMap((followUp) =>
    followUp.repeatDayCount === null
      ? []
      : { ...followUp, dueDate: addCalendarDays(completionDate, followUp.repeatDayCount) },
  );
}
