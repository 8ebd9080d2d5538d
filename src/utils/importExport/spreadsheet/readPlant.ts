import type { CalendarDate } from '../../domain/calendarDate';
import { isActiveStatus, type PlantFields } from '../../domain/plant';
import { plantFieldsSchema } from '../../domain/validation';
import { type DateOrder, parseDateCell } from '../tables/parseDateCell';
import { readSource, readStatus } from './readEnumFields';
import { readIntervals } from './readIntervals';
import { type PriceFormat, readPrice } from './readPrice';
import type { RowReader } from './RowReader';
import { collapseWhitespace } from './spreadsheet';

export interface CellFormats {
  dateOrder: DateOrder;
  priceFormat: PriceFormat;
  today: CalendarDate;
}

export interface SheetPlant {
  fields: PlantFields;
  lastWateringDate: CalendarDate | null;
}

/** Never fails for a valid `name`: a cell that its field cannot hold goes into the notes. */
export function readPlant(
  reader: RowReader,
  name: string,
  { dateOrder, priceFormat, today }: CellFormats,
): SheetPlant {
  const parseDate = (text: string): CalendarDate | null => parseDateCell(text, dateOrder);
  const statusFields = readStatus(reader, dateOrder);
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
    ...readPrice(reader, priceFormat),
    ...readIntervals(reader),
  };
  return {
    fields: plantFieldsSchema.parse({ ...fields, notes: reader.consumeNotes() }),
    lastWateringDate,
  };
}
