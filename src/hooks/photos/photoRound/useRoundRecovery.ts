import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { saveRemainingPlants } from '../../../utils/commands/photos/saveRemainingPlants';
import { reportError } from '../../../utils/common/reportError';
import { selectPhotoRoundPlantIds } from '../../../utils/database/queries/settingsQueries';
import { useCommandContext } from '../../useCommandContext';

/**
 * While `isEnabled`, keeps `remainingIds` stored until the screen closes. A failure is only logged,
 * because the photos do not depend on it.
 */
export function useRoundPersistence(remainingIds: string[], isEnabled: boolean): void {
  const context = useCommandContext();
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return undefined;
    saveRemainingPlants(context, remainingIds).catch(reportError);
    return navigation.addListener('beforeRemove', () => {
      saveRemainingPlants(context, []).catch(reportError);
    });
  }, [context, navigation, remainingIds, isEnabled]);
}

interface InterruptedRound {
  /** Empty unless the previous process ended during a round. */
  remainingIds: string[];
  dismissRound: () => void;
}

export function useInterruptedRound(): InterruptedRound {
  const context = useCommandContext();
  const [isDismissed, setIsDismissed] = useState(false);
  // No command invalidates this key: a later value would belong to a round that is still running.
  const { data: storedIds } = useQuery({
    queryKey: ['interruptedRound'],
    queryFn: () => context.database.runRead(selectPhotoRoundPlantIds),
  });
  return {
    remainingIds: isDismissed ? [] : (storedIds ?? []),
    dismissRound: () => {
      setIsDismissed(true);
      saveRemainingPlants(context, []).catch(reportError);
    },
  };
}
