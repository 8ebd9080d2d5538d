import { selectPlantsByIds } from '../database/plantQueries';
import { AppError } from '../domain/errors';
import type { PlantEdit } from '../domain/plantEdit';
import type { UndoRecord } from '../domain/undo';
import { plantFieldsSchema } from '../domain/validation';
import { changeCollection } from './changeCollection';
import type { CommandContext } from './CommandContext';
import { savePlantEdits } from './savePlantEdits';

export interface EditPlantsInput {
  plantIds: string[];
  edit: PlantEdit;
}

const plantEditSchema = plantFieldsSchema.partial();

/** Applies the same `edit` to one plant or many. */
export function editPlants(context: CommandContext, input: EditPlantsInput): Promise<UndoRecord> {
  return changeCollection(context, async (transaction) => {
    const edit = plantEditSchema.parse(input.edit);
    const plants = await selectPlantsByIds(transaction.session, input.plantIds);
    if (plants.length === 0) {
      throw new AppError('recordNotFound', `No plant has any id in [${input.plantIds.join(', ')}]`);
    }
    const previousPlants = await savePlantEdits(transaction, plants, () => edit);
    return { createdLogIds: [], previousPlants };
  });
}
