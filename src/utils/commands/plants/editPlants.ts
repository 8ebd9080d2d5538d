import { selectPlantsByIds } from '../../database/plantQueries';
import { AppError } from '../../domain/errors';
import { isActiveStatus, type Plant, type PlantStatus } from '../../domain/plants/plant';
import type { PlantEdit } from '../../domain/plants/plantEdit';
import type { UndoRecord } from '../../domain/undo';
import { plantFieldsSchema } from '../../domain/validation';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from './savePlantEdits';

export interface EditPlantsInput {
  plantIds: string[];
  edit: PlantEdit;
}

const plantEditSchema = plantFieldsSchema.partial();

/** "Select all" includes dead and given-away plants, whose date and reason must not be replaced. */
function filterStatusTargets(plants: Plant[], newStatus: PlantStatus): Plant[] {
  const activePlants = plants.filter(({ status }) => isActiveStatus(status));
  return activePlants.length > 0
    ? activePlants
    : plants.filter(({ status }) => status !== newStatus);
}

/** Applies the same `edit` to one plant or many. */
export function editPlants(context: CommandContext, input: EditPlantsInput): Promise<UndoRecord> {
  return changeCollection(context, async (transaction) => {
    const edit = plantEditSchema.parse(input.edit);
    const plants = await selectPlantsByIds(transaction.session, input.plantIds, transaction.today);
    if (plants.length === 0) {
      throw new AppError('recordNotFound', `No plant has any id in [${input.plantIds.join(', ')}]`);
    }
    const editedPlants = edit.status ? filterStatusTargets(plants, edit.status) : plants;
    const previousPlants = await savePlantEdits(transaction, editedPlants, () => edit);
    return { createdLogIds: [], previousPlants };
  });
}
