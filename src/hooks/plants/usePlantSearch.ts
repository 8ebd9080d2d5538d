import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { PlantNameFields } from '../../utils/domain/names/matchNames';
import { findNameMatches } from '../../utils/domain/names/nameIndex';
import type { Plant } from '../../utils/domain/plants/plant';
import type { PlantMatch } from '../../utils/domain/search/ownership';
import {
  createSearchIndex,
  type SearchIndex,
  searchPlants,
  type SearchResult,
} from '../../utils/domain/search/plantSearch';
import { getSearchFields, type SearchFields } from '../../utils/domain/search/searchFields';
import { usePlants } from './usePlants';

let cache: { plants: Plant[]; entries: SearchFields[]; index: SearchIndex } | undefined;

/** Every screen shares one index, which is rebuilt only after a searchable field has changed. */
export function getSearchIndex(plants: Plant[]): SearchIndex {
  if (cache?.plants !== plants) {
    const entries = replaceEqualDeep(cache?.entries, plants.map(getSearchFields));
    const index = cache?.entries === entries ? cache.index : createSearchIndex(entries);
    cache = { plants, entries, index };
  }
  return cache.index;
}

/** While `isInputOpen`, builds the index ahead of the first keystroke. */
function useIndexedPlants(isInputOpen: boolean): Plant[] {
  const plants = usePlants();
  useEffect(() => {
    if (!isInputOpen) return undefined;
    const timer = setTimeout(() => getSearchIndex(plants), 0);
    return () => clearTimeout(timer);
  }, [isInputOpen, plants]);
  return plants;
}

function toPlantMatches(results: SearchResult[], plants: Plant[]): PlantMatch[] {
  return results.map(({ entryIndex, matchType }) => ({
    plant: plants[entryIndex] as Plant,
    matchType,
  }));
}

/**
 * Returns the plants that match `searchText` by name or contain it. Returns `null` for blank text
 * and for a closed search field, whose `searchText` is `null`.
 */
export function usePlantSearch(searchText: string | null): PlantMatch[] | null {
  const plants = useIndexedPlants(searchText !== null);
  const query = searchText?.trim();
  return useMemo(
    () => (query ? toPlantMatches(searchPlants(getSearchIndex(plants), query), plants) : null),
    [plants, query],
  );
}

export function useNameMatches({ name, variety, fieldNumber }: PlantNameFields): PlantMatch[] {
  const plants = useIndexedPlants(true);
  return useMemo(() => {
    if (name.trim() === '') return [];
    const { nameIndex } = getSearchIndex(plants);
    return toPlantMatches(findNameMatches(nameIndex, { name, variety, fieldNumber }), plants);
  }, [plants, name, variety, fieldNumber]);
}
