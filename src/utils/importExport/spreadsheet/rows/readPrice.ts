import { FREE_PRICE_WORDS } from '../../../../constants/spreadsheet/valueWords';
import type { PlantFields } from '../../../domain/plants/plant';
import { plantFieldsSchema } from '../../../domain/validation';
import { memoizeCellParser } from '../../cells/cellParsers';
import {
  parseCurrencyCell,
  parseCurrencyColumnCell,
  parsePriceCell,
  type PriceCell,
} from '../../cells/parsePriceCell';
import { normalizeHeader } from '../../tables/normalizeHeader';
import type { RowReader } from './RowReader';

/** The format inferred from all cells of a price column. */
export interface PriceFormat {
  /** The currency of an amount without a symbol. */
  currency: string;
  /** `null` unless the column uses exactly one. */
  decimalSeparator: string | null;
}

const DECIMAL_SEPARATOR_PATTERN = /\d([.,])\d\d?\D*$/;
const THREE_DIGIT_FRACTION_PATTERN = /^\D*\d+([.,])\d{3}\D*$/;
const HEADER_TOKEN_PATTERN = /[A-Z]{0,2}\p{Sc}|\p{L}+/gu;
const AMOUNT_PATTERN = /\d[\d.,\s]*|-/;

const freePriceWords = FREE_PRICE_WORDS.split('|').map(normalizeHeader);

function findMajorityCurrency(texts: string[], defaultCurrency: string): string | undefined {
  const counts = new Map<string, number>();
  const parsePrice = memoizeCellParser((text) => parsePriceCell(text, defaultCurrency));
  for (const text of texts) {
    const currency = parsePrice(text)?.currency;
    if (currency) counts.set(currency, (counts.get(currency) ?? 0) + 1);
  }
  return [...counts].find(([, count]) => count > texts.length / 2)?.[0];
}

/** The currency comes from the header, as in "Price (€)", or else from most of the cells. */
export function inferPriceFormat(
  header: string,
  texts: string[],
  defaultCurrency: string,
): PriceFormat {
  const headerCurrency = header
    .match(HEADER_TOKEN_PATTERN)
    ?.map((token) => parseCurrencyCell(token, defaultCurrency))
    .find(Boolean);
  const [separator, otherSeparator] = new Set(
    [...new Set(texts)].flatMap((text) => DECIMAL_SEPARATOR_PATTERN.exec(text)?.[1] ?? []),
  );
  return {
    currency: headerCurrency ?? findMajorityCurrency(texts, defaultCurrency) ?? defaultCurrency,
    decimalSeparator: separator && !otherSeparator ? separator : null,
  };
}

function parsePriceText(
  text: string,
  { currency, decimalSeparator }: PriceFormat,
): PriceCell | null {
  // Among prices such as 4.50, the text 3.333 has three decimals and is not three thousand.
  if (THREE_DIGIT_FRACTION_PATTERN.exec(text)?.[1] === decimalSeparator) return null;
  const price = parsePriceCell(text, currency);
  if (price) return price;
  return freePriceWords.includes(normalizeHeader(text)) ? { priceAmount: 0, currency: null } : null;
}

/** A workbook shows `number` rounded, so `text` supplies only the currency. */
function parsePriceNumber(
  text: string,
  number: number,
  preferredCurrency: string,
): PriceCell | null {
  const price = parsePriceCell(text.replace(AMOUNT_PATTERN, '0'), preferredCurrency);
  return price && { ...price, priceAmount: Math.round(number * 100) };
}

function validatePrice(price: PriceCell | null): PriceCell | null {
  return plantFieldsSchema.shape.priceAmount.safeParse(price?.priceAmount).success ? price : null;
}

export function createPriceReader(
  field: 'priceAmount' | 'salePriceAmount',
  format: PriceFormat,
): (reader: RowReader, currencyCell: string) => Pick<PlantFields, 'priceAmount' | 'currency'> {
  const parseCurrency = memoizeCellParser((text) => parseCurrencyColumnCell(text, format.currency));
  const parseColumnPrice = memoizeCellParser((text) => validatePrice(parsePriceText(text, format)));

  function parsePrice(
    text: string,
    number: number | undefined,
    currency: string,
  ): PriceCell | null {
    if (number !== undefined) return validatePrice(parsePriceNumber(text, number, currency));
    if (currency === format.currency) return parseColumnPrice(text);
    return validatePrice(parsePriceText(text, { ...format, currency }));
  }

  return (reader, currencyCell) => {
    const rowCurrency = parseCurrency(currencyCell);
    const preferredCurrency = rowCurrency ?? format.currency;
    const price = reader.consumeValue(field, (text, number) =>
      parsePrice(text, number, preferredCurrency),
    );
    const currency = price?.currency ?? preferredCurrency;
    reader.consumeIf('currency', () => rowCurrency === currency);
    return { priceAmount: price?.priceAmount ?? null, currency };
  };
}
