import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import {
  findRestorableCopy,
  resetDatabase,
  type RestorableCopy,
  restoreDatabaseCopy,
} from '../../utils/commands/startup/recoverDatabase';
import type { Services } from '../../utils/services/Services';
import { useBackupImportStore } from '../stores/useBackupImportStore';
import { useCalendarFilterStore } from '../stores/useCalendarFilterStore';
import { useSearchStore } from '../stores/useSearchStore';
import { useSelectionStore } from '../stores/useSelectionStore';
import { useWateringSuggestionStore } from '../stores/useWateringSuggestionStore';
import type { Mutation } from '../useCommand';

export interface RecoveryContext {
  services: Services;
  closeDatabase: () => Promise<void>;
  /** Opens the database again, with an empty query cache. */
  remountApp: () => void;
}

type RecoveryAction = { type: 'restore'; fileName: string } | { type: 'reset' } | { type: 'retry' };

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState());
}

/** These stores refer to plants of the closed database. */
function resetPlantStores(): void {
  resetStore(useCalendarFilterStore);
  resetStore(useSearchStore);
  resetStore(useSelectionStore);
  resetStore(useWateringSuggestionStore);
}

export function useRestorableCopy(services: Services): UseQueryResult<RestorableCopy | null> {
  return useQuery({ queryKey: ['restorableCopy'], queryFn: () => findRestorableCopy(services) });
}

export function useDatabaseRecovery({
  services,
  closeDatabase,
  remountApp,
}: RecoveryContext): Mutation<RecoveryAction> {
  return useMutation({
    mutationFn: async (action) => {
      await closeDatabase();
      if (action.type === 'restore') await restoreDatabaseCopy(services, action.fileName);
      if (action.type === 'reset') await resetDatabase(services);
    },
    onSuccess: (_, action) => {
      resetPlantStores();
      useBackupImportStore.setState({ isRequested: action.type === 'reset' });
      remountApp();
    },
  });
}
