import { selectFollowUpsOfType } from '../../database/queries/followUpQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getPlannedWateringDate } from '../../domain/care/watering';
import type { Plant } from '../../domain/plants/plant';
import { mergeUndoRecords, type UndoRecord } from '../../domain/undo';
import type { CollectionTransaction } from '../changeCollection';
import { saveFollowUpChange } from '../followUps/saveFollowUpChange';
import { saveSnoozes } from './snoozePlants';

/**
 * Postpones each planned watering and each watering follow-up that precedes `untilDate`. A plant
 * without a planned watering gets none.
 */
export async function keepPlantsDry(
  transaction: CollectionTransaction,
  plants: Plant[],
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
