import type { Session } from '../../database/Database';
import {
  deleteWishes,
  insertWishes,
  selectWishes,
  updateWish,
} from '../../database/queries/wishlistQueries';
import { getFullName, isActiveStatus, type PlantFields } from '../../domain/plants/plant';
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

/**
 * Deletes and returns the wishes that a new plant fulfils. That of `boughtWishId` is among them
 * whatever the plant's name. A former plant fulfils none.
 */
export async function removeFulfilledWishes(
  session: Session,
  plant: PlantFields,
  boughtWishId?: string,
): Promise<WishlistItem[]> {
  if (!isActiveStatus(plant.status)) return [];
  const wishes = findFulfilledWishes(await selectWishes(session), plant);
  return deleteWishes(session, wishes.map(({ id }) => id).concat(boughtWishId ?? []));
}

/**
 * Deletes and returns the wishes that `editedPlant` fulfils and `previousPlant` did not. A wish for
 * a name that the plant already had is for another specimen.
 */
export async function removeNewlyFulfilledWishes(
  session: Session,
  previousPlant: PlantFields,
  editedPlant: PlantFields,
): Promise<WishlistItem[]> {
  const isRenamed =
    getFullName(editedPlant) !== getFullName(previousPlant) ||
    editedPlant.fieldNumber !== previousPlant.fieldNumber;
  if (!isRenamed || !isActiveStatus(editedPlant.status)) return [];
  const wishes = findFulfilledWishes(await selectWishes(session), editedPlant);
  const keptWishes = findFulfilledWishes(wishes, previousPlant);
  const wishIds = wishes.filter((wish) => !keptWishes.includes(wish)).map(({ id }) => id);
  return deleteWishes(session, wishIds);
}
