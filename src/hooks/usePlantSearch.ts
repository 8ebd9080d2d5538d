import { useMemo } from 'react';
import type { PlantNameFields } from '../utils/domain/names/matchNames';
import { findNameMatches } from '../utils/domain/names/nameIndex';
import {
  createSearchIndex,
  getSearchFields,
  type SearchFields,
  type SearchIndex,
  searchPlants,
  type SearchResult,
} from '../utils/domain/names/plantSearch';
import type { PlantMatch } from '../utils/domain/ownership';
import type { Plant } from '../utils/domain/plant';
import { usePlantProjection, usePlants } from './usePlants';

// Built at the first query, and kept until a searchable field of some plant changes.
const indexesByEntries = new WeakMap<SearchFields[], SearchIndex>();

function getSearchIndex(entries: SearchFields[]): SearchIndex {
  const index = indexesByEntries.get(entries) ?? createSearchIndex(entries);
  indexesByEntries.set(entries, index);
  return index;
}

function listSearchFields(plants: Plant[]): SearchFields[] {
  return plants.map(getSearchFields);
}

function toPlantMatches(results: SearchResult[], plants: Plant[]): PlantMatch[] {
  return results.map(({ entryIndex, matchType }) => ({
    plant: plants[entryIndex] as Plant,
    matchType,
  }));
}

/** Returns the plants that match `searchText` by name or contain it; `null` for blank text. */
export function usePlantSearch(searchText: string): PlantMatch[] | null {
  const plants = usePlants();
  const entries = usePlantProjection(listSearchFields);
  const query = searchText.trim();
  return useMemo(
    () =>
      query === '' ? null : toPlantMatches(searchPlants(getSearchIndex(entries), query), plants),
    [plants, entries, query],
  );
}

export function useNameMatches({ name, variety, fieldNumber }: PlantNameFields): PlantMatch[] {
  const plants = usePlants();
  const entries = usePlantProjection(listSearchFields);
  return useMemo(() => {
    if (name.trim() === '') return [];
    const { nameIndex } = getSearchIndex(entries);
    return toPlantMatches(findNameMatches(nameIndex, { name, variety, fieldNumber }), plants);
  }, [plants, entries, name, variety, fieldNumber]);
}
