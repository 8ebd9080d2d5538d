import { normalizeHeader } from './normalizeHeader';

export type CellParser<Value> = (text: string) => Value | null;

/** A column repeats its dates and prices, and parsing one is slow on an interpreter. */
export function memoizeCellParser<Value>(parseCell: CellParser<Value>): CellParser<Value> {
  const valuesByText = new Map<string, Value | null>();
  return (text) => {
    const cachedValue = valuesByText.get(text);
    if (cachedValue !== undefined) return cachedValue;
    const value = parseCell(text);
    valuesByText.set(text, value);
    return value;
  };
}

/** The parser reads `Given away` and `GIVEN_AWAY` as `given_away`. */
export function createEnumParser<Value extends string>(
  values: readonly Value[],
): CellParser<Value> {
  const valuesByKey = new Map<string, Value>();
  values.forEach((value) => valuesByKey.set(value, value).set(normalizeHeader(value), value));
  return (text) => valuesByKey.get(text) ?? valuesByKey.get(normalizeHeader(text)) ?? null;
}
