import { useTranslation } from 'react-i18next';
import { snoozePlants, type SnoozePlantsInput } from '../../utils/commands/care/snoozePlants';
import { addPlant, type AddPlantInput } from '../../utils/commands/plants/addPlant';
import { editPlants, type EditPlantsInput } from '../../utils/commands/plants/editPlants';
import { getChangedPlantIds, type UndoRecord } from '../../utils/domain/undo';
import { type Mutation, useCommand } from '../useCommand';
import { useUndoOffer } from '../useUndo';

export type UndoRecordHandler = (record: UndoRecord) => void;

export function useAddPlant(): Mutation<AddPlantInput, string> {
  return useCommand(addPlant, { writes: 'collection' });
}

export function useEditPlants(
  onSuccess?: UndoRecordHandler,
): Mutation<EditPlantsInput, UndoRecord> {
  return useCommand(editPlants, { writes: 'collection', getChangedPlantIds, onSuccess });
}

/** Reports the result in a toast with Undo. */
export function useSnoozePlants(): Mutation<SnoozePlantsInput, UndoRecord> {
  const { t } = useTranslation();
  const offerUndo = useUndoOffer();
  return useCommand(snoozePlants, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (record) =>
      offerUndo(t('snooze.done', { count: record.previousPlants.length }), record),
  });
}
