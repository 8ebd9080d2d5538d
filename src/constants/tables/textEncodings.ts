/** The WHATWG labels of the encodings that the user can choose for a file that is not Unicode. */
export const TEXT_ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'shift_jis',
  'euc-kr',
  'gb18030',
  'big5',
  'utf-8',
] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export const DEFAULT_LEGACY_ENCODING: TextEncoding = 'windows-1252';

/** The code page in which Excel for Windows saves CSV, where it is not the default. */
export const LEGACY_ENCODINGS_BY_LOCALE: Record<string, TextEncoding> = {
  cs: 'windows-1250',
  hr: 'windows-1250',
  hu: 'windows-1250',
  pl: 'windows-1250',
  ro: 'windows-1250',
  sk: 'windows-1250',
  sl: 'windows-1250',
  be: 'windows-1251',
  bg: 'windows-1251',
  ru: 'windows-1251',
  uk: 'windows-1251',
  ja: 'shift_jis',
  ko: 'euc-kr',
  zh: 'gb18030',
  'zh-Hant': 'big5',
  'zh-HK': 'big5',
  'zh-MO': 'big5',
  'zh-TW': 'big5',
};
