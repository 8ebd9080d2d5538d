import { MAX_NAME_LENGTH } from '../../../constants/limits';
import type { RowReader } from './RowReader';
import { collapseWhitespace, type ColumnField, hasLetter, truncateText } from './spreadsheet';
import { startsWithGenus } from './startsWithGenus';

const FORMULA_ERROR_PATTERN = /^#(?:N\/?[ADV]|[A-Z/0]+[!?])$/;
const DITTO_PATTERN = /^(?:["”“„〃]|''|-"-|ditto|dito|idem|同上)$/i;
const EPITHET_PATTERN = /^[a-z]/;

function isUsableName(text: string): boolean {
  return hasLetter(text) && !FORMULA_ERROR_PATTERN.test(text);
}

function containsWords(text: string, words: string): boolean {
  return ` ${text.toLowerCase()} `.includes(` ${words.toLowerCase()} `);
}

function peekNamePart(reader: RowReader, field: ColumnField): string {
  const text = reader.peekText(field);
  return text && isUsableName(text) ? collapseWhitespace(text) : '';
}

/** Lists often give a genus once, and leave it out or write a ditto mark on the rows below. */
export function resolveGenus(reader: RowReader, previousGenus: string): string {
  const isDitto = reader.consumeIf('genus', (text) => DITTO_PATTERN.test(text));
  const species = reader.peekText('species');
  const isOmitted =
    !reader.peekText('genus') && EPITHET_PATTERN.test(species) && !startsWithGenus(species);
  return isDitto || isOmitted ? previousGenus : peekNamePart(reader, 'genus');
}

/** `part` may repeat the start of the name: "Aloe" with "Aloe vera" or "A. vera". */
function appendNamePart(name: string, part: string): string {
  if (!name || !part) return name || part;
  if (containsWords(part, name)) return part;
  const abbreviation = `${name[0]}.`;
  return `${name} ${part.startsWith(abbreviation) ? part.slice(abbreviation.length).trim() : part}`;
}

/** Returns the fields whose cells make up this row's name. */
function selectNameFields(reader: RowReader, genus: string): ColumnField[] {
  const wholeName = peekNamePart(reader, 'name');
  const species = peekNamePart(reader, 'species');
  if (wholeName) {
    // A one-word name beside an epithet is the genus, and beside a genus it is the epithet.
    const isOneWord = !wholeName.includes(' ');
    if (isOneWord && startsWithGenus(species)) return ['species', 'subspecies'];
    if (isOneWord && species) return ['name', 'species', 'subspecies'];
    if (isOneWord && genus && !startsWithGenus(wholeName)) return ['genus', 'name', 'subspecies'];
    return containsWords(wholeName, peekNamePart(reader, 'subspecies'))
      ? ['name']
      : ['name', 'subspecies'];
  }
  if (genus || species) return ['genus', 'species', 'subspecies'];
  return peekNamePart(reader, 'commonName') ? ['commonName'] : ['variety'];
}

export function truncateName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH);
}

export function isNameTooLong(name: string): boolean {
  return truncateName(name) !== name;
}

/**
 * Returns the botanical name, or else the common name, or else the variety; empty when the row has
 * none. The cells of a name that is too long are not consumed, so the notes keep them whole.
 */
export function readName(reader: RowReader, genus: string): string {
  const nameFields = selectNameFields(reader, genus);
  const name = nameFields
    .map((field) => (field === 'genus' ? genus : peekNamePart(reader, field)))
    .reduce(appendNamePart);
  if (isNameTooLong(name)) return name;

  for (const field of nameFields) {
    reader.consumeIf(field, isUsableName);
  }
  for (const field of ['name', 'genus', 'species', 'subspecies'] as const) {
    reader.consumeIf(field, (text) => containsWords(name, text));
  }
  reader.consumeIf('commonName', (text) => text === name);
  return name;
}
