import { create } from 'zustand';
import { ALL_PLANTS_SCOPE, type CalendarFilter } from '../../utils/domain/calendar/calendarFilter';

const EMPTY_FILTER: CalendarFilter = { scope: ALL_PLANTS_SCOPE, careType: null };

export const useCalendarFilterStore = create<CalendarFilter>(() => EMPTY_FILTER);

export function updateCalendarFilter(changes: Partial<CalendarFilter>): void {
  useCalendarFilterStore.setState(changes);
}

export function clearCalendarFilter(): void {
  updateCalendarFilter(EMPTY_FILTER);
}
