import type { Session } from '../../database/Database';
import {
  deleteFollowUpRows,
  insertFollowUps,
  selectFollowUpsOfType,
} from '../../database/queries/followUpQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { CareLogFields } from '../../domain/care/careLog';
import { type FollowUp, listNextRepetitions } from '../../domain/followUps/followUp';
import type { Plant } from '../../domain/plants/plant';
import type { FollowUpChange, UndoRecord } from '../../domain/undo';

export async function saveFollowUpChange(
  session: Session,
  change: FollowUpChange,
): Promise<UndoRecord> {
  await deleteFollowUpRows(session, change.removed);
  await insertFollowUps(session, change.added);
  return { createdLogIds: [], previousPlants: [], followUpChanges: [change] };
}

/** Ends each follow-up or, if it repeats, reschedules it from `completionDate`. */
export function saveCompletions(
  session: Session,
  followUps: FollowUp[],
  completionDate: CalendarDate,
): Promise<UndoRecord> {
  const added = listNextRepetitions(followUps, completionDate);
  return saveFollowUpChange(session, { removed: followUps, added });
}

/** Completes the plants' follow-ups of the log's type that are due by its date or in `earlyIds`. */
export async function completeDueFollowUps(
  session: Session,
  plants: Pick<Plant, 'id'>[],
  { type, date }: CareLogFields,
  earlyIds: string[] = [],
): Promise<UndoRecord> {
  const plantIds = plants.map(({ id }) => id);
  const followUps = await selectFollowUpsOfType(session, plantIds, type);
  const dueFollowUps = followUps.filter(
    ({ id, dueDate }) => dueDate <= date || earlyIds.includes(id),
  );
  return saveCompletions(session, dueFollowUps, date);
}
