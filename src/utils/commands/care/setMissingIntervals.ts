import { selectPlantsByIds } from '../../database/queries/plantQueries';
import { hasIntervals } from '../../domain/care/watering';
import { type ChangeResult, partitionPlants } from '../../domain/changeResult';
import { isActiveStatus, type WateringIntervals } from '../../domain/plants/plant';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

/** Gives each plant its own intervals in one undoable write. Never replaces stored ones. */
export function setMissingIntervals(
  context: CommandContext,
  intervalsByPlantId: Map<string, WateringIntervals>,
): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const { session, today } = transaction;
    const plants = await selectPlantsByIds(session, [...intervalsByPlantId.keys()], today);
    const partition = partitionPlants(plants, (plant) => {
      if (!isActiveStatus(plant.status)) return 'inactive';
      return hasIntervals(plant) ? 'unchanged' : null;
    });
    const previousPlants = await savePlantEdits(
      transaction,
      partition.changedPlants,
      ({ id }) => intervalsByPlantId.get(id) ?? {},
    );
    return { ...partition, createdLogIds: [], previousPlants };
  });
}
