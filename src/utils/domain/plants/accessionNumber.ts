import { foldText } from '../../common/text';
import type { Plant } from './plant';

interface SeriesEntry {
  prefix: string;
  digits: string;
}

/** Splits at the last run of digits: `2026-007a` has the prefix `2026-` and the digits `007`. */
function parseAccessionNumber(accessionNumber: string | null): SeriesEntry | null {
  const match = /^(.*\D)?(\d{1,15})\D*$/.exec(accessionNumber ?? '');
  return match && { prefix: match[1] ?? '', digits: match[2] ?? '' };
}

/** Continues the series of the latest numbered plant, keeping its prefix and zero padding. */
export function proposeAccessionNumber(plants: Plant[]): string {
  const entries = plants
    .map((plant) => parseAccessionNumber(plant.accessionNumber))
    .filter((entry) => entry !== null);
  const latestEntry = entries.at(-1);
  if (!latestEntry) return '1';
  const highestNumber = entries
    .filter(({ prefix }) => foldText(prefix) === foldText(latestEntry.prefix))
    .reduce((highest, { digits }) => Math.max(highest, Number(digits)), 0);
  return latestEntry.prefix + String(highestNumber + 1).padStart(latestEntry.digits.length, '0');
}

export function findPlantByAccessionNumber(
  plants: Plant[],
  accessionNumber: string,
): Plant | undefined {
  const key = foldText(accessionNumber.trim());
  return plants.find(
    (plant) => plant.accessionNumber !== null && foldText(plant.accessionNumber) === key,
  );
}
