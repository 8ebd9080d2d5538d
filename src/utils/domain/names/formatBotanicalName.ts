import {
  BOTANICAL_RANKS,
  CULTIVAR_RANKS,
  GROWTH_FORMS,
  NAME_QUALIFIERS,
} from '../../../constants/names/nameTerms';
import { foldNameText, foldText } from '../../common/text';
import { getFullName, type PlantFields } from '../plants/plant';
import { isKnownGenus } from './genus';
import { hasLatinEnding, isCapitalizedEpithet } from './latinEndings';

export interface NameSegment {
  text: string;
  isItalic: boolean;
}

/** A `connector` is a rank, qualifier, hybrid sign or `FORMULA_START`. An epithet follows it. */
type WordRole = 'genus' | 'epithet' | 'connector' | 'other';

const HYBRID_OR_CHIMERA_SIGN = String.raw`[×+]\s*|[xX]\s+|x(?=[A-Z])`;
const LATIN_WORD = '[A-Za-zÀ-ÖØ-öø-ž]+';
const GENUS_PATTERN = new RegExp(String.raw`^[\s(]*(?:${HYBRID_OR_CHIMERA_SIGN})?(${LATIN_WORD})`);
const STRAIGHT_QUOTES_PATTERN = /(^|[\s(])(['"])(\S.{0,160}?)\2(?=$|[\s),.;])/g;

const QUOTED_PHRASE = `['"‘“„‚].*?(?:['"’”“‘](?![A-Za-z])|$)`;
/** The parenthesis before a hybrid parent, as in "Aloe (vera × ferox) × humilis". */
const FORMULA_START = String.raw`\((?=[^)]*(?:×| x ))`;
const PARENTHESIZED_PHRASE = String.raw`\([^)]*\)?`;
const PLAIN_WORD = String.raw`[^\s()×,‘“.]+\.?`;
const WORD_PATTERN = new RegExp(
  `${QUOTED_PHRASE}|${FORMULA_START}|${PARENTHESIZED_PHRASE}|[×,]|${PLAIN_WORD}`,
  'g',
);
const LOWER_CASE_WORD_PATTERN = /^[a-zß-öø-ÿ][a-zß-öø-ÿ-]{2,}$/;
const CAPITALIZED_LATIN_PATTERN = /^[A-ZÀ-ÖØ-Þ][A-Za-zÀ-ÖØ-öø-ž\s'’&.!-]*$/;

function getTerm(word: string): string {
  return foldText(word.endsWith('.') ? word.slice(0, -1) : word);
}

function isConnector(term: string): boolean {
  return term === 'x' || term === '×' || BOTANICAL_RANKS.has(term) || NAME_QUALIFIERS.has(term);
}

function isCultivarWord(word: string, nextWord = ''): boolean {
  const term = getTerm(word);
  const isFieldNumberCode = /^[A-Z]+\.?$|^Lau$/.test(word) && /^\d/.test(nextWord);
  const isTerm = isConnector(term) || CULTIVAR_RANKS.has(term) || GROWTH_FORMS.has(word);
  // In "V Type" the capital is not a rank.
  const isCapital = /^[FV]$/.test(word);
  return (!isTerm || isCapital) && !isFieldNumberCode && !/[\d(]/.test(word);
}

/** Puts quotes around the capitalised words that start `variety`, unless they are marked already. */
function quoteCultivar(name: string, variety: string): string {
  const lastTerm = getTerm(name.slice(name.lastIndexOf(' ') + 1));
  const followsRank = BOTANICAL_RANKS.has(lastTerm) || CULTIVAR_RANKS.has(lastTerm);
  if (followsRank || foldNameText(`${name} ${variety}`).includes(" '")) return variety;

  const words = variety.split(' ');
  const endIndex = words.findIndex((word, index) => !isCultivarWord(word, words[index + 1]));
  const cultivar = (endIndex === -1 ? words : words.slice(0, endIndex)).join(' ').trimEnd();
  return CAPITALIZED_LATIN_PATTERN.test(cultivar)
    ? `‘${cultivar}’${variety.slice(cultivar.length)}`
    : variety;
}

function getWordRole(word: string, previousRole: WordRole, nextWord = ''): WordRole {
  const term = getTerm(word);
  if (word === '(' || isConnector(term)) return 'connector';
  if (previousRole === 'other') return 'other';
  if (isCapitalizedEpithet(word)) return 'epithet';
  if (!LOWER_CASE_WORD_PATTERN.test(word)) {
    return previousRole === 'connector' && (isKnownGenus(term) || /^[A-Z]\.$/.test(word))
      ? 'genus'
      : 'other';
  }
  if (hasLatinEnding(term)) return 'epithet';
  // "Sedum burrito" names a species, but "echeveria black prince" names a cultivar.
  const nextTerm = getTerm(nextWord);
  const startsPhrase =
    LOWER_CASE_WORD_PATTERN.test(nextWord) && !isConnector(nextTerm) && !GROWTH_FORMS.has(nextTerm);
  return previousRole === 'epithet' || startsPhrase ? 'other' : 'epithet';
}

function appendSegment(segments: NameSegment[], text: string, isItalic: boolean): void {
  const lastSegment = segments[segments.length - 1];
  if (lastSegment?.isItalic === isItalic) {
    lastSegment.text += text;
  } else if (text !== '') {
    segments.push({ text, isItalic });
  }
}

/** Appends the text after the genus. A space is italic only between two italic words. */
function appendSuffixSegments(segments: NameSegment[], suffix: string): void {
  const words = suffix.match(WORD_PATTERN) ?? [];
  let role: WordRole = 'genus';
  let wasItalic = true;
  let offset = 0;
  words.forEach((word, wordIndex) => {
    role = getWordRole(word, role, words[wordIndex + 1]);
    const isItalic = role === 'genus' || role === 'epithet';
    const wordOffset = suffix.indexOf(word, offset);
    appendSegment(segments, suffix.slice(offset, wordOffset), wasItalic && isItalic);
    appendSegment(segments, word, isItalic);
    wasItalic = isItalic;
    offset = wordOffset + word.length;
  });
  appendSegment(segments, suffix.slice(offset), false);
}

/**
 * Splits the name and variety into italic and upright segments. Only the quotes around a cultivar
 * are changed or added; spelling and case stay as the user wrote them.
 */
export function formatBotanicalName({
  name,
  variety,
}: Pick<PlantFields, 'name' | 'variety'>): NameSegment[] {
  const [genusPrefix = '', genus = ''] = GENUS_PATTERN.exec(name) ?? [];
  const hasKnownGenus = isKnownGenus(foldText(genus));
  const quotedVariety = hasKnownGenus && variety ? quoteCultivar(name, variety) : variety;
  const text = getFullName({ name, variety: quotedVariety }).replace(
    STRAIGHT_QUOTES_PATTERN,
    '$1‘$3’',
  );
  if (!hasKnownGenus) return [{ text, isItalic: false }];

  const segments: NameSegment[] = [];
  appendSegment(segments, genusPrefix.slice(0, -genus.length), false);
  appendSegment(segments, genus, true);
  appendSuffixSegments(segments, text.slice(genusPrefix.length));
  return segments;
}
