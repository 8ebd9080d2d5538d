import type { PlantFields } from '../plants/plant';
import { joinTags } from '../tags/tag';

/** Fields that hold tags, places, people and numbers. */
export const DETAIL_FIELDS = [
  'accessionNumber',
  'fieldNumber',
  'tags',
  'location',
  'locality',
  'seller',
] as const;

/** Fields of free text, which can mention the name of another plant. */
export const NOTE_FIELDS = ['notes', 'statusReason'] as const;

export const OTHER_FIELDS = [...DETAIL_FIELDS, ...NOTE_FIELDS] as const;
export const SEARCH_FIELDS = ['name', 'variety', ...OTHER_FIELDS] as const;

export type OtherField = (typeof OTHER_FIELDS)[number];
export type SearchFields = Pick<PlantFields, (typeof SEARCH_FIELDS)[number]>;

export function getFieldText(plant: SearchFields, field: keyof SearchFields): string {
  return field === 'tags' ? joinTags(plant.tags) : (plant[field] ?? '');
}

export function hasSameSearchFields(first: SearchFields, second: SearchFields): boolean {
  return (
    first === second ||
    SEARCH_FIELDS.every((field) => getFieldText(first, field) === getFieldText(second, field))
  );
}
