/** Caches the results of `compute`. The cache is cleared when it holds `maxEntryCount` entries. */
export function memoizeByText<Result extends NonNullable<unknown> | null>(
  compute: (text: string) => Result,
  maxEntryCount: number,
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      if (resultsByText.size >= maxEntryCount) resultsByText.clear();
      result = compute(text);
      resultsByText.set(text, result);
    }
    return result;
  };
}
