import type { PlantFields } from '../plants/plant';

/** Fields that hold places, people and numbers. */
export const DETAIL_FIELDS = [
  'accessionNumber',
  'fieldNumber',
  'location',
  'locality',
  'seller',
] as const;

/** Fields of free text, which can mention the name of another plant. */
export const NOTE_FIELDS = ['notes', 'statusReason'] as const;

export type OtherField = (typeof DETAIL_FIELDS | typeof NOTE_FIELDS)[number];
export type SearchFields = Pick<PlantFields, 'name' | 'variety' | OtherField>;

export function getSearchFields(plant: SearchFields): SearchFields {
  return {
    name: plant.name,
    variety: plant.variety,
    accessionNumber: plant.accessionNumber,
    fieldNumber: plant.fieldNumber,
    location: plant.location,
    locality: plant.locality,
    seller: plant.seller,
    notes: plant.notes,
    statusReason: plant.statusReason,
  };
}
