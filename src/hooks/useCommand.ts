import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import type { CommandContext } from '../utils/commands/CommandContext';
import { reportError } from '../utils/common/reportError';
import { selectPlantsByIds } from '../utils/database/queries/plantQueries';
import type { Plant } from '../utils/domain/plants/plant';
import { readClock } from '../utils/services/Clock';
import { invalidateHistoryIndex } from './search/useHistoryIndex';
import { hideUndoToast, useToast } from './ui/useToast';
import { useCommandContext } from './useCommandContext';

export type Command<Input, Result> = (context: CommandContext, input: Input) => Promise<Result>;
export type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

export interface CommandOptions<Input, Result> {
  /** What the command can change. `collection` is plants, logs and photos, with the settings. */
  writes: 'collection' | 'settings' | 'entitlement' | 'none';
  /** When the command changes known plants only, the plant list rereads just those. */
  getChangedPlantIds?: (result: Result, input: Input) => string[];
  /** Runs before the queries refetch, for a screen that needs only the result. */
  onResult?: (result: Result, input: Input) => void;
  /** Runs after the queries have refetched, even if the component has unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default, which shows the error's translated message in a toast. */
  onError?: (error: Error) => void;
}

const STALE_QUERY_KEYS = {
  collection: QUERY_KEYS.database,
  settings: QUERY_KEYS.settings,
  entitlement: QUERY_KEYS.plantCapacity,
};

async function refreshChangedPlants(
  queryClient: QueryClient,
  { database, clock }: CommandContext,
  plantIds: string[],
): Promise<void> {
  const { today } = readClock(clock);
  const changedPlants = await database.runRead((session) =>
    selectPlantsByIds(session, plantIds, today),
  );
  const plantsById = new Map(changedPlants.map((plant) => [plant.id, plant]));
  const deletedIds = new Set(plantIds.filter((id) => !plantsById.has(id)));
  queryClient.setQueryData<Plant[]>(QUERY_KEYS.plantList, (plants) =>
    plants
      ?.filter(({ id }) => !deletedIds.has(id))
      .map((plant) => plantsById.get(plant.id) ?? plant),
  );
  const plantListQuery = queryClient.getQueryCache().find({ queryKey: QUERY_KEYS.plantList });
  await queryClient.invalidateQueries({
    queryKey: QUERY_KEYS.database,
    predicate: (query) => query !== plantListQuery,
  });
}

/** Wraps a command in a mutation that refreshes the affected queries and reports failures. */
export function useCommand<Input, Result>(
  command: Command<Input, Result>,
  options: CommandOptions<Input, Result>,
): Mutation<Input, Result> {
  const context = useCommandContext();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const { writes, getChangedPlantIds, onResult, onSuccess, onError = showError } = options;

  async function invalidateQueries(): Promise<void> {
    if (writes !== 'none') {
      await queryClient.invalidateQueries({ queryKey: STALE_QUERY_KEYS[writes] });
    }
  }

  return useMutation({
    mutationFn: (input) => command(context, input),
    onMutate: () => {
      // An undo record is valid only until the next write to the collection.
      if (writes === 'collection') hideUndoToast();
    },
    onSuccess: async (result, input) => {
      onResult?.(result, input);
      if (getChangedPlantIds) {
        const plantIds = getChangedPlantIds(result, input);
        await refreshChangedPlants(queryClient, context, plantIds).catch((error: unknown) => {
          reportError(error);
          return invalidateQueries();
        });
      } else {
        await invalidateQueries();
      }
      onSuccess?.(result, input);
    },
    onError: async (error) => {
      onError(error);
      // A command with several transactions may have committed some of them.
      await invalidateQueries();
    },
    onSettled: () => {
      if (writes === 'collection') void invalidateHistoryIndex(queryClient);
    },
  });
}
