import { deduplicateTags, getTagKey, isSameTag } from './tag';

export interface TagChange {
  addedTags: string[];
  removedTags: string[];
}

/** Returns a function that applies the change to a list of tags. Other tags keep their order. */
export function createTagChanger({
  addedTags,
  removedTags,
}: TagChange): (tags: string[]) => string[] {
  const removedKeys = new Set(removedTags.map(getTagKey));
  return (tags) =>
    deduplicateTags(tags.filter((tag) => !removedKeys.has(getTagKey(tag))).concat(addedTags));
}

/** If `tags` already has `newTag`, the result has it once. */
export function replaceTag(tags: string[], oldTag: string, newTag: string): string[] {
  return deduplicateTags(tags.map((tag) => (isSameTag(tag, oldTag) ? newTag : tag)));
}

export function excludeTag(tags: string[], excludedTag: string): string[] {
  return tags.filter((tag) => !isSameTag(tag, excludedTag));
}

/** Returns the spelling of another tag that is already named `newName`, if there is one. */
export function findTagMergeTarget(
  tagsInUse: string[],
  tag: string,
  newName: string,
): string | null {
  return excludeTag(tagsInUse, tag).find((otherTag) => isSameTag(otherTag, newName)) ?? null;
}
