import { getCalendars } from 'expo-localization';
import type { Clock } from '../services/Clock';

export const nativeClock: Clock = {
  getNow: () => new Date(),
  getTimeZone() {
    const { timeZone } = getCalendars()[0];
    // On iOS, Hermes accepts an alias such as Asia/Kolkata only after it has resolved the default.
    const defaultTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return timeZone ?? defaultTimeZone;
  },
};
