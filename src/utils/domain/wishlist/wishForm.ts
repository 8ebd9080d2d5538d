import type { z } from 'zod';
import { allowInitialValue, typedNameSchema, wishlistItemFieldsSchema } from '../validation';
import { getNameKey } from './fulfilledWishes';
import type { WishlistItem, WishlistItemFields } from './wishlistItem';

/** Refuses a name that one of `wishes` has, unless `editedWish` has it too. */
export function createWishFormSchema(
  wishes: WishlistItem[],
  editedWish?: WishlistItem,
): z.ZodType<WishlistItemFields, WishlistItemFields> {
  const usedKeys = new Set(wishes.map(getNameKey));
  if (editedWish) usedKeys.delete(getNameKey(editedWish));
  return wishlistItemFieldsSchema
    .extend({ name: allowInitialValue(typedNameSchema, editedWish?.name) })
    .refine((fields) => !usedKeys.has(getNameKey(fields)), {
      path: ['name'],
      message: 'alreadyWished',
    });
}
