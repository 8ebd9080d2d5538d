import type { TFunction } from 'i18next';
import { groupConsecutiveNumbers } from '../domain/offspring/accessionSequence';
import type { Plant } from '../domain/plants/plant';
import type { SeedBatchParents } from '../domain/seeds/seedBatch';

const MAX_LISTED_RUN_COUNT = 3;

export function describeAccessionNumber(
  { accessionNumber }: Pick<Plant, 'accessionNumber'>,
  t: TFunction,
): string | null {
  return accessionNumber && t('plants.accessionNumber', { number: accessionNumber });
}

/** "No. 9 × No. 44". Returns `null` unless both parents have a number. */
export function describeParentNumbers(
  { seedParent, pollenParent }: SeedBatchParents,
  t: TFunction,
): string | null {
  const seedNumber = seedParent && describeAccessionNumber(seedParent, t);
  const pollenNumber = pollenParent && describeAccessionNumber(pollenParent, t);
  return seedNumber && pollenNumber ? `${seedNumber} × ${pollenNumber}` : null;
}

function describeRun(run: string[], t: TFunction): string {
  const [first] = run;
  return run.length === 1
    ? t('plants.accessionNumber', { number: first })
    : t('plants.accessionRange', { first, last: run.at(-1) });
}

/** "No. 401 to 412, No. 430". A range never spans a number that is not in `numbers`. */
export function describeAccessionNumbers(numbers: string[], t: TFunction): string {
  const runs = groupConsecutiveNumbers(numbers);
  const unlistedCount = runs.slice(MAX_LISTED_RUN_COUNT).flat().length;
  const text = runs
    .slice(0, MAX_LISTED_RUN_COUNT)
    .map((run) => describeRun(run, t))
    .join(t('common.listSeparator'));
  return unlistedCount > 0 ? `${text} ${t('common.andMore', { count: unlistedCount })}` : text;
}
