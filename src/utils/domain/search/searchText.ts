import { foldNameText } from '../../common/text';

/** Returns the form in which text is searched by substring: folded, and without quotes. */
export function normalizeSearchText(text: string): string {
  return foldNameText(text).replaceAll("'", '');
}
