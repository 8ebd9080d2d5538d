/** Each language's name in that language. Hermes has no `Intl.DisplayNames`. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const DEFAULT_LANGUAGE: Language = 'en';

/** The bundled fonts have no glyphs for these languages. */
export const SYSTEM_FONT_LANGUAGES: Language[] = ['ja', 'ko', 'zh-Hans', 'zh-Hant'];

/** Used when the device reports no currency. */
export const DEFAULT_CURRENCY = 'USD';

/** Offered in Settings, where any other ISO 4217 code can be typed. */
export const COMMON_CURRENCIES =
  'USD EUR GBP JPY CNY TWD KRW HKD AUD CAD NZD CHF BRL MXN CZK PLN SEK THB INR ZAR'.split(' ');
