import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChangeResult } from '../../utils/domain/changeResult';
import { useToast } from '../ui/useToast';
import { useChangeFeedback } from '../useUndo';
import { useLogWatering } from './useCareLogs';

/** Returns a stable function that waters plants today, and calls `onWatered` if any changed. */
export function useWaterPlants(
  onWatered: (result: ChangeResult) => void,
): (plantIds: string[]) => void {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const showFeedback = useChangeFeedback('watering');
  const { mutate } = useLogWatering((result, plantIds) => {
    const isRepeatedTap = plantIds.length === 1 && result.skippedCounts.has('alreadyWatered');
    if (result.changedPlants.length > 0) onWatered(result);
    else if (isRepeatedTap) showMessage(t('watering.alreadyWatered'));
    else showFeedback(result);
  });

  return useCallback(
    (plantIds) => {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      mutate(plantIds);
    },
    [mutate],
  );
}

/** Like `useWaterPlants`, and reports the result in a toast with Undo. */
export function useWaterPlantsWithUndo(): (plantIds: string[]) => void {
  return useWaterPlants(useChangeFeedback('watering'));
}
