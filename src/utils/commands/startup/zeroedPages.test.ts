import { readFileSync, writeFileSync } from 'node:fs';
import { PAGE_BYTE_SIZE, zeroPage } from '../../../../test/fixtures/databaseDamage';
import {
  createCareLogFixture,
  createPlantFixtures,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { addPlantOnDate } from '../../../../test/helpers/copiedCollection';
import { createTestContext, createTestServices } from '../../../../test/helpers/createTestContext';
import { selectSettings } from '../../database/queries/settingsQueries';
import { exportArchive } from '../importExport/exportArchive';
import { deletePlant } from '../plants/deletePlant';
import { openCollection } from './openCollection';
import { writeDailyCopy } from './writeDailyCopy';

const plants = createPlantFixtures(40);

/** Returns a database with interior, leaf, overflow and free pages. */
async function createDatabaseBytes() {
  const context = await createTestContext();
  const [deletedPlant] = createPlantFixtures(1, { notes: 'x'.repeat(3 * PAGE_BYTE_SIZE) });
  const draft = { values: { notes: 'x'.repeat(2 * PAGE_BYTE_SIZE) } };
  await seedCollection(context.database, {
    plants: [...plants, deletedPlant],
    careLogs: [...plants, ...plants].map((plant) => createCareLogFixture(plant)),
    settings: { photoPickerTarget: { draft } },
    isUnlocked: true,
  });
  await addPlantOnDate(context, 'Agave', '2027-07-09');
  await deletePlant(context, deletedPlant.id);
  await context.database.close();
  return readFileSync(context.databaseFiles.getFilePath());
}

it.each([
  ['a read', ({ database }) => database.runRead(selectSettings)],
  ['a write', (context) => deletePlant(context, plants[0].id)],
  ['an export', (context) => exportArchive(context, { includesPhotos: false })],
  ['the daily copy', writeDailyCopy],
])('%s succeeds or reports damage, whichever page is zeroed', async (_, runCommand) => {
  const databaseBytes = await createDatabaseBytes();
  const outcomes = new Set();

  for (let pageNumber = 1; pageNumber <= databaseBytes.length / PAGE_BYTE_SIZE; pageNumber += 1) {
    const services = createTestServices();
    writeFileSync(services.databaseFiles.getFilePath(), databaseBytes);
    zeroPage(services, pageNumber);
    try {
      await runCommand(await openCollection(services));
      outcomes.add('success');
    } catch (error) {
      outcomes.add(error.code ?? `Page ${pageNumber}: ${error}`);
    }
  }

  expect(outcomes).toEqual(new Set(['success', 'databaseDamaged']));
});
