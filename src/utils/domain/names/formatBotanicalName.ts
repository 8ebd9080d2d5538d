import { getFullName, type PlantFields } from '../plant';

export interface NameSegment {
  text: string;
  isItalic: boolean;
}

export function formatBotanicalName(plant: Pick<PlantFields, 'name' | 'variety'>): NameSegment[] {
  return [{ text: getFullName(plant), isItalic: false }];
}
