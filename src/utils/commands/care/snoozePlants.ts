import { selectPlantsByIds } from '../../database/plantQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import {
  calculateSnoozedDate,
  findRestEndDate,
  getPlannedWateringDate,
  type SnoozeTarget,
} from '../../domain/care/watering';
import { isActiveStatus, type Plant } from '../../domain/plants/plant';
import type { UndoRecord } from '../../domain/undo';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

export interface SnoozePlantsInput {
  plantIds: string[];
  target: SnoozeTarget;
}

function calculateTargetDate(
  plant: Plant,
  target: SnoozeTarget,
  { today, settings }: CollectionTransaction,
): CalendarDate | null {
  if (!isActiveStatus(plant.status)) return null;
  if (target === 'restEnd') return findRestEndDate(plant, today, settings);
  if ('untilDate' in target) return target.untilDate;
  return calculateSnoozedDate(
    getPlannedWateringDate(plant, today, settings),
    today,
    target.dayCount,
  );
}

/** Moves the next watering date without a log. Ignores dead and given-away plants. */
export function snoozePlants(
  context: CommandContext,
  { plantIds, target }: SnoozePlantsInput,
): Promise<UndoRecord> {
  return changeCollection(context, async (transaction) => {
    const plants = await selectPlantsByIds(transaction.session, plantIds, transaction.today);
    const targetDates = new Map(
      plants.map((plant) => [plant, calculateTargetDate(plant, target, transaction)]),
    );
    const snoozedPlants = plants.filter((plant) => targetDates.get(plant) !== null);
    const previousPlants = await savePlantEdits(transaction, snoozedPlants, (plant) => ({
      nextWateringDate: targetDates.get(plant),
      nextWateringSource: 'manual',
    }));
    return { createdLogIds: [], previousPlants };
  });
}
