import { addPhotos } from '../../src/utils/commands/photos/addPhotos';
import { addPlants } from '../../src/utils/commands/plants/addPlants';
import { writeDailyCopy } from '../../src/utils/commands/startup/writeDailyCopy';
import { createPlantFields } from '../../src/utils/domain/plants/plant';
import { createPickedPhotos } from '../fixtures/photoFixtures';
import { createTestContext } from './createTestContext';

/** Sets the clock to `date`, adds a plant with one photo, and returns the plant's id. */
export async function addPlantOnDate(context, name: string, date: string) {
  context.clock.now = new Date(`${date}T10:00:00Z`);
  const fields = createPlantFields(name, 'EUR');
  const { createdPlantIds } = await addPlants(context, { fields, lastWateringDate: date });
  const [plantId] = createdPlantIds;
  await addPhotos(context, { plantId, photos: createPickedPhotos(context, [null]) });
  return plantId;
}

/** Returns an open collection with Agave and Lithops, whose copy of 9 July holds only Agave. */
export async function createCopiedCollection() {
  const context = await createTestContext();
  await addPlantOnDate(context, 'Agave', '2027-07-09');
  await writeDailyCopy(context);
  await addPlantOnDate(context, 'Lithops', '2027-07-10');
  return context;
}
