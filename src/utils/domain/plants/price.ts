import { parseHundredths } from '../../common/parseHundredths';

/** A price is stored in hundredths. Returns `null` for text that is not a plain decimal number. */
export function parsePriceAmount(text: string): number | null {
  return parseHundredths(text);
}

/** 1,234,567.89: every locale groups the digits of this amount. */
const SAMPLE_PRICE_AMOUNT = 123_456_789;
const SAMPLE_GROUP_SEPARATOR_PATTERN = /(\D)567/;
const AMOUNT_PATTERN = /\d.*\d/;
/** Captures the group separator. Indian amounts have inner groups of two digits. */
export const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}(?!\d)/;

export type PriceFormatter = (priceAmount: number, currency: string) => string;

/**
 * Removes digit grouping and the symbol of `currency` from `text`. In `1,250` or `1.250`, a
 * separator that `formatPrice` does not group with is a decimal separator, and remains.
 */
export function removePriceFormatting(
  text: string,
  currency: string,
  formatPrice: PriceFormatter,
): string {
  const sampleText = formatPrice(SAMPLE_PRICE_AMOUNT, currency).normalize('NFKC');
  const currencySymbol = sampleText.replace(AMOUNT_PATTERN, '').trim();
  const localeSeparator = SAMPLE_GROUP_SEPARATOR_PATTERN.exec(sampleText)?.[1];

  const amountText = text.normalize('NFKC').replace(currencySymbol, ' ').trim();
  const [integerText, separator] = GROUPED_INTEGER_PATTERN.exec(amountText) ?? [];
  if (!integerText || !separator) return amountText;

  const groups = integerText.split(separator);
  const fractionText = amountText.slice(integerText.length);
  const isAmbiguous = groups.length === 2 && fractionText === '' && '.,'.includes(separator);
  const isGrouping = isAmbiguous
    ? separator === localeSeparator
    : !fractionText.includes(separator);
  return isGrouping ? groups.join('') + fractionText : amountText;
}

/** Formats hundredths with two decimals and no digit grouping: 650 becomes `6.50`. */
export function serializePriceAmount(priceAmount: number, decimalSeparator = '.'): string {
  const digits = String(priceAmount).padStart(3, '0');
  return `${digits.slice(0, -2)}${decimalSeparator}${digits.slice(-2)}`;
}
