import { CURRENCIES_BY_SYMBOL } from '../../../constants/tables/currencySymbols';
import { foldText } from '../../common/text';
import { parsePriceAmount } from '../../domain/plants/price';
import { plantFieldsSchema } from '../../domain/validation';

export interface PriceCell {
  /** In hundredths. */
  priceAmount: number;
  /** ISO 4217 code; `null` when the cell names no currency. */
  currency: string | null;
}

// A symbol, an amount, the dash that stands for no cents in "12,-", and a symbol.
const PRICE_PATTERN = /^(?:([^\d.,]*[a-z])\.|([^\d.,]*))([\d.,'’]*\d)(?:[.,][-–]{1,2})?(\D*?)\.?$/;
// The second group repeats one grouping separator. Indian amounts have groups of two digits.
const GROUPED_AMOUNT_PATTERN = /^([1-9]\d{0,2}([.,'’])(?:\d{2,3}\2)*\d{3})(?!\2)([.,]\d+)?$/;
const EXTRA_DECIMAL_ZEROS_PATTERN = /([.,]\d\d)0+$/;
const MAX_PRICE_TEXT_LENGTH = 40;

const currenciesBySymbol = new Map(
  Object.entries(CURRENCIES_BY_SYMBOL).flatMap(([symbol, codes]): [string, string[]][] => [
    [foldText(symbol), codes],
    ...codes.map((code): [string, string[]] => [foldText(code), [code]]),
  ]),
);

/** Reads `€`, `euro` or `EUR`. A shared symbol such as `$` means `preferredCurrency` if it can. */
export function parseCurrencyCell(text: string, preferredCurrency?: string): string | null {
  const symbol = foldText(text.trim());
  if (symbol === preferredCurrency?.toLowerCase()) return preferredCurrency;
  const codes = currenciesBySymbol.get(symbol) ?? [];
  return codes.find((code) => code === preferredCurrency) ?? codes[0] ?? null;
}

/** Like `parseCurrencyCell`, but also accepts any three-letter code. */
export function parseCurrencyColumnCell(text: string, preferredCurrency: string): string | null {
  return (
    parseCurrencyCell(text, preferredCurrency) ??
    plantFieldsSchema.shape.currency.safeParse(text).data ??
    null
  );
}

/** A price has at most two decimals, so a separator before three digits groups thousands. */
function parseGroupedAmount(text: string): number | null {
  const [, integerPart, , fractionPart = ''] = GROUPED_AMOUNT_PATTERN.exec(text) ?? [];
  const ungroupedText = integerPart ? integerPart.replace(/\D/g, '') + fractionPart : text;
  return parsePriceAmount(ungroupedText.replace(EXTRA_DECIMAL_ZEROS_PATTERN, '$1'));
}

/** Reads `6.50`, `3,50 €`, `£1,250.00` or `12,800円`. Returns `null` for any other text. */
export function parsePriceCell(text: string, preferredCurrency?: string): PriceCell | null {
  if (text.length > MAX_PRICE_TEXT_LENGTH) return null;
  const compactText = foldText(text).replace(/\s/g, '');
  const [, abbreviation, prefix, amountText = '', suffix] = PRICE_PATTERN.exec(compactText) ?? [];
  const priceAmount = parseGroupedAmount(amountText);
  const currencies = [abbreviation, prefix, suffix].flatMap((symbol) =>
    symbol ? [parseCurrencyCell(symbol, preferredCurrency)] : [],
  );
  if (priceAmount === null || currencies.includes(null)) return null;
  // In "$12 CAD" the suffix is the more specific.
  return { priceAmount, currency: currencies.at(-1) ?? null };
}
