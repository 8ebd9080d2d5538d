import { SEED_STAGE_DATE_FIELDS, SEED_STAGES } from '../../../constants/seeds';
import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import type { SeedBatchFields, SeedBatchSummary } from './seedBatch';

export type SeedStage = (typeof SEED_STAGES)[number];

/** Returns the last stage that has a date. */
export function getSeedStage(batch: SeedBatchFields): SeedStage {
  return SEED_STAGES.findLast((stage) => batch[SEED_STAGE_DATE_FIELDS[stage]] !== null) ?? 'stored';
}

/** Can be true at any stage, because a batch can have counts without dates. */
export function hasSeedlings({ germinatedCount, plantCount }: SeedBatchSummary): boolean {
  return Boolean(germinatedCount) || plantCount > 0;
}

/** False for a stored batch, and for one that was finished without a sowing. */
export function wasSown(batch: SeedBatchSummary): boolean {
  return batch.sowingDate !== null || batch.firstGerminationDate !== null || hasSeedlings(batch);
}

/**
 * Returns a whole percentage, which is 0 only for no seedling and 100 only for all of them.
 * Returns `null` if a count is unknown or the two counts contradict each other.
 */
export function calculateGerminationPercentage({
  seedCount,
  germinatedCount,
}: SeedBatchFields): number | null {
  if (!seedCount || germinatedCount === null || germinatedCount > seedCount) return null;
  const percentage = (100 * germinatedCount) / seedCount;
  if (percentage === 0 || percentage === 100) return percentage;
  return Math.min(99, Math.max(1, Math.round(percentage)));
}

/** Returns `null` if either date is unknown, or if `date` is before the sowing. */
export function countDaysAfterSowing(
  { sowingDate }: SeedBatchFields,
  date: CalendarDate | null,
): number | null {
  return sowingDate && date && sowingDate <= date ? countDaysBetween(sowingDate, date) : null;
}
