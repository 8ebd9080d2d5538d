import { useTranslation } from 'react-i18next';

import {
  completeFollowUps,
  deleteFollowUps,
  moveFollowUps,
  type MoveFollowUpsInput,
} from '../../utils/commands/followUps/editFollowUps';
import type { ChangeResult } from '../../utils/domain/changeResult';
import type { FollowUpGroup } from '../../utils/domain/followUps/followUpGroups';
import { getChangedPlantIds, type UndoRecord } from '../../utils/domain/undo';
import { type Mutation, useCommand } from '../useCommand';
import { useFormatters } from '../useFormatters';
import { useChangeFeedback, useUndoOffer } from '../useUndo';

export function useCompleteFollowUps(): Mutation<FollowUpGroup, ChangeResult> {
  const showFeedback = useChangeFeedback('log');
  return useCommand(completeFollowUps, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result) => showFeedback(result),
  });
}

export function useMoveFollowUps(): Mutation<MoveFollowUpsInput, UndoRecord> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const offerUndo = useUndoOffer();
  return useCommand(moveFollowUps, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (record, { dueDate }) =>
      offerUndo(t('followUps.moved', { date: formatDate(dueDate, 'dayMonth') }), record),
  });
}

export function useDeleteFollowUps(): Mutation<FollowUpGroup, UndoRecord> {
  const { t } = useTranslation();
  const offerUndo = useUndoOffer();
  return useCommand(deleteFollowUps, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (record) => offerUndo(t('followUps.deleted'), record),
  });
}
