import type { UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { selectEntitlement } from '../../utils/database/queries/entitlementQueries';
import { countPlants } from '../../utils/database/queries/plantQueries';
import { calculateRemainingCapacity } from '../../utils/domain/purchase/entitlement';
import { useDatabaseQuery } from '../useDatabaseQuery';

interface PlantCapacity {
  plantCount: number;
  proUnlocked: boolean;
  /** `Infinity` when `proUnlocked`. */
  remainingCapacity: number;
}

export function usePlantCapacity(): UseQueryResult<PlantCapacity> {
  return useDatabaseQuery(QUERY_KEYS.plantCapacity, async (session) => {
    const entitlement = await selectEntitlement(session);
    const plantCount = await countPlants(session);
    const remainingCapacity = calculateRemainingCapacity(entitlement, plantCount);
    return { plantCount, proUnlocked: entitlement.proUnlocked, remainingCapacity };
  });
}
