import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { selectPhotos, updatePhoto } from '../../src/utils/database/queries/photoQueries';
import type { Photo } from '../../src/utils/domain/photos/photo';

const CLOSE_UP = { offsetX: 0, offsetY: 0.05, scale: 1.1, rotation: 0 };

/** Per demo plant, the earliest photo first. `null` leaves a photo as it is. */
const DETAILS_BY_PLANT_NAME: Record<string, (Partial<Photo> | null)[]> = {
  Echeveria: [
    { caption: 'The day it came home' },
    null,
    { caption: 'Pink tips after a month in full sun' },
    null,
    null,
    { caption: 'Two offsets, and it has outgrown the pot' },
  ],
  'Agave titanota': [null, null, { caption: 'The teeth are getting larger' }],
  'Lithops lesliei': [{ alignment: CLOSE_UP }, { alignment: CLOSE_UP }],
};

/** Adds captions and alignments to the stored photos of a demo plant. */
export function seedPhotoDetails(
  { database }: CommandContext,
  plantId: string,
  plantName: string,
): Promise<void> {
  return database.runTransaction(async (session) => {
    const timeline = (await selectPhotos(session, plantId)).toReversed();
    for (const [index, photo] of timeline.entries()) {
      const details = DETAILS_BY_PLANT_NAME[plantName]?.[index];
      if (details) await updatePhoto(session, photo.id, details);
    }
  });
}
