import { create } from 'zustand';
import { toggleSetValue } from '../../utils/common/toggleSetValue';

interface SelectionState {
  /** `null` outside multi-select. */
  selectedIds: ReadonlySet<string> | null;
}

export const useSelectionStore = create<SelectionState>(() => ({ selectedIds: null }));

/** Enters multi-select if needed. */
export function setSelection(plantIds: Iterable<string>): void {
  useSelectionStore.setState({ selectedIds: new Set(plantIds) });
}

/** Enters multi-select if needed. */
export function toggleSelection(plantId: string): void {
  const selectedIds = toggleSetValue(useSelectionStore.getState().selectedIds, plantId);
  useSelectionStore.setState({ selectedIds });
}

/** Selects or deselects `plantIds`, and keeps the rest of the selection. */
export function setPlantsSelected(plantIds: string[], isSelected: boolean): void {
  const selectedIds = new Set(useSelectionStore.getState().selectedIds);
  for (const plantId of plantIds) {
    if (isSelected) selectedIds.add(plantId);
    else selectedIds.delete(plantId);
  }
  useSelectionStore.setState({ selectedIds });
}

export function endSelection(): void {
  useSelectionStore.setState({ selectedIds: null });
}

export function useIsSelecting(): boolean {
  return useSelectionStore(({ selectedIds }) => selectedIds !== null);
}

/** Returns whether the plant is selected, or `null` outside multi-select. */
export function useIsSelected(plantId: string): boolean | null {
  return useSelectionStore(({ selectedIds }) => selectedIds?.has(plantId) ?? null);
}
