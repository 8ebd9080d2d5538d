import { count, getTableColumns, sql } from 'drizzle-orm';
import type { CareLog } from '../domain/care/careLog';
import type { Photo } from '../domain/photos/photo';
import type { PlantRecord } from '../domain/plants/plant';
import type { Settings } from '../domain/settings/settings';
import { mapValuesToRows } from './bulkSql';
import type { Session } from './Database';
import { countPlants, selectPlants } from './plantQueries';
import { careLogs, photos, plants } from './schema';
import { selectSettings } from './settingsQueries';

/** Every record, in insertion order. */
export interface CollectionSnapshot {
  plants: PlantRecord[];
  careLogs: CareLog[];
  photos: Photo[];
  settings: Settings;
}

export interface CollectionTotals {
  plantCount: number;
  careLogCount: number;
  photoCount: number;
  photoByteSize: number;
}

const INSERTION_ORDER = sql`rowid`;

export async function selectCollectionSnapshot(session: Session): Promise<CollectionSnapshot> {
  const careLogQuery = session.select().from(careLogs).orderBy(INSERTION_ORDER);
  const photoQuery = session.select().from(photos).orderBy(INSERTION_ORDER);
  return {
    plants: await selectPlants(session),
    careLogs: mapValuesToRows<CareLog>(getTableColumns(careLogs), await careLogQuery.values()),
    photos: mapValuesToRows<Photo>(getTableColumns(photos), await photoQuery.values()),
    settings: await selectSettings(session),
  };
}

export async function selectCollectionTotals(session: Session): Promise<CollectionTotals> {
  const [photoTotals] = await session
    .select({ photoCount: count(), photoByteSize: sql<number>`total(${photos.byteSize})` })
    .from(photos);
  return {
    plantCount: await countPlants(session),
    careLogCount: await session.$count(careLogs),
    photoCount: photoTotals?.photoCount ?? 0,
    photoByteSize: photoTotals?.photoByteSize ?? 0,
  };
}

/** Returns the id of every plant, keyed by its `originalPlantId`. */
export async function selectPlantIdsByOriginalId(session: Session): Promise<Map<string, string>> {
  const query = session
    .select({ originalPlantId: plants.originalPlantId, id: plants.id })
    .from(plants);
  return new Map((await query.values()) as [string, string][]);
}
