import { z } from 'zod';
import { hasVisibleCharacter } from '../../common/text';
import { deduplicateTags, isTagTooLong, normalizeTag, TAG_SEPARATOR_PATTERN } from './tag';

export const tagSchema = z
  .string('nameRequired')
  .overwrite(normalizeTag)
  .refine(hasVisibleCharacter, 'nameRequired')
  .refine((tag) => !TAG_SEPARATOR_PATTERN.test(tag), 'tagHasSeparator')
  .refine((tag) => !isTagTooLong(tag), 'tagTooLong');

export const tagsSchema = z.array(tagSchema).overwrite(deduplicateTags);
