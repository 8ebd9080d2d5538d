const PRICE_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/;

/**
 * Parses `6.50`, `6,50` or their full-width forms into hundredths. Returns `null` for any other
 * text, including digit grouping, because `1,250` is ambiguous.
 */
export function parsePriceAmount(text: string): number | null {
  const match = PRICE_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) return null;
  const [, integerDigits = '', fractionDigits = ''] = match;
  return Number(integerDigits + fractionDigits.padEnd(2, '0'));
}

/** Formats hundredths with two decimals and no digit grouping: 650 becomes `6.50`. */
export function serializePriceAmount(priceAmount: number, decimalSeparator = '.'): string {
  const digits = String(priceAmount).padStart(3, '0');
  return `${digits.slice(0, -2)}${decimalSeparator}${digits.slice(-2)}`;
}
