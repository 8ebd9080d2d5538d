import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import type { CareType } from '../care/careLog';

/** Care that is planned for a plant. A dead or given-away plant has none. */
export interface FollowUp {
  id: string;
  plantId: string;
  type: CareType;
  dueDate: CalendarDate;
  note: string | null;
  /** `null` for a follow-up that happens once. */
  repeatDayCount: number | null;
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
