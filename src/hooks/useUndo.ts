import { undoChange } from '../utils/commands/undoChange';
import { getChangedPlantIds, type UndoRecord } from '../utils/domain/undo';
import { endSelection } from './stores/useSelectionStore';
import { useToast } from './ui/useToast';
import { type Mutation, useCommand } from './useCommand';

export function useUndoChange(): Mutation<UndoRecord> {
  return useCommand(undoChange, {
    writes: 'collection',
    getChangedPlantIds: (_, record) => getChangedPlantIds(record),
  });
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
