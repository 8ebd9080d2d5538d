import { selectPlants } from '../../database/queries/plantQueries';
import { upsertSettings } from '../../database/queries/settingsQueries';
import { selectTagsInUse } from '../../database/queries/tagQueries';
import { isSameTag } from '../../domain/tags/tag';
import { excludeTag, findTagMergeTarget, replaceTag } from '../../domain/tags/tagChange';
import { listPlantsWithTag } from '../../domain/tags/tagGroups';
import { tagSchema } from '../../domain/tags/tagSchema';
import type { UndoRecord } from '../../domain/undo';
import { changeCollection, type CollectionTransaction } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

export interface RenameTagInput {
  tag: string;
  /** The name of another tag merges the two, under the spelling of that one. */
  newName: string;
}

/** Replaces `tag` on every plant and in the list's filter. A `newTag` of `null` removes it. */
async function saveTagReplacement(
  transaction: CollectionTransaction,
  tag: string,
  newTag: string | null,
): Promise<UndoRecord> {
  const { session, settings, today } = transaction;
  const plants = listPlantsWithTag(await selectPlants(session, today), tag);
  const previousPlants = await savePlantEdits(transaction, plants, ({ tags }) => ({
    tags: newTag === null ? excludeTag(tags, tag) : replaceTag(tags, tag, newTag),
  }));

  const { tagFilter } = settings;
  const isFilterAffected = tagFilter !== null && isSameTag(tagFilter, tag);
  if (isFilterAffected) await upsertSettings(session, { tagFilter: newTag });
  return {
    createdLogIds: [],
    previousPlants,
    previousSettings: isFilterAffected ? { tagFilter } : undefined,
  };
}

export function renameTag(context: CommandContext, input: RenameTagInput): Promise<UndoRecord> {
  return changeCollection(context, async (transaction) => {
    const typedName = tagSchema.parse(input.newName);
    const tagsInUse = await selectTagsInUse(transaction.session);
    const newTag = findTagMergeTarget(tagsInUse, input.tag, typedName) ?? typedName;
    return saveTagReplacement(transaction, input.tag, newTag);
  });
}

export function removeTag(context: CommandContext, tag: string): Promise<UndoRecord> {
  return changeCollection(context, (transaction) => saveTagReplacement(transaction, tag, null));
}
