import { getCalendars } from 'expo-localization';
import type { Clock } from '../services/Clock';

export const nativeClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () =>
    getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
