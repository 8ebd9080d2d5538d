import { randomUUID } from 'node:crypto';

import { PRO_PRODUCT_ID } from '../src/constants/products';
import { insertCareLogs } from '../src/utils/database/careLogQueries';
import type { Database } from '../src/utils/database/Database';
import { replaceEntitlement } from '../src/utils/database/entitlementQueries';
import { insertPlants } from '../src/utils/database/plantQueries';
import { upsertSettings } from '../src/utils/database/settingsQueries';
import type { CareLog } from '../src/utils/domain/careLog';
import { createPlantFields, createPlantRecord, type Plant } from '../src/utils/domain/plant';
import type { Settings } from '../src/utils/domain/settings';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

export interface CollectionSeed {
  plants?: Plant[];
  careLogs?: CareLog[];
  settings?: Partial<Settings>;
  isUnlocked?: boolean;
}

export function createPlantFixture(overrides: Partial<Plant> = {}): Plant {
  const fields = createPlantFields('Echeveria elegans', 'EUR');
  const record = createPlantRecord(overrides.id ?? randomUUID(), fields, CREATED_AT);
  return { ...record, lastWateringDate: null, coverFileName: null, ...overrides };
}

/** Returns plants named "Plant 1" to "Plant `plantCount`". */
export function createPlantFixtures(plantCount: number, overrides: Partial<Plant> = {}): Plant[] {
  return Array.from({ length: plantCount }, (_, index) =>
    createPlantFixture({ name: `Plant ${index + 1}`, ...overrides }),
  );
}

export function createCareLogFixture(plant: Plant, overrides: Partial<CareLog> = {}): CareLog {
  return {
    id: randomUUID(),
    plantId: plant.id,
    type: 'watering',
    date: '2027-07-01',
    note: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function seedCollection(database: Database, seed: CollectionSeed): Promise<void> {
  return database.transaction(async (session) => {
    if (seed.isUnlocked) {
      const entitlement = { proUnlocked: true, productId: PRO_PRODUCT_ID, lastVerifiedAt: null };
      await replaceEntitlement(session, entitlement);
    }
    if (seed.settings) {
      await upsertSettings(session, seed.settings);
    }
    await insertPlants(session, seed.plants ?? []);
    await insertCareLogs(session, seed.careLogs ?? []);
  });
}
