import type { UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../constants/queryKeys';
import {
  deleteCareLog,
  editCareLog,
  type EditCareLogInput,
} from '../../utils/commands/care/editCareLog';
import { logCare, type LogCareInput, logWatering } from '../../utils/commands/care/logCare';
import { selectCareLogs } from '../../utils/database/queries/careLogQueries';
import type { CareLog } from '../../utils/domain/care/careLog';
import type { ChangeResult } from '../../utils/domain/changeResult';
import { getChangedPlantIds } from '../../utils/domain/undo';
import { type Mutation, useCommand } from '../useCommand';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useCareLogs(plantId: string): UseQueryResult<CareLog[]> {
  return useDatabaseQuery([...QUERY_KEYS.careLogs, plantId], (session) =>
    selectCareLogs(session, plantId),
  );
}

export function useLogWatering(
  onSuccess: (result: ChangeResult, plantIds: string[]) => void,
): Mutation<string[], ChangeResult> {
  return useCommand(logWatering, { writes: 'collection', getChangedPlantIds, onSuccess });
}

export function useLogCare(): Mutation<LogCareInput, ChangeResult> {
  return useCommand(logCare, { writes: 'collection', getChangedPlantIds });
}

export function useEditCareLog(): Mutation<EditCareLogInput> {
  return useCommand(editCareLog, { writes: 'collection' });
}

export function useDeleteCareLog(): Mutation<string> {
  return useCommand(deleteCareLog, { writes: 'collection' });
}
