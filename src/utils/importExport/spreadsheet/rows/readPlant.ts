import type { CalendarDate } from '../../../domain/calendar/calendarDate';
import { isActiveStatus, type PlantFields } from '../../../domain/plants/plant';
import { plantFieldsSchema } from '../../../domain/validation';
import { memoizeCellParser } from '../../tables/cellParsers';
import { type DateOrder, parseDateCell } from '../../tables/parseDateCell';
import { createStatusReader, readSource } from './readEnumFields';
import { createIntervalParsers, readIntervals } from './readIntervals';
import { createPriceReader, type PriceFormat } from './readPrice';
import type { RowReader, SheetLayout } from './RowReader';
import { collapseWhitespace } from '../spreadsheet';

export interface CellFormats {
  dateOrder: DateOrder;
  priceFormat: PriceFormat;
  today: CalendarDate;
}

export interface SheetPlant {
  fields: PlantFields;
  lastWateringDate: CalendarDate | null;
}

/** Reading never fails for a valid `name`: a cell that its field rejects goes into the notes. */
export function createPlantReader(
  layout: SheetLayout,
  { dateOrder, priceFormat, today }: CellFormats,
): (reader: RowReader, name: string) => SheetPlant {
  const parseDate = memoizeCellParser((text) => parseDateCell(text, dateOrder));
  const intervalParsers = createIntervalParsers(layout);
  const readStatus = createStatusReader(layout, parseDate);
  const readPrice = createPriceReader(priceFormat);

  return (reader, name) => {
    const statusFields = readStatus(reader);
    const lastWateringDate = reader.consumeValue('lastWateringDate', (text) => {
      const date = parseDate(text);
      return date !== null && date <= today ? date : null;
    });
    const nextWateringDate = isActiveStatus(statusFields.status)
      ? reader.consumeValue('nextWateringDate', parseDate)
      : null;

    const fields: Omit<PlantFields, 'notes'> = {
      name,
      variety: collapseWhitespace(reader.consumeText('variety')),
      accessionNumber: reader.consumeText('accessionNumber'),
      fieldNumber: reader.consumeText('fieldNumber'),
      locality: reader.consumeText('locality'),
      location: reader.consumeText('location'),
      seller: reader.consumeText('seller'),
      source: readSource(reader),
      purchaseDate: reader.consumeValue('purchaseDate', parseDate),
      nextWateringDate,
      nextWateringSource: nextWateringDate === null ? 'auto' : 'manual',
      reminderEnabled: false,
      ...statusFields,
      ...readPrice(reader),
      ...readIntervals(reader, intervalParsers),
    };
    return {
      fields: plantFieldsSchema.parse({ ...fields, notes: reader.consumeNotes() }),
      lastWateringDate,
    };
  };
}
