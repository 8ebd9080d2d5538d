const DECIMAL_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/;

/**
 * Parses `6.50`, `6,50` or their full-width forms into hundredths. Returns `null` for any other
 * text, including digit grouping, because `1,250` is ambiguous.
 */
export function parseHundredths(text: string): number | null {
  const match = DECIMAL_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) return null;
  const [, integerDigits = '', fractionDigits = ''] = match;
  return Number(integerDigits + fractionDigits.padEnd(2, '0'));
}
