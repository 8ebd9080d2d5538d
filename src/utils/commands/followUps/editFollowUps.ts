import type { Session } from '../../database/Database';
import { selectFollowUpsByIds } from '../../database/queries/followUpQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { ChangeResult } from '../../domain/changeResult';
import { AppError } from '../../domain/errors';
import type { FollowUp } from '../../domain/followUps/followUp';
import { type FollowUpGroup, listPlantIds } from '../../domain/followUps/followUpGroups';
import { mergeUndoRecords, type UndoRecord } from '../../domain/undo';
import { calendarDateSchema } from '../../domain/validation';
import { saveCareLogs } from '../care/logCare';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { saveCompletions, saveFollowUpChange } from './saveFollowUpChange';

export interface MoveFollowUpsInput {
  group: FollowUpGroup;
  dueDate: CalendarDate;
}

/** Rereads the group without the follow-ups that were completed or moved since it was shown. */
async function requireFollowUps(session: Session, group: FollowUpGroup): Promise<FollowUp[]> {
  const followUpIds = group.followUps.map(({ id }) => id);
  const storedFollowUps = await selectFollowUpsByIds(session, followUpIds);
  const followUps = storedFollowUps.filter(({ dueDate }) => dueDate === group.dueDate);
  if (followUps.length === 0) {
    throw new AppError(
      'recordNotFound',
      `No follow-up in [${followUpIds.join(', ')}] has dueDate ${group.dueDate}`,
    );
  }
  return followUps;
}

/** Logs the group's care today, with its note, and completes it even if it is not due yet. */
export function completeFollowUps(
  context: CommandContext,
  group: FollowUpGroup,
): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const { session, today } = transaction;
    const followUps = await requireFollowUps(session, group);
    const completionRecord = await saveCompletions(session, followUps, today);
    const logResult = await saveCareLogs(context, transaction, {
      plantIds: listPlantIds(followUps),
      fields: { type: group.type, date: today, note: group.note },
    });
    return { ...logResult, ...mergeUndoRecords([completionRecord, logResult]) };
  });
}

export function moveFollowUps(
  context: CommandContext,
  input: MoveFollowUpsInput,
): Promise<UndoRecord> {
  return changeCollection(context, async ({ session }) => {
    const dueDate = calendarDateSchema.parse(input.dueDate);
    const removed = await requireFollowUps(session, input.group);
    const added = removed.map((followUp) => ({ ...followUp, dueDate }));
    return saveFollowUpChange(session, { removed, added });
  });
}

export function deleteFollowUps(
  context: CommandContext,
  group: FollowUpGroup,
): Promise<UndoRecord> {
  return changeCollection(context, async ({ session }) =>
    saveFollowUpChange(session, { removed: await requireFollowUps(session, group), added: [] }),
  );
}
