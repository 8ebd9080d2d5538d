import {
  FREQUENCY_WORDS,
  INTERVAL_PREFIXES,
  INTERVAL_SUFFIXES,
  INTERVAL_UNIT_DAY_COUNTS,
  INTERVAL_UNIT_WORDS,
} from '../../../constants/tables/cellWords';
import { foldText } from '../../common/text';
import { createWordIndex } from './createWordIndex';

type IntervalUnit = keyof typeof INTERVAL_UNIT_DAY_COUNTS;

const UNIT_COUNT = String.raw`(?:(\d+)(?:[.,]0+)?)?`;
const UNIT_WORD = String.raw`(\p{L}*?)\.?`;
const INTERVAL_PATTERN = new RegExp(
  `^(${INTERVAL_PREFIXES})? ?${UNIT_COUNT}[ -]?${UNIT_WORD} ?(?:${INTERVAL_SUFFIXES})?$`,
  'u',
);

const unitsByWord = createWordIndex(INTERVAL_UNIT_WORDS, foldText);
const unitsByFrequencyWord = createWordIndex(FREQUENCY_WORDS, foldText);

/**
 * Reads `10`, `10 days`, `every 2 weeks` or `monthly` as a day count, without checking its range.
 * Returns `null` for any other text, including a range such as `7-10`.
 */
export function parseIntervalCell(text: string, defaultUnit: IntervalUnit = 'day'): number | null {
  const foldedText = foldText(text.trim());
  const frequencyUnit = unitsByFrequencyWord.get(foldedText);
  if (frequencyUnit) return INTERVAL_UNIT_DAY_COUNTS[frequencyUnit];

  const [, prefix, digits, unitWord] = INTERVAL_PATTERN.exec(foldedText) ?? [];
  if (!digits && !(prefix && unitWord)) return null;
  const unit = unitWord ? unitsByWord.get(unitWord) : defaultUnit;
  return unit ? Number(digits ?? 1) * INTERVAL_UNIT_DAY_COUNTS[unit] : null;
}

/** Returns the unit that a header such as "Interval (weeks)" gives to the numbers below it. */
export function findIntervalUnit(header: string): IntervalUnit {
  const words = foldText(header).split(/[\s()[\]_/.]+/);
  return words.map((word) => unitsByWord.get(word)).findLast(Boolean) ?? 'day';
}
