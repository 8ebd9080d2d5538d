import type { Session } from '../../database/Database';
import {
  selectFollowUpsByIds,
  selectFollowUpsOfType,
} from '../../database/queries/followUpQueries';
import { selectScheduledPlants } from '../../database/queries/plantQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCareLogInput } from '../../domain/care/careLogInput';
import type { ChangeResult } from '../../domain/changeResult';
import { AppError } from '../../domain/errors';
import type { FollowUp } from '../../domain/followUps/followUp';
import { type FollowUpGroup, listPlantIds } from '../../domain/followUps/followUpGroups';
import { mergeUndoRecords, type UndoRecord } from '../../domain/undo';
import { calendarDateSchema } from '../../domain/validation';
import { saveLogsAndSchedules } from '../care/logCare';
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

/**
 * Logs the group's care today, with its note. Completes the group, even if it is not due yet, and
 * the due follow-ups of equal type and note. One with another note is another task, and remains.
 */
export function completeFollowUps(
  context: CommandContext,
  group: FollowUpGroup,
): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const { session, today } = transaction;
    const { type, note } = group;
    const fields = parseCareLogInput({ type, date: today, note }, today);
    const plantIds = listPlantIds(await requireFollowUps(session, group));
    const plants = await selectScheduledPlants(session, plantIds, today);
    const followUps = (await selectFollowUpsOfType(session, plantIds, type))
      .filter((followUp) => followUp.note === note)
      .filter(({ dueDate }) => dueDate === group.dueDate || dueDate <= today);
    const undoRecord = mergeUndoRecords([
      await saveCompletions(session, followUps, today),
      await saveLogsAndSchedules(context, transaction, plants, fields),
    ]);
    return { ...undoRecord, changedPlants: plants, skippedCounts: new Map() };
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
