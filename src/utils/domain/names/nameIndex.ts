import { foldText } from '../text';
import type { MatchType, PlantNameFields } from './matchNames';

export interface NameMatch {
  entryIndex: number;
  matchType: Exclude<MatchType, 'none'>;
}

export interface NameIndex {
  entryIndexesByKey: Map<string, number[]>;
}

function getNameKey({ name, variety, fieldNumber }: PlantNameFields): string {
  return foldText([name, variety, fieldNumber].join('')).replace(/[\s'"‘’.-]/g, '');
}

export function createNameIndex(entries: PlantNameFields[]): NameIndex {
  const entryIndexesByKey = new Map<string, number[]>();
  entries.forEach((entry, entryIndex) => {
    const key = getNameKey(entry);
    const entryIndexes = entryIndexesByKey.get(key) ?? [];
    entryIndexes.push(entryIndex);
    entryIndexesByKey.set(key, entryIndexes);
  });
  return { entryIndexesByKey };
}

export function findNameMatches(index: NameIndex, query: PlantNameFields): NameMatch[] {
  const entryIndexes = index.entryIndexesByKey.get(getNameKey(query)) ?? [];
  return entryIndexes.map((entryIndex) => ({ entryIndex, matchType: 'exact' }));
}
