import { foldText } from '../../common/text';
import { incrementSerial } from '../plants/accessionNumber';

/** The `12` and `a` of `12a`, as collectors number offsets. */
const LETTER_SUFFIX_PATTERN = /^(.*\d[ ./-]?)([a-z])$/i;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** 0 is `a`, 25 is `z` and 26 is `aa`. */
function formatLetterIndex(index: number): string {
  const prefix =
    index < ALPHABET.length ? '' : formatLetterIndex(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

/** `offset` is at least 1. */
function getFollowingNumber(firstNumber: string, offset: number): string {
  const [, prefix, letter] = LETTER_SUFFIX_PATTERN.exec(firstNumber) ?? [];
  if (!letter) return incrementSerial(firstNumber, offset) ?? `${firstNumber}-${offset + 1}`;
  const letters = formatLetterIndex(ALPHABET.indexOf(letter.toLowerCase()) + offset);
  return prefix + (ALPHABET.includes(letter) ? letters : letters.toUpperCase());
}

/**
 * Returns `quantity` accession numbers: `firstNumber`, then those after it that are not in
 * `usedNumbers`. Without `firstNumber`, returns none.
 */
export function listAccessionNumbers(
  firstNumber: string | null,
  quantity: number,
  usedNumbers: string[],
): string[] {
  if (!firstNumber) return [];
  const usedKeys = new Set(usedNumbers.map(foldText));
  const numbers = [firstNumber];
  for (let offset = 1; numbers.length < quantity; offset += 1) {
    const number = getFollowingNumber(firstNumber, offset);
    if (!usedKeys.has(foldText(number))) numbers.push(number);
  }
  return numbers;
}

/** Splits `numbers` into runs without a gap, keeping their order. */
export function groupConsecutiveNumbers(numbers: string[]): string[][] {
  const runs: string[][] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.[0] && getFollowingNumber(run[0], run.length) === number) run.push(number);
    else runs.push([number]);
  }
  return runs;
}
