import { selectPlantsByIds } from '../database/plantQueries';
import { AppError } from '../domain/errors';
import { isActiveStatus } from '../domain/plant';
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
    // "Select all" includes dead plants, and a new status would erase their date and reason.
    const activePlants = plants.filter(({ status }) => isActiveStatus(status));
    const editedPlants = edit.status && activePlants.length > 0 ? activePlants : plants;
    const previousPlants = await savePlantEdits(transaction, editedPlants, () => edit);
    return { createdLogIds: [], previousPlants };
  });
}
