import type { Photo } from '../../../domain/photos/photo';
import type { ImportPlan } from '../../importPlan';

function isEarlierPhoto(photo: Photo, otherPhoto: Photo): boolean {
  return photo.takenAt === otherPhoto.takenAt
    ? photo.addedAt < otherPhoto.addedAt
    : photo.takenAt < otherPhoto.takenAt;
}

/** A plant whose cover is not among its own photos gets its earliest photo, or no cover. */
export function repairCovers(plan: ImportPlan): ImportPlan {
  const plantIdsByPhotoId = new Map<string | null, string>();
  const earliestPhotosByPlantId = new Map<string, Photo>();
  for (const { record: photo } of plan.photos) {
    plantIdsByPhotoId.set(photo.id, photo.plantId);
    const earliestPhoto = earliestPhotosByPlantId.get(photo.plantId);
    if (!earliestPhoto || isEarlierPhoto(photo, earliestPhoto)) {
      earliestPhotosByPlantId.set(photo.plantId, photo);
    }
  }
  const plants = plan.plants.map((plant) => {
    const { record } = plant;
    if (plantIdsByPhotoId.get(record.coverPhotoId) === record.id) return plant;
    const coverPhotoId = earliestPhotosByPlantId.get(record.id)?.id ?? null;
    return { ...plant, record: { ...record, coverPhotoId } };
  });
  return { ...plan, plants };
}
