import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';
import { QUERY_KEYS } from '../constants/queryKeys';
import {
  type CareTypesByDate,
  selectCareLogsOnDate,
  selectCareTypesByDate,
} from '../utils/database/calendarQueries';
import type { CalendarDate } from '../utils/domain/calendarDate';
import type { CalendarMonth } from '../utils/domain/calendarMonth';
import type { CareLog } from '../utils/domain/careLog';
import type { Plant } from '../utils/domain/plant';
import { groupPlantsByWateringDate } from '../utils/domain/watering';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePlants } from './usePlants';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

const useCalendarFilterStore = create<{ plantId: string | null }>(() => ({ plantId: null }));

export function setCalendarPlantId(plantId: string | null): void {
  useCalendarFilterStore.setState({ plantId });
}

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
