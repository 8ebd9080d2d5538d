import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { deleteTrip } from '../../utils/commands/trip/deleteTrip';
import { logSitterSheet, type SheetLogResult } from '../../utils/commands/trip/logSitterSheet';
import { selectSitterSheet } from '../../utils/database/queries/settingsQueries';
import { selectUnloggedWaterings } from '../../utils/database/queries/tripQueries';
import {
  countWaterings,
  type SitterSheet,
  type UnloggedWaterings,
} from '../../utils/domain/trip/trip';
import { getChangedPlantIds } from '../../utils/domain/undo';
import { describeSkippedWaterings } from '../../utils/localization/tripTexts';
import { useConfirmation } from '../ui/useConfirmation';
import { type Mutation, useCommand } from '../useCommand';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useToday } from '../useToday';
import { useUndoOffer } from '../useUndo';

export interface SitterSheetStatus {
  sheet: SitterSheet | null;
  /** `null` when there is nothing to log. */
  unloggedWaterings: UnloggedWaterings | null;
  hasReturned: boolean;
}

export function useSitterSheetStatus(): UseQueryResult<SitterSheetStatus> {
  const today = useToday();
  return useDatabaseQuery(
    [...QUERY_KEYS.sitterSheet, today],
    async (session) => {
      const sheet = await selectSitterSheet(session);
      const waterings = sheet && (await selectUnloggedWaterings(session, sheet, today));
      return {
        sheet,
        unloggedWaterings: waterings?.days.length ? waterings : null,
        hasReturned: sheet !== null && sheet.returnDate <= today,
      };
    },
    // The key changes at midnight, which must not return the plant list to its loading state.
    { placeholderData: (previousStatus) => previousStatus },
  );
}

export function useLogSitterSheet(onLogged?: () => void): Mutation<void, SheetLogResult> {
  const { t } = useTranslation();
  const offerUndo = useUndoOffer();
  return useCommand<void, SheetLogResult>(logSitterSheet, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result) => {
      onLogged?.();
      offerUndo(t('trip.logged', { count: countWaterings(result.waterings.days) }), result, {
        details: describeSkippedWaterings(result.waterings, t),
      });
    },
  });
}

/** Returns a function that deletes the trip. It asks first if a sheet would be deleted with it. */
export function useDeleteTrip(onDeleted?: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const hasSheet = Boolean(useSitterSheetStatus().data?.sheet);
  const { mutate } = useCommand<void, void>(deleteTrip, {
    writes: 'settings',
    onSuccess: onDeleted,
  });
  return async () => {
    const confirmation = {
      title: t('trip.deleteTitle'),
      message: t('trip.deleteMessage'),
      confirmLabel: t('trip.delete'),
    };
    if (!hasSheet || (await requestConfirmation(confirmation))) mutate();
  };
}
