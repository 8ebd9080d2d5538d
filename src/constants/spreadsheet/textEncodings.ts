/** The WHATWG labels of the encodings in which spreadsheet apps save the app's languages. */
export const TEXT_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'shift_jis',
  'euc-kr',
  'gb18030',
  'big5',
] as const;
