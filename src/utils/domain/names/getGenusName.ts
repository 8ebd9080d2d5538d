import { memoizeByText } from '../../common/memoizeByText';
import { capitalizeText } from '../../common/text';
import { isKnownGenus } from './genus';
import { splitName } from './splitName';

/** Several times the name count of a large collection, so that one pass never clears the cache. */
export const NAME_CACHE_SIZE = 50_000;

function parseGenusName(name: string): string | null {
  const [firstPart = '', ...laterParts] = splitName(name);
  // After a common name a genus needs an epithet: in "E. 'Mila'", Mila is a cultivar.
  const genus = [firstPart, ...laterParts.slice(0, -1)].find(isKnownGenus);
  return genus ? capitalizeText(genus) : null;
}

/**
 * Returns the capitalised genus of `name`: "Crassula" for "crassula ovata" and for "Jade (Crassula
 * ovata)". Returns `null` if the genus is absent, abbreviated, misspelled or not in `KNOWN_GENERA`.
 */
export const getGenusName: (name: string) => string | null = memoizeByText(
  parseGenusName,
  NAME_CACHE_SIZE,
);
