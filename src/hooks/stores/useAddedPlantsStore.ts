import { create } from 'zustand';
import type { UndoRecord } from '../../utils/domain/undo';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';

export interface AddedPlants {
  plantIds: string[];
  removedWishes?: WishlistItem[];
  /** `null` when a later write has already changed the plants. */
  undoRecord: UndoRecord | null;
}

export const useAddedPlantsStore = create<{ addedPlants: AddedPlants | null }>(() => ({
  addedPlants: null,
}));

export function setAddedPlants(addedPlants: AddedPlants | null): void {
  useAddedPlantsStore.setState({ addedPlants });
}
