import { create } from 'zustand';
import type { UndoRecord } from '../../utils/domain/undo';

interface WateringSuggestion {
  plantId: string;
  undoRecord: UndoRecord;
}

export const useWateringSuggestionStore = create<{ suggestion: WateringSuggestion | null }>(() => ({
  suggestion: null,
}));

export function setWateringSuggestion(suggestion: WateringSuggestion | null): void {
  useWateringSuggestionStore.setState({ suggestion });
}
