import { selectPlantsByIds } from '../../database/queries/plantQueries';
import { type ChangeResult, partitionPlants } from '../../domain/changeResult';
import { createMoveBackEdit, getMoveBackSkipReason } from '../../domain/locations/locationChange';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

/** Returns each plant to its previous location. That is a move too, so a second call reverses it. */
export function movePlantsBack(context: CommandContext, plantIds: string[]): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const plants = await selectPlantsByIds(transaction.session, plantIds, transaction.today);
    const partition = partitionPlants(plants, getMoveBackSkipReason);
    return {
      ...partition,
      createdLogIds: [],
      previousPlants: await savePlantEdits(
        transaction,
        partition.changedPlants,
        createMoveBackEdit,
      ),
    };
  });
}
