import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { QUERY_KEYS } from '../../constants/queryKeys';
import { selectFollowUps } from '../../utils/database/queries/followUpQueries';
import type { FollowUp } from '../../utils/domain/followUps/followUp';
import { type FollowUpGroup, groupFollowUps } from '../../utils/domain/followUps/followUpGroups';
import { EMPTY_FILTER, filterPlants } from '../../utils/domain/plants/plantFilter';
import { usePlants } from '../plants/usePlants';
import { useSettings } from '../settings/useSettings';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useToday } from '../useToday';

/** Every follow-up in the collection. */
export function useFollowUps(): UseQueryResult<FollowUp[]> {
  return useDatabaseQuery(QUERY_KEYS.followUps, selectFollowUps);
}

/** Stays true during a retry, which resets the status of a query without data to `pending`. */
export function useHasFollowUpError(): boolean {
  const { isError, isPending, isFetched } = useFollowUps();
  return isError || (isPending && isFetched);
}

export function usePlantFollowUpGroups(plantId: string): FollowUpGroup[] {
  const followUps = useFollowUps().data;
  return useMemo(
    () => groupFollowUps(followUps?.filter((followUp) => followUp.plantId === plantId) ?? []),
    [followUps, plantId],
  );
}

/** The location filter applies, as it does to the plants that are due for watering. */
export function useDueFollowUpGroups(): FollowUpGroup[] {
  const followUps = useFollowUps().data;
  const plants = usePlants();
  const { locationFilter } = useSettings();
  const today = useToday();
  return useMemo(() => {
    const dueFollowUps = followUps?.filter(({ dueDate }) => dueDate <= today) ?? [];
    if (locationFilter === null) return groupFollowUps(dueFollowUps);
    const locationPlants = filterPlants(plants, { ...EMPTY_FILTER, locationFilter });
    const plantIds = new Set(locationPlants.map(({ id }) => id));
    return groupFollowUps(dueFollowUps.filter(({ plantId }) => plantIds.has(plantId)));
  }, [followUps, plants, locationFilter, today]);
}
