import { selectPlantsByIds } from '../../database/plantQueries';
import {
  calculateSnoozedSchedule,
  getSnoozeSkipReason,
  type SnoozeTarget,
} from '../../domain/care/snooze';
import { type ChangeResult, partitionPlants } from '../../domain/changeResult';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

export interface SnoozePlantsInput {
  plantIds: string[];
  target: SnoozeTarget;
}

/** Postpones the next watering without a log. */
export function snoozePlants(
  context: CommandContext,
  { plantIds, target }: SnoozePlantsInput,
): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const { session, settings, today } = transaction;
    const partition = partitionPlants(await selectPlantsByIds(session, plantIds, today), (plant) =>
      getSnoozeSkipReason(plant, target, today, settings),
    );
    const previousPlants = await savePlantEdits(transaction, partition.changedPlants, (plant) =>
      calculateSnoozedSchedule(plant, target, today, settings),
    );
    return { ...partition, createdLogIds: [], previousPlants };
  });
}
