import { useEffect, useState } from 'react';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import { type Clock, readClock } from '../../utils/services/Clock';
import { useForegroundEffect } from '../useForegroundEffect';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Supplies `TodayContext`. Rereads `clock` on foreground and at each full minute, which covers
 * midnight as well as a change of the device's time or time zone.
 */
export function useCurrentDate(clock: Clock): CalendarDate {
  const [today, setToday] = useState(() => readClock(clock).today);

  useForegroundEffect(() => setToday(readClock(clock).today));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      const delay = MILLISECONDS_PER_MINUTE - (clock.getNow().getTime() % MILLISECONDS_PER_MINUTE);
      timer = setTimeout(() => {
        setToday(readClock(clock).today);
        scheduleUpdate();
      }, delay);
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, [clock]);

  return today;
}
