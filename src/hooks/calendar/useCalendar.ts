import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import {
  type CareTypesByDate,
  selectCareLogsOnDate,
  selectCareTypesByDate,
} from '../../utils/database/calendarQueries';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import type { CalendarMonth } from '../../utils/domain/calendar/calendarMonth';
import type { CareLog } from '../../utils/domain/care/careLog';
import { groupPlantsByWateringDate } from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { usePlants } from '../plants/usePlants';
import { useSettings } from '../settings/useSettings';
import { useCalendarFilterStore } from '../stores/useCalendarFilterStore';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useToday } from '../useToday';

/** Returns `null` when the calendar shows all plants, as it does after that plant is deleted. */
export function useCalendarPlant(): Plant | null {
  const plantId = useCalendarFilterStore((state) => state.plantId);
  const plants = usePlants();
  return plantId === null ? null : (plants.find(({ id }) => id === plantId) ?? null);
}

export function useCareTypesByDate(month: CalendarMonth): UseQueryResult<CareTypesByDate> {
  const plantId = useCalendarPlant()?.id ?? null;
  return useDatabaseQuery([...QUERY_KEYS.careLogs, 'month', month, plantId], (session) =>
    selectCareTypesByDate(session, month, plantId),
  );
}

export function useCareLogsOnDate(date: CalendarDate): UseQueryResult<CareLog[]> {
  const plantId = useCalendarPlant()?.id ?? null;
  return useDatabaseQuery([...QUERY_KEYS.careLogs, 'date', date, plantId], (session) =>
    selectCareLogsOnDate(session, date, plantId),
  );
}

export function useDuePlantsByDate(): ReadonlyMap<CalendarDate, Plant[]> {
  const plants = usePlants();
  const calendarPlant = useCalendarPlant();
  const settings = useSettings();
  const today = useToday();
  return useMemo(
    () => groupPlantsByWateringDate(calendarPlant ? [calendarPlant] : plants, today, settings),
    [plants, calendarPlant, today, settings],
  );
}
