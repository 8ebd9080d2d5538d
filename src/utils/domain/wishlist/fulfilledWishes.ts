import { getGenusName } from '../names/getGenusName';
import { DISTANCE, type PlantNameFields } from '../names/matchNames';
import { createNameIndex, findNameDistances } from '../names/nameIndex';
import { splitName } from '../names/splitName';
import { getFullName } from '../plants/plant';
import type { WishlistItem, WishlistItemFields } from './wishlistItem';

/** Equal for names that differ only in case, accents, quotes, ranks or where the variety starts. */
export function getNameKey(fields: Omit<WishlistItemFields, 'note'>): string {
  const fullName = getFullName(fields);
  return splitName(fullName).join(' ') || fullName;
}

/** Returns the wishes that `plant` certainly fulfils: those for its name or a synonym of it. */
export function findFulfilledWishes(
  wishes: WishlistItem[],
  plant: PlantNameFields,
): WishlistItem[] {
  const index = createNameIndex(wishes.map((wish) => ({ ...wish, fieldNumber: null })));
  const findDistances = (query: PlantNameFields): Map<number, number> =>
    new Map(findNameDistances(index, query).map((match) => [match.entryIndex, match.distance]));
  const fullDistances = findDistances(plant);
  // A wish without a field number accepts any.
  const nameDistances = findDistances({ ...plant, fieldNumber: null });
  const plantKey = getNameKey(plant);

  return wishes.filter((wish, wishIndex) => {
    const distance = Math.min(
      fullDistances.get(wishIndex) ?? DISTANCE.none,
      nameDistances.get(wishIndex) ?? DISTANCE.none,
    );
    if (distance > DISTANCE.synonym) return false;
    // "A. ferox" can be an Agave or an Aloe.
    const hasCertainGenus = getGenusName(wish.name) !== null && getGenusName(plant.name) !== null;
    return hasCertainGenus || getNameKey(wish) === plantKey;
  });
}
