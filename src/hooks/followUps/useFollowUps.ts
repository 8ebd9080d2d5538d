import type { UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '../../constants/queryKeys';
import { selectFollowUps } from '../../utils/database/followUpQueries';
import type { FollowUp } from '../../utils/domain/followUps/followUp';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Every follow-up in the collection. */
export function useFollowUps(): UseQueryResult<FollowUp[]> {
  return useDatabaseQuery(QUERY_KEYS.followUps, selectFollowUps);
}
