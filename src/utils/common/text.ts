const NON_ASCII_PATTERN = /[^\t-~]/;
const DIACRITICS = String.raw`\u0300-\u036f`;
const INVISIBLE_CHARACTERS = String.raw`\u00ad\u200b-\u200f\u2060\ufe0f\ufeff`;
const DIACRITIC_OR_INVISIBLE_PATTERN = new RegExp(`[${DIACRITICS}${INVISIBLE_CHARACTERS}]`, 'g');
const QUOTE_PATTERN = /["`´ʼ‘-‟′″‹›«»「-』〈-》＂＇｀｢｣]/g;
const HIRAGANA_PATTERN = /[ぁ-ゖゝゞ]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
/** Any run of whitespace but a single space, so that most text has no match to replace. */
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;
const GRAPHIC_CHARACTER_PATTERN = /[\p{L}\p{N}\p{P}\p{S}]/u;
/** Hangul fillers and the blank Braille cell are letters and symbols that draw nothing. */
const BLANK_GLYPH_PATTERN = /[\u115f\u1160\u2800\u3164\uffa0]/g;

/** Latin letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}

/** Returns a comparison key that ignores letter case, accents and character width. */
export function foldText(text: string): string {
  // `normalize` is slow on Hermes, and most text is ASCII.
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(DIACRITIC_OR_INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Like `foldText`, but also ignores kana type and the style of quotes and apostrophes. */
export function foldNameText(text: string): string {
  // Quotes go first, because normalization turns the acute accent "´" into a space.
  return foldText(text.replace(QUOTE_PATTERN, "'")).replace(HIRAGANA_PATTERN, convertToKatakana);
}

export function hasVisibleCharacter(text: string): boolean {
  return GRAPHIC_CHARACTER_PATTERN.test(text.replace(BLANK_GLYPH_PATTERN, ''));
}

/** UTF-8 cannot encode a lone surrogate, so SQLite would return other text than it was given. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}

export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE_PATTERN, ' ').trim();
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** `maxLength` is in code points, and includes the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = [...text];
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Accepts full-width digits. Returns `null` for blank text, and NaN for any other non-integer. */
export function parseIntegerText(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
