import { addPhotos } from '../../src/utils/commands/photos/addPhotos';
import { createPickedPhotos } from '../fixtures/photoFixtures';
import {
  createCareLogFixture,
  createPlantFixture,
  seedCollection,
} from '../fixtures/recordFixtures';
import { countRows } from '../helpers/appAssertions';
import { createTestContext } from '../helpers/createTestContext';
import { launchApp } from '../helpers/renderApp';
import { openPlant, openTab, pressButton } from '../helpers/userActions';

const agave = createPlantFixture({ name: 'Agave' });

it.each([
  ['plants', ['More actions', 'Delete plant']],
  ['photos', ['Cover photo', 'Delete']],
  ['care_logs', [/Watered/, 'Delete log']],
])('keeps the row in %s when its deletion is declined', async (tableName, buttonNames) => {
  const context = await createTestContext();
  await seedCollection(context.database, {
    plants: [agave],
    careLogs: [createCareLogFixture(agave)],
  });
  await addPhotos(context, { plantId: agave.id, photos: createPickedPhotos(context, [null]) });
  await context.database.close();
  context.systemUi.confirmationResult = false;
  const app = await launchApp(context);
  await openPlant('Agave');
  await openTab('Care log');

  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  expect(context.systemUi.confirmationRequests).toHaveLength(1);
  expect(await countRows(app, tableName)).toBe(1);
});
