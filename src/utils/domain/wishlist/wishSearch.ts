import { DISTANCE } from '../names/matchNames';
import { findNameDistances } from '../names/nameIndex';
import { createPlantFields } from '../plants/plant';
import { createPlantSearch, createSearchIndex, type SearchIndex } from '../search/plantSearch';
import type { WishlistItem } from './wishlistItem';

export interface WishMatches {
  /** The wish for the searched name itself, which may be misspelled or a synonym. */
  namedWish: WishlistItem | null;
  /** The other wishes whose name resembles the query or contains it. */
  similarWishes: WishlistItem[];
  /** Those, and the wishes whose note contains the query. The best first. */
  allWishes: WishlistItem[];
}

const indexesByWishes = new WeakMap<WishlistItem[], SearchIndex>();

/** Indexes each wish as a plant, so that the plant search and the wish search agree. */
function getWishIndex(wishes: WishlistItem[]): SearchIndex {
  const index =
    indexesByWishes.get(wishes) ??
    createSearchIndex(
      wishes.map(({ name, variety, note }) => ({
        ...createPlantFields(name, ''),
        variety,
        notes: note,
      })),
    );
  indexesByWishes.set(wishes, index);
  return index;
}

export function searchWishes(wishes: WishlistItem[], query: string): WishMatches {
  const index = getWishIndex(wishes);
  const getWish = ({ entryIndex }: { entryIndex: number }): WishlistItem =>
    wishes[entryIndex] as WishlistItem;
  const nameQuery = { name: query, variety: null, fieldNumber: null };
  const [closestMatch] = findNameDistances(index.nameIndex, nameQuery);
  const namedWish =
    closestMatch && closestMatch.distance <= DISTANCE.misspelling ? getWish(closestMatch) : null;
  const results = createPlantSearch(index)(query);
  return {
    namedWish,
    similarWishes: results
      .filter(({ matchType }) => matchType !== 'note')
      .map(getWish)
      .filter((wish) => wish !== namedWish),
    allWishes: results.map(getWish),
  };
}
