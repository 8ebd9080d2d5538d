import { SPECIES_SYNONYMS } from '../../../constants/names/speciesSynonyms';
import { appendValue, type Multimap } from '../../common/multimap';
import { DISTANCE, measureNameDistance } from './matchNames';
import { type ParsedName, parseName } from './parseName';
import { createSpelling } from './spelling';
import { createSpellingIndex, findSimilarWords, type SpellingIndex } from './spellingIndex';
import { splitName } from './splitName';

interface SynonymGroup {
  name: ParsedName;
  otherNames: ParsedName[];
}

interface SynonymTables {
  groupsByEpithet: Multimap<SynonymGroup>;
  epithets: SpellingIndex;
}

interface SpeciesSynonym {
  parts: string[];
  distance: number;
}

function parseNameList(nameList: string): ParsedName[] {
  const [genus] = nameList.split(' ', 1);
  return nameList
    .split(', ')
    .map((name) => parseName(splitName(name.includes(' ') ? name : `${genus} ${name}`)));
}

function createSynonymTables(): SynonymTables {
  const groupsByEpithet: Multimap<SynonymGroup> = new Map();
  for (const group of SPECIES_SYNONYMS) {
    const names = parseNameList(group);
    for (const name of names) {
      const otherNames = names.filter((otherName) => otherName !== name);
      appendValue(groupsByEpithet, name.epithet, { name, otherNames });
    }
  }
  return { groupsByEpithet, epithets: createSpellingIndex(groupsByEpithet.keys()) };
}

// Created on first use, to keep them out of the app's launch.
let synonymTables: SynonymTables | undefined;

/** Returns `name` under each other name of its species: "Aloe barbadensis" gives "Aloe vera". */
export function listSpeciesSynonyms(name: ParsedName): SpeciesSynonym[] {
  synonymTables ??= createSynonymTables();
  const { groupsByEpithet, epithets } = synonymTables;
  return findSimilarWords(epithets, createSpelling(name.epithet))
    .flatMap((epithet) => groupsByEpithet.get(epithet) ?? [])
    .flatMap((group) => {
      const speciesDistance = measureNameDistance(parseName(name.parts.slice(0, 2)), group.name);
      if (speciesDistance === DISTANCE.none) return [];
      return group.otherNames.map((otherName) => ({
        parts: [...otherName.parts, ...name.parts.slice(2)],
        distance: Math.max(DISTANCE.synonym, speciesDistance),
      }));
    });
}
