import { isKnownGenus } from '../names/genus';
import {
  findFieldNumberEntries,
  findGenusEntries,
  findNameMatches,
  type NameIndex,
} from '../names/nameIndex';
import { findAccessionNumberEntries } from '../search/numberIndex';
import type { SearchIndex } from '../search/plantSearch';
import type { SearchFields } from '../search/searchFields';
import { splitFileName } from './fileNameWords';

/** Consecutive words of a file name. */
interface Phrase {
  text: string;
  startIndex: number;
  endIndex: number;
}

const DIGITS_PATTERN = /^\d+$/;
const YEAR_PATTERN = /^(?:19|20)\d\d$/;
const YEAR_AND_MONTH_PATTERN = /^(?:19|20)\d\d (?:0?\d|1[0-2])$/;

/** Ordered by start, and then the longest first. */
function listPhrases(words: string[]): Phrase[] {
  return words.flatMap((_, startIndex) =>
    words.slice(startIndex).map((_word, droppedCount) => {
      const endIndex = words.length - droppedCount;
      return { text: words.slice(startIndex, endIndex).join(' '), startIndex, endIndex };
    }),
  );
}

/** Returns the entries that `words` name in full; else in part or misspelled; else by genus. */
function findNamedEntries(nameIndex: NameIndex, words: string[]): number[] {
  const fullMatches: number[] = [];
  const partialMatches: number[] = [];
  let matchedWordCount = 0;
  for (const { text, startIndex, endIndex } of listPhrases(words)) {
    // The "elegans" of "Agave elegans" is not Echeveria elegans.
    const followsGenus = isKnownGenus(words[startIndex - 1] ?? '');
    const isCovered = startIndex < matchedWordCount;
    if (isCovered || followsGenus || isKnownGenus(text) || !/\p{L}/u.test(text)) continue;
    const query = { name: text, variety: null, fieldNumber: null };
    for (const { entryIndex, matchType } of findNameMatches(nameIndex, query)) {
      if (matchType === 'fuzzy') {
        partialMatches.push(entryIndex);
      } else {
        fullMatches.push(entryIndex);
        matchedWordCount = endIndex;
      }
    }
  }
  if (fullMatches.length > 0) return fullMatches;
  if (partialMatches.length > 0) return partialMatches;
  return words.filter(isKnownGenus).flatMap((genus) => findGenusEntries(nameIndex, genus));
}

/**
 * Returns the entries whose name, accession number or field number is in `fileName`, the most
 * likely first. `index` must have been created from `entries`.
 */
export function matchFileName<Entry extends Pick<SearchFields, 'accessionNumber'>>(
  { nameIndex, numberIndex }: SearchIndex,
  entries: Entry[],
  fileName: string,
): Entry[] {
  function findNumberedEntries(text: string): number[] {
    const entryIndexes = findAccessionNumberEntries(numberIndex, text);
    // "2024-05" is a month rather than No. 2024-005, unless the number has exactly these digits.
    return YEAR_AND_MONTH_PATTERN.test(text)
      ? entryIndexes.filter((index) => entries[index]?.accessionNumber?.length === text.length)
      : entryIndexes.concat(findFieldNumberEntries(nameIndex, text));
  }

  const segments = splitFileName(fileName);
  const namedIndexes = new Set(segments.flatMap((words) => findNamedEntries(nameIndex, words)));
  const numberedIndexes = segments.flatMap((words, segmentIndex) =>
    listPhrases(words).flatMap(({ text, startIndex }) => {
      const startsFileName = segmentIndex === 0 && startIndex === 0;
      // Digits alone, as in "Photo 17" or "2024 Lola", can be a counter or a year.
      const isAmbiguous = DIGITS_PATTERN.test(text) && (!startsFileName || YEAR_PATTERN.test(text));
      return findNumberedEntries(text).filter((index) => !isAmbiguous || namedIndexes.has(index));
    }),
  );

  const confirmedIndexes = numberedIndexes.filter((index) => namedIndexes.has(index));
  const entryIndexes =
    confirmedIndexes.length > 0 ? confirmedIndexes : [...namedIndexes, ...numberedIndexes];
  return [...new Set(entryIndexes)].map((index) => entries[index] as Entry);
}
