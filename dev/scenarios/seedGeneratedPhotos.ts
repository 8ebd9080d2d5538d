import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { insertPhotos } from '../../src/utils/database/queries/photoQueries';
import { updatePlants } from '../../src/utils/database/queries/plantQueries';
import { photos } from '../../src/utils/database/schema';
import { addCalendarDays } from '../../src/utils/domain/calendar/calendarDate';
import { getPhotoFileName, type Photo } from '../../src/utils/domain/photos/photo';
import type { PlantRecord } from '../../src/utils/domain/plants/plant';
import { readClock } from '../../src/utils/services/Clock';

/** Of each plant's photos, the cover first. */
const PHOTO_AGES_IN_DAYS = [5, 200, 500, 900];

/**
 * Adds four photo rows to each plant. They share the files of the photos that are already stored,
 * because encoding thousands would take many minutes. Without stored photos, they have no files.
 */
export function seedGeneratedPhotos(
  { database, clock }: CommandContext,
  plants: PlantRecord[],
): Promise<void> {
  const { now, today } = readClock(clock);
  const dates = PHOTO_AGES_IN_DAYS.map((ageInDays) => addCalendarDays(today, -ageInDays));
  return database.runTransaction(async (session) => {
    const storedPhotos = await session.select().from(photos);
    const photoRows = plants.flatMap(({ id: plantId }, plantIndex) =>
      dates.map((takenAt, photoIndex): Photo => {
        const id = `${plantId}-${photoIndex}`;
        const storedPhoto = storedPhotos[(plantIndex + photoIndex) % storedPhotos.length];
        const file = storedPhoto ?? {
          fileName: getPhotoFileName(id),
          byteSize: 0,
          crc32: 0,
          md5: '',
        };
        return { ...file, id, plantId, takenAt, addedAt: now, caption: null, alignment: null };
      }),
    );
    await insertPhotos(session, photoRows);
    await updatePlants(
      session,
      plants.map(({ id }) => ({ id, coverPhotoId: `${id}-0` })),
    );
  });
}
