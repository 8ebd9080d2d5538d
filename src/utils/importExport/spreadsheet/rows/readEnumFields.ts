import { HEADER_WORDS } from '../../../../constants/spreadsheet/headerWords';
import {
  APPROXIMATE_SOURCE_WORDS,
  APPROXIMATE_STATUS_WORDS,
  SOURCE_WORDS,
  STATUS_WORDS,
} from '../../../../constants/spreadsheet/valueWords';
import type { CalendarDate } from '../../../domain/calendar/calendarDate';
import {
  isActiveStatus,
  type PlantFields,
  type PlantSource,
  type PlantStatus,
} from '../../../domain/plants/plant';
import { type CellParser, memoizeCellParser } from '../../cells/cellParsers';
import { createWordIndex } from '../../cells/createWordIndex';
import { parseBooleanCell } from '../../cells/parseBooleanCell';
import { normalizeHeader } from '../../tables/normalizeHeader';
import { isStatusDateHeader } from '../mapping/matchHeader';
import { getHeader, type RowReader, type SheetLayout } from './RowReader';

type StatusFields = Pick<PlantFields, 'status' | 'statusChangedDate' | 'statusReason'>;

const DEATH_MARK_PATTERN = /^[†✝]/;
const YEAR_PATTERN = /\b(?:19|20)\d\d\b/;
const NON_ZERO_DIGIT_PATTERN = /[1-9]/;
/** Excludes placeholders such as "n/a" and "-". */
const WORD_PATTERN = /\p{L}{2}/u;
const BUYER_PHRASES = HEADER_WORDS.buyer.split('|');

function createWordParser<Value extends string>(
  wordsByValue: Record<Value, string>,
): CellParser<Value> {
  let valuesByWord: Map<string, Value> | undefined;
  return (text) => {
    valuesByWord ??= createWordIndex(wordsByValue, normalizeHeader);
    // "Dead?" is uncertain, so it stays in the notes.
    if (text === '' || text.includes('?')) return null;
    return valuesByWord.get(normalizeHeader(text)) ?? null;
  };
}

export const parseSource = createWordParser(SOURCE_WORDS);
const parseApproximateSource = createWordParser(APPROXIMATE_SOURCE_WORDS);
export const parseStatus = createWordParser(STATUS_WORDS);
const parseApproximateStatus = createWordParser(APPROXIMATE_STATUS_WORDS);

/** Reads yes or no under a header that is itself a status, such as "Alive?". */
function parseStatusFlag(header: string, text: string): PlantStatus | null {
  const isSet = parseBooleanCell(text);
  const headerStatus = parseStatus(normalizeHeader(header));
  if (isSet === null || headerStatus === null) return null;
  if (isSet) return headerStatus;
  return headerStatus === 'growing' ? 'dead' : 'growing';
}

/** Reads a status word with a numeric date, such as "Sold 2024". */
function parseDatedStatus(text: string): PlantStatus | null {
  return YEAR_PATTERN.test(text) ? parseStatus(text.replace(/\d/g, '')) : null;
}

function mentionsSale(text: string): boolean {
  return text.split(' ').some((word) => parseStatus(word) === 'sold');
}

/** Reads a status that names the buyer, such as "Sold to the club". */
function parseSaleWithBuyer(text: string): PlantStatus | null {
  const phrase = text.toLowerCase().split(' ', 2).join(' ');
  return BUYER_PHRASES.includes(phrase) && mentionsSale(phrase) ? 'sold' : null;
}

/** True for a date cell that confirms an event without giving its day: "May 2024" or "yes". */
function isUndatedEvent(text: string): boolean {
  return (YEAR_PATTERN.test(text) && !text.includes('?')) || parseBooleanCell(text) === true;
}

export function readSource(reader: RowReader): PlantSource | null {
  return (
    reader.consumeValue('source', parseSource) ?? parseApproximateSource(reader.peekText('source'))
  );
}

/** Returns a function that infers a row's status from its death and sale cells. It consumes none. */
function createStatusInferrer(
  layout: SheetLayout,
  parseDate: CellParser<CalendarDate>,
): (reader: RowReader) => PlantStatus {
  const dateImpliesDeath = !isStatusDateHeader(getHeader(layout, 'deathDate'));
  // "Sold for" states a sale, whereas "Sale price" can be an asking price.
  const priceImpliesSale = mentionsSale(getHeader(layout, 'salePriceAmount'));
  const buyerImpliesSale = mentionsSale(getHeader(layout, 'buyer'));
  const isBuyer = (text: string): boolean =>
    WORD_PATTERN.test(text) && !text.includes('?') && parseBooleanCell(text) !== false;
  const isEvent = (text: string): boolean =>
    text !== '' && (parseDate(text) !== null || isUndatedEvent(text));

  return (reader) => {
    if (DEATH_MARK_PATTERN.test(reader.peekText('status'))) return 'dead';
    if (dateImpliesDeath && isEvent(reader.peekText('deathDate'))) return 'dead';
    const isSold =
      isEvent(reader.peekText('saleDate')) ||
      (buyerImpliesSale && isBuyer(reader.peekText('buyer'))) ||
      (priceImpliesSale && NON_ZERO_DIGIT_PATTERN.test(reader.peekText('salePriceAmount')));
    return isSold ? 'sold' : 'growing';
  };
}

export function createStatusReader(
  layout: SheetLayout,
  parseDate: CellParser<CalendarDate>,
): (reader: RowReader) => StatusFields {
  const header = getHeader(layout, 'status');
  const parseStatusCell = memoizeCellParser(
    (text) => parseStatus(text) ?? parseStatusFlag(header, text),
  );
  // Such a cell says more than its status, so the notes keep it.
  const parseDetailedStatus = memoizeCellParser(
    (text) => parseApproximateStatus(text) ?? parseDatedStatus(text) ?? parseSaleWithBuyer(text),
  );
  const isDeathFlag = parseStatus(normalizeHeader(header)) === 'dead';
  const inferStatus = createStatusInferrer(layout, parseDate);

  function readStatus(reader: RowReader): PlantStatus {
    const text = reader.peekText('status');
    const status = reader.consumeValue('status', parseStatusCell) ?? parseDetailedStatus(text);
    // "No" under "Dead" does not rule out a sale.
    if (isDeathFlag && status === 'growing' && inferStatus(reader) === 'sold') return 'sold';
    return status ?? inferStatus(reader);
  }

  return (reader) => {
    const status = readStatus(reader);
    if (isActiveStatus(status)) return { status, statusChangedDate: null, statusReason: null };
    if (status === 'sold') {
      const statusChangedDate =
        reader.consumeDate('saleDate', parseDate) ?? reader.consumeDate('deathDate', parseDate);
      return { status, statusChangedDate, statusReason: reader.consumeText('buyer') };
    }
    return {
      status,
      statusChangedDate: reader.consumeDate('deathDate', parseDate),
      statusReason: reader.consumeText('statusReason'),
    };
  };
}
