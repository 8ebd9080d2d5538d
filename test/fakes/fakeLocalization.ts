// Replaces expo-localization in Jest. `setDeviceLocale` takes effect at the next render.
const DEFAULT_DEVICE_LOCALE = {
  languageTag: 'en-GB',
  currencyCode: 'EUR',
  decimalSeparator: '.',
  firstWeekday: 2,
  uses24hourClock: true,
  timeZone: 'Europe/Berlin',
};

let deviceLocales = [DEFAULT_DEVICE_LOCALE];

export function setDeviceLocale(overrides = {}) {
  deviceLocales = [{ ...DEFAULT_DEVICE_LOCALE, ...overrides }];
}

export const getLocales = () => deviceLocales;
export const getCalendars = getLocales;
export const useLocales = getLocales;
export const useCalendars = getLocales;
