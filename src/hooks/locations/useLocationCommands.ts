import { movePlantsBack } from '../../utils/commands/locations/movePlantsBack';
import {
  renameLocation,
  type RenameLocationInput,
} from '../../utils/commands/locations/renameLocation';
import type { ChangeResult } from '../../utils/domain/changeResult';
import { getChangedPlantIds, type UndoRecord } from '../../utils/domain/undo';
import { type Mutation, useCommand } from '../useCommand';
import { useChangeFeedback } from '../useUndo';

export function useRenameLocation(): Mutation<RenameLocationInput, UndoRecord> {
  return useCommand(renameLocation, { writes: 'collection', getChangedPlantIds });
}

/** Reports the result in a toast with Undo. */
export function useMovePlantsBack(): Mutation<string[], ChangeResult> {
  const showFeedback = useChangeFeedback('moveBack');
  return useCommand(movePlantsBack, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result) => showFeedback(result),
  });
}
