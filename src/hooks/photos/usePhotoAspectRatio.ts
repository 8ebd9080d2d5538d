import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { useServices } from '../useServices';
import { useImageUri } from './useImageUri';

/** Reads the file's header, without decoding the pixels. */
function readAspectRatio(uri: string): Promise<number | null> {
  return new Promise((resolve, reject) =>
    // iOS reports a size of zero for a file that is no image.
    Image.getSize(uri, (width, height) => resolve(height > 0 ? width / height : null), reject),
  );
}

/** Returns width over height: `undefined` while loading, `null` for a missing or damaged file. */
export function usePhotoAspectRatio(fileName: string): number | null | undefined {
  const { fileStore } = useServices();
  const uriQuery = useImageUri(fileStore.getFileUri('photos', fileName));
  const uri = uriQuery.data;
  const query = useQuery({
    queryKey: ['aspectRatio', uri],
    queryFn: uri ? () => readAspectRatio(uri) : skipToken,
  });
  return uri === null || uriQuery.isError || query.isError ? null : query.data;
}
