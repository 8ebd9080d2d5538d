import type { Session } from '../../database/Database';
import { selectFollowUpsOfType } from '../../database/queries/followUpQueries';
import { countDaysBetween } from '../../domain/calendar/calendarDate';
import type { CareLogFields } from '../../domain/care/careLog';
import {
  type FollowUp,
  type FollowUpRequest,
  isFollowUpDateValid,
} from '../../domain/followUps/followUp';
import type { UndoRecord } from '../../domain/undo';
import { calendarDateSchema } from '../../domain/validation';
import type { CommandContext } from '../CommandContext';
import { saveFollowUpChange } from './saveFollowUpChange';

interface CreateFollowUpsInput {
  plantIds: string[];
  /** The log that the follow-ups repeat. */
  fields: CareLogFields;
  request: FollowUpRequest;
}

/** A repeating follow-up replaces the plant's repeating one of equal type and note. */
export async function createFollowUps(
  { generateId }: CommandContext,
  session: Session,
  { plantIds, fields: { type, date, note }, request }: CreateFollowUpsInput,
): Promise<UndoRecord> {
  const dueDate = calendarDateSchema
    .refine((value) => isFollowUpDateValid(value, date), 'invalidFollowUpDate')
    .parse(request.dueDate);
  const repeatDayCount = request.isRepeating ? countDaysBetween(date, dueDate) : null;
  const added = plantIds.map((plantId): FollowUp => {
    return { id: generateId(), plantId, type, dueDate, note, repeatDayCount };
  });
  const existingFollowUps = request.isRepeating
    ? await selectFollowUpsOfType(session, plantIds, type)
    : [];
  const removed = existingFollowUps.filter(
    (followUp) => followUp.repeatDayCount !== null && followUp.note === note,
  );
  return saveFollowUpChange(session, { removed, added });
}
