import { QUERY_KEYS } from '../../../constants/queryKeys';
import { selectPhotos } from '../../../utils/database/queries/photoQueries';
import type { Photo, Shot } from '../../../utils/domain/photos/photo';
import { useDatabaseQuery } from '../../useDatabaseQuery';

/** Returns the plant's newest photo that is not in `shots`: `null` for none, `undefined` until read. */
export function useLastPhoto(plantId: string, shots: Shot[]): Photo | null | undefined {
  const { data: photos } = useDatabaseQuery(
    [...QUERY_KEYS.photos, plantId, 'round'],
    (session) => selectPhotos(session, plantId),
    // The round pauses the queries of all screens. A cached list could hold a replaced shot.
    { subscribed: true, gcTime: 0 },
  );
  if (!photos) return undefined;
  return photos.find(({ id }) => shots.every(({ photoId }) => photoId !== id)) ?? null;
}
