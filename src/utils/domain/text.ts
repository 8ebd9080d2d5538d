const ASCII_PATTERN = /^[ -~]*$/;
const LATIN_DIACRITICS_PATTERN = /[\u0300-\u036f]/g;

/** Returns a comparison key that ignores letter case, accents and character width. */
export function foldText(text: string): string {
  // `normalize` is slow on Hermes, and most text is ASCII.
  if (ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITICS_PATTERN, '')
    .normalize('NFC')
    .toLowerCase();
}
