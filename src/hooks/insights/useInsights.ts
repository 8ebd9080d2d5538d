import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { selectFigureActivity, selectHistory } from '../../utils/database/queries/insightQueries';
import { selectPlants } from '../../utils/database/queries/plantQueries';
import { type Figure, listFigurePlants } from '../../utils/domain/insights/figures';
import type { ActivityByPlantId, History } from '../../utils/domain/insights/history';
import { createPeriod, type Period } from '../../utils/domain/insights/period';
import type { Plant } from '../../utils/domain/plants/plant';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

// These screens stay mounted below others and behind other tabs. They observe the database only
// while focused, so that a write elsewhere does not aggregate the whole collection again.

export interface Insights {
  period: Period;
  plants: Plant[];
  history: History;
}

interface FigurePlants {
  period: Period;
  plants: Plant[];
  activities: ActivityByPlantId;
}

interface CombinedResult<Data> {
  data: Data | undefined;
  /** The query that is loading or has failed while `data` is `undefined`. */
  query: UseQueryResult;
}

function usePlantsWhileFocused(): UseQueryResult<Plant[]> {
  return useDatabaseQuery(QUERY_KEYS.plantList, selectPlants, { subscribed: useIsFocused() });
}

/** Keeps the previous period's data until that of `year` has loaded. */
export function useInsights(year: number | null): CombinedResult<Insights> {
  const period = createPeriod(year, useToday());
  const plantsQuery = usePlantsWhileFocused();
  const historyQuery = useDatabaseQuery(
    [...QUERY_KEYS.insights, period],
    async (session) => ({ period, history: await selectHistory(session, period) }),
    { subscribed: useIsFocused(), placeholderData: keepPreviousData },
  );
  const plants = plantsQuery.data;
  const result = historyQuery.data;
  const data = useMemo(() => plants && result && { ...result, plants }, [plants, result]);
  return { data, query: plants ? historyQuery : plantsQuery };
}

export function useFigurePlants(figure: Figure, year: number | null): CombinedResult<FigurePlants> {
  const { collator } = useFormatters();
  const period = createPeriod(year, useToday());
  const plantsQuery = usePlantsWhileFocused();
  const activityQuery = useDatabaseQuery(
    [...QUERY_KEYS.insights, period, figure],
    async (session) => ({
      period,
      activities: await selectFigureActivity(session, figure, period),
    }),
    { subscribed: useIsFocused() },
  );
  const plants = plantsQuery.data;
  const result = activityQuery.data;
  const data = useMemo(
    () =>
      plants &&
      result && { ...result, plants: listFigurePlants(plants, figure, { ...result, collator }) },
    [plants, result, figure, collator],
  );
  return { data, query: plants ? activityQuery : plantsQuery };
}
