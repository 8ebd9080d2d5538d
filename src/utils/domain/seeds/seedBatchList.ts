import { SEED_DATE_FIELDS, SEED_STAGE_DATE_FIELDS, SEED_STAGES } from '../../../constants/seeds';
import { compareDates } from '../calendar/calendarDate';
import { normalizeSearchText } from '../search/searchText';
import { findWordPrefix, parseTextQuery } from '../search/textQuery';
import { getSeedStage, type SeedStage } from './germination';
import type { SeedBatch, SeedBatchSummary } from './seedBatch';

export interface SeedStageGroup {
  stage: SeedStage;
  batches: SeedBatchSummary[];
}

/** Returns the stages that have a batch. In each, the batch that entered it last comes first. */
export function groupBatchesByStage(batches: SeedBatchSummary[]): SeedStageGroup[] {
  return SEED_STAGES.map((stage) => {
    const getStartDate = (batch: SeedBatch): string =>
      batch[SEED_STAGE_DATE_FIELDS[stage]] ?? batch.createdAt;
    return {
      stage,
      batches: batches
        .filter((batch) => getSeedStage(batch) === stage)
        .sort((first, second) => compareDates(getStartDate(second), getStartDate(first))),
    };
  }).filter((group) => group.batches.length > 0);
}

function getSearchableText(batch: SeedBatch): string {
  const { name, fieldNumber, seller, location, notes } = batch;
  const years = SEED_DATE_FIELDS.map((field) => batch[field]?.slice(0, 4));
  const compactFieldNumber = fieldNumber?.replace(/[\s.-]/g, '');
  return normalizeSearchText(
    [name, fieldNumber, compactFieldNumber, seller, location, notes, ...years].join(' '),
  );
}

/** Returns a function that finds the batches in which each word of `query` starts a word. */
export function createBatchSearch(
  batches: SeedBatchSummary[],
): (query: string) => SeedBatchSummary[] {
  let texts: string[] | undefined;
  return (query) => {
    // A typed "x" stands for the hybrid sign, which is not searched.
    const words = parseTextQuery(query).words.filter((word, index) => index === 0 || word !== 'x');
    if (words.length === 0) return batches;
    texts ??= batches.map(getSearchableText);
    const matches = texts.map((text) => words.every((word) => findWordPrefix(text, word) >= 0));
    return batches.filter((_, index) => matches[index]);
  };
}
