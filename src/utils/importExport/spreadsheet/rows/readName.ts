import { MAX_NAME_LENGTH } from '../../../../constants/limits';
import { memoizeByText } from '../../../common/memoizeByText';
import { collapseWhitespace, hasLetter, truncateText } from '../../../common/text';
import { startsWithEpithet, startsWithGenus } from '../botanicalWords';
import type { ColumnField } from '../spreadsheet';
import type { RowReader } from './RowReader';

const BOTANICAL_FIELDS = ['name', 'genus', 'species', 'subspecies'] as const;
const FORMULA_ERROR_PATTERN = /^#(?:N\/?[ADV]|[A-Z/0]+[!?])$/;
const BULLET_PATTERN = /^(?:[-–] |[•・] ?)/;
const MAX_CACHE_SIZE = 1000;

function isUsableName(text: string): boolean {
  return hasLetter(text) && !FORMULA_ERROR_PATTERN.test(text);
}

/** A list repeats its genera and epithets. Returns empty text for a cell that is no name. */
const cleanNamePart = memoizeByText(
  (text) => (isUsableName(text) ? collapseWhitespace(text).replace(BULLET_PATTERN, '') : ''),
  MAX_CACHE_SIZE,
);

function containsWords(text: string, words: string): boolean {
  return ` ${text.toLowerCase()} `.includes(` ${words.toLowerCase()} `);
}

function peekNamePart(reader: RowReader, field: ColumnField): string {
  const text = reader.peekText(field);
  return text && cleanNamePart(text);
}

/** `part` may repeat the start of the name: "Aloe" with "Aloe vera" or "A. vera". */
function appendNamePart(name: string, part: string): string {
  if (!name || !part) return name || part;
  if (containsWords(part, name)) return part;
  const abbreviation = `${name[0]}.`;
  return `${name} ${part.startsWith(abbreviation) ? part.slice(abbreviation.length).trim() : part}`;
}

type NameParts = Record<(typeof BOTANICAL_FIELDS)[number], string>;

/** Returns the fields whose cells make up a botanical name. */
function selectNameFields({
  name: wholeName,
  genus,
  species,
  subspecies,
}: NameParts): (keyof NameParts)[] {
  if (wholeName) {
    // A one-word name beside an epithet is the genus, and beside a genus it is the epithet.
    const isOneWord = !wholeName.includes(' ');
    if (isOneWord && startsWithGenus(species)) return ['species', 'subspecies'];
    if (isOneWord && species) return ['name', 'species', 'subspecies'];
    const isEpithet = isOneWord ? !startsWithGenus(wholeName) : startsWithEpithet(wholeName);
    if (genus && isEpithet) return ['genus', 'name', 'subspecies'];
    return containsWords(wholeName, subspecies) ? ['name'] : ['name', 'subspecies'];
  }
  return ['genus', 'species', 'subspecies'];
}

export function truncateName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH);
}

export function isNameTooLong(name: string): boolean {
  return truncateName(name) !== name;
}

function readBotanicalName(reader: RowReader, parts: NameParts): string {
  const nameFields = selectNameFields(parts);
  const name = nameFields.map((field) => parts[field]).reduce(appendNamePart);
  if (!isNameTooLong(name))
    nameFields.forEach((field) => parts[field] && reader.consumeCell(field));
  return name;
}

function readOtherName(reader: RowReader): string {
  const field = peekNamePart(reader, 'commonName') ? 'commonName' : 'variety';
  const name = peekNamePart(reader, field);
  if (name && !isNameTooLong(name)) reader.consumeCell(field);
  return name;
}

/**
 * Returns the botanical name, or else the common name, or else the variety; empty when the row has
 * none. The cells of a name that is too long are not consumed, so the notes keep them whole.
 */
export function readName(reader: RowReader): string {
  const parts = {
    name: peekNamePart(reader, 'name'),
    genus: peekNamePart(reader, 'genus'),
    species: peekNamePart(reader, 'species'),
    subspecies: peekNamePart(reader, 'subspecies'),
  };
  const isBotanical = parts.name || parts.genus || parts.species;
  const name = isBotanical ? readBotanicalName(reader, parts) : readOtherName(reader);
  if (isNameTooLong(name)) return name;

  BOTANICAL_FIELDS.forEach((field) => reader.consumeIf(field, (text) => containsWords(name, text)));
  reader.consumeIf('commonName', (text) => text === name);
  return name;
}
