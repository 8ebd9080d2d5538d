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

export function readSource(reader: RowReader): PlantSource | null {
  return (
    reader.consumeValue('source', parseSource) ?? parseApproximateSource(reader.peekText('source'))
  );
}

export function createStatusReader(
  layout: SheetLayout,
  parseDate: CellParser<CalendarDate>,
): (reader: RowReader) => StatusFields {
  const header = getHeader(layout, 'status');
  const parseStatusCell = memoizeCellParser(
    (text) => parseStatus(text) ?? parseStatusFlag(header, text),
  );
  const dateImpliesDeath = !isStatusDateHeader(getHeader(layout, 'deathDate'));

  function inferStatus(reader: RowReader): PlantStatus {
    if (DEATH_MARK_PATTERN.test(reader.peekText('status'))) return 'dead';
    if (dateImpliesDeath && parseDate(reader.peekText('deathDate')) !== null) return 'dead';
    return parseDate(reader.peekText('saleDate')) === null ? 'growing' : 'sold';
  }

  return (reader) => {
    const status =
      reader.consumeValue('status', parseStatusCell) ??
      parseApproximateStatus(reader.peekText('status')) ??
      inferStatus(reader);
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
