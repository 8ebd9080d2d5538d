import { useTranslation } from 'react-i18next';
import { addDryPeriod, type AddDryPeriodInput } from '../../utils/commands/care/keepPlantsDry';

import {
  completeFollowUps,
  deleteFollowUps,
  moveFollowUps,
  type MoveFollowUpsInput,
} from '../../utils/commands/followUps/editFollowUps';
import { getDryPeriodEndDate, KEEP_DRY_DAY_COUNT } from '../../utils/domain/care/keepDry';
import type { ChangeResult } from '../../utils/domain/changeResult';
import type { FollowUpGroup } from '../../utils/domain/followUps/followUpGroups';
import { getChangedPlantIds, type UndoRecord } from '../../utils/domain/undo';
import { type Mutation, useCommand } from '../useCommand';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';
import { useChangeFeedback, useUndoOffer } from '../useUndo';

function useAddDryPeriod(): Mutation<AddDryPeriodInput, ChangeResult> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showFeedback = useChangeFeedback('log');
  return useCommand(addDryPeriod, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result, { untilDate }) =>
      showFeedback(result, {
        details: [t('careLog.keepDryUntil', { date: formatDate(untilDate, 'dayMonth') })],
      }),
  });
}

/** After a repotting, the feedback offers Keep dry, as the log form does. */
export function useCompleteFollowUps(): Mutation<FollowUpGroup, ChangeResult> {
  const { t } = useTranslation();
  const today = useToday();
  const showFeedback = useChangeFeedback('log');
  const dryPeriod = useAddDryPeriod();

  function reportCompletion(result: ChangeResult, { type }: FollowUpGroup): void {
    const untilDate = getDryPeriodEndDate({ type, date: today }, today);
    if (untilDate === null) return showFeedback(result);
    showFeedback(result, {
      extraAction: {
        label: t('careLog.keepDry', { count: KEEP_DRY_DAY_COUNT }),
        onPress: () => dryPeriod.mutate({ repotting: result, untilDate }),
      },
    });
  }

  return useCommand(completeFollowUps, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: reportCompletion,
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
