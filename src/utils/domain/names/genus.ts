import { GENERA } from '../../../constants/names/genera';
import { GENUS_MOVES } from '../../../constants/names/genusMoves';
import { isWithinEditDistance } from '../../common/editDistance';
import { memoizeByText } from '../../common/memoizeByText';
import { appendValue, collectValues, type Multimap } from '../../common/multimap';
import {
  areComparable,
  createSpelling,
  isSimilarSpelling,
  isSimilarWord,
  type Spelling,
} from './spelling';
import { createSpellingIndex, findSimilarWords, type SpellingIndex } from './spellingIndex';

interface Move {
  genera: string[];
  epithets: string[] | null;
}

/** The folded first word of a name, resolved against the known genera. */
interface Genus {
  spelling: Spelling;
  isKnown: boolean;
  /** The known genus that the word equals, or the current genera that it abbreviates. */
  expansions: string[];
  /** `expansions`, and the other known genera that the word may abbreviate or misspell. */
  candidates: string[];
  /** The moves that involve one of `expansions`. */
  expansionMoves: Move[];
  /** The moves that involve one of `candidates`. */
  candidateMoves: Move[];
  /** `candidates`, and the genera of `candidateMoves`. */
  relatedGenera: string[];
}

const MAX_ABBREVIATION_LENGTH = 7;
/** A genus that lacks only its last letter is misspelled, not abbreviated. */
const MIN_OMITTED_LETTER_COUNT = 2;
const MAX_SHORT_GENUS_LENGTH = 4;
const LETTERS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 3;
const MAX_CACHE_SIZE = 5_000;

function splitWords(wordList: string): string[] {
  return wordList.split(/\s+/);
}

/** Capitalised, with the most grown genera first and the older names last. */
export const KNOWN_GENERA: readonly string[] = [
  ...new Set([...GENERA, ...GENUS_MOVES.flatMap((move) => splitWords(move.genera))]),
];

const foldedGenera = new Set(KNOWN_GENERA.map((genus) => genus.toLowerCase()));
const currentGenera = new Set(GENERA.map((genus) => genus.toLowerCase()));
const shortGenera = [...foldedGenera].filter((genus) => genus.length <= MAX_SHORT_GENUS_LENGTH);

export function isKnownGenus(foldedWord: string): boolean {
  return foldedGenera.has(foldedWord);
}

/** True for "haworthi", which lacks the end of a known genus. */
export function isIncompleteGenus(foldedWord: string): boolean {
  return (
    !isKnownGenus(foldedWord) && [...foldedGenera].some((genus) => genus.startsWith(foldedWord))
  );
}

interface GenusTables {
  generaByAbbreviation: Multimap<string>;
  spellings: SpellingIndex;
  movesByGenus: Multimap<Move>;
}

function createGenusTables(): GenusTables {
  const generaByAbbreviation: Multimap<string> = new Map();
  for (const genus of foldedGenera) {
    const maxLength = Math.min(MAX_ABBREVIATION_LENGTH, genus.length - MIN_OMITTED_LETTER_COUNT);
    for (let length = 1; length <= maxLength; length += 1) {
      appendValue(generaByAbbreviation, genus.slice(0, length), genus);
    }
  }
  const movesByGenus: Multimap<Move> = new Map();
  for (const { genera, epithets } of GENUS_MOVES) {
    const move = {
      genera: splitWords(genera.toLowerCase()),
      epithets: epithets ? splitWords(epithets) : null,
    };
    move.genera.forEach((genus) => appendValue(movesByGenus, genus, move));
  }
  return { generaByAbbreviation, spellings: createSpellingIndex(foldedGenera), movesByGenus };
}

/** A genus tolerates more edits than an epithet, because the epithet has to match as well. */
function isMisspelledGenus(word: Spelling, genus: Spelling): boolean {
  if (!areComparable(word, genus)) return false;
  const maxEditCount = Math.min(MAX_EDIT_COUNT, Math.round(word.text.length / LETTERS_PER_EDIT));
  return (
    isSimilarSpelling(word, genus) || isWithinEditDistance(word.text, genus.text, maxEditCount)
  );
}

function findCorrections(spellings: SpellingIndex, word: Spelling): string[] {
  // One edit can change every blocking key of a genus as short as Aloe.
  const shortMatches = shortGenera.filter((genus) => isWithinEditDistance(word.text, genus, 1));
  return [...findSimilarWords(spellings, word, isMisspelledGenus), ...shortMatches];
}

// Created on first use, to keep them out of the app's launch.
let genusTables: GenusTables | undefined;

function createGenus(foldedWord: string): Genus {
  genusTables ??= createGenusTables();
  const { generaByAbbreviation, spellings, movesByGenus } = genusTables;
  const spelling = createSpelling(foldedWord);
  const isKnown = isKnownGenus(foldedWord);
  const fullGenera = isKnown ? [foldedWord] : (generaByAbbreviation.get(foldedWord) ?? []);
  // Labels rarely abbreviate an obsolete genus, so such a reading is only a candidate.
  const expansions = isKnown ? fullGenera : fullGenera.filter((genus) => currentGenera.has(genus));
  const candidates = isKnown
    ? fullGenera
    : [...fullGenera, ...findCorrections(spellings, spelling)];
  const expansionMoves = [...collectValues(movesByGenus, expansions)];
  const candidateMoves = [...collectValues(movesByGenus, candidates)];
  const movedGenera = candidateMoves.flatMap((move) => move.genera);
  const relatedGenera = [...new Set([...candidates, ...movedGenera])];
  return {
    spelling,
    isKnown,
    expansions,
    candidates,
    expansionMoves,
    candidateMoves,
    relatedGenera,
  };
}

export const resolveGenus = memoizeByText(createGenus, MAX_CACHE_SIZE);

/** True if both lists contain a move that applies to the species named `epithet`. */
export function hasSharedMove(firstMoves: Move[], secondMoves: Move[], epithet: string): boolean {
  return firstMoves.some(
    (move) =>
      secondMoves.includes(move) &&
      (move.epithets?.some((movedEpithet) => isSimilarWord(movedEpithet, epithet)) ?? true),
  );
}
