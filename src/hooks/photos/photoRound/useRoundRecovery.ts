import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  loadRemainingPlants,
  saveRemainingPlants,
} from '../../../utils/commands/photos/remainingPlants';
import { reportError } from '../../../utils/common/reportError';
import { useCommandContext } from '../../useCommandContext';

/**
 * Stores `remainingIds` while `isEnabled`, and clears the stored list when the screen closes.
 * A failure is only logged, because the photos do not depend on it.
 */
export function useRoundPersistence(remainingIds: string[], isEnabled: boolean): void {
  const context = useCommandContext();
  const navigation = useNavigation();
  useEffect(() => {
    if (isEnabled) saveRemainingPlants(context, remainingIds).catch(reportError);
  }, [context, remainingIds, isEnabled]);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        saveRemainingPlants(context, []).catch(reportError);
      }),
    [context, navigation],
  );
}

interface InterruptedRound {
  /** Empty unless the previous process ended during a round. */
  remainingIds: string[];
  /** Keeps the list stored, because iOS ends the process when the camera permission changes. */
  resumeRound: () => void;
  endRound: () => void;
}

export function useInterruptedRound(): InterruptedRound {
  const context = useCommandContext();
  const [isPromptHidden, setIsPromptHidden] = useState(false);
  // No command invalidates this key: a later value would belong to a round that is still running.
  const { data: remainingIds = [] } = useQuery({
    queryKey: ['interruptedRound'],
    queryFn: () => loadRemainingPlants(context),
  });

  function closePrompt(plantIds: string[]): void {
    setIsPromptHidden(true);
    saveRemainingPlants(context, plantIds).catch(reportError);
  }

  return {
    remainingIds: isPromptHidden ? [] : remainingIds,
    resumeRound: () => closePrompt(remainingIds),
    endRound: () => closePrompt([]),
  };
}
