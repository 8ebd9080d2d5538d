import { seedStoredPhoto } from '../fixtures/archiveFixtures';
import {
  type CollectionSeed,
  createCareLogFixture,
  createPlantFixtures,
  seedCollection,
} from '../fixtures/recordFixtures';
import { createTestContext, createTestServices } from './createTestContext';
import { launchApp } from './renderApp';
import { openTab, pressButton } from './userActions';

type RunningApp = Awaited<ReturnType<typeof launchApp>>;

/** Renders the app with 2 plants, 4 logs and 3 photos. */
export async function renderAppWithPhotos(seed: CollectionSeed = {}) {
  const services = createTestServices();
  const context = await createTestContext(services);
  const plants = createPlantFixtures(2);
  const careLogs = [...plants, ...plants].map((plant) => createCareLogFixture(plant));
  await seedCollection(context.database, { plants, careLogs, ...seed });
  for (const plant of [plants[0], ...plants]) await seedStoredPhoto(context, plant.id);
  await context.database.close();
  return launchApp(services);
}

export async function openExportScreen() {
  await openTab('Settings');
  await pressButton(/^Export ZIP/);
}

export async function createBackup() {
  await openExportScreen();
  await pressButton('Create backup');
}

export async function pickArchive({ services }: RunningApp, bytes: Uint8Array) {
  services.documentPicker.selectedFile = { fileName: 'ledger.zip', bytes };
  await openTab('Settings');
  await pressButton('Import ZIP');
}

/** Returns the rows of the plants, logs and photos, in insertion order. */
export function selectTables({ executeSql }: RunningApp) {
  return Promise.all(
    ['plants', 'care_logs', 'photos'].map((table) =>
      executeSql(`SELECT * FROM ${table} ORDER BY rowid`),
    ),
  );
}
