import { useTranslation } from 'react-i18next';
import {
  changePlantTags,
  type ChangePlantTagsInput,
} from '../../utils/commands/tags/changePlantTags';
import { removeTag, renameTag, type RenameTagInput } from '../../utils/commands/tags/editTag';
import type { ChangeResult } from '../../utils/domain/changeResult';
import { getChangedPlantIds, type UndoRecord } from '../../utils/domain/undo';
import { type Mutation, useCommand } from '../useCommand';
import { useUndoOffer } from '../useUndo';

export function useChangePlantTags(): Mutation<ChangePlantTagsInput, ChangeResult> {
  return useCommand(changePlantTags, { writes: 'collection', getChangedPlantIds });
}

export function useRenameTag(): Mutation<RenameTagInput, UndoRecord> {
  return useCommand(renameTag, { writes: 'collection', getChangedPlantIds });
}

/** Calls `onRemoved` before any screen shows the change, then offers Undo in a toast. */
export function useRemoveTag(onRemoved: () => void): Mutation<string, UndoRecord> {
  const { t } = useTranslation();
  const offerUndo = useUndoOffer();
  return useCommand(removeTag, {
    writes: 'collection',
    getChangedPlantIds,
    onResult: onRemoved,
    onSuccess: (record, tag) => offerUndo(t('tags.removed', { tag }), record),
  });
}
