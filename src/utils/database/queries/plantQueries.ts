import { count, eq, getTableColumns, not, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { MAX_CALENDAR_DATE } from '../../../constants/limits';
import { appendValue } from '../../common/multimap';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { ScheduledPlant } from '../../domain/care/watering';
import { AppError } from '../../domain/errors';
import { isSameLocation } from '../../domain/locations/location';
import { isActiveStatus, type Plant, type PlantRecord } from '../../domain/plants/plant';
import { calculateRemainingCapacity } from '../../domain/purchase/entitlement';
import type { PlantPatch } from '../../domain/undo';
import { insertRows, isInList, mapValuesToRows, updateRows } from '../bulkSql';
import type { Session } from '../Database';
import { plants } from '../schema';
import { selectEntitlement } from './entitlementQueries';

// A clock that was set wrongly leaves logs dated after today. A query that takes `today` leaves
// them out of `lastWateringDate`, so every caller that schedules or shows a watering passes it.

function createLastWateringSql(today: CalendarDate): SQL {
  return sql`(
    select max(date) from care_logs
    where plant_id = plants.id and type = 'watering' and date <= ${today})`;
}

async function selectFields<Result>(
  session: Session,
  fields: Record<keyof Result, SQLWrapper>,
  condition: SQL | undefined,
): Promise<Result[]> {
  // The driver converts each value separately, which costs more than parsing one text per row.
  const json = sql<string>`json_array(${sql.join(Object.values(fields), sql`, `)})`;
  const rows = await session
    .select({ json })
    .from(plants)
    .where(condition)
    .orderBy(sql`rowid`)
    .values();
  return mapValuesToRows<Result>(
    fields,
    rows.map(([text]) => JSON.parse(text)),
  );
}

function selectPlantsWhere(
  session: Session,
  condition: SQL | undefined,
  today: CalendarDate = MAX_CALENDAR_DATE,
): Promise<Plant[]> {
  const fields = {
    ...getTableColumns(plants),
    lastWateringDate: createLastWateringSql(today),
    coverFileName: sql`(select file_name from photos where id = plants.cover_photo_id)`,
  };
  return selectFields<Plant>(session, fields, condition);
}

/** Returns every plant in insertion order. */
export function selectPlants(session: Session, today?: CalendarDate): Promise<Plant[]> {
  return selectPlantsWhere(session, undefined, today);
}

/** Ignores ids that have no row. */
export function selectPlantsByIds(
  session: Session,
  plantIds: string[],
  today?: CalendarDate,
): Promise<Plant[]> {
  return selectPlantsWhere(session, isInList(plants.id, plantIds), today);
}

/** Like `selectPlantsByIds`, with a third of its columns. */
export function selectScheduledPlants(
  session: Session,
  plantIds: string[],
  today: CalendarDate,
): Promise<ScheduledPlant[]> {
  const fields = {
    id: plants.id,
    name: plants.name,
    variety: plants.variety,
    status: plants.status,
    intervalSpring: plants.intervalSpring,
    intervalSummer: plants.intervalSummer,
    intervalAutumn: plants.intervalAutumn,
    intervalWinter: plants.intervalWinter,
    nextWateringDate: plants.nextWateringDate,
    nextWateringSource: plants.nextWateringSource,
    updatedAt: plants.updatedAt,
    lastWateringDate: createLastWateringSql(today),
  };
  return selectFields<ScheduledPlant>(session, fields, isInList(plants.id, plantIds));
}

/** Like `selectPlantsByIds`, but throws unless at least one of `plantIds` has a row. */
export async function requirePlantsByIds(
  session: Session,
  plantIds: string[],
  today: CalendarDate,
): Promise<Plant[]> {
  const rows = await selectPlantsByIds(session, plantIds, today);
  if (rows.length === 0) {
    throw new AppError('recordNotFound', `No plant has any id in [${plantIds.join(', ')}]`);
  }
  return rows;
}

export async function selectPlant(
  session: Session,
  plantId: string,
  today?: CalendarDate,
): Promise<Plant | null> {
  const [plant] = await selectPlantsWhere(session, eq(plants.id, plantId), today);
  return plant ?? null;
}

export async function requirePlant(
  session: Session,
  plantId: string,
  today?: CalendarDate,
): Promise<Plant> {
  const plant = await selectPlant(session, plantId, today);
  if (!plant) {
    throw new AppError('recordNotFound', `No plant has id "${plantId}"`);
  }
  return plant;
}

/** Returns `location` as the living plants other than `excludedIds` spell it, if any is there. */
export async function selectLocationSpelling(
  session: Session,
  location: string,
  excludedIds: string[] = [],
): Promise<string> {
  const rows = await session
    .selectDistinct({ location: plants.location, status: plants.status })
    .from(plants)
    .where(not(isInList(plants.id, excludedIds)));
  // SQLite ignores the case of ASCII letters only.
  const match = rows.find(
    (row) => isActiveStatus(row.status) && isSameLocation(row.location, location),
  );
  return match?.location ?? location;
}

/** Returns the plants propagated from `parentPlantId` or potted up from any of `seedBatchIds`. */
export function selectOffspring(
  session: Session,
  parentPlantId: string,
  seedBatchIds: string[],
): Promise<Plant[]> {
  return selectPlantsWhere(
    session,
    or(eq(plants.parentPlantId, parentPlantId), isInList(plants.seedBatchId, seedBatchIds)),
  );
}

export async function selectAccessionNumbers(session: Session): Promise<string[]> {
  const rows = await session.values<[string]>(
    sql`select accession_number from plants where accession_number is not null`,
  );
  return rows.flat();
}

export async function countPlants(session: Session): Promise<number> {
  const [row] = await session.select({ plantCount: count() }).from(plants);
  return row?.plantCount ?? 0;
}

/** Returns the number of plants that can still be added; `Infinity` when unlocked. */
export async function selectRemainingCapacity(session: Session): Promise<number> {
  return calculateRemainingCapacity(await selectEntitlement(session), await countPlants(session));
}

/** The only function that inserts plants, so that every path enforces the free limit. */
export async function insertPlants(session: Session, records: PlantRecord[]): Promise<void> {
  const remainingCapacity = await selectRemainingCapacity(session);
  if (records.length > remainingCapacity) {
    throw new AppError(
      'plantLimit',
      `Cannot insert ${records.length} plants: remaining capacity is ${remainingCapacity}`,
    );
  }
  // A cover photo or a parent may be inserted later in the same transaction.
  await session.run(sql`PRAGMA defer_foreign_keys = ON`);
  await insertRows(session, plants, records);
}

export async function updatePlant(session: Session, { id, ...values }: PlantPatch): Promise<void> {
  await session.update(plants).set(values).where(eq(plants.id, id));
}

/** Sets only the columns that each patch names. */
export async function updatePlants(session: Session, patches: PlantPatch[]): Promise<void> {
  const patchesByColumns = new Map<string, PlantPatch[]>();
  for (const patch of patches) {
    appendValue(patchesByColumns, Object.keys(patch).join(), patch);
  }
  for (const patchGroup of patchesByColumns.values()) {
    await updateRows(session, plants, patchGroup);
  }
}

/** Cascades to the plants' logs and photo rows, and detaches their children and seed batches. */
export async function deletePlantRows(session: Session, plantIds: string[]): Promise<void> {
  await session.delete(plants).where(isInList(plants.id, plantIds));
}
