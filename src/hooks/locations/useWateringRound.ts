import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  completeRoundStep,
  type RoundStepInput,
} from '../../utils/commands/locations/completeRoundStep';
import { undoChange } from '../../utils/commands/undoChange';
import { toggleSetValue } from '../../utils/common/toggleSetValue';
import type { LocationGroup } from '../../utils/domain/locations/location';
import type { RoundStepResult } from '../../utils/domain/locations/wateringRound';
import { getChangedPlantIds } from '../../utils/domain/undo';
import { useCommand } from '../useCommand';
import { useUndoOffer } from '../useUndo';

interface RoundState {
  /** One per completed step, so the length is the index of the current step. */
  results: RoundStepResult[];
  /** The plants of the current step that the user leaves dry. */
  dryIds: ReadonlySet<string>;
  /** `dryIds` of the last step. `null` when that step cannot be undone. */
  previousDryIds: ReadonlySet<string> | null;
}

export interface WateringRound extends Omit<RoundState, 'previousDryIds'> {
  canUndo: boolean;
  isSaving: boolean;
  toggleDry: (plantId: string) => void;
  completeStep: (action: RoundStepInput['action']) => void;
  undoStep: () => void;
}

const NO_IDS: ReadonlySet<string> = new Set();
const INITIAL_STATE: RoundState = { results: [], dryIds: NO_IDS, previousDryIds: null };

/** When the screen closes in the middle of a step, snoozes the plants that were left dry. */
function useSnoozeOnExit(dryIds: ReadonlySet<string>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerUndo = useUndoOffer();
  const { mutate } = useCommand(completeRoundStep, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result) => {
      if (result.dryCount > 0) offerUndo(t('snooze.done', { count: result.dryCount }), result);
    },
  });
  const snoozeDryPlants = useEffectEvent(() => {
    if (dryIds.size > 0) mutate({ plantIds: [...dryIds], dryIds, action: 'skip' });
  });
  useEffect(() => navigation.addListener('beforeRemove', () => snoozeDryPlants()), [navigation]);
}

/** Each step is saved as it completes, so the round itself needs no stored state. */
export function useWateringRound(steps: LocationGroup[]): WateringRound {
  const navigation = useNavigation();
  const [{ results, dryIds, previousDryIds }, setState] = useState(INITIAL_STATE);
  useSnoozeOnExit(dryIds);

  const completion = useCommand(completeRoundStep, {
    writes: 'collection',
    getChangedPlantIds,
    onSuccess: (result, input) =>
      setState({ results: [...results, result], dryIds: NO_IDS, previousDryIds: input.dryIds }),
  });
  const undo = useCommand(undoChange, {
    writes: 'collection',
    getChangedPlantIds: (_, record) => getChangedPlantIds(record),
    onSuccess: () =>
      setState({
        results: results.slice(0, -1),
        dryIds: previousDryIds ?? NO_IDS,
        previousDryIds: null,
      }),
  });
  const isSaving = completion.isPending || undo.isPending;

  // A label or a reminder can open a plant above the round, where a write outdates the undo record.
  useEffect(
    () =>
      navigation.addListener('blur', () =>
        setState((state) => ({ ...state, previousDryIds: null })),
      ),
    [navigation],
  );

  const toggleDry = useCallback((plantId: string) => {
    void Haptics.selectionAsync();
    setState((state) => ({ ...state, dryIds: toggleSetValue(state.dryIds, plantId) }));
  }, []);

  function completeStep(action: RoundStepInput['action']): void {
    const step = steps[results.length];
    if (!step || isSaving) return;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    completion.mutate({ plantIds: step.plants.map(({ id }) => id), dryIds, action });
  }

  function undoStep(): void {
    const lastResult = results.at(-1);
    if (lastResult && !isSaving) undo.mutate(lastResult);
  }

  const canUndo = previousDryIds !== null;
  return { results, dryIds, canUndo, isSaving, toggleDry, completeStep, undoStep };
}
