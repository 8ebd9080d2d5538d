import { memoizeByText } from '../../common/memoizeByText';
import { normalizeHeader } from '../tables/normalizeHeader';

export type CellParser<Value> = (text: string) => Value | null;

/** A column repeats its dates and prices, and parsing one is slow on an interpreter. */
export function memoizeCellParser<Value extends NonNullable<unknown>>(
  parseCell: CellParser<Value>,
): CellParser<Value> {
  return memoizeByText(parseCell);
}

/** The parser reads `Given away` and `GIVEN_AWAY` as `given_away`. */
export function createEnumParser<Value extends string>(
  values: readonly Value[],
): CellParser<Value> {
  const valuesByKey = new Map<string, Value>();
  values.forEach((value) => valuesByKey.set(value, value).set(normalizeHeader(value), value));
  return (text) => valuesByKey.get(text) ?? valuesByKey.get(normalizeHeader(text)) ?? null;
}
