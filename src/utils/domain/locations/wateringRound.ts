import type { CalendarDate } from '../calendar/calendarDate';
import type { UndoRecord } from '../undo';

/** What one step of a watering round did with the plants of its location. */
export interface RoundStepResult extends UndoRecord {
  wateredCount: number;
  hasFertilizer: boolean;
  dryCount: number;
  /** The next watering date of the plants that were left dry. */
  dryUntilDate: CalendarDate;
  /** The plants of a skipped location. */
  stillDueCount: number;
  /** Plants that were watered, rescheduled or deleted elsewhere after the round started. */
  noLongerDueCount: number;
}
