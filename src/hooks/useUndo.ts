import { undoChange } from '../utils/commands/undoChange';
import { getChangedPlantIds, type UndoRecord } from '../utils/domain/undo';
import { type Mutation, useCommand } from './useCommand';
import { endSelection } from './useSelectionStore';
import { useToast } from './useToast';

export function useUndoChange(): Mutation<UndoRecord> {
  return useCommand(undoChange, { getChangedPlantIds: (_, record) => getChangedPlantIds(record) });
}

/** Returns a function that completes an action: it ends multi-select and offers Undo in a toast. */
export function useUndoOffer(): (message: string, record: UndoRecord) => void {
  const { showMessage } = useToast();
  const undo = useUndoChange();
  return (message, record) => {
    endSelection();
    showMessage(message, { onUndo: () => undo.mutate(record) });
  };
}
