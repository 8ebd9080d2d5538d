import type { UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../constants/queryKeys';
import {
  alignPhotos,
  type AlignPhotosInput,
  deletePhoto,
  setCoverPhoto,
  setPhotoCaption,
  type SetPhotoCaptionInput,
  setPhotoDate,
  type SetPhotoDateInput,
} from '../../utils/commands/photos/editPhoto';
import { selectPhotos } from '../../utils/database/queries/photoQueries';
import type { Photo } from '../../utils/domain/photos/photo';
import { type Command, type Mutation, useCommand } from '../useCommand';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Returns the plant's photos, the newest first. */
export function usePhotos(plantId: string): UseQueryResult<Photo[]> {
  return useDatabaseQuery([...QUERY_KEYS.photos, plantId], (session) =>
    selectPhotos(session, plantId),
  );
}

function usePhotoCommand<Input>(command: Command<Input, string>): Mutation<Input, string> {
  return useCommand(command, { writes: 'collection', getChangedPlantIds: (plantId) => [plantId] });
}

export function useSetCoverPhoto(): Mutation<string, string> {
  return usePhotoCommand(setCoverPhoto);
}

export function useSetPhotoDate(): Mutation<SetPhotoDateInput, string> {
  return usePhotoCommand(setPhotoDate);
}

export function useSetPhotoCaption(): Mutation<SetPhotoCaptionInput, string> {
  return usePhotoCommand(setPhotoCaption);
}

export function useAlignPhotos(): Mutation<AlignPhotosInput, string> {
  return usePhotoCommand(alignPhotos);
}

export function useDeletePhoto(): Mutation<string, string> {
  return usePhotoCommand(deletePhoto);
}
