import type { TFunction } from 'i18next';
import type { CalendarDate } from '../domain/calendar/calendarDate';
import {
  calculateGerminationPercentage,
  countDaysAfterSowing,
  getSeedStage,
} from '../domain/seeds/germination';
import type { SeedBatchFields, SeedBatchSummary } from '../domain/seeds/seedBatch';
import { joinDetails } from './joinDetails';

export function describeSeedCount({ seedCount }: SeedBatchFields, t: TFunction): string | null {
  return seedCount === null ? null : t('seeds.seedCount', { count: seedCount });
}

export function describeSeedlingCount(
  { germinatedCount }: SeedBatchFields,
  t: TFunction,
): string | null {
  return germinatedCount === null ? null : t('seeds.seedlingCount', { count: germinatedCount });
}

/** "60 seeds · 41 seedlings · 12 potted up", without the counts that are unknown. */
export function describeBatchCounts(batch: SeedBatchSummary, t: TFunction): string {
  return joinDetails([
    describeSeedCount(batch, t),
    describeSeedlingCount(batch, t),
    batch.plantCount > 0 ? t('seeds.pottedCount', { count: batch.plantCount }) : null,
  ]);
}

export function describeGerminationRate(batch: SeedBatchFields, t: TFunction): string | null {
  const percentage = calculateGerminationPercentage(batch);
  if (percentage === null) return null;
  return t('seeds.germinationRate', { rate: t('common.percentage', { percentage }) });
}

/** The days to the first seedling or, while a sown batch has none, the days until `today`. */
export function describeGerminationTime(
  batch: SeedBatchFields,
  today: CalendarDate,
  t: TFunction,
): string | null {
  const isWaiting = getSeedStage(batch) === 'sown';
  const count = countDaysAfterSowing(batch, isWaiting ? today : batch.firstGerminationDate);
  if (count === null || (isWaiting && count === 0)) return null;
  return t(isWaiting ? 'seeds.daysSinceSowing' : 'seeds.firstSeedlingAfter', { count });
}
