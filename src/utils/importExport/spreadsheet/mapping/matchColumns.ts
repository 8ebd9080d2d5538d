import { DATE_FIELDS, REPEATABLE_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import { hasLetter } from '../../../common/text';
import { parseBooleanCell } from '../../cells/parseBooleanCell';
import { parseIntervalCell } from '../../cells/parseIntervalCell';
import { parseCurrencyCell, parsePriceCell } from '../../cells/parsePriceCell';
import { normalizeHeader } from '../../tables/normalizeHeader';
import { startsWithGenus } from '../botanicalWords';
import { parseSource, parseStatus } from '../rows/readEnumFields';
import { isOneOf } from '../spreadsheet';
import { type Column, matchesMostSamples } from './listColumns';
import {
  type HeaderField,
  type HeaderMatch,
  isNameField,
  MATCH_SCORES,
  matchHeader,
} from './matchHeader';

const CURRENCY_HEADER_PATTERN = /^(?:\p{Sc}|[A-Z]{3})$/u;

function isPlausibleValue(field: HeaderField, text: string): boolean {
  if (isOneOf(field, DATE_FIELDS)) return /\d\d/.test(text);
  if (field.startsWith('interval')) return parseIntervalCell(text) !== null;
  if (field === 'priceAmount' || field === 'salePriceAmount') return parsePriceCell(text) !== null;
  if (field === 'wishlist') return parseBooleanCell(text) !== null;
  // A tag is also the label in a pot, which has the plant's name.
  if (field === 'tags') return hasLetter(text) && !startsWithGenus(text);
  if (field === 'accessionNumber') return /\d/.test(text);
  return field === 'fieldNumber' || field === 'location' || field === 'status' || hasLetter(text);
}

/** A header that is not exact needs a value that suits its field: "Winter rest" is no interval. */
function matchColumn(column: Column): HeaderMatch | undefined {
  const { header, samples } = column;
  const isCurrency = CURRENCY_HEADER_PATTERN.test(header) && parseCurrencyCell(header) !== null;
  const matches: HeaderMatch[] = isCurrency
    ? [{ field: 'priceAmount', score: MATCH_SCORES.ambiguous }]
    : matchHeader(header);
  // "Origin" names both a locality and a source.
  const containsSources =
    samples.length > 0 && matchesMostSamples(column, (text) => parseSource(text) !== null);
  return (
    matches.find(({ field }) => field === 'source' && containsSources) ??
    matches.find(({ field }) => samples.some((sample) => isPlausibleValue(field, sample))) ??
    matches.find(({ field, score }) => score === MATCH_SCORES.exact && !isNameField(field))
  );
}

/** "Room" and "Shelf" are parts of one location. "Winter location" is an alternative to it. */
function canShareField({ header }: Column, field: HeaderField): boolean {
  if (field === 'location') return matchHeader(header).every((match) => match.field === field);
  return isOneOf(field, REPEATABLE_FIELDS);
}

/** Gives each field that cannot be shared to its best column, and on a tie to the leftmost. */
export function matchColumns(columns: Column[]): HeaderField[] {
  const matches = columns.map(matchColumn);
  const bestMatches = new Map<HeaderField, HeaderMatch>();
  for (const match of matches) {
    if (match && match.score > (bestMatches.get(match.field)?.score ?? 0))
      bestMatches.set(match.field, match);
  }
  return columns.map((column) => {
    const match = matches[column.index];
    if (!match) return 'unmapped';
    const isBestMatch = bestMatches.get(match.field) === match;
    if (isBestMatch || canShareField(column, match.field)) return match.field;
    // Beside another status column, "Sold" takes the sale date, where "yes" also states a sale.
    const isSaleFlag = parseStatus(normalizeHeader(column.header)) === 'sold';
    return isSaleFlag && !bestMatches.has('saleDate') ? 'saleDate' : 'unmapped';
  });
}
