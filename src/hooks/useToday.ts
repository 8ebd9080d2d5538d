import { createContext } from 'react';
import type { CalendarDate } from '../utils/domain/calendar/calendarDate';
import { useRequiredContext } from './useRequiredContext';

export const TodayContext = createContext<CalendarDate | null>(null);

export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
