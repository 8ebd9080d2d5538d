import type { UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { selectSeedBatches } from '../../utils/database/queries/seedBatchQueries';
import type {
  SeedBatchParentIds,
  SeedBatchParents,
  SeedBatchSummary,
} from '../../utils/domain/seeds/seedBatch';
import { usePlants } from '../plants/usePlants';
import { useDatabaseQuery } from '../useDatabaseQuery';

const NO_BATCHES: SeedBatchSummary[] = [];

export function useSeedBatchesQuery(): UseQueryResult<SeedBatchSummary[]> {
  return useDatabaseQuery(QUERY_KEYS.seedBatches, selectSeedBatches);
}

/** Returns every batch, the newest first; an empty list until they have loaded. */
export function useSeedBatches(): SeedBatchSummary[] {
  return useSeedBatchesQuery().data ?? NO_BATCHES;
}

export function useSeedBatchParents({
  seedParentId,
  pollenParentId,
}: Partial<SeedBatchParentIds>): SeedBatchParents {
  const plants = usePlants();
  return {
    seedParent: plants.find(({ id }) => id === seedParentId) ?? null,
    pollenParent: plants.find(({ id }) => id === pollenParentId) ?? null,
  };
}
