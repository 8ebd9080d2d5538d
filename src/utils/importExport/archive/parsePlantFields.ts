import { NEXT_WATERING_SOURCES, PLANT_SOURCES, PLANT_STATUSES } from '../../../constants/plants';
import { createPlantFields, type PlantFields } from '../../domain/plants/plant';
import { plantFieldsSchema } from '../../domain/validation';
import { type CellParser, createEnumParser, memoizeCellParser } from '../tables/cellParsers';
import { parseBooleanCell } from '../tables/parseBooleanCell';
import { parseIntervalCell } from '../tables/parseIntervalCell';
import { parseCurrencyColumnCell, parsePriceCell } from '../tables/parsePriceCell';
import { type CellReader, type PlanningContext, rejectRow, type RowRejection } from './planRows';
import type { PlantColumn } from './tableFormat';

type PlantField = keyof PlantFields;
type FieldParsers = { [Field in PlantField]: CellParser<PlantFields[Field]> };

export type PlantFieldsParser = (readCell: CellReader<PlantColumn>) => PlantFields | RowRejection;

/** `1.234` has either a third decimal or a grouping separator. */
const AMBIGUOUS_PRICE_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function parsePrice(text: string): number | null {
  return AMBIGUOUS_PRICE_PATTERN.test(text) ? null : (parsePriceCell(text)?.priceAmount ?? null);
}

function parseText(text: string): string {
  return text;
}

function createFieldParsers({ parseDate, defaultCurrency }: PlanningContext): FieldParsers {
  const parseInterval = memoizeCellParser(parseIntervalCell);
  return {
    name: parseText,
    variety: parseText,
    source: createEnumParser(PLANT_SOURCES),
    priceAmount: memoizeCellParser(parsePrice),
    currency: memoizeCellParser((text) => parseCurrencyColumnCell(text, defaultCurrency)),
    purchaseDate: parseDate,
    location: parseText,
    status: createEnumParser(PLANT_STATUSES),
    notes: parseText,
    intervalSpring: parseInterval,
    intervalSummer: parseInterval,
    intervalAutumn: parseInterval,
    intervalWinter: parseInterval,
    nextWateringDate: parseDate,
    nextWateringSource: createEnumParser(NEXT_WATERING_SOURCES),
    reminderEnabled: parseBooleanCell,
    accessionNumber: parseText,
    fieldNumber: parseText,
    locality: parseText,
    seller: parseText,
    statusChangedDate: parseDate,
    statusReason: parseText,
  };
}

/** An empty or absent cell gets the default of a new plant. Any invalid cell rejects the row. */
export function createPlantFieldsParser(context: PlanningContext): PlantFieldsParser {
  const fieldParsers = createFieldParsers(context);
  const fieldNames = Object.keys(fieldParsers) as PlantField[];

  function rejectField(field: PlantField, text: string): RowRejection {
    if (field === 'name') {
      return text.trim() ? rejectRow('plantNameTooLong', text) : rejectRow('plantNameMissing');
    }
    const isDate = fieldParsers[field] === context.parseDate;
    return rejectRow(isDate ? 'plantDateInvalid' : 'plantValueInvalid', `${field}: ${text}`);
  }

  return (readCell) => {
    const fields = createPlantFields('', context.defaultCurrency);
    for (const field of fieldNames) {
      const text = readCell(field);
      if (text === '') continue;
      const value = fieldParsers[field](text);
      if (value === null) return rejectField(field, text);
      (fields as Record<PlantField, unknown>)[field] = value;
    }
    if (readCell('currency') === '') {
      const price = parsePriceCell(readCell('priceAmount'), fields.currency);
      fields.currency = price?.currency ?? fields.currency;
    }
    // A date of unknown origin may have been picked, so a recalculation must not replace it.
    if (fields.nextWateringDate !== null && readCell('nextWateringSource') === '') {
      fields.nextWateringSource = 'manual';
    }
    const [issue] = plantFieldsSchema.safeParse(fields).error?.issues ?? [];
    const invalidField = issue?.path[0] as PlantField | undefined;
    return invalidField ? rejectField(invalidField, readCell(invalidField)) : fields;
  };
}
