import { type Command, type Mutation, useCommand } from './useCommand';
import {
  deletePhoto,
  setCoverPhoto,
  setPhotoDate,
  type SetPhotoDateInput,
} from '../utils/commands/editPhoto';
import type { Photo } from '../utils/domain/photo';
import { QUERY_KEYS } from '../constants/queryKeys';
import { selectPhotos } from '../utils/database/photoQueries';
import { useDatabaseQuery } from './useDatabaseQuery';
import type { UseQueryResult } from '@tanstack/react-query';

/** Returns the plant's photos, the newest first. */
export function usePhotos(plantId: string): UseQueryResult<Photo[]> {
  return useDatabaseQuery([...QUERY_KEYS.photos, plantId], (session) =>
    selectPhotos(session, plantId),
  );
}

function usePhotoCommand<Input>(command: Command<Input, string>): Mutation<Input, string> {
  return useCommand(command, { getChangedPlantIds: (plantId) => [plantId] });
}

export function useSetCoverPhoto(): Mutation<string, string> {
  return usePhotoCommand(setCoverPhoto);
}

export function useSetPhotoDate(): Mutation<SetPhotoDateInput, string> {
  return usePhotoCommand(setPhotoDate);
}

export function useDeletePhoto(): Mutation<string, string> {
  return usePhotoCommand(deletePhoto);
}
