import { replaceEqualDeep, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { selectLineage } from '../../utils/database/queries/lineageQueries';
import { selectPlant, selectPlants } from '../../utils/database/queries/plantQueries';
import type { Lineage } from '../../utils/domain/plants/lineage';
import { getFullName, type Plant } from '../../utils/domain/plants/plant';
import {
  type NameRanks,
  type PlantSort,
  rankNames,
  sortPlants,
} from '../../utils/domain/plants/plantSort';
import { useSeasonConfig } from '../settings/useSettings';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

const EMPTY_LIST: never[] = [];

export function usePlantsQuery(): UseQueryResult<Plant[]> {
  return useDatabaseQuery(QUERY_KEYS.plantList, selectPlants);
}

/** Returns every plant in insertion order; an empty list until they have loaded. */
export function usePlants(): Plant[] {
  return usePlantsQuery().data ?? EMPTY_LIST;
}

/**
 * Returns `projectPlants(plants)`, which keeps its identity while its contents are equal, so work
 * memoized on it survives unrelated changes such as a watering. `projectPlants` must be stable.
 */
export function usePlantProjection<Item>(projectPlants: (plants: Plant[]) => Item[]): Item[] {
  return (
    useDatabaseQuery(QUERY_KEYS.plantList, selectPlants, { select: projectPlants }).data ??
    EMPTY_LIST
  );
}

function listFullNames(plants: Plant[]): string[] {
  return plants.map(getFullName);
}

let rankCache: { fullNames: string[]; collator: Intl.Collator; nameRanks: NameRanks } | undefined;

/** Every screen shares one ranking, so opening another list of plants collates nothing. */
function getNameRanks(fullNames: string[], collator: Intl.Collator): NameRanks {
  const sharedNames = replaceEqualDeep(rankCache?.fullNames, fullNames);
  if (rankCache?.fullNames !== sharedNames || rankCache.collator !== collator) {
    rankCache = { fullNames, collator, nameRanks: rankNames(fullNames, collator) };
  }
  return rankCache.nameRanks;
}

export function useSortedPlants({ sortKey, sortAsc }: PlantSort): Plant[] {
  const plants = usePlants();
  const fullNames = usePlantProjection(listFullNames);
  const { collator } = useFormatters();
  const seasonConfig = useSeasonConfig();
  const today = useToday();
  const nameRanks = useMemo(() => getNameRanks(fullNames, collator), [fullNames, collator]);
  return useMemo(
    () => sortPlants(plants, { sortKey, sortAsc }, { nameRanks, today, seasonConfig }),
    [plants, sortKey, sortAsc, nameRanks, today, seasonConfig],
  );
}

export function usePlantsById(): ReadonlyMap<string, Plant> {
  const plants = usePlants();
  return useMemo(() => new Map(plants.map((plant) => [plant.id, plant])), [plants]);
}

/** Returns the plants in the order of `plantIds`, without those that no longer exist. */
export function usePlantsWithIds(plantIds: string[]): Plant[] {
  const plantsById = usePlantsById();
  return useMemo(() => plantIds.flatMap((id) => plantsById.get(id) ?? []), [plantIds, plantsById]);
}

/** The data is `null` for a plant that no longer exists. */
export function usePlant(plantId: string): UseQueryResult<Plant | null> {
  const queryClient = useQueryClient();
  return useDatabaseQuery<Plant | null>(
    [...QUERY_KEYS.plant, plantId],
    (session, today) => selectPlant(session, plantId, today),
    {
      // The list's copy lets a screen open without a loading state.
      placeholderData: () =>
        queryClient.getQueryData<Plant[]>(QUERY_KEYS.plantList)?.find(({ id }) => id === plantId),
    },
  );
}

export function useLineage(plantId: string): UseQueryResult<Lineage> {
  return useDatabaseQuery([...QUERY_KEYS.plant, plantId, 'lineage'], (session) =>
    selectLineage(session, plantId),
  );
}
