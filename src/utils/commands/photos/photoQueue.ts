import { appendValue, type Multimap } from '../../common/multimap';
import { reportError } from '../../common/reportError';
import type { PhotoBatch, PickedPhoto, QueuedPhoto } from '../../domain/photos/photo';
import type { CommandContext } from '../CommandContext';

// A picked photo can be the only copy of a capture, and the system purges the picker's cache
// when the disk is full. The photo therefore stays in `queuedPhotos` until it is added or discarded.
// Its metadata is in the file name, because a rename needs no free space and a database write does.

// sortKey.photoId.replacedPhotoId_takenAt_plantId.jpg; earlier versions wrote neither photo id.
const FILE_NAME_PATTERN = /^([^_]+)_([^_]*)_(.+)\.jpg$/;

function formatFileName(sortKey: string, plantId: string, photo: QueuedPhoto): string {
  const prefix = [sortKey, photo.photoId, photo.replacedPhotoId].join('.');
  return `${prefix}_${photo.takenAt ?? ''}_${plantId}.jpg`;
}

/** Returns the photos under their new URIs. A photo that cannot be moved keeps its URI. */
export async function enqueuePhotos(
  { clock, fileStore, generateId }: CommandContext,
  { plantId, photos }: PhotoBatch,
): Promise<QueuedPhoto[]> {
  const batchId = `${clock.getNow().getTime()}-${generateId()}`;
  const queuedPhotos: QueuedPhoto[] = [];
  for (const [index, pickedPhoto] of photos.entries()) {
    const photo = { ...pickedPhoto, photoId: pickedPhoto.photoId ?? generateId() };
    const sortKey = `${batchId}-${String(index).padStart(5, '0')}`;
    const uri = fileStore.getFileUri('queuedPhotos', formatFileName(sortKey, plantId, photo));
    try {
      await fileStore.moveFile(photo.uri, uri);
      queuedPhotos.push({ ...photo, uri });
    } catch (error) {
      reportError(error);
      queuedPhotos.push(photo);
    }
  }
  return queuedPhotos;
}

/** Returns one batch per plant, with its photos in the order in which they were picked. */
export async function listQueuedPhotos({ fileStore }: CommandContext): Promise<PhotoBatch[]> {
  const photosByPlantId: Multimap<PhotoBatch['photos'][number]> = new Map();
  for (const fileName of (await fileStore.listFileNames('queuedPhotos')).sort()) {
    const [, prefix, takenAt, plantId] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    if (!prefix || !plantId) continue;
    const [, photoId, replacedPhotoId] = prefix.split('.');
    appendValue(photosByPlantId, plantId, {
      uri: fileStore.getFileUri('queuedPhotos', fileName),
      takenAt: takenAt || null,
      photoId,
      replacedPhotoId: replacedPhotoId || undefined,
    });
  }
  return Array.from(photosByPlantId, ([plantId, photos]) => ({ plantId, photos }));
}

/** Deletes the picker's copies, which can hold the user's position. Never rejects. */
export async function discardPickedPhotos(
  { fileStore, imageProcessor }: CommandContext,
  photos: Pick<PickedPhoto, 'uri'>[],
): Promise<void> {
  for (const { uri } of photos) {
    await fileStore.deleteFile(uri).catch(reportError);
  }
  await imageProcessor.clearCache().catch(reportError);
}

export async function discardQueuedPhotos(context: CommandContext, plantId: string): Promise<void> {
  const batches = await listQueuedPhotos(context);
  const plantBatch = batches.find((batch) => batch.plantId === plantId);
  if (plantBatch) await discardPickedPhotos(context, plantBatch.photos);
}
