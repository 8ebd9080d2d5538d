import { z } from 'zod';
import { foldNameText } from '../../common/text';
import type { Plant } from '../plants/plant';
import {
  deduplicateTags,
  getTagKey,
  isTagTooLong,
  normalizeTag,
  splitTags,
  TAG_SEPARATOR_PATTERN,
} from './tag';
import type { TagChange } from './tagChange';
import { groupPlantsByTag } from './tagGroups';
import { tagsSchema } from './tagSchema';

/** The state of a form's tag field. */
export interface TagFormValues {
  /** The tags that every edited plant will have. */
  tags: string[];
  /** The tags that only some of the edited plants have, and keep. */
  partialTags?: string[];
  /** Text that was typed but not yet added to `tags`. Saving adds it. */
  typedTags: string;
}

export const typedTagsSchema = z
  .string()
  .transform(splitTags)
  .refine((tags) => !tags.some(isTagTooLong), 'tagTooLong');

export function mergeTypedTags<Fields extends Record<'tags' | 'typedTags', string[]>>({
  typedTags,
  ...fields
}: Fields): Omit<Fields, 'typedTags'> {
  return { ...fields, tags: deduplicateTags([...fields.tags, ...typedTags]) };
}

export function createTagFormValues(plants: Plant[]): Required<TagFormValues> {
  const values: Required<TagFormValues> = { tags: [], partialTags: [], typedTags: '' };
  for (const group of groupPlantsByTag(plants)) {
    values[group.plants.length === plants.length ? 'tags' : 'partialTags'].push(group.tag);
  }
  return values;
}

/** Returns a schema that converts the form's values to their difference from `initialValues`. */
export function createTagFormSchema(
  initialValues: Required<TagFormValues>,
): z.ZodType<TagChange, Required<TagFormValues>> {
  const initialTags = [...initialValues.tags, ...initialValues.partialTags];
  return z
    .object({ tags: tagsSchema, partialTags: z.array(z.string()), typedTags: typedTagsSchema })
    .transform(mergeTypedTags)
    .transform(({ tags, partialTags }) => {
      const keptKeys = new Set([...tags, ...partialTags].map(getTagKey));
      return {
        addedTags: tags,
        removedTags: initialTags.filter((tag) => !keptKeys.has(getTagKey(tag))),
      };
    });
}

/** Returns the text after the last separator, which is the tag that is being typed. */
function getLastTypedTag(typedTags: string): string {
  return typedTags.split(TAG_SEPARATOR_PATTERN).at(-1) ?? '';
}

/** Returns the `candidates` that contain the tag that is being typed, the closest first. */
export function suggestTags(typedTags: string, candidates: string[]): string[] {
  const query = foldNameText(normalizeTag(getLastTypedTag(typedTags)));
  if (query === '') return candidates;
  return candidates
    .filter((tag) => foldNameText(tag).includes(query))
    .sort((first, second) => first.length - second.length);
}

/** Returns the typed tags, with `suggestion` in place of the one that is being typed. */
export function completeTypedTags(typedTags: string, suggestion: string): string[] {
  const completedLength = typedTags.length - getLastTypedTag(typedTags).length;
  return splitTags(typedTags.slice(0, completedLength) + suggestion);
}
