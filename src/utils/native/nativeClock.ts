import { getCalendars } from 'expo-localization';
import type { Clock } from '../services/Clock';

let lastTimeZone: string | undefined;

export const nativeClock: Clock = {
  getNow: () => new Date(),
  getTimeZone() {
    const { timeZone } = getCalendars()[0];
    if (timeZone === lastTimeZone) return timeZone;
    // On iOS, Hermes accepts an alias such as Asia/Kolkata only after it has resolved the default.
    // Constructing a format is a slow native call, so it happens once per change of time zone.
    const defaultTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    lastTimeZone = timeZone ?? defaultTimeZone;
    return lastTimeZone;
  },
};
