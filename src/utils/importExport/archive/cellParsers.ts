import { normalizeHeader } from '../tables/normalizeHeader';

export type CellParser<Value> = (text: string) => Value | null;

/** A log table repeats a few thousand dates, and parsing one is slow on an interpreter. */
export function memoizeCellParser<Value>(parseCell: CellParser<Value>): CellParser<Value> {
  const valuesByText = new Map<string, Value | null>();
  return (text) => {
    if (!valuesByText.has(text)) valuesByText.set(text, parseCell(text));
    return valuesByText.get(text) ?? null;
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
