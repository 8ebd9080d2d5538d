import { useCallback, useState } from 'react';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import {
  addCalendarMonths,
  type CalendarMonth,
  getFirstDate,
  getMonthOfDate,
} from '../../utils/domain/calendar/calendarMonth';
import { useToday } from '../useToday';

export interface DateSelection {
  selectedDate: CalendarDate;
  /** Ignores a date of another month, so a press on the outgoing page does not undo a swipe. */
  selectDate: (date: CalendarDate) => void;
  selectToday: () => void;
  selectMonth: (month: CalendarMonth) => void;
  stepMonth: (monthOffset: number) => void;
}

/** A change of month selects today in the current month, and the first day in any other. */
export function useSelectedDate(): DateSelection {
  const today = useToday();
  // `null` follows today across midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);

  const selectDate = useCallback(
    (newDate: CalendarDate) =>
      setPickedDate((date) => {
        if (getMonthOfDate(newDate) !== getMonthOfDate(date ?? today)) return date;
        return newDate === today ? null : newDate;
      }),
    [today],
  );

  function updateMonth(getNewMonth: (month: CalendarMonth) => CalendarMonth): void {
    // An updater function counts each of several taps that arrive before one render.
    setPickedDate((date) => {
      const month = getMonthOfDate(date ?? today);
      const newMonth = getNewMonth(month);
      if (newMonth === month) return date;
      return newMonth === getMonthOfDate(today) ? null : getFirstDate(newMonth);
    });
  }

  return {
    selectedDate: pickedDate ?? today,
    selectDate,
    selectToday: () => setPickedDate(null),
    selectMonth: (month) => updateMonth(() => month),
    stepMonth: (monthOffset) => updateMonth((month) => addCalendarMonths(month, monthOffset)),
  };
}
