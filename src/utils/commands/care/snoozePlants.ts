import { selectPlantsByIds } from '../../database/queries/plantQueries';
import {
  calculateSnoozedSchedule,
  getSnoozeSkipReason,
  type SnoozeTarget,
} from '../../domain/care/snooze';
import { type ChangeResult, partitionPlants } from '../../domain/changeResult';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

export interface SnoozePlantsInput {
  plantIds: string[];
  target: SnoozeTarget;
}

/** The body of `snoozePlants`, for a command that has further steps in its transaction. */
export async function saveSnoozes(
  transaction: CollectionTransaction,
  { plantIds, target }: SnoozePlantsInput,
): Promise<ChangeResult> {
  const { session, settings, today } = transaction;
  const partition = partitionPlants(await selectPlantsByIds(session, plantIds, today), (plant) =>
    getSnoozeSkipReason(plant, target, today, settings),
  );
  const previousPlants = await savePlantEdits(transaction, partition.changedPlants, (plant) =>
    calculateSnoozedSchedule(plant, target, today, settings),
  );
  return { ...partition, createdLogIds: [], previousPlants };
}

/** Postpones the next watering without a log. */
export function snoozePlants(
  context: CommandContext,
  input: SnoozePlantsInput,
): Promise<ChangeResult> {
  return changeCollection(context, (transaction) => saveSnoozes(transaction, input));
}
