import { GENERIC_EPITHETS, GROWTH_FORMS, NAME_QUALIFIERS } from '../../../constants/nameTerms';
import { SPECIES_SYNONYMS } from '../../../constants/speciesSynonyms';
import { getFullName } from '../plant';
import { foldText } from '../text';
import { removeAuthorCitations } from './authorCitation';
import { isKnownGenus } from './genus';
import { DISTANCE, measureNameDistance, type PlantNameFields } from './matchNames';
import { appendValue, type Multimap } from './multimap';
import { parseName, type ParsedName } from './parseName';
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
export function isDistinctivePart(part: string): boolean {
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

/** Returns the variants to look up for a query, starting with the name as written. */
export function listQueryVariants(fields: PlantNameFields): NameVariant[] {
  const fullName = getFullName(fields);
  const nameParts = fullName.length > MAX_PARSED_LENGTH ? [] : splitName(fullName);
  if (nameParts.length === 0) {
    const text = foldText(fullName).trim();
    const parts = appendFieldNumber(text ? [text] : [], fields.fieldNumber);
    return parts.length > 0 ? [createVariant(parts, DISTANCE.exact)] : [];
  }
  let parts = appendFieldNumber(nameParts, fields.fieldNumber);
  const variants = [createVariant(parts, DISTANCE.exact)];
  const uncitedName = removeAuthorCitations(fullName);
  if (uncitedName !== fullName) {
    parts = appendFieldNumber(splitName(uncitedName), fields.fieldNumber);
    variants.push(createVariant(parts, DISTANCE.exact));
  }
  return variants.concat(listPartialVariants(parts));
}

interface SpeciesSynonym {
  name: ParsedName;
  otherNames: ParsedName[];
}

function indexSpeciesSynonyms(): Multimap<SpeciesSynonym> {
  const synonyms: Multimap<SpeciesSynonym> = new Map();
  for (const group of SPECIES_SYNONYMS) {
    const names = group.map((name) => parseName(splitName(name)));
    for (const name of names) {
      const otherNames = names.filter((otherName) => otherName !== name);
      appendValue(synonyms, name.epithet.phoneticStem, { name, otherNames });
    }
  }
  return synonyms;
}

// Created on first use, to keep it out of the app's launch.
let synonymsByStem: Multimap<SpeciesSynonym> | undefined;

/** "Aloe barbadensis" is also "Aloe vera". */
function listSynonymVariants({ name, minDistance, isShortened }: NameVariant): NameVariant[] {
  synonymsByStem ??= indexSpeciesSynonyms();
  const synonyms = synonymsByStem.get(name.epithet.phoneticStem);
  if (!synonyms || isShortened) return [];
  const species = parseName(name.parts.slice(0, 2));
  return synonyms.flatMap((synonym) => {
    const speciesDistance = measureNameDistance(species, synonym.name);
    if (speciesDistance === DISTANCE.none) return [];
    const distance = Math.max(DISTANCE.synonym, speciesDistance, minDistance);
    return synonym.otherNames.map(({ parts }) =>
      createVariant([...parts, ...name.parts.slice(2)], distance),
    );
  });
}

/** Returns the variants to index for a plant, starting with the name as written. */
export function listEntryVariants(fields: PlantNameFields): NameVariant[] {
  const variants = listQueryVariants(fields);
  if (fields.fieldNumber) {
    // An equal name and variety is an exact match for a query that states no field number.
    variants.push(...listQueryVariants({ ...fields, fieldNumber: null }));
  }
  return variants.concat(...variants.map(listSynonymVariants));
}
