import {
  GENERIC_EPITHETS,
  GROWTH_FORMS,
  NAME_QUALIFIERS,
} from '../../../constants/names/nameTerms';
import { foldText } from '../../common/text';
import { getFullName } from '../plants/plant';
import { removeAuthorCitations } from './authorCitation';
import { isKnownGenus } from './genus';
import { DISTANCE, type PlantNameFields } from './matchNames';
import { parseName, type ParsedName } from './parseName';
import { listSpeciesSynonyms } from './speciesSynonyms';
import { splitName } from './splitName';

/** One of the names under which a plant can be found. */
export interface NameVariant {
  name: ParsedName;
  /** The lowest `DISTANCE` that a match through this variant can have. */
  minDistance: number;
  /** True if the species was left out. Two such variants are never compared. */
  isShortened: boolean;
}

/** Longer text is not a name, and is compared as a whole. */
const MAX_PARSED_LENGTH = 400;

function createVariant(parts: string[], minDistance: number, isShortened = false): NameVariant {
  return { name: parseName(parts), minDistance, isShortened };
}

/** True if `part` can identify a plant without its species, unlike "variegata" or "2". */
function isDistinctivePart(part: string): boolean {
  return (
    part.length > 1 &&
    !GROWTH_FORMS.has(part) &&
    !GENERIC_EPITHETS.has(part) &&
    !NAME_QUALIFIERS.has(part) &&
    !/^\d/.test(part)
  );
}

function appendFieldNumber(parts: string[], fieldNumber: string | null): string[] {
  if (!fieldNumber) return parts;
  const numberPart = splitName(fieldNumber).join('');
  const isAlreadyInName = parts.includes(numberPart) || parts.join('').endsWith(numberPart);
  return isAlreadyInName ? parts : [...parts, numberPart];
}

/**
 * "Aeonium arboreum 'Zwartkop'" is also "Aeonium 'Zwartkop'", and "Jade (Crassula ovata)" is also
 * "Crassula ovata".
 */
function listPartialVariants(parts: string[]): NameVariant[] {
  const variants: NameVariant[] = [];
  for (let partIndex = 1; partIndex < parts.length; partIndex += 1) {
    const part = parts[partIndex] ?? '';
    if (isKnownGenus(part) && partIndex < parts.length - 1) {
      return [...variants, createVariant(parts.slice(partIndex), DISTANCE.relative)];
    }
    if (partIndex > 1 && isDistinctivePart(part)) {
      variants.push(createVariant([parts[0] ?? '', part], DISTANCE.relative, true));
    }
  }
  return variants;
}

/** Returns the parts of the name as written, and without its author citations if it has any. */
function splitFullName(fields: PlantNameFields): string[][] {
  const fullName = getFullName(fields);
  const parts = fullName.length > MAX_PARSED_LENGTH ? [] : splitName(fullName);
  if (parts.length === 0) {
    const text = foldText(fullName).trim();
    return [text === '' ? [] : [text]];
  }
  const uncitedName = removeAuthorCitations(fullName);
  return uncitedName === fullName ? [parts] : [parts, splitName(uncitedName)];
}

function listWrittenVariants(parts: string[]): NameVariant[] {
  if (parts.length === 0) return [];
  return [createVariant(parts, DISTANCE.exact)].concat(listPartialVariants(parts));
}

/** Returns the variants to index for a plant. */
export function listEntryVariants(fields: PlantNameFields): NameVariant[] {
  return splitFullName(fields).flatMap((nameParts) => {
    const parts = appendFieldNumber(nameParts, fields.fieldNumber);
    const variants = listWrittenVariants(parts);
    // An equal name and variety is an exact match for a query that states no field number.
    return parts === nameParts ? variants : [...variants, createVariant(nameParts, DISTANCE.exact)];
  });
}

function listSynonymVariants({ name, minDistance, isShortened }: NameVariant): NameVariant[] {
  if (isShortened) return [];
  return listSpeciesSynonyms(name).map(({ parts, distance }) =>
    createVariant(parts, Math.max(distance, minDistance)),
  );
}

/** Returns the variants to look up for a query. */
export function listQueryVariants(fields: PlantNameFields): NameVariant[] {
  const variants = splitFullName(fields).flatMap((nameParts) =>
    listWrittenVariants(appendFieldNumber(nameParts, fields.fieldNumber)),
  );
  return variants.concat(variants.flatMap(listSynonymVariants));
}

/** Returns the keys that a label without a Latin genus may have, such as "Lola" or "白鯨". */
export function listFragments({ parts, genus, epithet, suffix }: ParsedName): string[] {
  const fragments = parts.slice(1).filter(isDistinctivePart);
  // Japanese labels often join the genus and the species into one word.
  return parts.length > 2 ? fragments.concat(suffix, genus + epithet) : fragments;
}
