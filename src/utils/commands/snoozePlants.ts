import { selectPlantsByIds } from '../database/plantQueries';
import type { CalendarDate } from '../domain/calendarDate';
import { isActiveStatus } from '../domain/plant';
import type { UndoRecord } from '../domain/undo';
import { calculateSnoozedDate, getPlannedWateringDate } from '../domain/watering';
import { changeCollection } from './changeCollection';
import type { CommandContext } from './CommandContext';
import { savePlantEdits } from './savePlantEdits';

export type SnoozePlantsInput = { plantIds: string[] } & (
  { dayCount: number } | { untilDate: CalendarDate }
);

/** Moves the next watering date without a log. Ignores dead and given-away plants. */
export function snoozePlants(
  context: CommandContext,
  input: SnoozePlantsInput,
): Promise<UndoRecord> {
  return changeCollection(context, async (transaction) => {
    const { session, settings, today } = transaction;
    const plants = await selectPlantsByIds(session, input.plantIds);
    const activePlants = plants.filter(({ status }) => isActiveStatus(status));
    const previousPlants = await savePlantEdits(transaction, activePlants, (plant) => {
      const plannedDate = getPlannedWateringDate(plant, today, settings);
      return {
        nextWateringDate:
          'untilDate' in input
            ? input.untilDate
            : calculateSnoozedDate(plannedDate, today, input.dayCount),
        nextWateringSource: 'manual',
      };
    });
    return { createdLogIds: [], previousPlants };
  });
}
