import {
  APPROXIMATE_SOURCE_WORDS,
  APPROXIMATE_STATUS_WORDS,
  SOURCE_WORDS,
  STATUS_WORDS,
} from '../../../constants/spreadsheet/valueWords';
import {
  isActiveStatus,
  type PlantFields,
  type PlantSource,
  type PlantStatus,
} from '../../domain/plant';
import { createWordIndex } from '../tables/createWordIndex';
import { normalizeHeader } from '../tables/normalizeHeader';
import { parseBooleanCell } from '../tables/parseBooleanCell';
import { type DateOrder, parseDateCell } from '../tables/parseDateCell';
import type { RowReader } from './RowReader';

type StatusFields = Pick<PlantFields, 'status' | 'statusChangedDate' | 'statusReason'>;

function createWordParser<Value extends string>(
  wordsByValue: Record<Value, string>,
): (text: string) => Value | null {
  let valuesByWord: Map<string, Value> | undefined;
  return (text) => {
    valuesByWord ??= createWordIndex(wordsByValue, normalizeHeader);
    // "Dead?" is a doubt, and belongs in the notes.
    if (text === '' || text.includes('?')) return null;
    return valuesByWord.get(normalizeHeader(text)) ?? null;
  };
}

const parseSource = createWordParser(SOURCE_WORDS);
const parseApproximateSource = createWordParser(APPROXIMATE_SOURCE_WORDS);
const parseStatus = createWordParser(STATUS_WORDS);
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

export function readStatus(reader: RowReader, dateOrder: DateOrder): StatusFields {
  const parseDate = (text: string): string | null => (text ? parseDateCell(text, dateOrder) : null);
  const status =
    reader.consumeValue(
      'status',
      (text) => parseStatus(text) ?? parseStatusFlag(reader.getHeader('status'), text),
    ) ??
    parseApproximateStatus(reader.peekText('status')) ??
    (parseDate(reader.peekText('deathDate')) ? 'dead' : 'growing');
  if (isActiveStatus(status)) return { status, statusChangedDate: null, statusReason: null };
  return {
    status,
    statusChangedDate: reader.consumeValue('deathDate', parseDate),
    statusReason: reader.consumeText('statusReason'),
  };
}
