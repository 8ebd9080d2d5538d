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
  isSaving: boolean;
}

export interface WateringRound extends Omit<RoundState, 'previousDryIds'> {
  canUndo: boolean;
  toggleDry: (plantId: string) => void;
  completeStep: (action: RoundStepInput['action']) => void;
  undoStep: () => void;
}

const INITIAL_STATE: RoundState = {
  results: [],
  dryIds: new Set(),
  previousDryIds: null,
  isSaving: false,
};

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
  const [{ results, dryIds, previousDryIds, isSaving }, setState] = useState(INITIAL_STATE);
  useSnoozeOnExit(dryIds);

  const completion = useCommand(completeRoundStep, {
    writes: 'collection',
    getChangedPlantIds,
    onResult: (result, input) =>
      setState({ ...INITIAL_STATE, results: [...results, result], previousDryIds: input.dryIds }),
  });
  const undo = useCommand(undoChange, {
    writes: 'collection',
    getChangedPlantIds: (_, record) => getChangedPlantIds(record),
    onResult: () =>
      setState({
        ...INITIAL_STATE,
        results: results.slice(0, -1),
        dryIds: new Set(previousDryIds),
      }),
  });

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

  function setIsSaving(value: boolean): void {
    setState((state) => ({ ...state, isSaving: value }));
  }

  function completeStep(action: RoundStepInput['action']): void {
    const step = steps[results.length];
    if (!step || isSaving) return;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    const plantIds = step.plants.map(({ id }) => id);
    setIsSaving(true);
    completion.mutate({ plantIds, dryIds, action }, { onError: () => setIsSaving(false) });
  }

  function undoStep(): void {
    const lastResult = results.at(-1);
    if (!lastResult || isSaving) return;
    setIsSaving(true);
    undo.mutate(lastResult, { onError: () => setIsSaving(false) });
  }

  const canUndo = previousDryIds !== null;
  return { results, dryIds, canUndo, isSaving, toggleDry, completeStep, undoStep };
}
