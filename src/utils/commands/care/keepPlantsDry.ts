import { selectFollowUpsOfType } from '../../database/queries/followUpQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getPlannedWateringDate, type ScheduledPlant } from '../../domain/care/watering';
import type { ChangeResult } from '../../domain/changeResult';
import { mergeUndoRecords, type UndoRecord } from '../../domain/undo';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { saveFollowUpChange } from '../followUps/saveFollowUpChange';
import { saveSnoozes } from './snoozePlants';

export interface AddDryPeriodInput {
  /** The result of the write that logged the repotting. */
  repotting: ChangeResult;
  untilDate: CalendarDate;
}

/**
 * Postpones each planned watering and each watering follow-up that precedes `untilDate`. A plant
 * without a planned watering gets none.
 */
export async function keepPlantsDry(
  transaction: CollectionTransaction,
  plants: ScheduledPlant[],
  untilDate: CalendarDate,
): Promise<UndoRecord> {
  const { session, today, settings } = transaction;
  const scheduledPlantIds = plants
    .filter((plant) => getPlannedWateringDate(plant, today, settings) !== null)
    .map(({ id }) => id);
  const plantIds = plants.map(({ id }) => id);
  const followUps = await selectFollowUpsOfType(session, plantIds, 'watering');
  const removed = followUps.filter(({ dueDate }) => dueDate < untilDate);
  const added = removed.map((followUp) => ({ ...followUp, dueDate: untilDate }));
  return mergeUndoRecords([
    await saveSnoozes(transaction, { plantIds: scheduledPlantIds, target: { untilDate } }),
    await saveFollowUpChange(session, { removed, added }),
  ]);
}

/** Keeps the plants of the preceding write dry. The result undoes both writes. */
export function addDryPeriod(
  context: CommandContext,
  { repotting, untilDate }: AddDryPeriodInput,
): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const undoRecord = await keepPlantsDry(transaction, repotting.changedPlants, untilDate);
    return { ...repotting, ...mergeUndoRecords([repotting, undoRecord]) };
  });
}
