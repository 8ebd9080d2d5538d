import {
  BOTANICAL_RANKS,
  CULTIVAR_RANKS,
  NAME_QUALIFIERS,
} from '../../../constants/names/nameTerms';

const AUTHOR = String.raw`[A-ZÀ-Þ][A-Za-zÀ-ÖØ-öø-ž.-]*`;
const AUTHOR_LIST = String.raw`${AUTHOR}(?:(?: & | ex | et |, | )${AUTHOR}){0,7}`;
const EPITHET = ' [a-z][a-z-]{3,}';
const ORIGINAL_AUTHORS = String.raw`(?: \(${AUTHOR_LIST}\))?`;
/** A following capital or digit would make the last author the code of a field number. */
const CITATION_END = String.raw`(?=\s*$| [^\dA-Z])`;
const CITATION_PATTERN = new RegExp(
  `(${EPITHET})${ORIGINAL_AUTHORS} ${AUTHOR_LIST}${CITATION_END}`,
  'g',
);
/** Titles start cultivar names, as in "Dr. John Creech". */
const TITLES = new Set(['dr', 'mme', 'mr', 'mrs', 'mt', 'st']);
const NON_AUTHOR_WORD_SETS = [TITLES, BOTANICAL_RANKS, CULTIVAR_RANKS, NAME_QUALIFIERS];
/** The authors of many cacti, whose names are never abbreviated. */
const UNABBREVIATED_AUTHORS = 'Britton & Rose';

function hasAuthorMark(text: string): boolean {
  return text.includes('.') || text.includes(UNABBREVIATED_AUTHORS);
}

function isCitation(text: string): boolean {
  const words = text.toLowerCase().split(/[ .]+/);
  const hasNonAuthorWord = words.some(
    (word) => word.length > 1 && NON_AUTHOR_WORD_SETS.some((wordSet) => wordSet.has(word)),
  );
  return hasAuthorMark(text) && !hasNonAuthorWord;
}

/**
 * Turns "Aloe vera (L.) Burm.f." into "Aloe vera". An unabbreviated author is kept, because
 * "Echeveria elegans Rose" could also name a cultivar.
 */
export function removeAuthorCitations(name: string): string {
  if (!hasAuthorMark(name)) return name;
  return name.replace(CITATION_PATTERN, (match, epithet: string) =>
    isCitation(match.slice(epithet.length)) ? epithet : match,
  );
}
