import { snoozePlants, type SnoozePlantsInput } from '../../utils/commands/care/snoozePlants';
import { addPlants, type AddPlantsInput } from '../../utils/commands/plants/addPlants';
import { editPlants, type EditPlantsInput } from '../../utils/commands/plants/editPlants';
import type { AddPlantsResult, ChangeResult } from '../../utils/domain/changeResult';
import { getChangedPlantIds } from '../../utils/domain/undo';
import { type Mutation, useCommand } from '../useCommand';
import { useChangeFeedback } from '../useUndo';

export function useAddPlants(): Mutation<AddPlantsInput, AddPlantsResult> {
  return useCommand(addPlants, { writes: 'collection' });
}

export function useEditPlants(): Mutation<EditPlantsInput, ChangeResult> {
  return useCommand(editPlants, { writes: 'collection', getChangedPlantIds });
}

/** Reports the result in a toast with Undo. */
export function useSnoozePlants(): Mutation<SnoozePlantsInput, ChangeResult> {
  const showFeedback = useChangeFeedback('snooze');
  return useCommand(snoozePlants, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result) => showFeedback(result),
  });
}
