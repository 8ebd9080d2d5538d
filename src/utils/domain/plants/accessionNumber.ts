import { appendValue } from '../../common/multimap';
import { foldText } from '../../common/text';
import { type CalendarDate, getDateParts } from '../calendar/calendarDate';
import type { Plant } from './plant';

interface ParsedNumber {
  /** The text before each numeric segment: `K` and `-` in `K2026-007`. */
  separators: string[];
  /** `2026` and `007` in `K2026-007`. */
  segments: string[];
  /** -1 if no segment is a year. */
  yearIndex: number;
  /** The segment that counts plants: the last one that is not the year. */
  serialIndex: number;
}

const YEAR_PATTERN = /^(?:19|20)\d\d$/;
/** A run of digits, or the year at the start of `20260007`. Longer runs would lose precision. */
const SEGMENT_PATTERN = /(?:19|20)\d\d(?=\d{3,4}\b)|\d{1,15}/g;
const LETTER_SUFFIX_PATTERN = /(\d)\D+$/;
const NUMERIC_SUFFIX_PATTERN = /(\d)\D+\d+$/;

/** Removes the suffixes of an offset: `a` from `12a`, and `-1` from `12-1` if `12` is in use. */
function getBaseNumber(accessionNumber: string, usedNumbers: Set<string>): string {
  const text = accessionNumber.replace(LETTER_SUFFIX_PATTERN, '$1');
  const parentText = text.replace(NUMERIC_SUFFIX_PATTERN, '$1');
  const isOffset = parentText !== text && usedNumbers.has(foldText(parentText));
  return isOffset ? getBaseNumber(parentText, usedNumbers) : text;
}

function parseNumber(text: string): ParsedNumber | null {
  const segments = text.match(SEGMENT_PATTERN);
  if (!segments) return null;
  const lastIndex = segments.length - 1;
  const yearIndex = lastIndex > 0 ? segments.findIndex((digits) => YEAR_PATTERN.test(digits)) : -1;
  const serialIndex = yearIndex === lastIndex ? lastIndex - 1 : lastIndex;
  return { separators: text.split(SEGMENT_PATTERN), segments, yearIndex, serialIndex };
}

function getYear({ segments, yearIndex }: ParsedNumber): number | null {
  return yearIndex < 0 ? null : Number(segments[yearIndex]);
}

function getSerial({ segments, serialIndex }: ParsedNumber): number {
  return Number(segments[serialIndex]);
}

/** Writes `year` and `serial` into `template`, keeping its zero padding. */
function formatNumber(template: ParsedNumber, year: number, serial: number): string {
  const segments = template.segments.map((digits, index) => {
    if (index === template.yearIndex) return String(year);
    return index === template.serialIndex ? String(serial).padStart(digits.length, '0') : digits;
  });
  return segments.map((digits, index) => template.separators[index] + digits).join('');
}

/** Compares two numbers of one pattern by year, then by segment. */
function isHigherNumber(first: ParsedNumber, second: ParsedNumber): boolean {
  const differences = first.segments.map(
    (digits, index) => Number(digits) - Number(second.segments[index]),
  );
  return (differences[first.yearIndex] || differences.find(Boolean) || 0) > 0;
}

/** Of equally common patterns, prefers the one with fewer segments, then the newer one. */
function filterMostCommonPattern(numbers: ParsedNumber[]): ParsedNumber[] {
  const numbersByPattern = new Map<string, ParsedNumber[]>();
  for (const number of numbers) {
    const pattern = `${foldText(number.separators.join('#'))}:${number.yearIndex}`;
    appendValue(numbersByPattern, pattern, number);
  }
  const countSegments = ([number]: ParsedNumber[]): number => number?.segments.length ?? 0;
  const [largestGroup = []] = [...numbersByPattern.values()]
    .reverse()
    .sort(
      (first, second) =>
        second.length - first.length || countSegments(first) - countSegments(second),
    );
  return largestGroup;
}

/** True if an earlier year has a serial at least as high as the lowest of `latestYear`. */
function isRestartedYearly(series: ParsedNumber[], latestYear: number | null): boolean {
  const lowestSerial = series
    .filter((number) => getYear(number) === latestYear)
    .reduce((lowest, number) => Math.min(lowest, getSerial(number)), Infinity);
  return series.some(
    (number) => getYear(number) !== latestYear && getSerial(number) >= lowestSerial,
  );
}

/** Returns the number whose format the proposal takes, and the first serial to try. */
function findContinuation(
  series: ParsedNumber[],
  year: number,
): { template: ParsedNumber; firstSerial: number } {
  if (series.length === 0) {
    const template = { separators: [''], segments: ['1'], yearIndex: -1, serialIndex: 0 };
    return { template, firstSerial: 1 };
  }
  const yearNumbers = series.filter((number) => getYear(number) === year);
  const template = (yearNumbers.length > 0 ? yearNumbers : series).reduce((highest, number) =>
    isHigherNumber(number, highest) ? number : highest,
  );
  const shouldRestart = yearNumbers.length === 0 && isRestartedYearly(series, getYear(template));
  return { template, firstSerial: shouldRestart ? 1 : getSerial(template) + 1 };
}

export function collectAccessionNumbers(plants: Plant[]): string[] {
  return plants.flatMap(({ accessionNumber }) => accessionNumber ?? []);
}

/**
 * Continues the most common pattern of `plants` from its highest number, skipping
 * `deletedNumbers`. A year becomes the year of `today`, whose serials start at 1 only if those of
 * the previous year restarted too.
 */
export function proposeAccessionNumber(
  plants: Plant[],
  deletedNumbers: string[],
  today: CalendarDate,
): string {
  const { year } = getDateParts(today);
  const texts = collectAccessionNumbers(plants);
  const usedNumbers = new Set([...texts, ...deletedNumbers].map(foldText));
  const numbers = texts.flatMap((text) => parseNumber(getBaseNumber(text, usedNumbers)) ?? []);
  const { template, firstSerial } = findContinuation(filterMostCommonPattern(numbers), year);
  let serial = firstSerial;
  while (usedNumbers.has(foldText(formatNumber(template, year, serial)))) serial += 1;
  return formatNumber(template, year, serial);
}

/** Adds `offset` to the serial of `accessionNumber`. Returns `null` if it has no digits. */
export function incrementSerial(accessionNumber: string, offset: number): string | null {
  const template = parseNumber(accessionNumber);
  if (!template) return null;
  const text = formatNumber(template, getYear(template) ?? 0, getSerial(template) + offset);
  return text + template.separators.at(-1);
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
