import { appendValue, collectValues, type Multimap } from '../../common/multimap';
import type { SearchFields } from './searchFields';
import { normalizeSearchText } from './searchText';

/** Entry indexes by accession number. */
export type NumberIndex = Multimap<number>;

/** "No." in each of the app's languages, normalized, and "#". */
const NUMBER_LABEL_PATTERN = /^(?:n\.?[or°]?\.?|#|编号|編號)\s*/;
/** A run of digits, with the separator and the zeros before it. */
const DIGIT_GROUP_PATTERN = /[\s./-]{0,3}0*(\d+)/g;

/** Makes "2027-004" and "2027/4" equal. */
export function getNumberKey(normalizedText: string): string {
  return normalizedText.replace(DIGIT_GROUP_PATTERN, ' $1').trim();
}

/** Empty for an entry without an accession number. */
export function getAccessionNumberKey({ accessionNumber }: SearchFields): string {
  return getNumberKey(normalizeSearchText(accessionNumber ?? ''));
}

/** `keys` holds the `getAccessionNumberKey` of each entry. */
export function createNumberIndex(keys: string[]): NumberIndex {
  const index: NumberIndex = new Map();
  keys.forEach((key, entryIndex) => {
    if (key !== '') appendValue(index, key, entryIndex);
  });
  return index;
}

/** Returns the indexes of the entries whose accession number is `phrase`, with or without a label. */
export function findAccessionNumberEntries(index: NumberIndex, phrase: string): number[] {
  const keys = [phrase, phrase.replace(NUMBER_LABEL_PATTERN, '')].map(getNumberKey);
  return [...collectValues(index, keys)];
}
