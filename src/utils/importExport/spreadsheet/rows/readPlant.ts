import { CARE_LOG_FIELDS } from '../../../../constants/spreadsheet/columnFields';
import type { CalendarDate } from '../../../domain/calendar/calendarDate';
import type { CareLog } from '../../../domain/care/careLog';
import { isActiveStatus, type PlantFields } from '../../../domain/plants/plant';
import { isTagTooLong, splitTags } from '../../../domain/tags/tag';
import { memoizeCellParser } from '../../cells/cellParsers';
import { type DateOrder, parseDateCell } from '../../cells/parseDateCell';
import { createStatusReader, readSource } from './readEnumFields';
import { createIntervalParsers, readIntervals } from './readIntervals';
import { createPriceReader, type PriceFormat } from './readPrice';
import type { RowReader, SheetLayout } from './RowReader';

interface CellFormats {
  dateOrder: DateOrder;
  priceFormat: PriceFormat;
  salePriceFormat: PriceFormat;
  today: CalendarDate;
}

export interface SheetPlant {
  fields: PlantFields;
  careLogs: Pick<CareLog, 'type' | 'date'>[];
}

/** A cell with a tag that is too long is not consumed, so the notes keep it whole. */
function readTags(reader: RowReader): string[] {
  const text = reader.peekText('tags');
  if (text === '') return [];
  const tags = splitTags(text);
  reader.consumeIf('tags', () => !tags.some(isTagTooLong));
  return tags.filter((tag) => !isTagTooLong(tag));
}

/** Reading never fails for a valid `name`: a cell that its field rejects goes into the notes. */
export function createPlantReader(
  layout: SheetLayout,
  { dateOrder, priceFormat, salePriceFormat, today }: CellFormats,
): (reader: RowReader, name: string) => SheetPlant {
  const parseDate = memoizeCellParser((text) => parseDateCell(text, dateOrder));
  const intervalParsers = createIntervalParsers(layout);
  const readStatus = createStatusReader(layout, parseDate);
  const readPrice = createPriceReader('priceAmount', priceFormat);
  const readSalePrice = createPriceReader('salePriceAmount', salePriceFormat);

  function parseLogDate(text: string): CalendarDate | null {
    const date = parseDate(text);
    return date !== null && date <= today ? date : null;
  }

  return (reader, name) => {
    const { status, statusChangedDate, statusReason } = readStatus(reader);
    const currencyCell = reader.peekText('currency');
    const { priceAmount, currency } = readPrice(reader, currencyCell);
    // For a plant that is not sold, the cell is an asking price, which goes into the notes.
    const sale = status === 'sold' ? readSalePrice(reader, currencyCell) : null;
    const { intervalSpring, intervalSummer, intervalAutumn, intervalWinter } = readIntervals(
      reader,
      intervalParsers,
    );
    const careLogs: SheetPlant['careLogs'] = [];
    CARE_LOG_FIELDS.forEach(({ field, type }) => {
      const date = reader.consumeDate(field, parseLogDate);
      if (date !== null) careLogs.push({ type, date });
    });
    const nextWateringDate = isActiveStatus(status)
      ? reader.consumeDate('nextWateringDate', parseDate)
      : null;

    const fields: PlantFields = {
      name,
      variety: reader.consumeLine('variety'),
      accessionNumber: reader.consumeText('accessionNumber'),
      fieldNumber: reader.consumeText('fieldNumber'),
      locality: reader.consumeText('locality'),
      location: reader.consumeLine('location', ', '),
      seller: reader.consumeText('seller'),
      source: readSource(reader),
      purchaseDate: reader.consumeDate('purchaseDate', parseDate),
      priceAmount,
      currency,
      status,
      statusChangedDate,
      statusReason,
      salePriceAmount: sale?.priceAmount ?? null,
      saleCurrency: sale?.currency ?? null,
      tags: readTags(reader),
      nextWateringDate,
      nextWateringSource: nextWateringDate === null ? 'auto' : 'manual',
      reminderEnabled: false,
      // Evaluated after every other read, because it takes the remaining cells.
      notes: reader.consumeNotes(),
      intervalSpring,
      intervalSummer,
      intervalAutumn,
      intervalWinter,
    };
    return { fields, careLogs };
  };
}
