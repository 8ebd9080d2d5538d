import type {
  ExistingPlant,
  ExistingSeedBatch,
} from '../../../database/queries/importExportQueries';
import type { WishlistItem } from '../../../domain/wishlist/wishlistItem';
import {
  applyPlantLimit,
  excludePlants,
  excludePresentWishes,
  excludeSeedBatches,
} from '../../excludeRecords';
import type { ImportMode } from '../../importPlan';
import type { ArchivePlan } from './planArchive';

/** The part of the existing collection that decides what an import adds. */
export interface ImportTarget {
  plantsByOriginalId: ReadonlyMap<string, ExistingPlant>;
  seedBatchesByOriginalId: ReadonlyMap<string, ExistingSeedBatch>;
  wishlistItems: WishlistItem[];
  /** `Infinity` when unlocked. */
  remainingCapacity: number;
}

export function listPresentPlants(
  plan: ArchivePlan,
  { plantsByOriginalId }: ImportTarget,
): ArchivePlan['plants'] {
  return plan.plants.filter(({ record }) => plantsByOriginalId.has(record.originalPlantId));
}

export function listPresentSeedBatches(
  plan: ArchivePlan,
  { seedBatchesByOriginalId }: ImportTarget,
): ArchivePlan['seedBatches'] {
  return plan.seedBatches.filter(({ record }) =>
    seedBatchesByOriginalId.has(record.originalSeedBatchId),
  );
}

function excludePresentRecords(plan: ArchivePlan, target: ImportTarget): ArchivePlan {
  return excludeSeedBatches(
    excludePlants(plan, listPresentPlants(plan, target), 'plantAlreadyPresent'),
    listPresentSeedBatches(plan, target),
  );
}

/** Returns the part of `plan` that an import in `mode` adds to `target`. No mode repeats a wish. */
export function filterImportPlan(
  plan: ArchivePlan,
  target: ImportTarget,
  mode: ImportMode,
): ArchivePlan {
  const selectedPlan = mode === 'onlyNew' ? excludePresentRecords(plan, target) : plan;
  return excludePresentWishes(
    applyPlantLimit(selectedPlan, target.remainingCapacity),
    target.wishlistItems,
  );
}
