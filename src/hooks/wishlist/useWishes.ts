import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { selectWishes } from '../../utils/database/queries/wishlistQueries';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';
import { searchWishes, type WishMatches } from '../../utils/domain/wishlist/wishSearch';
import { useDatabaseQuery } from '../useDatabaseQuery';

const NO_WISHES: WishlistItem[] = [];

export function useWishesQuery(): UseQueryResult<WishlistItem[]> {
  return useDatabaseQuery(QUERY_KEYS.wishlist, selectWishes);
}

/** Returns an empty list until the wishes have loaded. */
export function useWishes(): WishlistItem[] {
  return useWishesQuery().data ?? NO_WISHES;
}

/** Returns `null` for blank text. */
export function useWishSearch(searchText: string): WishMatches | null {
  const wishes = useWishes();
  const query = searchText.trim();
  return useMemo(() => (query ? searchWishes(wishes, query) : null), [wishes, query]);
}
