/** Caches the results of `computeResult`. The cache is cleared at `maxEntryCount` entries. */
export function memoizeByText<Result extends NonNullable<unknown> | null>(
  computeResult: (text: string) => Result,
  maxEntryCount = Infinity,
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      if (resultsByText.size >= maxEntryCount) resultsByText.clear();
      result = computeResult(text);
      resultsByText.set(text, result);
    }
    return result;
  };
}
