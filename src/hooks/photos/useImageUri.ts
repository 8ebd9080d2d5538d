import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  resolveThumbnail,
  resolveSortingThumbnail,
} from '../../utils/commands/photos/resolveThumbnail';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import { useCommandContext } from '../useCommandContext';

/** The data is `null` for a missing file. A `null` `uri` disables the query. */
export function useImageUri(uri: string | null): UseQueryResult<string | null> {
  const { fileStore } = useCommandContext();
  return useQuery({
    queryKey: ['imageUri', uri],
    queryFn: uri === null ? skipToken : () => fileStore.resolveImageUri(uri),
  });
}

/** A cell that scrolls away aborts its query, so its thumbnail leaves the encoding queue. */
export function useThumbnailUri(fileName: string): UseQueryResult<string | null> {
  const context = useCommandContext();
  return useQuery({
    queryKey: ['thumbnailUri', fileName],
    queryFn: ({ signal }) => resolveThumbnail(context, fileName, signal),
    // The system can purge a thumbnail at any time, so each mount checks for it again.
    staleTime: 0,
  });
}

/** Like `useThumbnailUri`, for a photo that is not stored yet. */
export function useSortingThumbnailUri(photo: SortingPhoto): UseQueryResult<string | null> {
  const context = useCommandContext();
  return useQuery({
    queryKey: ['sortingThumbnailUri', photo.uri],
    queryFn: ({ signal }) => resolveSortingThumbnail(context, photo, signal),
    staleTime: 0,
  });
}
