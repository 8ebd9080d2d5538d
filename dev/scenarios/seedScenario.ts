import { Asset } from 'expo-asset';
import { getLocales } from 'expo-localization';
import { changeCollection } from '../../src/utils/commands/changeCollection';
import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { addPhotos } from '../../src/utils/commands/photos/addPhotos';
import { initializeSeasons } from '../../src/utils/commands/settings/initializeSeasons';
import { updateSettings } from '../../src/utils/commands/settings/updateSettings';
import { openDatabase } from '../../src/utils/database/openDatabase';
import { insertCareLogs } from '../../src/utils/database/queries/careLogQueries';
import { insertFollowUps } from '../../src/utils/database/queries/followUpQueries';
import { insertPlants } from '../../src/utils/database/queries/plantQueries';
import { addCalendarDays } from '../../src/utils/domain/calendar/calendarDate';
import { readClock } from '../../src/utils/services/Clock';
import type { Services } from '../../src/utils/services/Services';
import { createDemoRecords } from './createDemoRecords';
import { DEAD_DEMO_PLANT, DEMO_PLANTS, type DemoPlant, EXTRA_DEMO_PLANT } from './demoPlants';
import { insertGeneratedCollection, listShelfNames } from './generateCollection';
import { insertDemoSeedBatches, insertGeneratedSeedBatches } from './seedBatchRecords';
import { createDemoFollowUps, seedGeneratedFollowUps } from './seedFollowUps';
import { seedGeneratedPhotos } from './seedGeneratedPhotos';
import { seedDemoGrowthRecords, seedGeneratedGrowthRecords } from './seedGrowthRecords';
import { seedGeneratedNotes } from './seedNotes';
import { seedPhotoDetails } from './seedPhotoDetails';
import { seedDemoSale, seedGeneratedSalesAndCauses } from './seedSales';
import { seedDemoTags, seedGeneratedTags } from './seedTags';
import { DEMO_WISHES, GENERATED_WISHES, seedWishes } from './seedWishes';

export const SCENARIOS = [
  'demo',
  'empty',
  'atPlantLimit',
  'largeCollection',
  'benchmarkCollection',
] as const;

export type Scenario = (typeof SCENARIOS)[number];

interface CollectionOptions {
  plantCount: number;
  logsPerPlant: number;
  locationCount: number;
  hasPhotos?: boolean;
}

const LATEST_PHOTO_AGE_DAYS = 9;

/** Spreads the growth stages from the purchase until recently. The last one becomes the cover. */
async function seedDemoPhotos(
  context: CommandContext,
  plantId: string,
  { images, ownedDayCount }: DemoPlant,
): Promise<void> {
  const { today } = readClock(context.clock);
  const assets = await Asset.loadAsync(images);
  const stepDayCount = (ownedDayCount - LATEST_PHOTO_AGE_DAYS) / Math.max(1, images.length - 1);
  const photos = assets.map((asset, index) => ({
    uri: asset.localUri ?? asset.uri,
    takenAt: addCalendarDays(today, Math.round(index * stepDayCount) - ownedDayCount),
  }));
  await addPhotos(context, { plantId, photos: photos.toReversed() });
}

async function seedDemoPlants(context: CommandContext, demoPlants: DemoPlant[]): Promise<void> {
  await initializeSeasons(context, getLocales()[0].regionCode);
  await updateSettings(context, { currency: 'EUR' });
  await seedWishes(context, DEMO_WISHES);
  for (const [index, demoPlant] of demoPlants.entries()) {
    const plantId = `demo-${index + 1}`;
    await changeCollection(context, async (transaction) => {
      const { session } = transaction;
      const { plant, careLogs } = createDemoRecords(demoPlant, plantId, transaction);
      await insertPlants(session, [{ ...plant, accessionNumber: String(index + 1) }]);
      await insertCareLogs(session, careLogs);
      await insertFollowUps(session, createDemoFollowUps(demoPlant, plantId, transaction.today));
    });
    await seedDemoPhotos(context, plantId, demoPlant);
    await seedPhotoDetails(context, plantId, demoPlant.name);
  }
  await seedDemoGrowthRecords(context);
  await seedDemoSale(context);
  await insertDemoSeedBatches(context);
  await seedDemoTags(context);
}

/** The counts include the demo plants and their locations. */
async function seedLargeCollection(
  context: CommandContext,
  { plantCount, logsPerPlant, locationCount, hasPhotos }: CollectionOptions,
): Promise<void> {
  await seedDemoPlants(context, DEMO_PLANTS);
  await seedWishes(context, GENERATED_WISHES);
  const demoLocations = DEMO_PLANTS.flatMap(({ fields }) => fields.location ?? []);
  const locations = new Set([...demoLocations, ...listShelfNames(locationCount)]);
  const plants = await insertGeneratedCollection(context, {
    plantCount: plantCount - DEMO_PLANTS.length,
    logsPerPlant,
    locations: [...locations].slice(0, locationCount),
    firstAccessionNumber: DEMO_PLANTS.length + 1,
  });
  if (hasPhotos) await seedGeneratedPhotos(context, plants);
  await seedGeneratedTags(context, plants);
  await seedGeneratedNotes(context, plants);
  await seedGeneratedFollowUps(context, plants);
  await seedGeneratedGrowthRecords(context, plants);
  await seedGeneratedSalesAndCauses(context, plants);
  await insertGeneratedSeedBatches(context, plants);
}

const SEEDERS: Record<Scenario, (context: CommandContext) => Promise<void>> = {
  demo: (context) => seedDemoPlants(context, [...DEMO_PLANTS, DEAD_DEMO_PLANT]),
  empty: async () => undefined,
  atPlantLimit: (context) =>
    seedDemoPlants(context, [...DEMO_PLANTS, EXTRA_DEMO_PLANT, DEAD_DEMO_PLANT]),
  largeCollection: (context) =>
    seedLargeCollection(context, { plantCount: 1000, logsPerPlant: 20, locationCount: 14 }),
  benchmarkCollection: (context) =>
    seedLargeCollection(context, {
      plantCount: 5000,
      logsPerPlant: 40,
      locationCount: 100,
      hasPhotos: true,
    }),
};

/** The database must not exist yet. */
export async function seedScenario(services: Services, scenario: Scenario): Promise<void> {
  const database = await openDatabase(await services.openSqlConnection());
  await SEEDERS[scenario]({ ...services, database });
  await database.close();
}
