import { GENERA } from '../../../constants/genera';
import { GENUS_MOVES } from '../../../constants/genusMoves';
import { isWithinEditDistance } from './editDistance';
import { appendValue, collectValues, type Multimap } from './multimap';
import { createSpelling, getBlockingKeys, isSimilarSpelling, type Spelling } from './spelling';

interface Move {
  genera: string[];
  epithets: Spelling[] | null;
}

/** The folded first word of a name, resolved against the known genera. */
export interface Genus {
  spelling: Spelling;
  isKnown: boolean;
  /** The known genera that the word equals or abbreviates. */
  expansions: string[];
  /** `expansions`, and the known genera that the word may misspell. */
  candidates: string[];
  moves: Move[];
  /** The first letters of the word and of its candidates. */
  initials: string[];
  /** `initials`, and the first letters of the genera in `moves`. */
  relatedInitials: string[];
}

const MAX_ABBREVIATION_LENGTH = 7;
/** A genus that lacks only its last letter is misspelled, not abbreviated. */
const MIN_OMITTED_LETTER_COUNT = 2;
const MAX_CACHE_SIZE = 5_000;

function splitWords(wordList: string): string[] {
  return wordList.split(/\s+/);
}

/** Capitalised, with the most grown genera first and the older names last. */
export const KNOWN_GENERA: readonly string[] = [
  ...new Set([...GENERA, ...GENUS_MOVES.flatMap((move) => splitWords(move.genera))]),
];

const foldedGenera = new Set(KNOWN_GENERA.map((genus) => genus.toLowerCase()));

export function isKnownGenus(foldedWord: string): boolean {
  return foldedGenera.has(foldedWord);
}

interface GenusTables {
  generaByAbbreviation: Multimap<string>;
  spellingsByBlockingKey: Multimap<Spelling>;
  movesByGenus: Multimap<Move>;
}

function createGenusTables(): GenusTables {
  const generaByAbbreviation: Multimap<string> = new Map();
  for (const genus of GENERA.map((name) => name.toLowerCase())) {
    const maxLength = Math.min(MAX_ABBREVIATION_LENGTH, genus.length - MIN_OMITTED_LETTER_COUNT);
    for (let length = 1; length <= maxLength; length += 1) {
      appendValue(generaByAbbreviation, genus.slice(0, length), genus);
    }
  }
  const spellingsByBlockingKey: Multimap<Spelling> = new Map();
  for (const spelling of [...foldedGenera].map(createSpelling)) {
    getBlockingKeys(spelling).forEach((key) => appendValue(spellingsByBlockingKey, key, spelling));
  }
  const movesByGenus: Multimap<Move> = new Map();
  for (const { genera, epithets } of GENUS_MOVES) {
    const move = {
      genera: splitWords(genera.toLowerCase()),
      epithets: epithets ? splitWords(epithets).map(createSpelling) : null,
    };
    move.genera.forEach((genus) => appendValue(movesByGenus, genus, move));
  }
  return { generaByAbbreviation, spellingsByBlockingKey, movesByGenus };
}

function getInitials(words: string[]): string[] {
  return [...new Set(words.map((word) => word.charAt(0)))];
}

/** Even a genus as short as Aloe tolerates one edit, because the epithet has to match as well. */
function isMisspelledGenus(word: Spelling, genus: Spelling): boolean {
  return isWithinEditDistance(word.text, genus.text, 1) || isSimilarSpelling(word, genus);
}

// Created on first use, to keep them out of the app's launch.
let genusTables: GenusTables | undefined;

function createGenus(foldedWord: string): Genus {
  genusTables ??= createGenusTables();
  const { generaByAbbreviation, spellingsByBlockingKey, movesByGenus } = genusTables;
  const spelling = createSpelling(foldedWord);
  const isKnown = isKnownGenus(foldedWord);
  const expansions = isKnown ? [foldedWord] : (generaByAbbreviation.get(foldedWord) ?? []);
  const corrections = isKnown
    ? []
    : [...collectValues(spellingsByBlockingKey, getBlockingKeys(spelling))]
        .filter((knownSpelling) => isMisspelledGenus(spelling, knownSpelling))
        .map((knownSpelling) => knownSpelling.text);
  const candidates = [...expansions, ...corrections];
  const moves = [...collectValues(movesByGenus, candidates)];
  const initials = getInitials([foldedWord, ...candidates]);
  const relatedInitials = getInitials([...initials, ...moves.flatMap((move) => move.genera)]);
  return { spelling, isKnown, expansions, candidates, moves, initials, relatedInitials };
}

const genusCache = new Map<string, Genus>();

export function resolveGenus(foldedWord: string): Genus {
  let genus = genusCache.get(foldedWord);
  if (!genus) {
    if (genusCache.size >= MAX_CACHE_SIZE) genusCache.clear();
    genus = createGenus(foldedWord);
    genusCache.set(foldedWord, genus);
  }
  return genus;
}

/** True if the species named `epithet` is sold under both genera. */
export function hasSharedMove(first: Genus, second: Genus, epithet: Spelling): boolean {
  return first.moves.some(
    (move) =>
      second.moves.includes(move) &&
      (move.epithets?.some((movedEpithet) => isSimilarSpelling(movedEpithet, epithet)) ?? true),
  );
}
