import { getFullName, type PlantRecord } from '../domain/plants/plant';
import type { SeedBatch } from '../domain/seeds/seedBatch';
import { getNameKey } from '../domain/wishlist/fulfilledWishes';
import type { WishlistItem } from '../domain/wishlist/wishlistItem';
import {
  type ImportPlan,
  indexPlantNames,
  type PlannedRecord,
  type ImportSkipReason,
  type SkippedRecord,
} from './importPlan';

interface PlantChild {
  plantId: string;
}

/** Returns the records for which `findSkippedName` has no name. Appends the others to `skippedRecords`. */
function filterRecords<Value>(
  plannedRecords: PlannedRecord<Value>[],
  skippedRecords: SkippedRecord[],
  reason: ImportSkipReason,
  findSkippedName: (record: Value) => string | undefined,
): PlannedRecord<Value>[] {
  return plannedRecords.filter(({ record, fileName, rowNumber }) => {
    const value = findSkippedName(record);
    if (value !== undefined) skippedRecords.push({ reason, fileName, rowNumber, value });
    return value === undefined;
  });
}

/** Moves `excludedPlants`, with their logs and photos, to the plan's skipped records. */
export function excludePlants<PhotoRecord extends PlantChild>(
  plan: ImportPlan<PhotoRecord>,
  excludedPlants: PlannedRecord<PlantRecord>[],
  plantReason: ImportSkipReason,
): ImportPlan<PhotoRecord> {
  if (excludedPlants.length === 0) return plan;
  const namesById = indexPlantNames(excludedPlants);
  const findOwnerName = ({ plantId }: PlantChild): string | undefined => namesById.get(plantId);
  const skippedRecords = [...plan.skippedRecords];
  return {
    ...plan,
    plants: filterRecords(plan.plants, skippedRecords, plantReason, ({ id }) => namesById.get(id)),
    careLogs: filterRecords(plan.careLogs, skippedRecords, 'logPlantSkipped', findOwnerName),
    photos: filterRecords(plan.photos, skippedRecords, 'photoPlantSkipped', findOwnerName),
    skippedRecords,
  };
}

export function excludeSeedBatches<PhotoRecord>(
  plan: ImportPlan<PhotoRecord>,
  presentBatches: PlannedRecord<SeedBatch>[],
): ImportPlan<PhotoRecord> {
  const namesById = new Map(presentBatches.map(({ record }) => [record.id, record.name]));
  const skippedRecords = [...plan.skippedRecords];
  const seedBatches = filterRecords(
    plan.seedBatches,
    skippedRecords,
    'seedBatchAlreadyPresent',
    ({ id }) => namesById.get(id),
  );
  return { ...plan, seedBatches, skippedRecords };
}

/** Skips each wish that has the id, or the name and variety, of one of `existingItems`. */
export function excludePresentWishes<PhotoRecord>(
  plan: ImportPlan<PhotoRecord>,
  existingItems: WishlistItem[],
): ImportPlan<PhotoRecord> {
  const existingIds = new Set(existingItems.map(({ id }) => id));
  const existingKeys = new Set(existingItems.map(getNameKey));
  const skippedRecords = [...plan.skippedRecords];
  const wishlistItems = filterRecords(
    plan.wishlistItems,
    skippedRecords,
    'wishAlreadyPresent',
    (item) =>
      existingIds.has(item.id) || existingKeys.has(getNameKey(item))
        ? getFullName(item)
        : undefined,
  );
  return { ...plan, wishlistItems, skippedRecords };
}

/** Keeps the first `remainingCapacity` plants, which is `Infinity` when unlocked. */
export function applyPlantLimit<PhotoRecord extends PlantChild>(
  plan: ImportPlan<PhotoRecord>,
  remainingCapacity: number,
): ImportPlan<PhotoRecord> {
  return excludePlants(plan, plan.plants.slice(remainingCapacity), 'plantOverLimit');
}
