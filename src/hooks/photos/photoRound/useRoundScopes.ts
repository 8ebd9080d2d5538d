import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QUERY_KEYS } from '../../../constants/queryKeys';
import { selectLastPhotoDates } from '../../../utils/database/queries/photoQueries';
import { listRoundScopes, type RoundScope } from '../../../utils/domain/photos/roundPlants';
import { useLocations } from '../../locations/useLocations';
import { useDatabaseQuery } from '../../useDatabaseQuery';
import { useToday } from '../../useToday';

/** `scopes` is `undefined` until `query` has loaded. */
export function useRoundScopes(): { scopes: RoundScope[] | undefined; query: UseQueryResult } {
  const { groups } = useLocations();
  const today = useToday();
  const query = useDatabaseQuery([...QUERY_KEYS.photos, 'lastDates'], selectLastPhotoDates);
  const scopes = useMemo(
    () => query.data && listRoundScopes(groups, query.data, today),
    [groups, query.data, today],
  );
  return { scopes, query };
}
