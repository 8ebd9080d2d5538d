import { KNOWN_GENERA } from '../names/genus';
import { normalizeSearchText } from './searchText';

/**
 * Returns up to `limit` completions of `typedText`: the genera already owned, the owned names that
 * start with it, other genera, then the owned names with a later word that starts with it.
 */
export function suggestNames(typedText: string, ownedNames: string[], limit: number): string[] {
  const prefix = normalizeSearchText(typedText).replace(/\s+/g, ' ').trimStart();
  if (prefix === '') return [];

  const prefixMatches: string[] = [];
  const laterWordMatches: string[] = [];
  const ownedFirstWords = new Set<string | undefined>();
  for (const name of new Set(ownedNames)) {
    const text = normalizeSearchText(name);
    if (text.startsWith(prefix)) {
      prefixMatches.push(name);
      ownedFirstWords.add(text.split(' ', 1)[0]);
    } else if (text.includes(` ${prefix}`)) {
      laterWordMatches.push(name);
    }
  }
  const genera = KNOWN_GENERA.filter((genus) => genus.toLowerCase().startsWith(prefix));
  const ownedGenera = genera.filter((genus) => ownedFirstWords.has(genus.toLowerCase()));

  const suggestionsByText = new Map<string, string>();
  for (const name of [
    ...ownedGenera,
    ...prefixMatches.sort(),
    ...genera,
    ...laterWordMatches.sort(),
  ]) {
    if (suggestionsByText.size >= limit) break;
    const text = normalizeSearchText(name);
    if (name !== typedText.trim() && !suggestionsByText.has(text))
      suggestionsByText.set(text, name);
  }
  return [...suggestionsByText.values()];
}
