import { z } from 'zod';
import { MAX_PLANT_QUANTITY } from '../../../constants/limits';
import type { SeedBatchSummary } from '../seeds/seedBatch';

/** Returns `Infinity` while the number of seeds is unknown. */
function countPottableSeedlings({
  seedCount,
  germinatedCount,
  plantCount,
}: SeedBatchSummary): number {
  // An imported batch can have more seedlings than seeds.
  return Math.max(seedCount ?? Infinity, germinatedCount ?? 0) - plantCount;
}

/** `seedBatch` is the batch whose seedlings are potted up, if any. */
export function createQuantitySchema(seedBatch?: SeedBatchSummary): z.ZodType<number, number> {
  return z
    .int('invalidQuantity')
    .min(1, 'invalidQuantity')
    .max(MAX_PLANT_QUANTITY, 'invalidQuantity')
    .max(seedBatch ? countPottableSeedlings(seedBatch) : Infinity, 'moreSeedlingsThanSeeds');
}

/** Returns the number of counted seedlings that are not potted up yet, as a valid quantity. */
export function proposePottingQuantity({ germinatedCount, plantCount }: SeedBatchSummary): number {
  return clampQuantity((germinatedCount ?? 0) - plantCount);
}

export function clampQuantity(quantity: number): number {
  return Math.min(MAX_PLANT_QUANTITY, Math.max(1, quantity));
}

/** Every potted plant has germinated, so a lower count is outdated. An unknown one stays unknown. */
export function calculateGerminatedCountAfterPotting(
  { germinatedCount, plantCount }: SeedBatchSummary,
  quantity: number,
): number | null {
  return germinatedCount === null ? null : Math.max(germinatedCount, plantCount + quantity);
}
