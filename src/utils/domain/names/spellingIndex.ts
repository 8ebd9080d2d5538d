import { appendValue, type Multimap } from '../../common/multimap';
import { createSpelling, isSimilarSpelling, type Spelling } from './spelling';

/** Words by blocking key. */
export type SpellingIndex = Multimap<Spelling>;

const MAX_SHORT_WORD_LENGTH = 7;

/**
 * Returns the start and the end of a word. A misspelling rarely changes both, so only words that
 * share one of them are compared. In a short word one error can change both, so its first and last
 * letters are a key too.
 */
function getBlockingKeys({ text, phoneticStem, hasDigit }: Spelling): string[] {
  if (hasDigit) return [text];
  const keys = [`^${phoneticStem.slice(0, 2)}`, `${phoneticStem.slice(-2)}$`];
  if (text.length > MAX_SHORT_WORD_LENGTH) return keys;
  return [...keys, `${text.charAt(0)}*${text.slice(-1)}`];
}

export function createSpellingIndex(words: Iterable<string>): SpellingIndex {
  const index: SpellingIndex = new Map();
  for (const word of words) {
    const spelling = createSpelling(word);
    getBlockingKeys(spelling).forEach((key) => appendValue(index, key, spelling));
  }
  return index;
}

/** Returns the indexed words that equal `spelling` or that it may misspell. */
export function findSimilarWords(
  index: SpellingIndex,
  spelling: Spelling,
  isSimilar = isSimilarSpelling,
): string[] {
  const words = new Set<string>();
  for (const key of getBlockingKeys(spelling)) {
    index.get(key)?.forEach((candidate) => {
      if (isSimilar(spelling, candidate)) words.add(candidate.text);
    });
  }
  return [...words];
}
