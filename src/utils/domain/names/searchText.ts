import { foldTextAndQuotes } from '../text';

/** Returns the form in which text is searched by substring: folded, and without quotes. */
export function normalizeSearchText(text: string): string {
  return foldTextAndQuotes(text).replaceAll("'", '');
}
