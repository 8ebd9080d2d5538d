/**
 * What a column can hold, grouped as the field picker lists it. The cells of an `unmapped` column
 * go into the notes under their header. Only the user marks a column as `ignored`.
 */
export const COLUMN_FIELD_GROUPS = {
  names: ['name', 'genus', 'species', 'subspecies', 'variety', 'commonName'],
  record: [
    'accessionNumber',
    'fieldNumber',
    'locality',
    'location',
    'tags',
    'status',
    'deathDate',
    'statusReason',
  ],
  purchase: ['purchaseDate', 'priceAmount', 'currency', 'source', 'seller'],
  sale: ['saleDate', 'salePriceAmount', 'buyer'],
  watering: [
    'lastWateringDate',
    'nextWateringDate',
    'interval',
    'intervalSpring',
    'intervalSummer',
    'intervalAutumn',
    'intervalWinter',
  ],
  care: ['lastRepottingDate', 'lastFertilizingDate'],
  other: ['wishlist', 'notes', 'unmapped', 'ignored'],
} as const;

/** A plant's name comes from at least one of these. */
export const NAME_FIELDS = ['name', 'genus', 'species', 'commonName'] as const;

export const DATE_FIELDS = [
  'purchaseDate',
  'lastWateringDate',
  'nextWateringDate',
  'lastRepottingDate',
  'lastFertilizingDate',
  'deathDate',
  'saleDate',
] as const;

/** A date in one of these fields becomes a care log of `type`. */
export const CARE_LOG_FIELDS = [
  { field: 'lastWateringDate', type: 'watering' },
  { field: 'lastRepottingDate', type: 'repotting' },
  { field: 'lastFertilizingDate', type: 'fertilizing' },
] as const;

/** Several columns can have these fields. Every other field belongs to one column. */
export const REPEATABLE_FIELDS = [
  'subspecies',
  'variety',
  'location',
  'unmapped',
  'ignored',
] as const;
