import { useTranslation } from 'react-i18next';
import {
  removeWish,
  restoreWishes,
  saveWish,
  type SaveWishInput,
} from '../../utils/commands/wishlist/editWishlist';
import { getFullName } from '../../utils/domain/plants/plant';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';
import { useOpenNewPlantForm } from '../plants/useOpenNewPlantForm';
import { useToast } from '../ui/useToast';
import { type Mutation, useCommand } from '../useCommand';
import { useToday } from '../useToday';

function describeWishChange(title: string, wishes: WishlistItem[]): string {
  return [title, ...wishes.map(getFullName)].join('\n');
}

/** Returns a function that names the removed wishes, if there are any, and offers to restore them. */
export function useWishRemovalFeedback(): (removedWishes?: WishlistItem[]) => void {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const restore = useCommand(restoreWishes, {
    writes: 'collection',
    getChangedPlantIds: () => [],
    onSuccess: (_, wishes) => showMessage(describeWishChange(t('wishlist.restored'), wishes)),
  });
  return (removedWishes = []) => {
    if (removedWishes.length === 0) return;
    showMessage(describeWishChange(t('wishlist.removed'), removedWishes), {
      onUndo: () => restore.mutate(removedWishes),
      isValidAfterWrites: true,
    });
  };
}

export function useSaveWish(): Mutation<SaveWishInput> {
  return useCommand(saveWish, { writes: 'collection', getChangedPlantIds: () => [] });
}

export function useRemoveWish(): Mutation<string, WishlistItem[]> {
  const showFeedback = useWishRemovalFeedback();
  return useCommand(removeWish, {
    writes: 'collection',
    getChangedPlantIds: () => [],
    onSuccess: showFeedback,
  });
}

/** Returns the action of "Bought it". The wish stays until the plant is saved. */
export function useOpenBoughtPlantForm(): (wish: WishlistItem) => void {
  const openNewPlantForm = useOpenNewPlantForm();
  const today = useToday();
  return ({ id, name, variety, note }) =>
    openNewPlantForm({
      boughtWishId: id,
      values: { name, variety, notes: note, purchaseDate: today },
    });
}
