import { INTERVAL_FIELDS } from '../../../../constants/watering';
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
  const filledFields = INTERVAL_FIELDS.filter((field) => reader.peekText(field));
  const hasEmptySeason = filledFields.length < INTERVAL_FIELDS.length;
  const allYearInterval = hasEmptySeason ? reader.consumeValue('interval', parsers.interval) : null;
  const intervals = {
    intervalSpring: allYearInterval,
    intervalSummer: allYearInterval,
    intervalAutumn: allYearInterval,
    intervalWinter: allYearInterval,
  };
  for (const field of filledFields) intervals[field] = reader.consumeValue(field, parsers[field]);
  return intervals;
}
