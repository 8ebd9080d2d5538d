import {
  PLANT_COUNT_WORDS,
  TOTALS_WORDS,
  WISHLIST_TITLES,
  WISHLIST_WORDS,
} from '../../../../constants/spreadsheet/valueWords';
import { collapseWhitespace, foldText } from '../../../common/text';
import { normalizeHeader } from '../../tables/normalizeHeader';

const TOTALS_PATTERN = new RegExp(`^(?:${foldText(TOTALS_WORDS)})(?: ?:.*|\\P{L}*)$`, 'u');
const PLANT_COUNT_PATTERN = new RegExp(`^\\d+ ?(?:${foldText(PLANT_COUNT_WORDS)})$`);

const wishlistWords = new Set(WISHLIST_WORDS.split('|').map(normalizeHeader));
const wishlistTitles = new Set(WISHLIST_TITLES.split('|').map(normalizeHeader));

export function isWishlistTitle(text: string): boolean {
  return wishlistTitles.has(normalizeHeader(text));
}

export function isWishlistStatus(text: string): boolean {
  return text !== '' && wishlistWords.has(normalizeHeader(text));
}

export function isTotalsLabel(text: string): boolean {
  const foldedText = foldText(text);
  return TOTALS_PATTERN.test(foldedText) || PLANT_COUNT_PATTERN.test(foldedText);
}

export function isRepeatedHeader(cells: string[], headers: string[]): boolean {
  return cells.every((cell, index) => collapseWhitespace(cell) === (headers[index] ?? ''));
}
