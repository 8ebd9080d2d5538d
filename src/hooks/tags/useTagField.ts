import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  createTagSpeller,
  deduplicateTags,
  hasTag,
  isTagTooLong,
  splitTags,
} from '../../utils/domain/tags/tag';
import { excludeTag } from '../../utils/domain/tags/tagChange';
import {
  completeTypedTags,
  suggestTags,
  type TagFormValues,
} from '../../utils/domain/tags/tagForm';
import { useTagsInUse } from './useTags';

interface TagField {
  /** The plants' own tags, then the others in use. Typing narrows them. */
  options: string[];
  /** The typed tags, unless `options` already has them or one is too long. */
  unlistedTags: string[];
  getSelection: (tag: string) => boolean | 'mixed';
  /** Completes the typed text with `tag`, or toggles `tag` if nothing is typed. */
  selectOption: (tag: string) => void;
  /** `null` while nothing is typed. */
  addTypedTags: (() => void) | null;
}

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Edits the `TagFormValues` of the surrounding `FormProvider`. */
export function useTagField(): TagField {
  const { control, setValue } = useFormContext<TagFormValues>();
  const [tags, partialTags = [], typedText] = useWatch({
    control,
    name: ['tags', 'partialTags', 'typedTags'],
  });
  const tagsInUse = useTagsInUse();
  const [initialPartialTags] = useState(partialTags);
  // The order does not follow the selection, so that a tap moves no chip.
  const [leadingTags, setLeadingTags] = useState([...tags, ...partialTags]);
  const allTags = deduplicateTags([...leadingTags, ...tagsInUse]);
  const typedTags = splitTags(typedText);

  function addTags(addedTags: string[]): void {
    setValue('tags', deduplicateTags([...tags, ...addedTags]), SET_VALUE_OPTIONS);
    if (partialTags.length > 0) {
      const remainingTags = partialTags.filter((tag) => !hasTag(addedTags, tag));
      setValue('partialTags', remainingTags, SET_VALUE_OPTIONS);
    }
  }

  function replaceTypedText(enteredTags: string[]): void {
    // The text stays, with its error.
    if (enteredTags.some(isTagTooLong)) return;
    const addedTags = createTagSpeller(allTags)(enteredTags);
    addTags(addedTags);
    setLeadingTags(deduplicateTags([...addedTags, ...tags, ...leadingTags]));
    setValue('typedTags', '', SET_VALUE_OPTIONS);
  }

  /** A tag that only some of the plants have cycles through all, none and some. */
  function toggleTag(tag: string): void {
    if (hasTag(tags, tag)) {
      setValue('tags', excludeTag(tags, tag), SET_VALUE_OPTIONS);
    } else if (hasTag(initialPartialTags, tag) && !hasTag(partialTags, tag)) {
      setValue('partialTags', [...partialTags, tag], SET_VALUE_OPTIONS);
    } else {
      addTags([tag]);
    }
  }

  const options = suggestTags(typedText, allTags);
  const canAddTypedTags =
    !typedTags.some(isTagTooLong) && !typedTags.every((tag) => hasTag(options, tag));
  const isTyping = typedTags.length > 0;
  return {
    options,
    unlistedTags: canAddTypedTags ? typedTags : [],
    getSelection: (tag) => (hasTag(partialTags, tag) ? 'mixed' : hasTag(tags, tag)),
    selectOption: isTyping
      ? (tag) => replaceTypedText(completeTypedTags(typedText, tag))
      : toggleTag,
    addTypedTags: isTyping ? () => replaceTypedText(typedTags) : null,
  };
}
