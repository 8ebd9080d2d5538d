import { addPhotos } from '../../src/utils/commands/photos/addPhotos';
import { selectPhotos } from '../../src/utils/database/queries/photoQueries';
import { createPickedPhotos } from '../fixtures/photoFixtures';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { createSeededContext } from './createSeededContext';

/** Returns a command context whose only plant has one photo per date. */
export async function createPhotoContext(dates: string[], plant = createPlantFixture()) {
  const context = await createSeededContext({ plants: [plant] });
  await addPhotos(context, { plantId: plant.id, photos: createPickedPhotos(context, dates) });
  const readPhotos = () => context.database.runRead((session) => selectPhotos(session, plant.id));
  return { ...context, readPhotos };
}
