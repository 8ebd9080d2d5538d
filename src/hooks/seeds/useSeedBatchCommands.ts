import { useTranslation } from 'react-i18next';
import {
  addSeedBatch,
  deleteSeedBatch,
  editSeedBatch,
  type EditSeedBatchInput,
} from '../../utils/commands/seeds/editSeedBatches';
import type { SeedBatchFields, SeedBatchSummary } from '../../utils/domain/seeds/seedBatch';
import type { UndoRecord } from '../../utils/domain/undo';
import { useConfirmation } from '../ui/useConfirmation';
import { useToast } from '../ui/useToast';
import { type Mutation, useCommand } from '../useCommand';
import { useToday } from '../useToday';
import { useUndoOffer } from '../useUndo';

/** A write to a batch alone does not make the plant list reload. */
const BATCH_WRITE_OPTIONS = { writes: 'collection', getChangedPlantIds: () => [] } as const;

export function useAddSeedBatch(): Mutation<SeedBatchFields, string> {
  return useCommand(addSeedBatch, BATCH_WRITE_OPTIONS);
}

export function useEditSeedBatch(): Mutation<EditSeedBatchInput, UndoRecord> {
  return useCommand(editSeedBatch, BATCH_WRITE_OPTIONS);
}

/** Returns a function that finishes the batch today or reopens it. */
export function useSetBatchFinished(seedBatchId: string): (isFinished: boolean) => void {
  const { t } = useTranslation();
  const today = useToday();
  const { showMessage } = useToast();
  const offerUndo = useUndoOffer();
  const { mutate } = useCommand(editSeedBatch, {
    ...BATCH_WRITE_OPTIONS,
    // Only reopening discards a value, the end date.
    onSuccess: (record, { edit }) =>
      edit.finishedDate ? showMessage(t('seeds.finished')) : offerUndo(t('seeds.reopened'), record),
  });
  return (isFinished) => mutate({ seedBatchId, edit: { finishedDate: isFinished ? today : null } });
}

/**
 * Returns a function that asks for confirmation and deletes the batch. `leaveScreen` runs first,
 * so that the batch's screens are already closing when it disappears.
 */
export function useSeedBatchDeletion(): (
  batch: SeedBatchSummary,
  leaveScreen: () => void,
) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showMessage } = useToast();
  const deletion = useCommand(deleteSeedBatch, {
    writes: 'collection',
    onSuccess: () => showMessage(t('seeds.deletion.done')),
  });

  return async ({ id, name, plantCount }, leaveScreen) => {
    const isConfirmed = await requestConfirmation({
      title: t('plantDeletion.title', { name }),
      message: t(plantCount > 0 ? 'seeds.deletion.message' : 'common.cannotUndo'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      leaveScreen();
      deletion.mutate(id);
    }
  };
}
