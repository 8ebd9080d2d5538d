import { LEAVE_DRY_DAY_COUNT } from '../../../constants/watering';
import { selectPlantsByIds } from '../../database/queries/plantQueries';
import { addCalendarDays } from '../../domain/calendar/calendarDate';
import { filterDuePlants } from '../../domain/care/watering';
import type { RoundStepResult } from '../../domain/locations/wateringRound';
import { mergeUndoRecords } from '../../domain/undo';
import { saveCareLogs, saveWaterings } from '../care/logCare';
import { saveSnoozes } from '../care/snoozePlants';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';

export interface RoundStepInput {
  plantIds: string[];
  /** The subset of `plantIds` to snooze. */
  dryIds: ReadonlySet<string>;
  /** What happens to the other plants. After `skip` they are still due. */
  action: 'water' | 'waterWithFertilizer' | 'skip';
}

/** Changes only plants that are still due, so repeating a step has no effect. */
export function completeRoundStep(
  context: CommandContext,
  { plantIds, dryIds, action }: RoundStepInput,
): Promise<RoundStepResult> {
  return changeCollection(context, async (transaction) => {
    const { session, today } = transaction;
    const plants = await selectPlantsByIds(session, plantIds, today);
    const dueIds = filterDuePlants(plants, today).map(({ id }) => id);
    const snoozedIds = dueIds.filter((id) => dryIds.has(id));
    const wateredIds = action === 'skip' ? [] : dueIds.filter((id) => !dryIds.has(id));
    const hasFertilizer = action === 'waterWithFertilizer';

    const undoRecords = [await saveWaterings(context, transaction, wateredIds)];
    if (hasFertilizer) {
      const fields = { type: 'fertilizing', date: today, note: null } as const;
      undoRecords.push(await saveCareLogs(context, transaction, { plantIds: wateredIds, fields }));
    }
    if (snoozedIds.length > 0) {
      const target = { dayCount: LEAVE_DRY_DAY_COUNT };
      undoRecords.push(await saveSnoozes(transaction, { plantIds: snoozedIds, target }));
    }
    return {
      ...mergeUndoRecords(undoRecords),
      wateredCount: wateredIds.length,
      hasFertilizer,
      dryCount: snoozedIds.length,
      dryUntilDate: addCalendarDays(today, LEAVE_DRY_DAY_COUNT),
      stillDueCount: dueIds.length - wateredIds.length - snoozedIds.length,
      noLongerDueCount: plantIds.length - dueIds.length,
    };
  });
}
