/** Inverts `{ key: 'word|word' }` into a map from each normalized word to its key. */
export function createWordIndex<Key extends string>(
  wordsByKey: Record<Key, string>,
  normalizeWord: (word: string) => string,
): Map<string, Key> {
  const keys = Object.keys(wordsByKey) as Key[];
  return new Map(
    keys.flatMap((key) => wordsByKey[key].split('|').map((word) => [normalizeWord(word), key])),
  );
}
