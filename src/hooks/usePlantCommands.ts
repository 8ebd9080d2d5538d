import { addPlant, type AddPlantInput } from '../utils/commands/addPlant';
import { editPlants, type EditPlantsInput } from '../utils/commands/editPlants';
import { snoozePlants, type SnoozePlantsInput } from '../utils/commands/snoozePlants';
import { getChangedPlantIds, type UndoRecord } from '../utils/domain/undo';
import { type Mutation, useCommand } from './useCommand';

export type UndoRecordHandler = (record: UndoRecord) => void;

export function useAddPlant(): Mutation<AddPlantInput, string> {
  return useCommand(addPlant);
}

export function useEditPlants(
  onSuccess?: UndoRecordHandler,
): Mutation<EditPlantsInput, UndoRecord> {
  return useCommand(editPlants, { getChangedPlantIds, onSuccess });
}

export function useSnoozePlants(
  onSuccess: UndoRecordHandler,
): Mutation<SnoozePlantsInput, UndoRecord> {
  return useCommand(snoozePlants, { getChangedPlantIds, onSuccess });
}
