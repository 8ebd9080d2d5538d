import { useEffect, useMemo } from 'react';
import {
  resolveCalendarFilter,
  type ResolvedCalendarFilter,
} from '../../utils/domain/calendar/calendarFilter';
import { usePlants } from '../plants/usePlants';
import { updateCalendarFilter, useCalendarFilterStore } from '../stores/useCalendarFilterStore';

/**
 * Returns the stored filter with its plants. A scope that no longer exists is also cleared in the
 * store, so that it does not return with the next plant in that location.
 */
export function useCalendarFilter(): ResolvedCalendarFilter {
  const storedFilter = useCalendarFilterStore();
  const plants = usePlants();
  const filter = useMemo(() => resolveCalendarFilter(storedFilter, plants), [storedFilter, plants]);

  useEffect(() => {
    if (filter.scope !== storedFilter.scope) updateCalendarFilter({ scope: filter.scope });
  }, [filter.scope, storedFilter.scope]);

  return filter;
}
