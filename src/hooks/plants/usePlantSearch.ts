import { useEffect, useMemo, useState } from 'react';
import { reportError } from '../../utils/common/reportError';
import { TaskCancelledError } from '../../utils/common/taskControl';
import type { PlantNameFields } from '../../utils/domain/names/matchNames';
import { findNameMatches } from '../../utils/domain/names/nameIndex';
import type { Plant } from '../../utils/domain/plants/plant';
import type { PlantMatch } from '../../utils/domain/search/ownership';
import { type HistoryIndex, listHistoryTexts } from '../../utils/domain/search/plantHistory';
import { createPlantSearch, type SearchResult } from '../../utils/domain/search/plantSearch';
import { createSearchIndexCache } from '../../utils/domain/search/searchIndexCache';
import { usePlants } from './usePlants';

/** Parsing this many takes about 40 ms on an interpreter. */
const MAX_BLOCKING_PLANT_COUNT = 1000;

/** Every screen shares one index. */
const indexCache = createSearchIndexCache();

export const getSearchIndex = indexCache.getIndex;

/**
 * While `isInputOpen`, builds the index ahead of the first keystroke. Returns `null` until then if
 * `getSearchIndex` would block for long.
 */
export function useIndexedPlants(isInputOpen: boolean): Plant[] | null {
  const plants = usePlants();
  const [preparedPlants, setPreparedPlants] = useState<Plant[] | null>(null);
  const wouldBlock = useMemo(
    () => isInputOpen && indexCache.countUnparsedPlants(plants) > MAX_BLOCKING_PLANT_COUNT,
    [isInputOpen, plants],
  );

  useEffect(() => {
    if (!isInputOpen) return undefined;
    const controller = new AbortController();
    indexCache.prepareIndex(plants, { signal: controller.signal }).then(
      () => wouldBlock && setPreparedPlants(plants),
      (error: unknown) => {
        if (!(error instanceof TaskCancelledError)) reportError(error);
      },
    );
    return () => controller.abort();
  }, [isInputOpen, plants, wouldBlock]);

  return wouldBlock && preparedPlants !== plants ? null : plants;
}

function toPlantMatches(results: SearchResult[], plants: Plant[]): PlantMatch[] {
  return results.map(({ entryIndex, matchType }) => ({
    plant: plants[entryIndex] as Plant,
    matchType,
  }));
}

/**
 * Returns the plants that match `searchText` by name or contain it. Returns `null` for blank text,
 * for a closed search field, whose `searchText` is `null`, and until the index is built. Log notes
 * and captions are searched only with a `historyIndex`.
 */
export function usePlantSearch(
  searchText: string | null,
  historyIndex?: HistoryIndex,
): PlantMatch[] | null {
  const plants = useIndexedPlants(searchText !== null);
  const query = searchText?.trim() ?? '';
  const hasQuery = query !== '';
  const searchPlants = useMemo(() => {
    if (!hasQuery || !plants) return null;
    const historyTexts = historyIndex && listHistoryTexts(plants, historyIndex);
    return createPlantSearch(getSearchIndex(plants), historyTexts);
  }, [hasQuery, plants, historyIndex]);
  return useMemo(
    () => plants && searchPlants && toPlantMatches(searchPlants(query), plants),
    [searchPlants, query, plants],
  );
}

export function useNameMatches({ name, variety, fieldNumber }: PlantNameFields): PlantMatch[] {
  const plants = useIndexedPlants(true);
  return useMemo(() => {
    if (!plants || name.trim() === '') return [];
    const { nameIndex } = getSearchIndex(plants);
    return toPlantMatches(findNameMatches(nameIndex, { name, variety, fieldNumber }), plants);
  }, [plants, name, variety, fieldNumber]);
}
