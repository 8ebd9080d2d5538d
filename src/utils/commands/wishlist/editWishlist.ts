import type { Session } from '../../database/Database';
import {
  deleteWishes,
  insertWishes,
  selectWishes,
  updateWish,
} from '../../database/queries/wishlistQueries';
import { isActiveStatus, type PlantFields } from '../../domain/plants/plant';
import { wishlistItemFieldsSchema } from '../../domain/validation';
import { findFulfilledWishes } from '../../domain/wishlist/fulfilledWishes';
import type { WishlistItem, WishlistItemFields } from '../../domain/wishlist/wishlistItem';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';

export interface SaveWishInput {
  /** Without it, a wish is added. */
  wishId?: string;
  fields: WishlistItemFields;
}

export function saveWish(context: CommandContext, input: SaveWishInput): Promise<void> {
  return changeCollection(context, ({ session, now }) => {
    const fields = wishlistItemFieldsSchema.parse(input.fields);
    return input.wishId === undefined
      ? insertWishes(session, [{ ...fields, id: context.generateId(), createdAt: now }])
      : updateWish(session, input.wishId, fields);
  });
}

/** Resolves to the input of `restoreWishes`. */
export function removeWish(context: CommandContext, wishId: string): Promise<WishlistItem[]> {
  return changeCollection(context, ({ session }) => deleteWishes(session, [wishId]));
}

export function restoreWishes(context: CommandContext, wishes: WishlistItem[]): Promise<void> {
  return changeCollection(context, ({ session }) => insertWishes(session, wishes));
}

/** Deletes and returns the wishes that a new plant fulfils. A former plant fulfils none. */
export async function removeFulfilledWishes(
  session: Session,
  plant: PlantFields,
  boughtWishId?: string,
): Promise<WishlistItem[]> {
  if (!isActiveStatus(plant.status)) return [];
  const wishes = findFulfilledWishes(await selectWishes(session), plant, boughtWishId);
  const wishIds = wishes.map(({ id }) => id);
  return deleteWishes(session, wishIds);
}
