import { CURRENCIES_BY_SYMBOL } from '../../../constants/tables/currencySymbols';
import { foldText } from '../../common/text';
import { GROUPED_INTEGER_PATTERN, parsePriceAmount } from '../../domain/plants/price';
import { plantFieldsSchema } from '../../domain/validation';

export interface PriceCell {
  /** In hundredths. */
  priceAmount: number;
  /** ISO 4217 code; `null` when the cell names no currency. */
  currency: string | null;
}

// The amount, and the text before and after it.
const PRICE_PATTERN = /^(\D*?)([.,]?\d(?:.*\d)?)(\D*)$/;
const ABBREVIATION_DOT_PATTERN = /([a-z])\./g;
// The dash that stands for no cents in "12,-", a final full stop, and spaces.
const SUFFIX_PUNCTUATION_PATTERN = /^[.,][-–]{1,2}|\.$|\s/g;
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
  const [integerText, separator] = GROUPED_INTEGER_PATTERN.exec(text) ?? [''];
  const remainingText = text.slice(integerText.length);
  if (separator && remainingText.includes(separator)) return null;
  const ungroupedText = integerText.replace(/\D/g, '') + remainingText;
  return parsePriceAmount(ungroupedText.replace(EXTRA_DECIMAL_ZEROS_PATTERN, '$1'));
}

/** Reads `6.50`, `3,50 €`, `£1,250.00` or `12,800円`. Returns `null` for any other text. */
export function parsePriceCell(text: string, preferredCurrency?: string): PriceCell | null {
  if (text.length > MAX_PRICE_TEXT_LENGTH) return null;
  const foldedText = foldText(text).replace(ABBREVIATION_DOT_PATTERN, '$1');
  const [, prefix = '', amountText = '', suffix = ''] = PRICE_PATTERN.exec(foldedText) ?? [];
  const priceAmount = parseGroupedAmount(amountText);
  const currencies = [prefix.replace(/\s/g, ''), suffix.replace(SUFFIX_PUNCTUATION_PATTERN, '')]
    .filter(Boolean)
    .map((symbol) => parseCurrencyCell(symbol, preferredCurrency));
  if (priceAmount === null || currencies.includes(null)) return null;
  // In "$12 CAD" the suffix is the more specific.
  return { priceAmount, currency: currencies.at(-1) ?? null };
}
