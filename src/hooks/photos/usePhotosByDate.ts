import { useMemo } from 'react';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import type { Photo } from '../../utils/domain/photos/photo';
import { usePhotos } from './usePhotos';

/** Returns the photo that the plant's logs of each day show: the last added of that day. */
export function usePhotosByDate(plantId: string): ReadonlyMap<CalendarDate, Photo> {
  const photos = usePhotos(plantId).data;
  return useMemo(
    () => new Map(photos?.toReversed().map((photo) => [photo.takenAt, photo])),
    [photos],
  );
}
