import type { WateringIntervals } from '../../domain/plant';
import { plantFieldsSchema } from '../../domain/validation';
import { findIntervalUnit, parseIntervalCell } from '../tables/parseIntervalCell';
import type { RowReader } from './RowReader';
import type { ColumnField } from './spreadsheet';

function readInterval(reader: RowReader, field: ColumnField): number | null {
  return reader.consumeValue(field, (text) => {
    const dayCount = parseIntervalCell(text, findIntervalUnit(reader.getHeader(field)));
    return plantFieldsSchema.shape.intervalSpring.safeParse(dayCount).data ?? null;
  });
}

/** The all-year interval applies to each season whose own cell is empty. */
export function readIntervals(reader: RowReader): WateringIntervals {
  let allYearInterval: number | null = null;

  function readSeasonInterval(field: keyof WateringIntervals): number | null {
    if (reader.peekText(field)) return readInterval(reader, field);
    allYearInterval ??= readInterval(reader, 'interval');
    return allYearInterval;
  }

  return {
    intervalSpring: readSeasonInterval('intervalSpring'),
    intervalSummer: readSeasonInterval('intervalSummer'),
    intervalAutumn: readSeasonInterval('intervalAutumn'),
    intervalWinter: readSeasonInterval('intervalWinter'),
  };
}
