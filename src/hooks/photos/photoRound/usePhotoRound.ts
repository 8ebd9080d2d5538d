import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { takeShot } from '../../../utils/commands/photos/takeShot';
import {
  createRoundState,
  getCurrentStep,
  listUnvisitedIds,
  reduceRound,
  type RoundState,
  type RoundStep,
} from '../../../utils/domain/photos/photoRound';
import type { Plant } from '../../../utils/domain/plants/plant';
import { getErrorMessage } from '../../../utils/localization/errorMessages';
import { usePlantsById } from '../../plants/usePlants';
import { useToast } from '../../ui/useToast';
import { useCommand } from '../../useCommand';
import { useRoundPersistence } from './useRoundRecovery';
import { type TrackedShot, useShots } from './useShots';

export interface PhotoRound extends Pick<RoundState, 'visitedIds' | 'isCapturing'> {
  /** In the round's order, without the deleted ones. */
  plants: Plant[];
  /** `null` while the overview is shown. */
  step: RoundStep | null;
  remainingCount: number;
  shots: TrackedShot[];
  /** The latest shot of each plant. */
  shotsByPlantId: ReadonlyMap<string, TrackedShot>;
  captureShot: (plantId: string, takePicture: () => Promise<string>) => void;
  /** Moves on without a new shot. */
  skipPlant: (plantId: string) => void;
  openStep: (step: RoundStep) => void;
  openOverview: () => void;
  closeOverview: () => void;
  /** Shows the overview of a round that has begun, and otherwise leaves the screen. */
  closeCamera: () => void;
}

export function usePhotoRound(plantIds: string[]): PhotoRound {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showWarning } = useToast();
  const plantsById = usePlantsById();
  const [state, dispatch] = useReducer(reduceRound, plantIds, createRoundState);
  const { cursorIndex, visitedIds, isCapturing, isOverviewOpen } = state;
  const { shots, addShot } = useShots();
  const shotsByPlantId = new Map(shots.map((shot) => [shot.plantId, shot]));
  const isSinglePlant = plantIds.length === 1;
  const hasBegun = visitedIds.size > 0;
  const plants = useMemo(
    () => plantIds.flatMap((id) => plantsById.get(id) ?? []),
    [plantIds, plantsById],
  );
  const unvisitedIds = useMemo(
    () => listUnvisitedIds({ plantIds, cursorIndex, visitedIds }),
    [plantIds, cursorIndex, visitedIds],
  );
  useRoundPersistence(unvisitedIds, hasBegun);

  const capture = useCommand(takeShot, {
    writes: 'none',
    onResult: (shot) => {
      const { plantId } = shot;
      addShot(shot);
      dispatch({ type: 'completeStep', plantId });
      if (isSinglePlant) dispatch({ type: 'openStep', step: { plantId, mode: 'review' } });
    },
    onError: (error) => {
      dispatch({ type: 'failCapture' });
      showWarning(`${t('photoRound.notTaken')}\n${getErrorMessage(error, t)}`);
    },
  });

  function captureShot(plantId: string, takePicture: () => Promise<string>): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    dispatch({ type: 'startCapture' });
    const replacedShot = shots.findLast(
      (shot) => shot.plantId === plantId && shot.status !== 'failed',
    );
    capture.mutate({ plantId, replacedPhotoId: replacedShot?.photoId, takePicture });
  }

  function skipPlant(plantId: string): void {
    if (isSinglePlant) navigation.goBack();
    else dispatch({ type: 'completeStep', plantId });
  }

  function closeCamera(): void {
    // The overview waits for a capture. A second press leaves, in case the camera never responds.
    const needsOverview = isCapturing || (hasBegun && !isSinglePlant);
    if (needsOverview && !isOverviewOpen) dispatch({ type: 'openOverview' });
    else navigation.goBack();
  }

  return {
    plants,
    step: getCurrentStep(state, plantsById),
    remainingCount: unvisitedIds.filter((id) => plantsById.has(id)).length,
    visitedIds,
    isCapturing,
    shots,
    shotsByPlantId,
    captureShot,
    skipPlant,
    openStep: (step) => dispatch({ type: 'openStep', step }),
    openOverview: () => dispatch({ type: 'openOverview' }),
    closeOverview: () => dispatch({ type: 'closeOverview' }),
    closeCamera,
  };
}
