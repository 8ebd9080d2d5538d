import { useEffect, useMemo } from 'react';
import type { Plant } from '../../utils/domain/plants/plant';
import { clearUnusedFilters, type PlantFilter } from '../../utils/domain/plants/plantFilter';
import { useSettings, useUpdateSettings } from '../settings/useSettings';

/**
 * Returns the stored filter without a location, genus or tag that none of `plants` has. Such a
 * value is also cleared in the settings, so that it does not return with the next plant that has it.
 */
export function usePlantFilter(plants: Plant[]): PlantFilter {
  const { statusFilter, locationFilter, genusFilter, tagFilter } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const filter = useMemo(
    () => clearUnusedFilters({ statusFilter, locationFilter, genusFilter, tagFilter }, plants),
    [statusFilter, locationFilter, genusFilter, tagFilter, plants],
  );

  const hasUnusedFilter =
    filter.locationFilter !== locationFilter ||
    filter.genusFilter !== genusFilter ||
    filter.tagFilter !== tagFilter;
  useEffect(() => {
    if (hasUnusedFilter) updateSettings((settings) => clearUnusedFilters(settings, plants));
  }, [hasUnusedFilter, plants, updateSettings]);

  return filter;
}
