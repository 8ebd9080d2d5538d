import { deleteEndedFollowUps } from '../../database/queries/followUpQueries';
import { requirePlantsByIds, selectLocationSpelling } from '../../database/queries/plantQueries';
import { selectTagSpellings } from '../../database/queries/tagQueries';
import { type ChangeResult, partitionPlants } from '../../domain/changeResult';
import { isActiveStatus, type Plant } from '../../domain/plants/plant';
import { hasFieldValue, type PlantEdit } from '../../domain/plants/plantEdit';
import { plantFieldsSchema } from '../../domain/validation';
import type { WishlistItem } from '../../domain/wishlist/wishlistItem';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { removeNewlyFulfilledWishes } from '../wishlist/editWishlist';
import { savePlantEdits } from './savePlantEdits';

export interface EditPlantsInput {
  plantIds: string[];
  edit: PlantEdit;
  /** Skips the plants that have left the collection. */
  skipsInactive?: boolean;
}

const plantEditSchema = plantFieldsSchema.partial();

function isEditApplied(plant: Plant, edit: PlantEdit): boolean {
  // Setting a plant's own status again would replace its status date and reason.
  if (edit.status === plant.status && !isActiveStatus(plant.status)) return true;
  return Object.entries(edit).every((entry) => hasFieldValue(plant, entry));
}

/** Applies the same `edit` to one plant or many. */
export function editPlants(context: CommandContext, input: EditPlantsInput): Promise<ChangeResult> {
  return changeCollection(context, async (transaction) => {
    const { session, today } = transaction;
    const edit = plantEditSchema.parse(input.edit);
    edit.location &&= await selectLocationSpelling(session, edit.location, input.plantIds);
    edit.tags &&= await selectTagSpellings(session, edit.tags);
    const plants = await requirePlantsByIds(session, input.plantIds, today);
    // "Select all" includes former plants, which a new status must not reactivate.
    const skipsInactive =
      input.skipsInactive ??
      (edit.status !== undefined && plants.some(({ status }) => isActiveStatus(status)));
    const partition = partitionPlants(plants, (plant) => {
      if (skipsInactive && !isActiveStatus(plant.status)) return 'inactive';
      return isEditApplied(plant, edit) ? 'unchanged' : null;
    });
    const previousPlants = await savePlantEdits(transaction, partition.changedPlants, () => edit);
    const removed = edit.status ? await deleteEndedFollowUps(session) : [];
    const followUpChanges = [{ removed, added: [] }];
    const removedWishes: WishlistItem[] = [];
    for (const plant of partition.changedPlants) {
      const editedPlant = { ...plant, ...edit };
      removedWishes.push(...(await removeNewlyFulfilledWishes(session, plant, editedPlant)));
    }
    return { ...partition, createdLogIds: [], previousPlants, followUpChanges, removedWishes };
  });
}
