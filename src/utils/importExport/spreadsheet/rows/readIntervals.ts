import type { WateringIntervals } from '../../../domain/plants/plant';
import { plantFieldsSchema } from '../../../domain/validation';
import { type CellParser, memoizeCellParser } from '../../cells/cellParsers';
import { findIntervalUnit, parseIntervalCell } from '../../cells/parseIntervalCell';
import { getHeaderWithUnit, type RowReader, type SheetLayout } from './RowReader';

type IntervalParsers = Record<keyof WateringIntervals | 'interval', CellParser<number>>;

/** A header such as "Interval (weeks)" gives the unit of its column. */
export function createIntervalParsers(layout: SheetLayout): IntervalParsers {
  function createParser(field: keyof IntervalParsers): CellParser<number> {
    const unit = findIntervalUnit(getHeaderWithUnit(layout, field));
    const schema = plantFieldsSchema.shape.intervalSpring;
    return memoizeCellParser(
      (text) => schema.safeParse(parseIntervalCell(text, unit)).data ?? null,
    );
  }

  return {
    interval: createParser('interval'),
    intervalSpring: createParser('intervalSpring'),
    intervalSummer: createParser('intervalSummer'),
    intervalAutumn: createParser('intervalAutumn'),
    intervalWinter: createParser('intervalWinter'),
  };
}

/** The all-year interval applies to each season whose own cell is empty. */
export function readIntervals(reader: RowReader, parsers: IntervalParsers): WateringIntervals {
  let allYearInterval: number | null = null;

  function readSeasonInterval(field: keyof WateringIntervals): number | null {
    if (reader.peekText(field)) return reader.consumeValue(field, parsers[field]);
    allYearInterval ??= reader.consumeValue('interval', parsers.interval);
    return allYearInterval;
  }

  return {
    intervalSpring: readSeasonInterval('intervalSpring'),
    intervalSummer: readSeasonInterval('intervalSummer'),
    intervalAutumn: readSeasonInterval('intervalAutumn'),
    intervalWinter: readSeasonInterval('intervalWinter'),
  };
}
