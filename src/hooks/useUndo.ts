import { useTranslation } from 'react-i18next';
import { undoChange } from '../utils/commands/undoChange';
import type { ChangeResult } from '../utils/domain/changeResult';
import { findNextFollowUpDate, getChangedPlantIds, type UndoRecord } from '../utils/domain/undo';
import {
  type ChangeKind,
  describeChange,
  describeSkippedPlants,
} from '../utils/localization/changeTexts';
import { endSelection } from './stores/useSelectionStore';
import { type ToastProps, useToast } from './ui/useToast';
import { type Mutation, useCommand } from './useCommand';
import { useFormatters } from './useFormatters';

interface UndoInput {
  /** Describes the change, for the message that confirms the undo. */
  action: string;
  record: UndoRecord;
}

interface UndoOfferOptions extends Pick<ToastProps, 'extraAction'> {
  /** Further lines of the message. */
  details?: string[];
  isWarning?: boolean;
}

export function useUndoChange(): Mutation<UndoInput> {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  return useCommand((context, { record }: UndoInput) => undoChange(context, record), {
    writes: 'collection',
    getChangedPlantIds: (_, { record }) => getChangedPlantIds(record),
    onSuccess: (_, { action }) => showMessage(t('common.undone', { action })),
  });
}

/** Returns a function that completes an action: it ends multi-select and offers Undo in a toast. */
export function useUndoOffer(): (
  action: string,
  record: UndoRecord,
  options?: UndoOfferOptions,
) => void {
  const { showMessage, showWarning } = useToast();
  const undo = useUndoChange();
  return (action, record, { details = [], isWarning = false, extraAction } = {}) => {
    endSelection();
    const showToast = isWarning ? showWarning : showMessage;
    showToast([action, ...details].join('\n'), {
      extraAction,
      onUndo: () => undo.mutate({ action, record }),
    });
  };
}

/**
 * Returns a function that says which plants a command changed and which it left out. When it
 * changed none, the selection stays and there is nothing to undo.
 */
export function useChangeFeedback(
  kind: ChangeKind,
): (result: ChangeResult, options?: UndoOfferOptions) => void {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showWarning } = useToast();
  const offerUndo = useUndoOffer();
  return (result, options) => {
    const details = describeSkippedPlants(result, t).concat(options?.details ?? []);
    const followUpDate = findNextFollowUpDate(result);
    if (followUpDate !== null) {
      details.unshift(t('followUps.next', { date: formatDate(followUpDate, 'dayMonth') }));
    }
    if (result.changedPlants.length === 0) {
      showWarning([t('bulk.nothingChanged'), ...details].join('\n'));
    } else {
      const action = describeChange(kind, result.changedPlants, t);
      offerUndo(action, result, { ...options, details });
    }
  };
}
