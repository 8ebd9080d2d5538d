import { MAX_TAG_LENGTH } from '../../../constants/tags';
import { collapseWhitespace, hasVisibleCharacter, replaceLoneSurrogates } from '../../common/text';

/** A tag never contains one of these, so a list of tags can be written as one text. */
export const TAG_SEPARATOR_PATTERN = /[,;，；、\r\n]/;

/** Tags that differ only in letter case are the same tag. */
export function getTagKey(tag: string): string {
  return tag.toLowerCase();
}

export function isSameTag(first: string, second: string): boolean {
  return getTagKey(first) === getTagKey(second);
}

export function hasTag(tags: string[], tag: string): boolean {
  return tags.some((candidate) => isSameTag(candidate, tag));
}

export function isTagTooLong(tag: string): boolean {
  return [...tag].length > MAX_TAG_LENGTH;
}

export function normalizeTag(text: string): string {
  return collapseWhitespace(replaceLoneSurrogates(text));
}

/** Keeps the first spelling and the order. */
export function deduplicateTags(tags: string[]): string[] {
  return [...new Set(createTagSpeller([])(tags))];
}

/** Returns the distinct tags in `text`. A tag can exceed `MAX_TAG_LENGTH`. */
export function splitTags(text: string): string[] {
  return deduplicateTags(
    text.split(TAG_SEPARATOR_PATTERN).map(normalizeTag).filter(hasVisibleCharacter),
  );
}

export function joinTags(tags: string[]): string {
  return tags.join(', ');
}

/**
 * Returns a function that gives each tag its spelling in `tagsInUse`. Any other tag keeps the
 * spelling with which the function first received it.
 */
export function createTagSpeller(tagsInUse: string[]): (tags: string[]) => string[] {
  const spellingsByKey = new Map<string, string>();
  function spellTag(tag: string): string {
    const key = getTagKey(tag);
    const spelling = spellingsByKey.get(key) ?? tag;
    spellingsByKey.set(key, spelling);
    return spelling;
  }
  tagsInUse.forEach(spellTag);
  return (tags) => tags.map(spellTag);
}
