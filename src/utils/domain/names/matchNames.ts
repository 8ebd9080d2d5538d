import type { PlantFields } from '../plant';

export type MatchType = 'exact' | 'synonym' | 'fuzzy' | 'none';
export type PlantNameFields = Pick<PlantFields, 'name' | 'variety' | 'fieldNumber'>;
