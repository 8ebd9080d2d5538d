const REGULAR_ENDING = '[aiu]s|um|a|i|ae|[ae]ns|[bfg]er';
const NEUTER_ENDING = 'ense|[ai]le|are|forme|gne';
const GREEK_OR_IRREGULAR_ENDING = '[do]es|ides|o[nrs]|[aeioy]x|ys|ps';
const LATIN_ENDING_PATTERN = new RegExp(
  `(?:${REGULAR_ENDING}|${NEUTER_ENDING}|${GREEK_OR_IRREGULAR_ENDING})$`,
);
const GENDER_ENDING_PATTERN = /(?:us|um|a|is|e|ii?|on|os)$/;
const MIN_EPITHET_LENGTH = 4;

const ORIGIN_SUFFIX = 'ens(?:is|e)';
const LEAF_OR_FLOWER_SUFFIX = 'i(?:foli|flor)(?:a|us|um)';
const RESEMBLANCE_SUFFIX = 'escens|iform(?:is|e)';
const COMMON_SUFFIX_PATTERN = new RegExp(
  `(?:${ORIGIN_SUFFIX}|${LEAF_OR_FLOWER_SUFFIX}|${RESEMBLANCE_SUFFIX})$`,
);

const FIXED_ENDING = 'ii|eri|oides|ensis|escens|formis';
const GENDERED_ENDING = '(?:at|[a-z]os|foli|flor|[a-z]ian)(?:a|us|um)';
const CAPITALIZED_EPITHET_PATTERN = new RegExp(
  `^[A-Z][a-z]+(?:${FIXED_ENDING}|${GENDERED_ENDING})$`,
);

/** True if the folded `word` ends like a Latin epithet. */
export function hasLatinEnding(word: string): boolean {
  return word.length >= MIN_EPITHET_LENGTH && LATIN_ENDING_PATTERN.test(word);
}

/** Removes the ending that changes with the genus: magnificus and magnifica, ruber and rubra. */
export function getLatinStem(word: string): string {
  const stem = word.replace(GENDER_ENDING_PATTERN, '');
  return stem.endsWith('er') ? `${stem.slice(0, -2)}r` : stem;
}

/** Removes an ending that so many epithets share that it does not distinguish `word`. */
export function removeCommonSuffix(word: string): string {
  return word.replace(COMMON_SUFFIX_PATTERN, '');
}

/** Shops capitalize epithets. Stricter than `hasLatinEnding`, which also accepts "Lola". */
export function isCapitalizedEpithet(word: string): boolean {
  return CAPITALIZED_EPITHET_PATTERN.test(word);
}
