import * as Haptics from 'expo-haptics';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { UndoRecordHandler } from '../plants/usePlantCommands';
import { useToast } from '../ui/useToast';
import { useUndoOffer } from '../useUndo';
import { useLogWatering } from './useCareLogs';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Returns a stable function that waters plants today, and calls `onWatered` if any changed. */
export function useWaterPlants(onWatered: UndoRecordHandler): (plantIds: string[]) => void {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const lastCallTimeRef = useRef(-Infinity);
  const { mutate } = useLogWatering((record) => {
    if (record.previousPlants.length === 0) showMessage(t('watering.nothingToWater'));
    else onWatered(record);
  });

  return useCallback(
    (plantIds) => {
      // A watered row leaves the list, so the second tap of a double tap lands on another plant.
      if (performance.now() - lastCallTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastCallTimeRef.current = performance.now();
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      mutate(plantIds);
    },
    [mutate],
  );
}

/** Like `useWaterPlants`, and reports the result in a toast with Undo. */
export function useWaterPlantsWithUndo(): (plantIds: string[]) => void {
  const { t } = useTranslation();
  const offerUndo = useUndoOffer();
  return useWaterPlants((record) =>
    offerUndo(t('watering.watered', { count: record.previousPlants.length }), record),
  );
}
